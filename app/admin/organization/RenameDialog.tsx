import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { organizationCommands } from '@/domain/organization/commands';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { useOrganization } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

export function RenameDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { name } = useOrganization();
  const rename = useCommand('renameOrganization');
  const form = useCheckedForm(organizationCommands.renameOrganization, { name });

  function save(): Promise<void> {
    return submitForm(form, async (values) => {
      await rename.run(values);
      toast(t('admin.organization.renamed'));
      onClose();
    });
  }

  return (
    <FormDialog
      title={t('admin.organization.rename')}
      form={form}
      submit={{ label: t('common.save'), onPress: save }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('admin.organization.name')}
        autoCapitalize="words"
        onSubmitEditing={save}
      />
    </FormDialog>
  );
}
