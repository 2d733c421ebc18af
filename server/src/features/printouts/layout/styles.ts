import { buildNavyPalette, PALETTES } from '@berthbook/theme/palettes';
import type { TextStyle } from './text';

export const COLORS = PALETTES.light;
const NAVY_COLORS = buildNavyPalette(COLORS);

/** All lengths are in points. */
export const MARGIN = 40;
export const HAIRLINE_WIDTH = 0.5;

export const TEXT_STYLES = {
  overline: { weight: 'bold', size: 9.5, lineHeight: 15, color: COLORS.gold, letterSpacing: 0.8 },
  title: { weight: 'bold', size: 25, lineHeight: 32, color: NAVY_COLORS.foreground },
  subtitle: { weight: 'regular', size: 9.5, lineHeight: 15, color: NAVY_COLORS.muted },
  heading: { weight: 'bold', size: 12, lineHeight: 16, color: COLORS.navy },
  label: { weight: 'bold', size: 6.5, lineHeight: 11, color: COLORS.muted, letterSpacing: 0.4 },
  body: { weight: 'regular', size: 9.5, lineHeight: 14, color: COLORS.foreground },
  cell: { weight: 'regular', size: 8, lineHeight: 11, color: COLORS.foreground },
  strongCell: { weight: 'bold', size: 8, lineHeight: 11, color: COLORS.navy },
  detail: { weight: 'regular', size: 7, lineHeight: 10, color: COLORS.muted },
} as const satisfies Record<string, TextStyle>;
