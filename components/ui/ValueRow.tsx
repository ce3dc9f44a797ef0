import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/layout';

import { Text } from './Text';

/** A label and its value on one line; a long value drops beneath the label. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" soft>
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  value: { maxWidth: '100%' },
});
