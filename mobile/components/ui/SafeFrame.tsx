import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A full-screen page that stays clear of the keyboard, the home bar and side cut-outs. */
export function SafeFrame({ children }: { children: ReactNode }): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      {/* Edge-to-edge Android does not resize the window, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
