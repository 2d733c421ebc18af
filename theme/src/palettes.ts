import colors from './colors.json';

export type ColorScheme = keyof typeof colors;
export type ColorRole = keyof typeof colors.light;
export type Palette = Record<ColorRole, string>;

export const PALETTES: Record<ColorScheme, Palette> = colors;

/** Content on a navy block uses the dark roles in both schemes. */
export function buildNavyPalette({ navy, 'on-navy': foreground }: Palette): Palette {
  return { ...PALETTES.dark, navy, foreground };
}

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

/** Values are bare channels so that Tailwind can append an alpha value. */
export function toCssVariables(palette: Palette): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([role, color]) => [`--color-${role}`, toRgbChannels(color)]),
  );
}
