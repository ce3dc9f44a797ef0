import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';

interface Props {
  leading: ReactNode;
  title: string;
  subtitle: string;
  amount: string;
  /** Beneath the amount. */
  aside?: string;
  onPress(): void;
  children?: ReactNode;
}

/** A request in a list. */
export function RequestCard({
  leading,
  title,
  subtitle,
  amount,
  aside,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {leading}
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="strong" numberOfLines={2} style={styles.words}>
              {title}
            </Text>
            <Text variant="strong">{amount}</Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" soft numberOfLines={2} style={styles.words}>
              {subtitle}
            </Text>
            {aside ? (
              <Text variant="caption" soft>
                {aside}
              </Text>
            ) : null}
          </View>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  // A very long amount drops to a line of its own, and is never cut short.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
