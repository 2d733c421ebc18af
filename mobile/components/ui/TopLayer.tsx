import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface TopLayerProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Renders above every screen and modal. */
export function TopLayer({ label, onRequestClose, children }: TopLayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
