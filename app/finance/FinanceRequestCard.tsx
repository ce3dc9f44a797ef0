import type { ReactElement } from 'react';

import { RequestCard } from '@/components/requests/RequestCard';
import { StatusPill } from '@/components/requests/StatusPill';
import { dotted } from '@/components/requests/wording';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { SubmittedRequest } from '@/domain/requests/request';

import { useRequestSelection } from '../requests/RequestSplitView';

export interface CardFigures {
  /** The request's contribution to the list's total. */
  value: string;
  note: string;
}

/** A row of a list inside a `RequestSplitView`. */
export function FinanceRequestCard({
  request,
  value,
  note,
}: CardFigures & { request: SubmittedRequest }): ReactElement {
  const { selectedId, openRequest } = useRequestSelection();
  return (
    <RequestCard
      leading={<Avatar name={request.submitterName} />}
      title={request.title}
      subtitle={dotted(request.reference, request.submitterName)}
      amount={value}
      selected={request.id === selectedId}
      onPress={() => openRequest(request.id)}
    >
      <Row spread wrap>
        <StatusPill status={request.status} />
        <Text variant="caption" soft>
          {note}
        </Text>
      </Row>
    </RequestCard>
  );
}
