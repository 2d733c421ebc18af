export interface PageViewProps {
  /** A local URI. */
  uri: string;
  label: string;
  /** Called with 1 or -1 when the user swipes to the next or previous file. */
  onTurnPage: (offset: number) => void;
  onDecodeError: () => void;
}
