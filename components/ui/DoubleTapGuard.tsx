import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DEFAULT_DURATION_MS = 350;

/**
 * Covers its parent for `durationMs` after mounting. If a double tap opened the parent, the second
 * tap would otherwise press whatever appears at the same position.
 */
export function DoubleTapGuard({
  durationMs = DEFAULT_DURATION_MS,
}: {
  durationMs?: number;
}): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  // Without `collapsable={false}`, React Native creates no native view to receive the touch.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
