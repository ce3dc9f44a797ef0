import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AmountRow } from '@/components/finance/AmountRow';
import { formatDeduction } from '@/components/finance/format';
import { Card } from '@/components/ui/Card';
import type { Period } from '@/domain/reports/period';
import { usePeriodSummary } from '@/lib/api/totals';
import { moneyText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

/** Reconciles the payouts of `period` with the Dashboard's net figure. */
export function MoneyOutCard({ period }: { period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useOrganization();
  const { data: summary } = usePeriodSummary(period);
  if (!summary) return null;

  function openReturns(): void {
    navigation.dispatch(StackActions.push('Report', { kind: 'returns', ...period }));
  }

  return (
    <Card>
      <AmountRow
        label={t('dashboard.paidPerMonth.payouts')}
        value={moneyText(summary.paidMinor, currency)}
      />
      {summary.offsetMinor > 0 && (
        <AmountRow
          label={t('dashboard.paidPerMonth.offsets')}
          value={formatDeduction(summary.offsetMinor, currency)}
        />
      )}
      {summary.returnedMinor > 0 && (
        <AmountRow
          label={t('dashboard.paidPerMonth.returned')}
          value={formatDeduction(summary.returnedMinor, currency)}
          isLink
          onPress={openReturns}
        />
      )}
      <Divider />
      <AmountRow
        isTotal
        label={t('dashboard.paidPerMonth.net')}
        value={moneyText(summary.netPaidMinor, currency)}
      />
    </Card>
  );
}
