import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { useCovered } from './use-covered';
import { useRestoreFocus } from './use-restore-focus';

interface Props {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A transparent layer over the whole window that traps the focus, and closes on Escape or back. */
export function ModalLayer({ label, onClose, children }: Props): ReactElement {
  const covered = useCovered('modals');
  useRestoreFocus();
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
      {/* The modal covers the tab bar, so a `Screen` inside it needs the bottom inset. */}
      <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
    </Modal>
  );
}
