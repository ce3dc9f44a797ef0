import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useIsReading, useSuggestedValues } from '@/lib/drafts/use-drafts';

const NAMED_FIELDS = ['amount', 'originalAmount', 'title', 'expenseDate', 'tax'] as const;

/** Names the fields whose current values were read from a receipt. */
export function ReadingNotice({ requestId }: { requestId: string }): ReactElement | null {
  const { t } = useTranslation();
  const suggested = useSuggestedValues(requestId);
  const isReading = useIsReading(requestId);
  const fieldNames = NAMED_FIELDS.filter((field) => field in suggested).map((field) =>
    t(`editor.reading.fields.${field}`),
  );

  if (fieldNames.length === 0 && !isReading) return null;
  const message =
    fieldNames.length > 0
      ? t('editor.reading.done', { count: fieldNames.length, fields: fieldNames.join(', ') })
      : t('editor.reading.inProgress');
  return <Notice tone="navy" icon={ScanText} message={message} />;
}
