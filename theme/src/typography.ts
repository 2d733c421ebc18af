export const FONT_FAMILIES: [string, ...string[]] = ['Lexend', 'system-ui', 'sans-serif'];

/** Tailwind classes of each text style. Sizes are defined in the preset. */
export const TEXT_VARIANTS = {
  figure: 'text-4xl font-bold',
  title: 'text-2xl font-bold',
  heading: 'text-lg font-bold',
  strong: 'text-base font-medium',
  body: 'text-base font-normal',
  detail: 'text-sm font-normal text-muted',
  label: 'text-xs font-medium uppercase tracking-label text-muted',
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
