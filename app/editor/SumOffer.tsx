import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { typedAmount } from '@/domain/money';
import { getOfferedSumMinor } from '@/domain/requests/suggestions';
import { editDraft, type Start } from '@/lib/drafts/edits';
import { useDraftFiles } from '@/lib/drafts/use-draft-files';
import { moneyText } from '@/lib/format';
import { deviceLocale } from '@/lib/locale';

/** The sum is offered, not applied, because two files can show the same purchase. */
export function SumOffer({ start }: { start: Start }): ReactElement | null {
  const { t } = useTranslation();
  const { id, form, currency } = start;
  const receipts = useDraftFiles(id, form.attachmentIds);
  const sumMinor = getOfferedSumMinor({ form, receipts, currency, locale: deviceLocale });
  if (sumMinor === null) return null;

  return (
    <Notice
      tone="navy"
      icon={Sigma}
      message={t('editor.sum.message', {
        number: receipts.length,
        sum: moneyText(sumMinor, currency),
      })}
      action={{
        label: t('editor.sum.action'),
        onPress: () => editDraft(start, { amount: typedAmount(sumMinor, currency, deviceLocale) }),
      }}
    />
  );
}
