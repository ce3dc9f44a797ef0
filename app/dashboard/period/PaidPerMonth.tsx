import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AmountRow } from '@/components/finance/AmountRow';
import { formatMonth } from '@/components/finance/format';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { PeriodSummary } from '@/domain/reports/period-summary';
import { moneyText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

import { MonthColumns } from './MonthColumns';

export function PaidPerMonth({ summary }: { summary: PeriodSummary }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { currency } = useOrganization();
  const { period, months } = summary;
  const hasEntries = summary.paidMinor > 0 || summary.returnedMinor > 0;
  return (
    <Section title={t('dashboard.paidPerMonth.title')}>
      <Card>
        {hasEntries && months.length > 1 && (
          <>
            <MonthColumns months={months} />
            <View role="list" aria-label={t('dashboard.paidPerMonth.title')}>
              {months.map(({ month, netPaidMinor }) => (
                <View key={month} role="listitem">
                  <AmountRow
                    label={formatMonth(month)}
                    value={moneyText(netPaidMinor, currency)}
                    onPress={() => navigate('Report', { kind: 'payouts', from: month, to: month })}
                  />
                  <Divider />
                </View>
              ))}
            </View>
          </>
        )}
        <View>
          {hasEntries && (
            <AmountRow
              isTotal
              label={t('dashboard.paidPerMonth.net')}
              value={moneyText(summary.netPaidMinor, currency)}
              onPress={() => navigate('Report', { kind: 'payouts', ...period })}
            />
          )}
          <Text variant="caption" soft>
            {t(hasEntries ? 'dashboard.paidPerMonth.hint' : 'dashboard.paidPerMonth.empty')}
          </Text>
        </View>
      </Card>
    </Section>
  );
}
