import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { mergeClasses } from './merge-classes';
import { usePalette } from './PaletteScope';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { frame: 'bg-gold', text: 'font-bold text-on-gold', color: 'on-gold' },
  secondary: { frame: 'border border-outline', text: 'text-foreground', color: 'foreground' },
  danger: { frame: 'border border-danger', text: 'text-danger', color: 'danger' },
  link: { frame: 'min-h-11 px-0', text: 'text-link', color: 'link' },
} as const;

type ButtonProps = TouchableProps & {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  className,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { frame, text, color } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Touchable
      {...touchableProps}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      className={mergeClasses(
        'min-h-12 flex-row items-center justify-center gap-2 px-4 py-2',
        frame,
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text variant="strong" className={mergeClasses('shrink text-center', text)}>
        {label}
      </Text>
    </Touchable>
  );
}
