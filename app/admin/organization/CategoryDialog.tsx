import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/FormDialog';
import { AmountField } from '@/components/ui/AmountField';
import { RowGroup } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import {
  createCategoryFormSchema,
  getCategoryFormValues,
} from '@/domain/organization/category-form';
import type { Category } from '@/domain/organization/organization';
import { useCommand } from '@/lib/api/commands';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { deviceLocale } from '@/lib/locale';
import { useOrganization } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

interface Props {
  /** A new category has an empty `name`. */
  category: Category;
  onClose(): void;
}

export function CategoryDialog({ category, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const saveCategory = useCommand('saveCategory');
  const { currency } = useOrganization();
  const form = useCheckedForm(
    createCategoryFormSchema(currency, deviceLocale),
    getCategoryFormValues(category, currency, deviceLocale),
  );
  const { control } = form;
  const archived = useController({ control, name: 'archived' }).field;
  const isNew = category.name === '';

  function submitCategory(): Promise<void> {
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
      submit={{ label: t('common.save'), onPress: submitCategory }}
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
      />
      <AmountField
        control={control}
        name="limit"
        currency={currency}
        label={t('admin.category.limit')}
        hint={t('admin.category.limitHint')}
        onSubmitEditing={submitCategory}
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
