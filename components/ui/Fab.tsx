import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, shadow, space } from '@/constants/layout';
import { hapticTap } from '@/lib/haptics';

import { Button, type Action } from './Button';

export const FAB_HEIGHT = 56;

/** A screen's main action. Pass it as `Screen`'s `fab`, which places it. */
export function Fab({ icon, label, onPress }: Action & { icon: LucideIcon }): ReactElement {
  function press(): void {
    hapticTap();
    onPress();
  }
  return <Button icon={icon} label={label} onPress={press} style={styles.fab} />;
}

const styles = StyleSheet.create({
  fab: {
    minHeight: FAB_HEIGHT,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
});
