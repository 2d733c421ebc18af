import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClasses } from './merge-classes';
import { Text } from './Text';

/** A longer title is set smaller, so that it fits a 320 px screen in two lines. */
const LARGE_TITLE_MAX_LENGTH = 15;

interface TopBarProps {
  title: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function TopBar({ title, leading, trailing }: TopBarProps): ReactElement {
  return (
    <View className="border-b border-hairline bg-card" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-16 w-full max-w-column flex-row items-center gap-1 self-center px-3">
        {leading}
        <Text
          variant={title.length > LARGE_TITLE_MAX_LENGTH ? 'heading' : 'title'}
          headingLevel={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className={mergeClasses('ml-1 flex-1', trailing ? 'max-[359px]:text-lg' : null)}
        >
          {title}
        </Text>
        {trailing}
      </View>
    </View>
  );
}
