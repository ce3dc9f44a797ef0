import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles, usePalette } from '@/contexts/theme';

interface Props {
  checked: boolean;
  disabled?: boolean;
}

/** The visual part of a checkbox. The enclosing `Toggle` provides the role and the state. */
export function CheckMark({ checked, disabled }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.box, checked && styles.checked, disabled && styles.disabled]}>
      {checked && <Check size={16} strokeWidth={3} color={palette.onAccent} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: palette.outline,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
  disabled: { opacity: 0.45 },
}));
