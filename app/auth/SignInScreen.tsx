import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { SubmitButton } from '@/components/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PasswordField } from '@/components/ui/PasswordField';
import { emailSchema, signInSchema } from '@/domain/accounts/credentials';
import { useLogin } from '@/lib/api/auth';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { useResetProgress } from '@/lib/stores/reset';

import { Entrance, OtherWay } from './Entrance';
import { EmailField } from './fields';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signIn } = useLogin();
  const form = useCheckedForm(signInSchema, { email: '', password: '' });
  const { control, setValue } = form;
  const submit = (): Promise<void> => submitForm(form, signIn);

  // Shares `email` with the reset screen, so that it is entered only once.
  useEffect(
    () => useResetProgress.subscribe(({ email }) => email && setValue('email', email)),
    [setValue],
  );

  function openPasswordReset(): void {
    const email = emailSchema.safeParse(form.getValues('email')).data;
    form.reset();
    useResetProgress.setState((progress) =>
      email && email !== progress.email ? { email, sentAt: null } : { ...progress },
    );
    navigation.navigate('ResetPassword');
  }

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
        <Button variant="link" label={t('accounts.signIn.forgot')} onPress={openPasswordReset} />
      </Card>
      <OtherWay
        prompt={t('accounts.signIn.noAccount')}
        label={t('accounts.signUp.action')}
        onPress={() => navigation.navigate('SignUp', undefined, { pop: true })}
      />
    </Entrance>
  );
}
