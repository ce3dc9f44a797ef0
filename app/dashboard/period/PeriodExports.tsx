import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/finance/ExportButton';
import { formatPeriod } from '@/components/finance/format';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Period } from '@/domain/reports/period';

export function PeriodExports({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('finance.exports.title')}>
      <Card>
        <Text variant="caption" soft>
          {t('finance.exports.hint', { period: formatPeriod(period) })}
        </Text>
        <ButtonRow>
          <ExportButton label={t('finance.exports.payouts')} source={{ kind: 'payouts', period }} />
          <ExportButton
            label={t('finance.exports.logEvents')}
            source={{ kind: 'log-events', period }}
          />
        </ButtonRow>
      </Card>
    </Section>
  );
}
