import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePills } from '@/components/ui/ChoicePills';
import { getMonth } from '@/domain/days';
import { addMonths, createPeriod, type Period } from '@/domain/reports/period';
import { today } from '@/lib/locale';

import { PeriodDialog } from './PeriodDialog';

interface Props {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const currentMonth = getMonth(today());
  const presets = [
    { name: 'sixMonths', ...createPeriod(currentMonth, 6) },
    { name: 'thisMonth', ...createPeriod(currentMonth, 1) },
    { name: 'lastMonth', ...createPeriod(addMonths(currentMonth, -1), 1) },
    { name: 'twelveMonths', ...createPeriod(currentMonth, 12) },
  ] as const;
  const selectedPreset = presets.find(({ from, to }) => from === period.from && to === period.to);
  const optionNames = [...presets.map(({ name }) => name), 'custom'] as const;

  function selectOption(optionName: string): void {
    const preset = presets.find(({ name }) => name === optionName);
    if (preset) onChange({ from: preset.from, to: preset.to });
    else setIsDialogOpen(true);
  }

  return (
    <>
      <ChoicePills
        label={t('dashboard.period.title')}
        options={optionNames.map((value) => ({ value, label: t(`dashboard.period.${value}`) }))}
        value={selectedPreset?.name ?? 'custom'}
        onChange={selectOption}
      />
      {isDialogOpen && (
        <PeriodDialog period={period} onApply={onChange} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
