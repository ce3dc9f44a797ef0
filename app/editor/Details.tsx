import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/ui/AmountField';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { DayField } from '@/components/ui/DayField';
import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import type { Day } from '@/domain/days';
import type { SubmittedRequest } from '@/domain/requests/request';
import type { Start } from '@/lib/drafts/edits';
import { useSuggestedValues } from '@/lib/drafts/use-drafts';
import { useOrganization } from '@/lib/stores/session';

import { AdvanceField } from './AdvanceField';
import { ExtraOffer } from './ExtraOffer';
import { ForeignAmountFields, TaxField } from './OptionalAmounts';
import { SumOffer } from './SumOffer';
import type { DraftForm } from './use-draft-form';

interface Props {
  start: Start;
  form: DraftForm;
  today: Day;
  sentBack?: SubmittedRequest;
}

export function Details({ start, form, today, sentBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { type, category, originalAmount } = start.form;
  const isReimbursement = type === 'reimbursement';
  const isForeign = isReimbursement && originalAmount !== '';
  const suggested = useSuggestedValues(start.id);
  const categories = useOrganization()
    .categories.filter(
      ({ id, archived }) => !archived || [category, sentBack?.category].includes(id),
    )
    .map(({ id, name }) => ({ value: id, label: name }));
  const day = type === 'advance' ? 'neededBy' : 'expenseDate';

  return (
    <Section title={sentBack ? t(`terms.type.${type}`) : t('editor.details')}>
      <Card>
        <AmountField
          control={control}
          name="amount"
          label={t('editor.amount')}
          currency={start.currency}
          hint={
            isForeign ? t('editor.foreign.amountHint', { currency: start.currency }) : undefined
          }
          onSubmitEditing={() => form.setFocus('title')}
        />
        {isReimbursement && <SumOffer start={start} />}
        {sentBack && <ExtraOffer start={start} form={form} request={sentBack} />}
        {isReimbursement && <ForeignAmountFields start={start} form={form} />}
        <TextField
          control={control}
          name="title"
          label={t('editor.title')}
          placeholder={t(`editor.titleHint.${type}`)}
        />
        <FieldRow>
          <SelectField
            control={control}
            name="category"
            label={t('editor.category')}
            hint={suggested.category && t('editor.reading.lastCategory')}
            options={categories}
          />
          <DayField
            key={day}
            control={control}
            name={day}
            label={t(`editor.${day}`)}
            {...(type === 'advance' ? { min: today } : { max: today })}
          />
        </FieldRow>
        <BelowFold>
          {isReimbursement && <AdvanceField start={start} form={form} />}
          <TextField
            multiline
            control={control}
            name="description"
            label={t('editor.description')}
            placeholder={t('editor.optional')}
          />
          {isReimbursement && <TaxField start={start} form={form} />}
        </BelowFold>
      </Card>
    </Section>
  );
}
