import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import {
  listActiveFilters,
  NO_FILTERS,
  type RequestFilters,
} from '@/domain/reports/request-filters';

import { FilterChip } from './FilterChip';
import { FilterDialog } from './FilterDialog';
import { FilterTag } from './FilterTag';

interface Props {
  filters: RequestFilters;
  /** `changes` is merged into the current filters. An undefined value removes its filter. */
  onChange(changes: RequestFilters): void;
}

export function FilterBar({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const activeNames = listActiveFilters(filters);
  return (
    <Row wrap>
      <FilterChip
        icon={SlidersHorizontal}
        label={t('finance.filters.title')}
        onPress={() => setIsDialogOpen(true)}
      />
      {activeNames.map((name) => (
        <FilterTag
          key={name}
          name={name}
          filters={filters}
          onRemove={() => onChange({ [name]: undefined })}
        />
      ))}
      {activeNames.length > 1 && (
        <Button
          variant="link"
          label={t('finance.filters.clear')}
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
      {isDialogOpen && (
        <FilterDialog filters={filters} onApply={onChange} onClose={() => setIsDialogOpen(false)} />
      )}
    </Row>
  );
}
