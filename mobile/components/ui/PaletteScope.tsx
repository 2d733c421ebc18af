import { buildNavyPalette, PALETTES, toCssVariables, type Palette } from '@berthbook/theme/palettes';
import { useColorScheme } from '@/hooks/useColorScheme';
import { vars } from 'nativewind';
import { createContext, use, useMemo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClasses } from './merge-classes';

const PaletteContext = createContext<Palette>(PALETTES.light);

/** For props that take a colour value instead of a class. */
export function usePalette(): Palette {
  return use(PaletteContext);
}

function PaletteScope({ palette, style, ...viewProps }: ViewProps & { palette: Palette }): ReactElement {
  const variables = useMemo(() => vars(toCssVariables(palette)), [palette]);
  return (
    <PaletteContext value={palette}>
      <View {...viewProps} style={[variables, style]} />
    </PaletteContext>
  );
}

/** Binds the colour roles to the current scheme. Each modal needs its own, as it renders outside the root. */
export function ThemeRoot({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <PaletteScope
      {...viewProps}
      palette={PALETTES[useColorScheme()]}
      className={mergeClasses('flex-1', className)}
    />
  );
}

export function NavyBlock({ className, ...viewProps }: ViewProps): ReactElement {
  const outerPalette = usePalette();
  const palette = useMemo(() => buildNavyPalette(outerPalette), [outerPalette]);
  return <PaletteScope {...viewProps} palette={palette} className={mergeClasses('bg-navy', className)} />;
}
