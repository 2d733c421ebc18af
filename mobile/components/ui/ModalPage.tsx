import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { IconButton } from './IconButton';
import { ThemeRoot } from './PaletteScope';
import { SafeFrame } from './SafeFrame';
import { TopBar } from './TopBar';

interface ModalPageProps {
  title: string;
  action?: ReactNode;
  onShow?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen task that returns to the form beneath it. */
export function ModalPage({ title, action, onShow, onClose, children }: ModalPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <ThemeRoot>
        <SafeFrame>
          <TopBar
            title={title}
            leading={<IconButton icon={X} label={t('common.close')} onPress={onClose} />}
            trailing={action}
          />
          {children}
        </SafeFrame>
      </ThemeRoot>
    </Modal>
  );
}
