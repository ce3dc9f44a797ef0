import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueCard } from '@/components/requests/QueueCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveList } from '@/components/ui/LiveList';
import type { Instant } from '@/domain/days';
import { findDelegation } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import type { LivePage } from '@/lib/api/live';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

import { useRequestSelection } from '../requests/RequestSplitView';
import type { BulkSelection } from './use-bulk-selection';

interface Props {
  inbox: LivePage<SubmittedRequest>;
  selection: BulkSelection;
  header: ReactNode;
}

export function WaitingList({ inbox, selection, header }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { selectedId, openRequest } = useRequestSelection();
  const { isActive, isChecked, setChecked } = selection;
  return (
    <LiveList
      query={inbox}
      keyOf={({ id }) => id}
      renderItem={(request) => (
        <WaitingRow
          request={request}
          now={now}
          selected={request.id === selectedId}
          checked={isActive ? isChecked(request) : undefined}
          onOpen={openRequest}
          onCheck={setChecked}
        />
      )}
      header={header}
      empty={
        <EmptyState
          icon={CheckCheck}
          tone="green"
          title={t('requests.inbox.empty')}
          message={t('requests.inbox.emptyHint')}
        />
      }
    />
  );
}

interface RowProps {
  request: SubmittedRequest;
  now: Instant;
  selected: boolean;
  /** Undefined outside selection mode. */
  checked: boolean | undefined;
  onOpen(requestId: string): void;
  onCheck(request: SubmittedRequest, checked: boolean): void;
}

/** Takes only primitives and stable references, so a change to one row rerenders no other card. */
function WaitingRow({ request, now, selected, checked, onOpen, onCheck }: RowProps): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const name = findDelegation(member, request, now)?.approverName;
  return (
    <QueueCard
      request={request}
      ageMs={now - request.submittedAt}
      tag={name && t('requests.inbox.onBehalfOf', { name })}
      selected={selected}
      selection={
        checked === undefined
          ? undefined
          : { checked, onChange: (value) => onCheck(request, value) }
      }
      onPress={() => onOpen(request.id)}
    />
  );
}
