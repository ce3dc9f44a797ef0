import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radius, shadow, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

interface Props {
  /** Makes the whole card one button, named by its text. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, children }: Props): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => onPress()}
      style={[styles.card, style]}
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
}));
