import type { Config } from 'tailwindcss';
import { PALETTES } from './palettes';
import { FONT_FAMILIES } from './typography';

const roleColors = Object.fromEntries(
  Object.keys(PALETTES.light).map((role) => [role, `rgb(var(--color-${role}) / <alpha-value>)`]),
);

/** Replaces Tailwind's colours, sizes and radii, so a class outside the design does not exist. */
export const tailwindPreset: Partial<Config> = {
  theme: {
    colors: { transparent: 'transparent', ...roleColors },
    borderRadius: { none: '0px', full: '9999px' },
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['15px', '20px'],
      base: ['16px', '24px'],
      lg: ['18px', '24px'],
      '2xl': ['24px', '32px'],
      '4xl': ['40px', '48px'],
    },
    extend: {
      fontFamily: { sans: FONT_FAMILIES },
      letterSpacing: { label: '0.8px' },
      maxWidth: { column: '680px' },
    },
  },
};
