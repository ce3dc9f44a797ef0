import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles, usePalette } from '@/contexts/theme';

import { ListRow, type RowContent } from './ListRow';
import { Toggle } from './Toggle';

interface Props extends RowContent {
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

export function CheckRow({ checked, onChange, disabled, ...content }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const box = (
    <View aria-hidden style={[styles.box, checked && styles.checked, disabled && styles.disabled]}>
      {checked && <Check size={16} strokeWidth={3} color={palette.onAccent} />}
    </View>
  );
  return (
    <Toggle
      role="checkbox"
      checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.toggle}
    >
      <ListRow {...content} trailing={box} />
    </Toggle>
  );
}

const useStyles = themedStyles((palette) => ({
  toggle: { outlineOffset: -2 },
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
