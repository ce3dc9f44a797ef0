import { StackActions, useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { SubmitButton } from '@/components/SubmitButton';
import { Card } from '@/components/ui/Card';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { PasswordField } from '@/components/ui/PasswordField';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { signInSchema } from '@/domain/accounts/credentials';
import { useLogin } from '@/lib/api/auth';
import { useCommand } from '@/lib/api/commands';
import { forgetDraftsOf } from '@/lib/drafts/forget-drafts';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { phaseOf, useSession } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

const schema = signInSchema.pick({ password: true });

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSession((session) => session.user);
  const fallbackRoute = useSession(phaseOf) === 'member' ? 'Tabs' : 'Join';
  const { confirmPassword, signOut } = useLogin();
  const deletion = useCommand('deleteAccount');
  const form = useCheckedForm(schema, { password: '' });
  const { control } = form;

  function submit(): Promise<void> {
    return submitForm(form, async ({ password }) => {
      await confirmPassword(password);
      await deletion.run({});
      await signOut();
      if (user) await forgetDraftsOf(user.uid);
      toast(t('accounts.delete.done'));
    });
  }

  function goBack(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace(fallbackRoute));
  }

  return (
    <Screen
      title={t('accounts.delete.title')}
      subtitle={user?.email}
      onBack={goBack}
      footer={
        <>
          <FormProblem control={control} />
          <SubmitButton
            control={control}
            variant="danger"
            label={t('accounts.delete.action')}
            onPress={submit}
          />
        </>
      }
    >
      <Section title={t('accounts.delete.stays')}>
        <RowGroup>
          <ListRow
            icon={ReceiptText}
            tone="navy"
            title={t('accounts.delete.records')}
            subtitle={t('accounts.delete.recordsWhy')}
          />
          <ListRow
            icon={MessageSquareText}
            tone="navy"
            title={t('accounts.delete.decisions')}
            subtitle={t('accounts.delete.decisionsWhy')}
          />
        </RowGroup>
      </Section>
      <Section title={t('accounts.delete.goes')}>
        <RowGroup>
          <ListRow icon={KeyRound} tone="red" title={t('accounts.delete.login')} />
          <ListRow icon={FileX} tone="red" title={t('accounts.delete.drafts')} />
        </RowGroup>
      </Section>
      <Card>
        <PasswordField
          control={control}
          name="password"
          purpose="current"
          label={t('accounts.password')}
          hint={t('accounts.delete.passwordHint')}
        />
      </Card>
    </Screen>
  );
}
