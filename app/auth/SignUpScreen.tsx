import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { SubmitButton } from '@/components/SubmitButton';
import { Card } from '@/components/ui/Card';
import { PasswordField } from '@/components/ui/PasswordField';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '@/domain/accounts/credentials';
import { useLogin } from '@/lib/api/auth';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';

import { Entrance, OtherWay } from './Entrance';
import { EmailField } from './fields';

export function SignUpScreen({ invited = false }: { invited?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signUp } = useLogin();
  const form = useCheckedForm(signUpSchema, { email: '', password: '' });
  const { control } = form;
  const submit = (): Promise<void> => submitForm(form, signUp);

  return (
    <Entrance
      title={t(invited ? 'accounts.signUp.invitedTitle' : 'accounts.signUp.title')}
      message={t(invited ? 'accounts.signUp.invitedMessage' : 'accounts.signUp.message')}
    >
      <Card>
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          purpose="new"
          label={t('accounts.password')}
          hint={t('accounts.passwordHint', { min: MIN_PASSWORD_LENGTH })}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <FormProblem control={control} />
        <SubmitButton control={control} label={t('accounts.signUp.action')} onPress={submit} />
      </Card>
      <OtherWay
        prompt={t('accounts.signUp.hasAccount')}
        label={t('accounts.signIn.action')}
        onPress={() => navigation.navigate('SignIn', undefined, { pop: true })}
      />
    </Entrance>
  );
}
