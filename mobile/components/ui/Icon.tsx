import type { ColorRole } from '@berthbook/theme/palettes';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from './PaletteScope';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[color]} size={size} />
    </View>
  );
}
