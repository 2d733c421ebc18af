import { fitSize, type Size } from '@/services/media/crop-geometry';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';
import type { PageViewProps } from './page-view-props';

const MAX_SCALE = 5;

export function ZoomableImage({ uri, label, onTurnPage, onDecodeError }: PageViewProps): ReactElement {
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 });
  const [imageSize, setImageSize] = useState<Size>({ width: 1, height: 1 });

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'left') onTurnPage(1);
    if (direction === 'right') onTurnPage(-1);
  }

  return (
    // On Android a modal is a window of its own, so it needs its own gesture root.
    <GestureHandlerRootView
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      <ResumableZoom extendGestures maxScale={MAX_SCALE} onSwipe={handleSwipe}>
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          // Downscaling to the view's size would blur the text when zoomed.
          allowDownscaling={false}
          cachePolicy="none"
          contentFit="contain"
          style={fitSize(imageSize, stageSize)}
          onLoad={({ source }) => setImageSize(source)}
          onError={onDecodeError}
        />
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
