import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyField } from '@/components/CurrencyField';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { Row } from '@/components/ui/Row';
import type { Start } from '@/lib/drafts/edits';

import type { DraftForm } from './use-draft-form';

interface Props {
  start: Start;
  form: DraftForm;
}

/** The foreign currency and tax fields. Each is collapsed until it is requested or has a value. */
export function OptionalAmounts({ start, form: { control } }: Props): ReactElement {
  const { t } = useTranslation();
  const { originalCurrency, tax } = start.form;
  const [isForeignExpanded, expandForeign] = useExpanded(originalCurrency !== '');
  const [isTaxExpanded, expandTax] = useExpanded(tax !== '');

  return (
    <>
      {isForeignExpanded && (
        <FieldRow>
          <CurrencyField
            control={control}
            name="originalCurrency"
            label={t('editor.foreign.currency')}
            suggested=""
          />
          {originalCurrency !== '' && (
            <AmountField
              control={control}
              name="originalAmount"
              label={t('editor.foreign.amount')}
              placeholder={t('editor.optional')}
              currency={originalCurrency}
            />
          )}
        </FieldRow>
      )}
      {isTaxExpanded && (
        <AmountField
          control={control}
          name="tax"
          label={t('editor.tax.label')}
          placeholder={t('editor.optional')}
          currency={start.currency}
        />
      )}
      {!(isForeignExpanded && isTaxExpanded) && (
        <Row wrap>
          {!isForeignExpanded && (
            <Button
              variant="link"
              icon={Plus}
              label={t('editor.foreign.add')}
              onPress={expandForeign}
            />
          )}
          {!isTaxExpanded && (
            <Button variant="link" icon={Plus} label={t('editor.tax.add')} onPress={expandTax} />
          )}
        </Row>
      )}
    </>
  );
}

/** Stays true after `hasValue` turns false, so that a field does not unmount while it is cleared. */
function useExpanded(hasValue: boolean): [isExpanded: boolean, expand: () => void] {
  const [isExpanded, setIsExpanded] = useState(hasValue);
  if (hasValue && !isExpanded) setIsExpanded(true);
  return [isExpanded, () => setIsExpanded(true)];
}
