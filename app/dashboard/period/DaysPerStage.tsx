import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAverageDays } from '@/components/finance/format';
import { dotted } from '@/components/requests/wording';
import { usePalette } from '@/contexts/theme';
import type { PeriodSummary } from '@/domain/reports/period-summary';

import { BarChart } from './BarChart';

export function DaysPerStage({ summary }: { summary: PeriodSummary }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { accent } = usePalette();
  return (
    <BarChart
      title={t('dashboard.daysPerStage.title')}
      hint={t('dashboard.daysPerStage.hint')}
      emptyMessage={t('dashboard.daysPerStage.empty')}
      color={accent}
      bars={summary.stages.map(({ name: stage, count, sum }) => ({
        key: stage,
        label: dotted(stage, t('dashboard.daysPerStage.decisions', { count })),
        value: sum / count,
        valueText: formatAverageDays({ count, sum }),
        onPress: () => navigate('Report', { kind: 'stage', stage, ...summary.period }),
      }))}
    />
  );
}
