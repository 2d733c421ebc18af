import type { ColorRole } from '@berthbook/theme/palettes';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface IconLineProps {
  icon: LucideIcon;
  color?: ColorRole;
  text: string;
}

export function IconLine({ icon, color = 'link', text }: IconLineProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon icon={icon} color={color} />
      <Text variant="detail" className="flex-1 text-foreground">
        {text}
      </Text>
    </View>
  );
}
