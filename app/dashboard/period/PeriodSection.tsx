import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatPeriod } from '@/components/finance/format';
import { Columns } from '@/components/ui/Columns';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { Period } from '@/domain/reports/period';
import { usePeriodSummary } from '@/lib/api/totals';

import { MIN_COLUMN_WIDTH } from '../layout';
import { DaysPerStage } from './DaysPerStage';
import { PaidPerMonth } from './PaidPerMonth';
import { PeriodExports } from './PeriodExports';
import { PeriodPicker } from './PeriodPicker';
import { SpendByCategory } from './SpendByCategory';

interface Props {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodSection({ period, onChange }: Props): ReactElement {
  const query = usePeriodSummary(period);
  return (
    <>
      <Text role="heading" aria-level={2} variant="title" style={styles.heading}>
        {formatPeriod(period)}
      </Text>
      <PeriodPicker period={period} onChange={onChange} />
      <QueryState query={query} skeletonRows={6}>
        {(summary) => (
          <Columns minWidth={MIN_COLUMN_WIDTH}>
            <>
              <PaidPerMonth summary={summary} />
            </>
            <>
              <SpendByCategory summary={summary} />
              <DaysPerStage summary={summary} />
              <PeriodExports period={period} />
            </>
          </Columns>
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.lg, marginHorizontal: space.xs },
});
