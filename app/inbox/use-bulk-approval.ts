import { t } from 'i18next';
import { useState } from 'react';

import type { Problem } from '@/domain/problems';
import type { BulkResult } from '@/domain/requests/commands';
import { seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useCommand } from '@/lib/api/commands';
import { moneyText } from '@/lib/format';
import { errorText } from '@/lib/i18n/problem-text';
import { confirm } from '@/lib/stores/confirm';
import { useOrganization } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

import { type BulkSelection, hasWarning } from './use-bulk-selection';

export interface BulkApprovalResult {
  totalCount: number;
  failures: { request: SubmittedRequest; problems: Problem[] }[];
}

export interface BulkApproval {
  /** Asks for confirmation, then approves the revisions that were selected at the time of the call. */
  approveSelection(): Promise<void>;
  busy: boolean;
  /** Null unless the last call left some requests unapproved. */
  result: BulkApprovalResult | null;
  clearResult(): void;
}

export function useBulkApproval(selection: BulkSelection): BulkApproval {
  const { currency } = useOrganization();
  const command = useCommand('approveMany');
  const [result, setResult] = useState<BulkApprovalResult | null>(null);
  const { requests, sumMinor, stopSelecting } = selection;

  async function approveSelection(): Promise<void> {
    if (!(await confirmApproval(requests, moneyText(sumMinor, currency)))) return;
    try {
      const { failures } = await command.run({ requests: requests.map(seenOf) });
      stopSelecting();
      if (failures.length > 0) setResult(createResult(requests, failures));
      else toast(t('requests.approveMany.done', { count: requests.length }));
    } catch (error) {
      toast(errorText(error), 'red');
    }
  }

  return { approveSelection, busy: command.busy, result, clearResult: () => setResult(null) };
}

function confirmApproval(requests: SubmittedRequest[], amount: string): Promise<boolean> {
  const sentences: string[] = [t('requests.approveMany.confirmMessage', { amount })];
  const warningCount = requests.filter(hasWarning).length;
  if (warningCount > 0) {
    sentences.push(t('requests.approveMany.confirmWarnings', { count: warningCount }));
  }
  return confirm({
    title: t('requests.approveMany.confirmTitle', { count: requests.length }),
    message: sentences.join(' '),
    action: t('requests.review.approve.action'),
  });
}

function createResult(
  requests: SubmittedRequest[],
  failures: BulkResult['failures'],
): BulkApprovalResult {
  return {
    totalCount: requests.length,
    failures: requests.flatMap((request) => {
      const failure = failures.find(({ requestId }) => requestId === request.id);
      return failure ? [{ request, problems: failure.problems }] : [];
    }),
  };
}
