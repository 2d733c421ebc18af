import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { mergeClasses } from './merge-classes';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = TouchableProps & {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
};

export function IconButton({
  icon,
  label,
  isPrimary = false,
  className,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      className={mergeClasses('h-11 w-11 items-center justify-center', isPrimary && 'bg-gold', className)}
    >
      <Icon icon={icon} size={24} color={isPrimary ? 'on-gold' : 'foreground'} />
    </Touchable>
  );
}
