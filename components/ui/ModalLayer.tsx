import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { useCovered } from './use-covered';

interface Props {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A clear layer over the whole window that holds the focus, and closes on Escape or back. */
export function ModalLayer({ label, onClose, children }: Props): ReactElement {
  const covered = useCovered('modals');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // Phones hide a covered modal from screen readers by themselves.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
}
