import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getOpenBalanceMinor, type Settlement } from '@/domain/requests/advance';
import { canRecordReturn } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { dayText, moneyText } from '@/lib/format';
import { useMember } from '@/lib/stores/session';

import { AmountRow } from './AmountRow';
import { formatDeduction } from './format';
import { ReturnDialog } from './ReturnDialog';
import { useOpenRelatedRequest } from './use-open-related-request';

/** Renders nothing unless `request` is a paid advance. */
export function AdvanceBalance({ request }: { request: SubmittedRequest }): ReactElement | null {
  const { t } = useTranslation();
  const member = useMember();
  const openRequest = useOpenRelatedRequest(request);
  const [dialogAdvance, setDialogAdvance] = useState<SubmittedRequest | null>(null);
  const { type, paidMinor, currency, settlements, hasOpenBalance } = request;
  if (type !== 'advance' || paidMinor === null) return null;
  const balanceMinor = getOpenBalanceMinor(request);

  function renderSettlement(settlement: Settlement, index: number): ReactElement {
    const value = formatDeduction(settlement.amountMinor, currency);
    if (settlement.kind === 'returned') {
      const label = t('finance.advance.returned', { day: dayText(settlement.returnedOn) });
      return <AmountRow key={index} label={label} value={value} />;
    }
    return (
      <AmountRow
        key={index}
        label={t('finance.advance.offset', { reference: settlement.requestReference })}
        value={value}
        isLink
        onPress={openRequest && (() => openRequest(settlement.requestId))}
      />
    );
  }

  return (
    <Section title={t('finance.advance.title')}>
      <View role="group" aria-label={t('finance.advance.title')}>
        <Card>
          <Row spread wrap>
            <View accessible>
              <Text variant="headline">{moneyText(balanceMinor, currency)}</Text>
              <Text variant="caption" soft>
                {t(hasOpenBalance ? 'finance.advance.open' : 'finance.advance.settledHint')}
              </Text>
            </View>
            {!hasOpenBalance && <Pill tone="green" label={t('finance.advance.settled')} />}
          </Row>
          <ProgressBar
            label={t('finance.advance.progress')}
            progress={1 - balanceMinor / paidMinor}
            tone="green"
          />
          <AmountRow label={t('finance.advance.paid')} value={moneyText(paidMinor, currency)} />
          {settlements.map(renderSettlement)}
          {canRecordReturn(member, request) && (
            <Button
              variant="outline"
              icon={Undo2}
              label={t('finance.return.action')}
              onPress={() => setDialogAdvance(request)}
            />
          )}
        </Card>
      </View>
      {dialogAdvance && (
        <ReturnDialog advance={dialogAdvance} onClose={() => setDialogAdvance(null)} />
      )}
    </Section>
  );
}
