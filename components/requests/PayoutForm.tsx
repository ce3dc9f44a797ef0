import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { DayField } from '@/components/ui/DayField';
import { FieldRow } from '@/components/ui/FieldRow';
import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { typedAmount } from '@/domain/money';
import { type Payment, createPaymentFormSchema, PAYOUT_METHODS } from '@/domain/requests/payment';
import { owns, seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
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

export function PayoutForm({ request, onClose, onViewRequest }: Props): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const pay = useCommand('pay');
  const { reference, submitterName, title, amountMinor, currency } = request;
  const form = useCheckedForm(createPaymentFormSchema(request, today(), deviceLocale), {
    amount: typedAmount(amountMinor, currency, deviceLocale),
    paidOn: today(),
    method: 'bank_transfer',
    reference: '',
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });

  async function record(payment: Omit<Payment, 'offset'>): Promise<void> {
    await pay.run({ ...seenOf(request), payment: { ...payment, offset: null } });
    toast(t('requests.payout.done', { reference }));
    onClose();
  }

  async function leave(next?: () => void): Promise<void> {
    if (pay.busy || (isDirty && !(await confirmDiscard()))) return;
    onClose();
    next?.();
  }

  return (
    <Sheet
      title={t('requests.payout.record')}
      subtitle={dotted(reference, submitterName, title)}
      onClose={() => leave()}
    >
      {owns(member, request) && <Notice tone="orange" message={t('requests.payout.own')} />}
      <AmountField
        control={control}
        name="amount"
        label={t('requests.payout.amount')}
        currency={currency}
      />
      <FieldRow>
        <DayField control={control} name="paidOn" label={t('requests.payout.date')} max={today()} />
        <SelectField
          control={control}
          name="method"
          label={t('requests.payout.method')}
          options={PAYOUT_METHODS.map((value) => ({ value, label: t(`terms.method.${value}`) }))}
        />
      </FieldRow>
      <TextField
        control={control}
        name="reference"
        label={t('requests.payout.reference')}
        hint={t('requests.payout.referenceHint')}
        autoComplete="off"
        autoCorrect={false}
      />
      <FormProblem control={control} />
      <Button
        label={t('requests.payout.confirm')}
        busy={pay.busy}
        onPress={() => submitForm(form, record)}
      />
      {onViewRequest && (
        <Button
          variant="link"
          label={t('requests.payout.open')}
          onPress={() => leave(onViewRequest)}
        />
      )}
    </Sheet>
  );
}
