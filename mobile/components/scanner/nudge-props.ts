import type { ViewProps } from 'react-native';
import type { Nudge } from './nudge';

export function createNudgeProps(nudges: Nudge[]): ViewProps {
  return {
    accessible: true,
    accessibilityActions: nudges.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      nudges.find(({ name }) => name === nativeEvent.actionName)?.onActivate(),
  };
}
