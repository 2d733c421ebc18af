import path from 'node:path';
import { tailwindPreset } from '@berthbook/theme/tailwind-preset';
import nativewindPreset from 'nativewind/preset';

export default {
  // Absolute, because the development project loads this file from another directory.
  content: [
    path.join(__dirname, '{app,components}/**/*.{ts,tsx}'),
    require.resolve('@berthbook/theme/typography'),
  ],
  darkMode: 'class',
  presets: [nativewindPreset, tailwindPreset],
};
