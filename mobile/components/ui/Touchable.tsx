import { Link, type Href } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable } from 'react-native';
import { mergeClasses } from './merge-classes';

export type TouchableProps = ComponentProps<typeof Pressable> & { href?: Href };

/** The base of every control: a link when it has `href`, otherwise a button. */
export function Touchable({ href, className, ...pressableProps }: TouchableProps): ReactElement {
  const classes = mergeClasses(
    'min-h-11 active:opacity-70',
    pressableProps.disabled && 'opacity-50',
    className,
  );
  if (!href) return <Pressable role="button" {...pressableProps} className={classes} />;
  return (
    <Link href={href} asChild>
      <Pressable {...pressableProps} className={classes} />
    </Link>
  );
}
