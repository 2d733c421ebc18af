import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { EmptyState } from '@/components/ui/EmptyState';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** The counterpart of `EmptyState` that fills a `NavyModal`. */
export function Notice({ icon, title, message, children }: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center p-6">
      <View className="w-full max-w-sm items-center gap-3">
        <View className="mb-2 border border-gold p-4">
          <Icon icon={icon} color="gold" size={32} />
        </View>
        <Text variant="title" headingLevel={2} className="text-center">
          {title}
        </Text>
        <Text role="alert" className="text-center text-muted">
          {message}
        </Text>
        <View className="mt-4 gap-3 self-stretch">{children}</View>
      </View>
    </ScrollView>
  );
}
