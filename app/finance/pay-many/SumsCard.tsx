import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AmountRow } from '@/components/finance/AmountRow';
import { formatDeduction } from '@/components/finance/format';
import { Card } from '@/components/ui/Card';
import { type PlannedPayout, sumPayouts } from '@/domain/reports/payout-plan';
import { moneyText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

export function SumsCard({ payouts }: { payouts: PlannedPayout[] }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useOrganization();
  const { approvedMinor, offsetMinor, transferMinor } = sumPayouts(payouts);
  return (
    <View role="group" aria-label={t('finance.payMany.total')}>
      <Card>
        {offsetMinor > 0 && (
          <>
            <AmountRow
              label={t('finance.payMany.approved')}
              value={moneyText(approvedMinor, currency)}
            />
            <AmountRow
              label={t('finance.payMany.offsets')}
              value={formatDeduction(offsetMinor, currency)}
            />
            <Divider />
          </>
        )}
        <AmountRow
          isTotal
          label={t('finance.payout.toTransfer')}
          value={moneyText(transferMinor, currency)}
        />
      </Card>
    </View>
  );
}
