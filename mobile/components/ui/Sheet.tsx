import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeRoot } from './PaletteScope';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Also covers the over-drag padding below the content. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none bg-card" />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center border-t-4 border-gold bg-card py-2">
      <View className="h-1 w-10 bg-outline" />
    </View>
  );
}

export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, so it needs its own gesture root. */}
      <GestureHandlerRootView>
        <ThemeRoot>
          <Touchable aria-label={t('common.close')} onPress={onClose} className="flex-1 bg-scrim/60" />
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <View className="bg-card" style={{ paddingBottom: insets.bottom }}>
                <View className="w-full max-w-column gap-3 self-center px-4 pb-4">
                  <Text variant="heading" headingLevel={2}>
                    {title}
                  </Text>
                  {children}
                </View>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </ThemeRoot>
      </GestureHandlerRootView>
    </Modal>
  );
}
