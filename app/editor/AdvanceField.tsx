import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted } from '@/components/requests/wording';
import { SelectField } from '@/components/ui/SelectField';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import { useMyOpenAdvances } from '@/lib/api/my-advances';
import type { Start } from '@/lib/drafts/edits';
import { moneyText } from '@/lib/format';

import type { DraftForm } from './use-draft-form';

interface Props {
  start: Start;
  form: DraftForm;
}

/** Renders nothing unless the member has an open advance or the draft already names one. */
export function AdvanceField({ start, form }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: advances = [] } = useMyOpenAdvances();
  const { advanceId } = start.form;
  if (advances.length === 0 && advanceId === '') return null;

  const selected = advances.find(({ id }) => id === advanceId);
  const balance = selected && moneyText(getOpenBalanceMinor(selected), selected.currency);
  return (
    <SelectField
      control={form.control}
      name="advanceId"
      label={t('editor.advance.label')}
      hint={balance && t('editor.advance.hint', { balance })}
      options={[
        { value: '', label: t('editor.advance.none') },
        ...advances.map(({ id, title, reference }) => ({
          value: id,
          label: dotted(title, reference),
        })),
      ]}
    />
  );
}
