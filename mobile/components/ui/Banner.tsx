import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { mergeClasses } from './merge-classes';
import { Text } from './Text';
import { TONES } from './tones';

const SEVERITIES = {
  info: { icon: Info, tone: 'link' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  error: { icon: CircleAlert, tone: 'danger' },
} as const;

interface BannerProps {
  severity: keyof typeof SEVERITIES;
  message: string;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function Banner({ severity, message, children }: BannerProps): ReactElement {
  const { icon, tone } = SEVERITIES[severity];
  return (
    <View className={mergeClasses('flex-row gap-3 border bg-card p-3', TONES[tone].border)}>
      <Icon icon={icon} color={tone} />
      <View className="flex-1 items-start gap-1">
        <Text role={severity === 'info' ? undefined : 'alert'} variant="detail" className="text-foreground">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
