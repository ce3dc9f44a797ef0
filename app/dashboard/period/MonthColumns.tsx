import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { formatMonth } from '@/components/finance/format';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { usePalette } from '@/contexts/theme';
import type { PeriodSummary } from '@/domain/reports/period-summary';

const CHART_HEIGHT = 112;
const MIN_COLUMN_HEIGHT = 3;
/** Above this number of months, the labels are single letters. */
const MAX_SHORT_LABEL_COUNT = 6;

/** Hidden from screen readers, because `PaidPerMonth` lists the same values as text. */
export function MonthColumns({ months }: Pick<PeriodSummary, 'months'>): ReactElement {
  const { tones, hairline } = usePalette();
  const maxMinor = Math.max(1, ...months.map(({ netPaidMinor }) => netPaidMinor));
  const labelFormat = months.length > MAX_SHORT_LABEL_COUNT ? 'narrow' : 'short';
  return (
    <View aria-hidden style={styles.chart}>
      {months.map(({ month, netPaidMinor }) => {
        const height = Math.max(MIN_COLUMN_HEIGHT, (CHART_HEIGHT * netPaidMinor) / maxMinor);
        const fill = netPaidMinor > 0 ? tones.navy.ink : hairline;
        return (
          <View key={month} style={styles.column}>
            <Svg width="100%" height={CHART_HEIGHT}>
              <Rect
                x="20%"
                y={CHART_HEIGHT - height}
                width="60%"
                height={height}
                rx={5}
                fill={fill}
              />
            </Svg>
            <Text variant="caption" soft numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {formatMonth(month, { month: labelFormat })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
});
