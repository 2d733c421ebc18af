import { mergeClasses } from '@/components/ui/merge-classes';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** Puts the controls under `preview`, or beside it in landscape. They scroll when large text needs it. */
export function StepLayout({ preview, children }: { preview: ReactNode; children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View className={mergeClasses('flex-1', isLandscape && 'flex-row')}>
      {preview}
      <View className={isLandscape ? 'w-80' : 'max-h-[60%]'}>
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow justify-center gap-2 p-4">
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
