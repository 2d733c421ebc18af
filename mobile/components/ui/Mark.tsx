import { MARK } from '@berthbook/theme/mark';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from './PaletteScope';

export function Mark({ size = 36 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden className="bg-navy">
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.viewBoxSize} ${MARK.viewBoxSize}`}>
        <Path d={MARK.path} fill="none" stroke={usePalette().gold} strokeWidth={MARK.strokeWidth} />
      </Svg>
    </View>
  );
}
