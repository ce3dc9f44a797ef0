import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';

export interface CardInteraction {
  onPress(): void;
  /** True if this request's detail is open beside the list. */
  selected?: boolean;
  /** If set, the card is a checkbox and `onPress` is not called. */
  selection?: { checked: boolean; onChange(checked: boolean): void };
}

interface Props extends CardInteraction {
  leading: ReactNode;
  title: string;
  subtitle: string;
  amount: string;
  /** Rendered below `amount`. */
  aside?: string;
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
  selected,
  selection,
  children,
}: Props): ReactElement {
  return (
    <Card
      selected={selected}
      checked={selection?.checked}
      onPress={selection ? () => selection.onChange(!selection.checked) : onPress}
    >
      <Row gap="md">
        <View style={styles.leading}>
          {selection ? <CheckMark checked={selection.checked} /> : leading}
        </View>
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="strong" numberOfLines={2} style={styles.text}>
              {title}
            </Text>
            <Text variant="strong">{amount}</Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" soft numberOfLines={2} style={styles.text}>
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
  leading: { minWidth: 40, minHeight: 40, alignItems: 'center', justifyContent: 'center' },
  lines: { flex: 1 },
  // A long amount wraps to its own line instead of being truncated.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
