/** Class names are spelled out so that Tailwind finds them. */
export const TONES = {
  success: { border: 'border-success', text: 'text-success' },
  warning: { border: 'border-warning', text: 'text-warning' },
  danger: { border: 'border-danger', text: 'text-danger' },
  link: { border: 'border-link', text: 'text-link' },
  muted: { border: 'border-outline', text: 'text-muted' },
  'on-gold': { border: 'border-gold bg-gold', text: 'text-on-gold' },
} as const;

export type Tone = keyof typeof TONES;
