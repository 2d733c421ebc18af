import { createLink } from '@tanstack/react-router';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

const VARIANT_CLASSES = {
  primary: 'border-gold bg-gold font-bold text-on-gold hover:brightness-95',
  secondary: 'border-outline hover:bg-foreground/5',
  danger: 'border-danger text-danger hover:bg-danger/5',
  plain: 'border-transparent hover:bg-foreground/10',
  link: 'border-0 px-0 text-link underline-offset-4 hover:underline',
};

interface ButtonStyle {
  label: string;
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: LucideIcon;
  /** For table rows. Touch screens keep the full height. */
  isCompact?: boolean;
  className?: string;
}

export type ButtonProps = ButtonStyle & ComponentProps<'button'> & { isBusy?: boolean };

function getButtonClasses({ variant = 'primary', isCompact, className }: Partial<ButtonStyle>): string {
  return twMerge(
    'inline-flex min-h-11 shrink-0 items-center justify-center gap-2 whitespace-nowrap border px-4 font-medium active:opacity-80 disabled:pointer-events-none disabled:opacity-50',
    isCompact && 'px-3 [@media(pointer:fine)]:min-h-9',
    VARIANT_CLASSES[variant],
    className,
  );
}

export function Button({
  label,
  variant,
  icon: Icon,
  isCompact,
  isBusy = false,
  className,
  onClick,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      {...buttonProps}
      // `disabled` would drop the keyboard focus while the request is in flight.
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      className={getButtonClasses({ variant, isCompact, className })}
    >
      {isBusy ? <LoaderCircle size={18} className="motion-safe:animate-spin" /> : Icon && <Icon size={18} />}
      {label}
    </button>
  );
}

/** For a URL outside the portal's router. */
export function ButtonAnchor({
  label,
  variant,
  icon: Icon,
  isCompact,
  className,
  ...anchorProps
}: ButtonStyle & ComponentProps<'a'>): ReactElement {
  return (
    <a {...anchorProps} className={getButtonClasses({ variant, isCompact, className })}>
      {Icon && <Icon size={18} />}
      {label}
    </a>
  );
}

export const ButtonLink = createLink(ButtonAnchor);

export function IconButton({
  label,
  className,
  ...buttonProps
}: ButtonProps & { icon: LucideIcon }): ReactElement {
  return (
    <Button
      variant="plain"
      {...buttonProps}
      label=""
      aria-label={label}
      title={label}
      className={twMerge('w-11 px-0', className)}
    />
  );
}
