import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import type { SubmittedRequest } from '@/domain/requests/request';
import { usePayout } from '@/lib/api/payouts';
import { dayText, moneyText } from '@/lib/format';

export function PayoutRecord({ request }: { request: SubmittedRequest }): ReactElement {
  const { t } = useTranslation();
  const payout = usePayout(request);
  return (
    <Section title={t('requests.payout.title')}>
      <QueryState query={payout}>
        {({ amountMinor, paidOn, method, reference, recordedByName, selfPaid }) => (
          <Card>
            <ValueRow
              label={t('requests.payout.amount')}
              value={moneyText(amountMinor, request.currency)}
            />
            <ValueRow label={t('requests.payout.date')} value={dayText(paidOn)} />
            <ValueRow label={t('requests.payout.method')} value={t(`terms.method.${method}`)} />
            {reference !== '' && (
              <ValueRow label={t('requests.payout.reference')} value={reference} />
            )}
            <ValueRow label={t('requests.payout.recordedBy')} value={recordedByName} />
            {selfPaid && <Notice tone="orange" message={t('requests.payout.selfPaid')} />}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
