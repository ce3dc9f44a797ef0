import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/constants/layout';

const NARROWEST_FIELD = 150;

/** Fields side by side, or one above the other on a small phone or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), (field) => (
        <View style={[styles.cell, { flexBasis: NARROWEST_FIELD * fontScale }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
