import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/FormDialog';
import { AmountField } from '@/components/ui/AmountField';
import { DayField } from '@/components/ui/DayField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { typedAmount } from '@/domain/money';
import { createReturnFormSchema, type ParsedReturnForm } from '@/domain/reports/finance-forms';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import { seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useCommand } from '@/lib/api/commands';
import { moneyText } from '@/lib/format';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { deviceLocale, today } from '@/lib/locale';
import { toast } from '@/lib/stores/toast';

interface Props {
  /** The advance at the revision that was visible when the dialog opened. */
  advance: SubmittedRequest;
  onClose(): void;
}

export function ReturnDialog({ advance, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const recordReturn = useCommand('recordReturn');
  const { currency, reference, submitterName } = advance;
  const balanceMinor = getOpenBalanceMinor(advance);
  const form = useCheckedForm(createReturnFormSchema(advance, today(), deviceLocale), {
    amount: typedAmount(balanceMinor, currency, deviceLocale),
    returnedOn: today(),
    comment: '',
  });
  const { control } = form;

  async function saveReturn({ comment, ...advanceReturn }: ParsedReturnForm): Promise<void> {
    await recordReturn.run({ ...seenOf(advance), advanceReturn, comment });
    const amount = moneyText(advanceReturn.amountMinor, currency);
    toast(t('finance.return.done', { amount, reference }));
    onClose();
  }

  return (
    <FormDialog
      title={t('finance.return.action')}
      form={form}
      submit={{ label: t('finance.return.confirm'), onPress: () => submitForm(form, saveReturn) }}
      onClose={onClose}
    >
      <Text soft>
        {t('finance.return.message', {
          name: submitterName,
          balance: moneyText(balanceMinor, currency),
        })}
      </Text>
      <AmountField
        control={control}
        name="amount"
        label={t('finance.return.amount')}
        currency={currency}
      />
      <DayField
        control={control}
        name="returnedOn"
        label={t('finance.return.date')}
        min={advance.paidOn ?? undefined}
        max={today()}
      />
      <TextField control={control} name="comment" label={t('finance.return.comment')} />
    </FormDialog>
  );
}
