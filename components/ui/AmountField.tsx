import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseAmount } from '@/domain/money';
import { moneyText } from '@/lib/format';
import { deviceLocale } from '@/lib/locale';

import { TextField, type TextFieldProps } from './TextField';

/** Stores the raw text, shows the parsed amount as its hint, and appends `currency` to `label`. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  label,
  hint,
  ...props
}: TextFieldProps<Values, Output> & { currency: string }): ReactElement {
  const { t } = useTranslation();
  const text: string = useWatch({ control: props.control, name: props.name }) ?? '';
  const amount = parseAmount(text, currency, deviceLocale);
  return (
    <TextField
      {...props}
      label={t('common.amountIn', { label, currency })}
      hint={amount.ok ? moneyText(amount.amountMinor, currency) : hint}
      inputMode="decimal"
      autoComplete="off"
      inputStyle={text !== '' && styles.amount}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: 19, fontWeight: '700' },
});
