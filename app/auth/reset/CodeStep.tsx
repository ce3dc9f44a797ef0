import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { SubmitButton } from '@/components/SubmitButton';
import { Card } from '@/components/ui/Card';
import { PasswordField } from '@/components/ui/PasswordField';
import { TextField } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/domain/accounts/credentials';
import { RESET_CODE_MINUTES, resetSchema } from '@/domain/accounts/reset';
import { useLogin } from '@/lib/api/auth';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { useResetProgress } from '@/lib/stores/reset';
import { toast } from '@/lib/stores/toast';

import { Entrance, OtherWay } from '../Entrance';
import { ResendButton } from './ResendButton';

export function CodeStep({ email, sentAt }: { email: string; sentAt: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmReset } = useLogin();
  const form = useCheckedForm(resetSchema, { email, code: '', newPassword: '' });
  const { control } = form;
  const clearProgress = (): void => void useResetProgress.setState({ sentAt: null });

  function resetPassword(): Promise<void> {
    return submitForm(form, async (input) => {
      await confirmReset(input);
      toast(t('accounts.reset.done'));
      navigation.dispatch(StackActions.popTo('SignIn'));
      clearProgress();
    });
  }

  return (
    <Entrance
      title={t('accounts.reset.codeTitle')}
      message={t('accounts.reset.codeMessage', { email, minutes: RESET_CODE_MINUTES })}
    >
      <Card>
        <TextField
          control={control}
          name="code"
          label={t('accounts.reset.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          purpose="new"
          label={t('accounts.reset.newPassword')}
          hint={t('accounts.passwordHint', { min: MIN_PASSWORD_LENGTH })}
          enterKeyHint="go"
          onSubmitEditing={resetPassword}
        />
        <FormProblem control={control} />
        <SubmitButton
          control={control}
          label={t('accounts.reset.action')}
          onPress={resetPassword}
        />
        <ResendButton key={sentAt} email={email} sentAt={sentAt} />
      </Card>
      <OtherWay
        prompt={t('accounts.reset.wrongAddress')}
        label={t('accounts.reset.changeAddress')}
        onPress={clearProgress}
      />
    </Entrance>
  );
}
