import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { usePalette } from '@/contexts/theme';

interface Props {
  label: string;
  value: string;
  /** Emphasizes the row as the result of the rows above it. */
  isTotal?: boolean;
  leading?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  /** Colors the label instead of adding the chevron, so that values stay aligned in a sum. */
  isLink?: boolean;
  /** Rendered below the label and value. */
  children?: ReactNode;
}

/** One line of a calculation or of a chart's legend. */
export function AmountRow({
  label,
  value,
  isTotal = false,
  leading,
  onPress,
  isLink = false,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const line = (
    <Row>
      {leading}
      <View style={styles.texts}>
        <Text
          variant={isTotal ? 'strong' : 'caption'}
          soft={!isTotal}
          tone={isLink && onPress ? 'gold' : undefined}
          style={[styles.label, isLink && onPress && styles.link]}
        >
          {label}
        </Text>
        <Text variant={isTotal ? 'title' : 'label'} style={styles.value}>
          {value}
        </Text>
      </View>
      {onPress && !isLink && <ChevronRight aria-hidden size={14} color={palette.soft} />}
    </Row>
  );
  if (!onPress) return <View accessible>{line}</View>;
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => onPress()}
      style={[styles.button, isLink && styles.linkButton]}
    >
      <>
        {line}
        {children}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: space.xs,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  // Overlaps the gaps around the row, so that it is spaced like the rows that are not buttons.
  linkButton: { marginVertical: -space.md },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  label: { maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
  value: { fontVariant: ['tabular-nums'] },
});
