import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/constants/layout';

interface Props {
  /** The width below which a child wraps to the next line, at a font scale of 1. */
  minWidth: number;
  children: ReactNode;
}

/** Lays out `children` in as many equal columns as fit. */
export function Columns({ minWidth, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), (child) => (
        <View style={[styles.cell, { flexBasis: minWidth * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, gap: space.md },
});
