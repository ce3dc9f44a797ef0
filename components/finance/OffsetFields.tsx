import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import { getTransferMinor } from '@/domain/requests/payout';
import type { SubmittedRequest } from '@/domain/requests/request';
import { moneyText } from '@/lib/format';

import { AmountRow } from './AmountRow';
import { formatDeduction } from './format';
import type { PayoutOffset } from './use-payout-offset';

interface Props {
  request: SubmittedRequest;
  payoutOffset: PayoutOffset;
}

export function OffsetFields({ request, payoutOffset }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { control, candidates, isRequired, advance, offset } = payoutOffset;
  const { amountMinor, currency, submitterName } = request;

  if (payoutOffset.hasFailed) {
    const retry = { label: t('common.retry'), onPress: payoutOffset.reloadCandidates };
    return <Notice tone="orange" message={t('finance.payout.advancesFailed')} action={retry} />;
  }
  if (candidates.length === 0) return null;

  const noneOption = { value: '', label: t('finance.payout.noAdvance') };
  const advanceOptions = candidates.map((candidate) => ({
    value: candidate.id,
    label: t('finance.payout.advanceOption', {
      reference: candidate.reference,
      title: candidate.title,
      balance: moneyText(getOpenBalanceMinor(candidate), currency),
    }),
  }));
  return (
    <>
      <SelectField
        control={control}
        name="advanceId"
        label={t('finance.payout.advance')}
        hint={advance ? undefined : t('finance.payout.advanceHint', { name: submitterName })}
        options={isRequired ? advanceOptions : [noneOption, ...advanceOptions]}
      />
      {advance && offset && (
        <AmountRow
          label={t('finance.payout.offset', { reference: advance.reference })}
          value={formatDeduction(offset.amountMinor, currency)}
        />
      )}
      <AmountRow
        isTotal
        label={t('finance.payout.toTransfer')}
        value={moneyText(getTransferMinor({ amountMinor, offset }), currency)}
      />
    </>
  );
}
