import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers its parent briefly after mounting. The second tap of a double tap on the previous screen
 * would otherwise press whichever button appears at the same position.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  // Without `collapsable={false}`, React Native creates no native view to receive the touch.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
