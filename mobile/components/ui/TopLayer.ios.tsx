import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** UIKit drops a modal that is presented while another is open or closing; a window overlay always shows. */
export function TopLayer({
  onRequestClose,
  children,
}: {
  onRequestClose: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <FullWindowOverlay>
      <View aria-modal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
