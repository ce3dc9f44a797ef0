import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { radius, shadow, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { hapticTap } from '@/lib/haptics';

import { Button, type Action } from './Button';

export const FAB_HEIGHT = 56;

interface Props extends Action {
  icon: LucideIcon;
  variant?: 'main' | 'outline';
}

/** A screen's main action. Pass it as `Screen`'s `fab`, which positions it. */
export function Fab({ icon, label, variant = 'main', onPress }: Props): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    hapticTap();
    onPress();
  }

  return (
    <Button
      icon={icon}
      label={label}
      variant={variant}
      onPress={handlePress}
      style={[styles.fab, variant === 'outline' && styles.outline]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  fab: {
    minHeight: FAB_HEIGHT,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
  outline: { backgroundColor: palette.card },
}));
