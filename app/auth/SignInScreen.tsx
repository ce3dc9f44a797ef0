import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { SubmitButton } from '@/components/SubmitButton';
import { Card } from '@/components/ui/Card';
import { PasswordField } from '@/components/ui/PasswordField';
import { signInSchema } from '@/domain/accounts/credentials';
import { useLogin } from '@/lib/api/auth';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';

import { Entrance, OtherWay } from './Entrance';
import { EmailField } from './fields';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signIn } = useLogin();
  const form = useCheckedForm(signInSchema, { email: '', password: '' });
  const { control } = form;
  const submit = (): Promise<void> => submitForm(form, signIn);

  return (
    <Entrance title={t('terms.appName')} message={t('accounts.signIn.tagline')}>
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
          purpose="current"
          label={t('accounts.password')}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <FormProblem control={control} />
        <SubmitButton control={control} label={t('accounts.signIn.action')} onPress={submit} />
      </Card>
      <OtherWay
        prompt={t('accounts.signIn.noAccount')}
        label={t('accounts.signUp.action')}
        onPress={() => navigation.navigate('SignUp', undefined, { pop: true })}
      />
    </Entrance>
  );
}
