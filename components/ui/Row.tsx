import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/constants/layout';

interface Props {
  gap?: keyof typeof space;
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Row({ gap = 'sm', wrap, spread, style, children }: Props): ReactElement {
  return (
    <View style={[styles.row, gapStyles[gap], wrap && styles.wrap, spread && styles.spread, style]}>
      {children}
    </View>
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
