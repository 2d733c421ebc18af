import {
  CORNERS,
  fitSize,
  rotateSize,
  type Crop,
  type ImageEdit,
  type Size,
} from '@/services/media/crop-geometry';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CornerBrackets } from './CornerBrackets';
import { CropHandle, HANDLE_SIZE } from './CropHandle';

interface CropEditorProps {
  uri: string;
  edit: ImageEdit;
  onCropChange: (crop: Crop) => void;
}

/** Dims the part of the photo outside `crop`. */
function CropMask({ crop: { left, top, right, bottom } }: { crop: Crop }): ReactElement {
  return (
    <View className="absolute h-full w-full">
      <View className="bg-navy/70" style={{ flex: top }} />
      <View className="z-10 flex-row" style={{ flex: bottom - top }}>
        <View className="bg-navy/70" style={{ flex: left }} />
        <View className="z-10" style={{ flex: right - left }}>
          <View className="flex-1 border border-gold" />
          <CornerBrackets className="h-7 w-7" />
        </View>
        <View className="bg-navy/70" style={{ flex: 1 - right }} />
      </View>
      <View className="bg-navy/70" style={{ flex: 1 - bottom }} />
    </View>
  );
}

export function CropEditor({
  uri,
  edit: { crop, quarterTurns },
  onCropChange,
}: CropEditorProps): ReactElement {
  const { t } = useTranslation();
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 });
  const [photoSize, setPhotoSize] = useState<Size | null>(null);
  const bounds = { width: stageSize.width - HANDLE_SIZE, height: stageSize.height - HANDLE_SIZE };
  const frameSize = fitSize(rotateSize(photoSize ?? { width: 3, height: 4 }, quarterTurns), bounds);

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden web:select-none"
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      {/* The padding keeps each handle inside its parent, where Android delivers touches. */}
      <View style={{ padding: HANDLE_SIZE / 2 }}>
        <View className="items-center justify-center" style={frameSize}>
          <Image
            source={{ uri }}
            accessibilityLabel={t('scanner.photo')}
            cachePolicy="none"
            contentFit="contain"
            style={{
              ...rotateSize(frameSize, quarterTurns),
              transform: [{ rotate: `${quarterTurns * 90}deg` }],
            }}
            // A resized view reloads at another resolution, whose rounding must not resize it again.
            onLoad={({ source }) => setPhotoSize((size) => size ?? source)}
          />
          {photoSize && <CropMask crop={crop} />}
        </View>
        {photoSize &&
          CORNERS.map((corner) => (
            <CropHandle
              key={corner}
              corner={corner}
              crop={crop}
              frameSize={frameSize}
              onCropChange={onCropChange}
            />
          ))}
      </View>
    </View>
  );
}
