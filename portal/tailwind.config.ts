import { buildNavyPalette, PALETTES, toCssVariables, type Palette } from '@berthbook/theme/palettes';
import { tailwindPreset } from '@berthbook/theme/tailwind-preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

function buildPaletteRules(palette: Palette): Record<string, Record<string, string>> {
  return { ':root': toCssVariables(palette), '.navy-block': toCssVariables(buildNavyPalette(palette)) };
}

export default {
  content: { relative: true, files: ['./{routes,components}/**/*.{ts,tsx}', '../theme/src/typography.ts'] },
  presets: [tailwindPreset],
  theme: { extend: { spacing: { 18: '4.5rem' } } },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ...buildPaletteRules(PALETTES.light),
        '@media (prefers-color-scheme: dark)': buildPaletteRules(PALETTES.dark),
      }),
    ),
  ],
} satisfies Config;
