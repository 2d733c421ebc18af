import { useFeedbackState } from '@/hooks/useFeedback';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavyBlock } from './PaletteScope';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

export function ToastHost(): ReactElement {
  const { toast, hideToast } = useFeedbackState();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-4 bottom-24 items-center"
      style={{ marginBottom: insets.bottom }}
    >
      {toast && (
        <NavyBlock className="max-w-full border border-l-4 border-outline border-l-gold px-4 py-3">
          <Text variant="strong">{toast.message}</Text>
        </NavyBlock>
      )}
    </View>
  );
}
