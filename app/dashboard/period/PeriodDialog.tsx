import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMonth } from '@/components/finance/format';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { SelectField } from '@/components/ui/SelectField';
import { dayAt, getMonth } from '@/domain/days';
import {
  addMonths,
  createPeriod,
  listMonths,
  MAX_PERIOD_MONTHS,
  type Period,
} from '@/domain/reports/period';
import { today } from '@/lib/locale';
import { useOrganization } from '@/lib/stores/session';

const MONTH_COUNTS = Array.from({ length: MAX_PERIOD_MONTHS }, (_, index) => index + 1);

interface Props {
  period: Period;
  onApply(period: Period): void;
  onClose(): void;
}

/** Takes a length and a last month instead of two months, so that every input is valid. */
export function PeriodDialog({ period, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { createdAt } = useOrganization();
  const { control, getValues } = useForm({
    defaultValues: { monthCount: String(listMonths(period).length), lastMonth: period.to },
  });
  // A payout can be dated before the organization was created.
  const earliestMonth = addMonths(getMonth(dayAt(createdAt, 0)), -MAX_PERIOD_MONTHS);
  const months = listMonths({ from: earliestMonth, to: getMonth(today()) }).reverse();

  function applyPeriod(): void {
    const { monthCount, lastMonth } = getValues();
    onApply(createPeriod(lastMonth, Number(monthCount)));
    onClose();
  }

  return (
    <Dialog
      title={t('dashboard.period.title')}
      onClose={onClose}
      actions={
        <>
          <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('dashboard.period.apply')} onPress={applyPeriod} />
        </>
      }
    >
      <SelectField
        control={control}
        name="monthCount"
        label={t('dashboard.period.lengthField')}
        options={MONTH_COUNTS.map((count) => ({
          value: String(count),
          label: t('dashboard.period.length', { count }),
        }))}
      />
      <SelectField
        control={control}
        name="lastMonth"
        label={t('dashboard.period.lastMonthField')}
        options={months.map((month) => ({ value: month, label: formatMonth(month) }))}
      />
    </Dialog>
  );
}
