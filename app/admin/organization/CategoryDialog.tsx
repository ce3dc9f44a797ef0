import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/FormDialog';
import { RowGroup } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { type Category, categorySchema } from '@/domain/organization/organization';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { toast } from '@/lib/stores/toast';

interface Props {
  /** One without a name is new. */
  category: Category;
  onClose(): void;
}

export function CategoryDialog({ category, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const saveCategory = useCommand('saveCategory');
  const form = useCheckedForm(categorySchema, category);
  const { control } = form;
  const archived = useController({ control, name: 'archived' }).field;
  const isNew = category.name === '';

  function save(): Promise<void> {
    return submitForm(form, async (values) => {
      await saveCategory.run(values);
      toast(t('admin.category.saved'));
      onClose();
    });
  }

  return (
    <FormDialog
      title={t(isNew ? 'admin.category.add' : 'admin.category.edit')}
      form={form}
      submit={{ label: t('common.save'), onPress: save }}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('admin.category.name')} />
      <TextField
        control={control}
        name="ledgerCode"
        label={t('admin.category.ledgerCode')}
        hint={t('admin.category.ledgerCodeHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      {!isNew && (
        <RowGroup>
          <SwitchRow
            title={t('admin.category.archived')}
            subtitle={t('admin.category.archivedHint')}
            value={archived.value}
            onChange={archived.onChange}
          />
        </RowGroup>
      )}
    </FormDialog>
  );
}
