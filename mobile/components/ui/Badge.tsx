import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { mergeClasses } from './merge-classes';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface BadgeStyle {
  icon: LucideIcon;
  tone: Tone;
}

/** The defaults cover a status that a newer server has added. */
export function Badge({
  label,
  icon = Info,
  tone = 'muted',
}: Partial<BadgeStyle> & { label: string }): ReactElement {
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 self-start border px-1.5 py-0.5',
        TONES[tone].border,
      )}
    >
      <Icon icon={icon} color={tone} size={13} />
      <Text variant="label" className={mergeClasses('shrink', TONES[tone].text)}>
        {label}
      </Text>
    </View>
  );
}
