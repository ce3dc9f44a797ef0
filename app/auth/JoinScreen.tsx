import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormProblem } from '@/components/FormProblem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { inviteCommands } from '@/domain/invites/commands';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';

import { Entrance } from './Entrance';
import { NameField } from './fields';
import { NoWayBack } from './NoWayBack';
import { SignedInAs } from './SignedInAs';

export function JoinScreen({ code = '' }: { code?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const join = useCommand('joinOrganization');
  const form = useCheckedForm(inviteCommands.joinOrganization, { displayName: '', code });
  const { control } = form;
  const submit = (): Promise<void> => submitForm(form, join.run);

  function createInstead(): void {
    const name = form.getValues('displayName');
    navigation.navigate('CreateOrganization', name ? { name } : undefined);
  }

  return (
    <Entrance title={t('accounts.join.title')} message={t('accounts.join.message')}>
      <NoWayBack />
      <Card>
        <NameField
          control={control}
          name="displayName"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('code')}
        />
        <TextField
          control={control}
          name="code"
          label={t('accounts.join.code')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <FormProblem control={control} />
        <Button label={t('accounts.join.action')} busy={join.busy} onPress={submit} />
      </Card>
      <Card>
        <Text soft>{t('accounts.join.noCode')}</Text>
        <Button variant="outline" label={t('accounts.create.action')} onPress={createInstead} />
      </Card>
      <SignedInAs />
    </Entrance>
  );
}
