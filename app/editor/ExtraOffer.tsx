import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { parseAmount, typedAmount } from '@/domain/money';
import type { SubmittedRequest } from '@/domain/requests/request';
import { amountCeiling } from '@/domain/requests/stages';
import { createBlankStart, editDraft, type Start } from '@/lib/drafts/edits';
import { moneyText } from '@/lib/format';
import { deviceLocale } from '@/lib/locale';
import { newId } from '@/lib/new-id';
import { useMember, useOrganization } from '@/lib/stores/session';

import type { DraftForm } from './use-draft-form';

interface Props {
  start: Start;
  form: DraftForm;
  request: SubmittedRequest;
}

/** Once a raise has been refused, offers to split off what earlier stages did not approve. */
export function ExtraOffer({ start, form, request }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const organization = useOrganization();
  const refused = useFormState({ control: form.control }).errors.amount;

  const { currency } = request;
  const amount = parseAmount(start.form.amount, currency, deviceLocale);
  const maxMinor = amountCeiling(request);
  if (!refused || !amount.ok || amount.amountMinor <= maxMinor) return null;
  const extraMinor = amount.amountMinor - maxMinor;

  function splitRequest(): void {
    const extra = createBlankStart(newId(), member, organization);
    const extraAmount = typedAmount(extraMinor, currency, deviceLocale);
    void editDraft(extra, {
      ...start.form,
      amount: extraAmount,
      attachmentIds: [],
      originalAmount: '',
      originalCurrency: '',
      tax: '',
    });
    void editDraft(start, { amount: typedAmount(maxMinor, currency, deviceLocale) });
    navigation.dispatch(StackActions.push('Editor', { requestId: extra.id }));
  }

  return (
    <Notice
      tone="navy"
      message={t('editor.sentBack.extra', {
        kept: moneyText(maxMinor, currency),
        extra: moneyText(extraMinor, currency),
      })}
      action={{ label: t('editor.sentBack.claimExtra'), onPress: splitRequest }}
    />
  );
}
