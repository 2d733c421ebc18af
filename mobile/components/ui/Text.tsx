import { TEXT_VARIANTS, type TextVariant } from '@berthbook/theme/typography';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from './merge-classes';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  headingLevel?: 1 | 2;
};

export function Text({ variant = 'body', headingLevel, className, ...textProps }: TextProps): ReactElement {
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      {...textProps}
      // Unlike Yoga, CSS lets a flex item grow to its longest word instead of breaking it.
      className={mergeClasses('font-sans text-foreground web:max-w-full', TEXT_VARIANTS[variant], className)}
    />
  );
}
