import { IconButton } from '@/components/ui/IconButton';
import { NavyBlock, ThemeRoot } from '@/components/ui/PaletteScope';
import { Text } from '@/components/ui/Text';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface NavyModalProps {
  title: string;
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The full-screen frame of the camera and the viewer. It is navy in both colour schemes. */
export function NavyModal({ title, action, onClose, children }: NavyModalProps): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <StatusBar style="light" />
      <ThemeRoot>
        <NavyBlock
          className="flex-1"
          style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        >
          <View className="min-h-14 flex-row items-center gap-2 px-3">
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            <Text
              variant="heading"
              headingLevel={1}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              className="flex-1"
            >
              {title}
            </Text>
            {action}
          </View>
          {children}
        </NavyBlock>
      </ThemeRoot>
    </Modal>
  );
}
