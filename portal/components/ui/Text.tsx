import { TEXT_VARIANTS, type TextVariant } from '@berthbook/theme/typography';
import type { HTMLAttributes, ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

interface TextProps extends HTMLAttributes<HTMLElement> {
  variant: TextVariant;
  as?: 'p' | 'span' | 'h1' | 'h2' | 'h3' | 'dt' | 'legend';
}

export function Text({ variant, as: Element = 'p', className, ...elementProps }: TextProps): ReactElement {
  return <Element {...elementProps} className={twMerge(TEXT_VARIANTS[variant], className)} />;
}
