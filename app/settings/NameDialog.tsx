import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/FormDialog';
import { accountCommands } from '@/domain/accounts/commands';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { useMember } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

import { NameField } from '../auth/fields';

export function NameDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useMember();
  const { run } = useCommand('setDisplayName');
  const form = useCheckedForm(accountCommands.setDisplayName, { displayName });

  function saveName(): Promise<void> {
    return submitForm(form, async (input) => {
      await run(input);
      onClose();
      toast(t('accounts.settings.renamed'));
    });
  }

  return (
    <FormDialog
      title={t('accounts.settings.displayName')}
      form={form}
      submit={{ label: t('common.save'), onPress: saveName }}
      onClose={onClose}
    >
      <NameField control={form.control} name="displayName" onSubmitEditing={saveName} />
    </FormDialog>
  );
}
