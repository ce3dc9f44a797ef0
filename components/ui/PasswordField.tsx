import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps<Values, Output> {
  /** Tells a password manager whether to fill a saved password or to offer a new one. */
  purpose: 'current' | 'new';
}

export function PasswordField<Values extends FieldValues, Output>({
  purpose,
  ...props
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!revealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={`${purpose}-password`}
      trailing={
        <IconButton
          icon={revealed ? EyeOff : Eye}
          label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      }
    />
  );
}
