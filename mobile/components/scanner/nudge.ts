/** A small move that replaces a drag for screen reader and keyboard users. */
export interface Nudge {
  name: string;
  label: string;
  /** A `KeyboardEvent.key` value. */
  key: string;
  onActivate: () => void;
}
