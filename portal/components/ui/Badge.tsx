import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { twJoin } from 'tailwind-merge';
import { Text } from './Text';

const TONE_CLASSES = {
  success: 'border-success text-success',
  warning: 'border-warning text-warning',
  danger: 'border-danger text-danger',
  link: 'border-link text-link',
  muted: 'border-outline text-muted',
  gold: 'border-gold bg-gold text-on-gold',
};

export interface BadgeProps {
  label: string;
  icon: LucideIcon;
  tone: keyof typeof TONE_CLASSES;
}

export function Badge({ label, icon: Icon, tone }: BadgeProps): ReactElement {
  return (
    <Text
      as="span"
      variant="label"
      className={twJoin(
        'inline-flex shrink-0 items-center gap-1 whitespace-nowrap border px-1.5 py-0.5 align-middle',
        TONE_CLASSES[tone],
      )}
    >
      <Icon size={13} />
      {label}
    </Text>
  );
}
