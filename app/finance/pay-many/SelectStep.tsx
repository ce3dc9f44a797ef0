import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueCard } from '@/components/requests/QueueCard';
import { dotted } from '@/components/requests/wording';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveList } from '@/components/ui/LiveList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { sumBy } from '@/domain/reports/sum';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useAwaitingPayout } from '@/lib/api/finance-lists';
import {
  type PayableSelection,
  useFetchAllAwaitingPayout,
  useFetchPayableSelection,
} from '@/lib/api/payouts';
import { moneyText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { errorText } from '@/lib/i18n/problem-text';
import { useOrganization } from '@/lib/stores/session';

import { useBackToDashboard } from '../use-back-to-dashboard';

interface Props {
  selectedRequests: SubmittedRequest[];
  onChange(selectedRequests: SubmittedRequest[]): void;
  onContinue(payable: PayableSelection): void;
}

export function SelectStep({ selectedRequests, onChange, onContinue }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackToDashboard();
  const { currency } = useOrganization();
  const now = useNow();
  const page = useAwaitingPayout();
  const fetchAll = useFetchAllAwaitingPayout();
  const fetchPayable = useFetchPayableSelection();
  const error = fetchAll.error ?? fetchPayable.error;
  const selectedIds = new Set(selectedRequests.map(({ id }) => id));
  const selectedMinor = sumBy(selectedRequests, ({ amountMinor }) => amountMinor);
  const hasSelection = selectedIds.size > 0;
  const isAllSelected = hasSelection && page.data?.every(({ id }) => selectedIds.has(id));

  function toggleRequest(request: SubmittedRequest): void {
    const others = selectedRequests.filter(({ id }) => id !== request.id);
    onChange(selectedIds.has(request.id) ? others : [...others, request]);
  }

  function toggleAll(): void {
    if (isAllSelected) onChange([]);
    else fetchAll.mutate(undefined, { onSuccess: (requests) => onChange(requests) });
  }

  function continueToReview(): void {
    fetchPayable.mutate(selectedRequests, { onSuccess: (payable) => onContinue(payable) });
  }

  return (
    <Screen
      title={t('finance.payMany.title')}
      subtitle={
        hasSelection
          ? t('finance.payMany.selected', {
              count: selectedIds.size,
              amount: moneyText(selectedMinor, currency),
            })
          : t('finance.payMany.hint')
      }
      onBack={goBack}
      scroll={false}
      footer={
        Boolean(page.data?.length) && (
          <>
            {error && <Notice tone="red" message={errorText(error)} />}
            <Button
              variant="outline"
              label={t(isAllSelected ? 'finance.payMany.selectNone' : 'finance.payMany.selectAll')}
              busy={fetchAll.isPending}
              onPress={toggleAll}
            />
            <Button
              label={t('finance.payMany.continue')}
              disabled={!hasSelection || fetchAll.isPending}
              busy={fetchPayable.isPending}
              onPress={continueToReview}
            />
          </>
        )
      }
    >
      <LiveList
        query={page}
        keyOf={({ id }) => id}
        renderItem={(request) => (
          <QueueCard
            request={request}
            subtitle={dotted(request.reference, request.title)}
            ageMs={now - (request.approvedAt ?? now)}
            selection={{
              checked: selectedIds.has(request.id),
              onChange: () => toggleRequest(request),
            }}
            onPress={() => toggleRequest(request)}
          />
        )}
        empty={
          <EmptyState
            icon={CheckCheck}
            tone="green"
            title={t('dashboard.nothingToPay.title')}
            message={t('dashboard.nothingToPay.message')}
          />
        }
      />
    </Screen>
  );
}
