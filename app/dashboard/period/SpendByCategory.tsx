import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryName } from '@/components/finance/format';
import { usePalette } from '@/contexts/theme';
import type { PeriodSummary } from '@/domain/reports/period-summary';
import { moneyText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

import { BarChart } from './BarChart';

export function SpendByCategory({ summary }: { summary: PeriodSummary }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { tones } = usePalette();
  const organization = useOrganization();
  return (
    <BarChart
      title={t('dashboard.spendByCategory.title')}
      hint={t('dashboard.spendByCategory.hint')}
      emptyMessage={t('dashboard.spendByCategory.empty')}
      color={tones.green.ink}
      bars={summary.categories.map(({ name: category, sum }) => ({
        key: category,
        label: getCategoryName(organization, category),
        value: sum,
        valueText: moneyText(sum, organization.currency),
        onPress: () => navigate('Report', { kind: 'payouts', category, ...summary.period }),
      }))}
    />
  );
}
