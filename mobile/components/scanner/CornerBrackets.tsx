import { mergeClasses } from '@/components/ui/merge-classes';
import type { Corner } from '@/services/media/crop-geometry';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const CORNER_CLASSES: Record<Corner, string> = {
  topLeft: '-left-1 -top-1 border-l-4 border-t-4',
  topRight: '-right-1 -top-1 border-r-4 border-t-4',
  bottomLeft: '-bottom-1 -left-1 border-b-4 border-l-4',
  bottomRight: '-bottom-1 -right-1 border-b-4 border-r-4',
};

/** Draws a gold bracket around each corner of its parent. */
export function CornerBrackets({ className }: { className: string }): ReactElement[] {
  return Object.entries(CORNER_CLASSES).map(([corner, cornerClasses]) => (
    <View key={corner} className={mergeClasses('absolute border-gold', cornerClasses, className)} />
  ));
}
