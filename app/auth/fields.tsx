import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps<Values, Output>, 'label'>;

export function EmailField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('accounts.email')}
      inputMode="email"
      // Password managers file a password under the field marked as the user name.
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function NameField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('accounts.yourName')}
      hint={t('accounts.yourNameHint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
