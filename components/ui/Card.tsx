import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, shadow, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

import { Toggle } from './Toggle';

interface Props {
  /** Makes the whole card one button, named by its text. */
  onPress?(): void;
  /** Marks a pressable card as the one whose detail is open beside the list. */
  selected?: boolean;
  /** If defined, the card is a checkbox that `onPress` toggles. */
  checked?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, selected = false, checked, style, children }: Props): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  if (checked !== undefined) {
    return (
      <Toggle
        role="checkbox"
        checked={checked}
        onPress={onPress}
        style={[styles.card, checked && styles.selected, style]}
      >
        <>{children}</>
      </Toggle>
    );
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-current={selected || undefined}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      style={[styles.card, selected && styles.selected, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: shadow.card,
  },
  selected: { borderColor: palette.accent, boxShadow: `0 0 0 1.5px ${palette.accent}` },
}));
