import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** A title over a soft second line, taking the spare width of a `Row`. */
export function Titles({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <View style={styles.titles}>
      <Text variant="strong">{title}</Text>
      {subtitle ? (
        <Text variant="caption" soft>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
