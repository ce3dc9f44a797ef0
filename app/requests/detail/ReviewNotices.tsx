import { t } from 'i18next';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import { dotted } from '@/components/requests/wording';
import { Notice } from '@/components/ui/Notice';
import { findDelegation } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { listVisibleWarnings } from '@/domain/requests/review-context';
import type { Warning } from '@/domain/requests/warnings';
import { moneyText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

/** The request's warnings, and the absent approver if the member is their delegate. */
export function ReviewNotices({ request }: { request: SubmittedRequest }): ReactElement {
  const member = useMember();
  const delegation = findDelegation(member, request, useNow());
  const warningMessages = listVisibleWarnings(member, request).map((warning) =>
    formatWarning(warning, request.currency),
  );

  return (
    <>
      {warningMessages.map((message) => (
        <Notice key={message} tone="orange" message={message} />
      ))}
      {delegation && (
        <Notice
          tone="navy"
          icon={UserCheck}
          message={t('requests.detail.delegated', { name: delegation.approverName })}
        />
      )}
    </>
  );
}

function formatWarning(warning: Warning, currency: string): string {
  switch (warning.kind) {
    case 'duplicateFile':
      return dotted(
        t('requests.warning.duplicateFile', { reference: warning.reference }),
        ...(warning.fileNames ?? []),
      );
    case 'duplicateExpense':
      return t('requests.warning.duplicateExpense', { reference: warning.reference });
    case 'aboveCategoryLimit':
      return t('requests.warning.aboveCategoryLimit', {
        amount: moneyText(warning.limitMinor, currency),
      });
    case 'aboveReceiptTotal':
      return t('requests.warning.aboveReceiptTotal', {
        amount: moneyText(warning.receiptTotalMinor, currency),
      });
  }
}
