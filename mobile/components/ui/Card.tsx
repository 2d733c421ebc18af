import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClasses } from './merge-classes';
import { Text } from './Text';

export const CARD_CLASSES = 'gap-3 border border-hairline bg-card p-4';
export const GOLD_EDGE_CLASSES = 'border-l-4 border-l-gold';

type CardProps = ViewProps & {
  title?: string;
  /** For the one card on a screen that matters most. */
  hasGoldEdge?: boolean;
};

export function Card({
  title,
  hasGoldEdge = false,
  className,
  children,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      role={title ? 'region' : undefined}
      aria-label={title}
      {...viewProps}
      className={mergeClasses(CARD_CLASSES, hasGoldEdge && GOLD_EDGE_CLASSES, className)}
    >
      {title ? (
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
