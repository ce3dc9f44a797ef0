import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '@/components/requests/RequestCard';
import { StatusPill } from '@/components/requests/StatusPill';
import { amountText, dotted } from '@/components/requests/wording';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveList } from '@/components/ui/LiveList';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { currentStage } from '@/domain/requests/stages';
import { useReviewedRequests } from '@/lib/api/inbox';
import { agoText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';

import { useRequestSelection } from '../requests/RequestSplitView';

/** The requests that the member approved, rejected or sent back, with their current status. */
export function ReviewedList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const requests = useReviewedRequests();
  const { selectedId, openRequest } = useRequestSelection();
  return (
    <LiveList
      query={requests}
      keyOf={({ id }) => id}
      renderItem={(request) => (
        <RequestCard
          leading={<Avatar name={request.submitterName} />}
          title={request.submitterName}
          subtitle={request.title}
          amount={amountText(request)}
          selected={request.id === selectedId}
          onPress={() => openRequest(request.id)}
        >
          <Row wrap spread>
            <StatusPill status={request.status} />
            <Text variant="caption" soft>
              {dotted(
                request.status === 'pending' && currentStage(request).name,
                agoText(request.updatedAt, now),
              )}
            </Text>
          </Row>
        </RequestCard>
      )}
      header={header}
      empty={
        <EmptyState
          icon={ClipboardCheck}
          tone="grey"
          title={t('requests.inbox.noneReviewed')}
          message={t('requests.inbox.noneReviewedHint')}
        />
      }
    />
  );
}
