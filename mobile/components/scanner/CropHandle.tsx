import {
  getCornerPosition,
  moveCorner,
  type Corner,
  type Crop,
  type Size,
} from '@/services/media/crop-geometry';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { createNudgeProps } from './nudge-props';

export const HANDLE_SIZE = 44;

const NUDGE_FRACTION = 0.025;
const NUDGES = [
  { name: 'up', key: 'ArrowUp', offset: { x: 0, y: -NUDGE_FRACTION } },
  { name: 'down', key: 'ArrowDown', offset: { x: 0, y: NUDGE_FRACTION } },
  { name: 'left', key: 'ArrowLeft', offset: { x: -NUDGE_FRACTION, y: 0 } },
  { name: 'right', key: 'ArrowRight', offset: { x: NUDGE_FRACTION, y: 0 } },
] as const;

interface CropHandleProps {
  corner: Corner;
  crop: Crop;
  /** The photo's size on screen. */
  frameSize: Size;
  onCropChange: (crop: Crop) => void;
}

export function CropHandle({ corner, crop, frameSize, onCropChange }: CropHandleProps): ReactElement {
  const { t } = useTranslation();
  const dragStartRef = useRef({ crop, pageX: 0, pageY: 0 });
  const { x, y } = getCornerPosition(crop, corner);

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    dragStartRef.current = { crop, pageX, pageY };
  }

  function updateDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const start = dragStartRef.current;
    const offset = {
      x: (pageX - start.pageX) / frameSize.width,
      y: (pageY - start.pageY) / frameSize.height,
    };
    onCropChange(moveCorner(start.crop, corner, offset));
  }

  const nudges = NUDGES.map(({ name, key, offset }) => ({
    name,
    key,
    label: t(`scanner.move.${name}`),
    onActivate: () => onCropChange(moveCorner(crop, corner, offset)),
  }));

  return (
    <View
      role="button"
      aria-label={t(`scanner.corners.${corner}`)}
      {...createNudgeProps(nudges)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={updateDrag}
      className="absolute web:cursor-move web:touch-none"
      style={{
        left: x * frameSize.width,
        top: y * frameSize.height,
        width: HANDLE_SIZE,
        height: HANDLE_SIZE,
      }}
    />
  );
}
