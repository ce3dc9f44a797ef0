import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyField } from '@/components/CurrencyField';
import { FormProblem } from '@/components/FormProblem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { accountCommands } from '@/domain/accounts/commands';
import { useCommand } from '@/lib/api/commands';
import { deviceCurrency } from '@/lib/device-currency';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';

import { Entrance, OtherWay } from './Entrance';
import { NameField } from './fields';
import { NoWayBack } from './NoWayBack';

type Props = StaticScreenProps<{ name: string } | undefined>;

export function CreateOrganizationScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const create = useCommand('createOrganization');
  // The currency is for good, so the device's is only offered first, never filled in.
  const form = useCheckedForm(accountCommands.createOrganization, {
    displayName: route.params?.name ?? '',
    name: '',
    currency: '',
  });
  const { control } = form;

  return (
    <Entrance title={t('accounts.create.title')} message={t('accounts.create.message')}>
      <NoWayBack />
      <Card>
        <NameField
          control={control}
          name="displayName"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('name')}
        />
        <TextField
          control={control}
          name="name"
          label={t('accounts.create.name')}
          autoComplete="organization"
          autoCapitalize="words"
        />
        <CurrencyField
          control={control}
          name="currency"
          label={t('accounts.create.currency')}
          hint={t('accounts.create.currencyHint')}
          suggested={deviceCurrency()}
        />
        <FormProblem control={control} />
        <Button
          label={t('accounts.create.action')}
          busy={create.busy}
          onPress={() => submitForm(form, create.run)}
        />
      </Card>
      <OtherWay
        prompt={t('accounts.create.hasCode')}
        label={t('accounts.create.useCode')}
        onPress={() => navigation.navigate('Join', undefined, { pop: true })}
      />
    </Entrance>
  );
}
