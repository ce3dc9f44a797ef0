import { t } from 'i18next';

import type { LabelledValue } from '@/domain/reports/record-html';
import { getTransferMinor } from '@/domain/requests/payout';
import type { SubmittedRequest } from '@/domain/requests/request';
import { dayText, moneyText } from '@/lib/format';

import { formatDeduction } from './format';

/** Returns the non-empty fields of `request.payout`, for the detail screen and the PDF record. */
export function listPayoutFields({ payout, currency }: SubmittedRequest): LabelledValue[] {
  if (!payout) return [];
  const fields: LabelledValue[] = [
    { label: t('finance.payout.amount'), value: moneyText(payout.amountMinor, currency) },
  ];
  if (payout.offset) {
    fields.push(
      {
        label: t('finance.payout.offset', { reference: payout.offset.advanceReference }),
        value: formatDeduction(payout.offset.amountMinor, currency),
      },
      {
        label: t('finance.payout.transferred'),
        value: moneyText(getTransferMinor(payout), currency),
      },
    );
  }
  fields.push(
    { label: t('finance.payout.date'), value: dayText(payout.paidOn) },
    { label: t('finance.payout.method'), value: t(`terms.method.${payout.method}`) },
    { label: t('finance.payout.reference'), value: payout.reference },
    { label: t('finance.payout.recordedBy'), value: payout.recordedByName },
  );
  return fields.filter(({ value }) => value !== '');
}
