import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CurrencyField } from '@/components/CurrencyField';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/layout';
import type { Start } from '@/lib/drafts/edits';

import type { DraftForm } from './use-draft-form';

interface Props {
  start: Start;
  form: DraftForm;
}

export function ForeignAmountFields({ start, form: { control } }: Props): ReactElement {
  const { t } = useTranslation();
  const { originalCurrency } = start.form;
  return (
    <Collapsible label={t('editor.foreign.add')} hasValue={originalCurrency !== ''}>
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
            currency={originalCurrency}
          />
        )}
      </FieldRow>
    </Collapsible>
  );
}

export function TaxField({ start, form: { control } }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Collapsible label={t('editor.tax.add')} hasValue={start.form.tax !== ''}>
      <AmountField
        control={control}
        name="tax"
        label={t('editor.tax.label')}
        currency={start.currency}
      />
    </Collapsible>
  );
}

interface CollapsibleProps {
  label: string;
  hasValue: boolean;
  children: ReactNode;
}

/** Expands on a press or when `hasValue` turns true, and stays expanded if the value is cleared. */
function Collapsible({ label, hasValue, children }: CollapsibleProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(hasValue);
  if (hasValue && !isExpanded) setIsExpanded(true);
  if (isExpanded) return children;
  return (
    <Row>
      <Button
        variant="link"
        icon={Plus}
        label={label}
        onPress={() => setIsExpanded(true)}
        style={styles.link}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Cancels the button's padding, so that its icon aligns with the field labels.
  link: { margin: -space.sm },
});
