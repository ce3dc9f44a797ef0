import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { ModalLayer } from './ModalLayer';

/**
 * Renders above any open `Modal` without presenting a view controller. UIKit cannot present a
 * second sibling modal, and dismissing nested modals in the same frame can leave the outer one open.
 */
export function TopLayer({
  label,
  onClose,
  children,
}: ComponentProps<typeof ModalLayer>): ReactElement {
  return (
    <FullWindowOverlay>
      <View
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
