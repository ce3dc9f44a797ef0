import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MemberField } from '@/components/MemberField';
import { Button } from '@/components/ui/Button';
import { DayField } from '@/components/ui/DayField';
import { Dialog } from '@/components/ui/Dialog';
import type { FieldProps } from '@/components/ui/Field';
import { FieldRow } from '@/components/ui/FieldRow';
import { SelectField } from '@/components/ui/SelectField';
import {
  type FilterName,
  NO_FILTERS,
  parseRequestFilters,
  type RequestFilters,
} from '@/domain/reports/request-filters';
import { REQUEST_TYPES, SUBMITTED_STATUSES } from '@/domain/requests/request';
import { today } from '@/lib/locale';
import { useOrganization } from '@/lib/stores/session';

type FilterForm = Partial<Record<FilterName, string>>;

interface Props {
  filters: RequestFilters;
  onApply(filters: RequestFilters): void;
  onClose(): void;
}

export function FilterDialog({ filters, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { categories } = useOrganization();
  const { control, getValues } = useForm<FilterForm>({ defaultValues: filters });
  const anyOption = { value: '', label: t('finance.filters.any') };
  const statusOptions = SUBMITTED_STATUSES.map((value) => ({
    value,
    label: t(`terms.status.${value}`),
  }));
  const typeOptions = REQUEST_TYPES.map((value) => ({ value, label: t(`terms.type.${value}`) }));
  const categoryOptions = categories.map(({ id, name }) => ({ value: id, label: name }));

  function getFieldProps(name: FilterName): FieldProps<FilterForm, FilterForm> {
    return { control, name, label: t(`finance.filters.${name}`) };
  }

  function applyFilters(): void {
    onApply({ ...NO_FILTERS, ...parseRequestFilters(getValues()) });
    onClose();
  }

  return (
    <Dialog
      title={t('finance.filters.title')}
      onClose={onClose}
      actions={
        <>
          <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('finance.filters.apply')} onPress={applyFilters} />
        </>
      }
    >
      <SelectField {...getFieldProps('status')} options={[anyOption, ...statusOptions]} />
      <SelectField {...getFieldProps('type')} options={[anyOption, ...typeOptions]} />
      <SelectField {...getFieldProps('category')} options={[anyOption, ...categoryOptions]} />
      {(['submitterId', 'approverId'] as const).map((name) => (
        <MemberField
          key={name}
          {...getFieldProps(name)}
          includeInactive
          emptyLabel={t('finance.filters.anyone')}
        />
      ))}
      <FieldRow>
        <DayField {...getFieldProps('from')} max={today()} />
        <DayField {...getFieldProps('to')} max={today()} />
      </FieldRow>
    </Dialog>
  );
}
