import type { ReactElement } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OffsetFields } from '@/components/finance/OffsetFields';
import { PayoutDetailsFields } from '@/components/finance/PayoutDetailsFields';
import { usePayoutOffset } from '@/components/finance/use-payout-offset';
import { FormProblem } from '@/components/FormProblem';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { unique } from '@/domain/ids';
import { typedAmount } from '@/domain/money';
import { isRefusal } from '@/domain/problems';
import { createPaymentFormSchema, type Payment } from '@/domain/requests/payment';
import { owns, seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { listVisibleWarnings } from '@/domain/requests/review-context';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { deviceLocale, today } from '@/lib/locale';
import { confirmDiscard } from '@/lib/stores/confirm';
import { useMember } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

import { dotted } from './wording';

interface Props {
  /** The request as it was when the sheet opened, not its live copy. */
  request: SubmittedRequest;
  onClose(): void;
  /** Offered where the request itself is not on screen. */
  onViewRequest?(): void;
}

/** Open for as long as it is mounted. */
export function PayoutSheet({ request, onClose, onViewRequest }: Props): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const pay = useCommand('pay');
  const payoutOffset = usePayoutOffset(request);
  const { reference, submitterName, title, amountMinor, currency } = request;
  const form = useCheckedForm(createPaymentFormSchema(request, today(), deviceLocale), {
    amount: typedAmount(amountMinor, currency, deviceLocale),
    paidOn: today(),
    method: 'bank_transfer',
    reference: '',
  });
  const warningKinds = unique(listVisibleWarnings(member, request).map(({ kind }) => kind));
  const warningLabels = warningKinds.map((kind) => t(`requests.warning.label.${kind}`));
  const { control } = form;
  const { isDirty } = useFormState({ control });

  async function recordPayout(payment: Omit<Payment, 'offset'>): Promise<void> {
    try {
      await pay.run({ ...seenOf(request), payment: { ...payment, offset: payoutOffset.offset } });
    } catch (error) {
      if (isRefusal(error, 'offsetChanged')) payoutOffset.reloadCandidates();
      throw error;
    }
    toast(t('finance.payout.done', { reference }));
    onClose();
  }

  async function closeSheet(onClosed?: () => void): Promise<void> {
    if (pay.busy || (isDirty && !(await confirmDiscard()))) return;
    onClose();
    onClosed?.();
  }

  return (
    <Sheet
      title={t('finance.payout.record')}
      subtitle={dotted(reference, submitterName, title)}
      onClose={() => closeSheet()}
    >
      {owns(member, request) && <Notice tone="orange" message={t('finance.payout.own')} />}
      {warningLabels.length > 0 && <Notice tone="orange" message={dotted(...warningLabels)} />}
      <AmountField
        control={control}
        name="amount"
        label={t('finance.payout.amount')}
        currency={currency}
      />
      <OffsetFields request={request} payoutOffset={payoutOffset} />
      <FormProvider {...form}>
        <PayoutDetailsFields />
      </FormProvider>
      <FormProblem control={control} />
      <Button
        label={t('finance.payout.confirm')}
        busy={pay.busy || payoutOffset.isLoading}
        onPress={() => submitForm(form, recordPayout)}
      />
      {onViewRequest && (
        <Button
          variant="link"
          label={t('finance.payout.open')}
          onPress={() => closeSheet(onViewRequest)}
        />
      )}
    </Sheet>
  );
}
