import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { SubmitButton } from '@/components/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { resetRequestSchema } from '@/domain/accounts/reset';
import { useLogin } from '@/lib/api/auth';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { recordCodeSent } from '@/lib/stores/reset';

import { Entrance, OtherWay } from '../Entrance';
import { EmailField } from '../fields';

export function EmailStep(defaultValues: { email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestResetCode } = useLogin();
  const form = useCheckedForm(resetRequestSchema, defaultValues);
  const { control } = form;

  function sendCode(): Promise<void> {
    return submitForm(form, async ({ email }) => {
      await requestResetCode(email);
      recordCodeSent(email);
    });
  }

  return (
    <Entrance title={t('accounts.reset.title')} message={t('accounts.reset.message')}>
      <Card>
        <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={sendCode} />
        <FormProblem control={control} />
        <SubmitButton control={control} label={t('accounts.reset.send')} onPress={sendCode} />
        <Button
          variant="link"
          label={t('accounts.reset.haveCode')}
          onPress={() => submitForm(form, async ({ email }) => recordCodeSent(email))}
        />
      </Card>
      <OtherWay
        prompt={t('accounts.reset.remembered')}
        label={t('accounts.signIn.action')}
        onPress={() => navigation.dispatch(StackActions.popTo('SignIn'))}
      />
    </Entrance>
  );
}
