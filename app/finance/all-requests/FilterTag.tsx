import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryName } from '@/components/finance/format';
import { useMemberName } from '@/components/use-member-name';
import type { FilterName, RequestFilters } from '@/domain/reports/request-filters';
import { dayText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

import { FilterChip } from './FilterChip';

interface Props {
  name: FilterName;
  filters: RequestFilters;
  onRemove(): void;
}

export function FilterTag({ name, filters, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const organization = useOrganization();
  const isMemberFilter = name === 'submitterId' || name === 'approverId';
  const memberName = useMemberName(isMemberFilter ? filters[name] : undefined);
  const { status, type, category, from, to } = filters;
  const labels = {
    status: status && t(`terms.status.${status}`),
    type: type && t(`terms.type.${type}`),
    category: category && getCategoryName(organization, category),
    submitterId: t('finance.filters.tag.submitterId', { name: memberName }),
    approverId: t('finance.filters.tag.approverId', { name: memberName }),
    from: from && t('finance.filters.tag.from', { day: dayText(from) }),
    to: to && t('finance.filters.tag.to', { day: dayText(to) }),
  };
  const label = labels[name] ?? '';
  return (
    <FilterChip
      isActive
      icon={X}
      label={label}
      accessibilityLabel={t('finance.filters.remove', { label })}
      onPress={onRemove}
    />
  );
}
