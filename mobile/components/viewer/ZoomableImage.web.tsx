import { IconButton } from '@/components/ui/IconButton';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PageViewProps } from './page-view-props';

const MAX_SCALE = 5;
const DOUBLE_CLICK_SCALE = 3;

export function ZoomableImage({ uri, label, onDecodeError }: PageViewProps): ReactElement {
  const { t } = useTranslation();
  const viewportRef = useRef<HTMLDivElement>(null);
  const [{ scale, left, top }, setZoom] = useState({ scale: 1, left: 0, top: 0 });

  useLayoutEffect(() => {
    viewportRef.current?.scrollTo(left, top);
  }, [scale, left, top]);

  /** Keeps the point at the centre of the viewport in position. */
  function zoomTo(nextScale: number): void {
    const viewport = viewportRef.current;
    if (!viewport) return;
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = viewport;
    const ratio = nextScale / scale;
    setZoom({
      scale: nextScale,
      left: (scrollLeft + clientWidth / 2) * ratio - clientWidth / 2,
      top: (scrollTop + clientHeight / 2) * ratio - clientHeight / 2,
    });
  }

  return (
    <View className="flex-1">
      <div
        ref={viewportRef}
        tabIndex={0}
        role="group"
        aria-label={label}
        className="absolute inset-0 overflow-auto"
      >
        <img
          src={uri}
          alt={label}
          className="block max-w-none select-none object-contain"
          style={{ width: `${scale * 100}%`, height: `${scale * 100}%` }}
          onDoubleClick={() => zoomTo(scale === 1 ? DOUBLE_CLICK_SCALE : 1)}
          onError={onDecodeError}
        />
      </div>
      <View className="absolute bottom-4 right-4 flex-row border border-outline bg-navy">
        <IconButton
          icon={ZoomOut}
          label={t('viewer.zoomOut')}
          disabled={scale === 1}
          onPress={() => zoomTo(scale - 1)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('viewer.zoomIn')}
          disabled={scale === MAX_SCALE}
          onPress={() => zoomTo(scale + 1)}
        />
      </View>
    </View>
  );
}
