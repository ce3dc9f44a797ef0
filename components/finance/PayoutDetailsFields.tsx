import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/ui/DayField';
import { FieldRow } from '@/components/ui/FieldRow';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { PAYOUT_METHODS, type PayoutDetails } from '@/domain/requests/payment';
import { today } from '@/lib/locale';

/** Requires a `FormProvider` whose values include `PayoutDetails`. */
export function PayoutDetailsFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PayoutDetails>();
  return (
    <>
      <FieldRow>
        <DayField control={control} name="paidOn" label={t('finance.payout.date')} max={today()} />
        <SelectField
          control={control}
          name="method"
          label={t('finance.payout.method')}
          options={PAYOUT_METHODS.map((value) => ({ value, label: t(`terms.method.${value}`) }))}
        />
      </FieldRow>
      <TextField
        control={control}
        name="reference"
        label={t('finance.payout.reference')}
        hint={t('finance.payout.referenceHint')}
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
