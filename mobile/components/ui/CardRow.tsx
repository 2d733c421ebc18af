import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A link that spans a card, under a hairline. */
export function CardRow({ href, children }: { href: Href; children: ReactNode }): ReactElement {
  return (
    <Touchable href={href} className="flex-row items-center gap-2 border-t border-hairline pt-3">
      <View className="flex-1 gap-1">{children}</View>
      <Icon icon={ChevronRight} color="link" />
    </Touchable>
  );
}
