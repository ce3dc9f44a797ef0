import { t } from 'i18next';
import type { ReactElement } from 'react';

import { RequestCard } from '@/components/requests/RequestCard';
import { StatusPill } from '@/components/requests/StatusPill';
import { amountText, dotted, payoutText, titleText } from '@/components/requests/wording';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Instant } from '@/domain/days';
import type { StoredRequest, SubmittedRequest } from '@/domain/requests/request';
import { currentStage, stageProgress } from '@/domain/requests/stages';
import { useSavedState } from '@/lib/drafts/use-drafts';
import { agoText } from '@/lib/format';

import { categoryIcon } from './category-icon';

interface Props {
  request: StoredRequest;
  now: Instant;
  selected: boolean;
  onOpen(request: StoredRequest): void;
}

export function MyRequestCard({ request, now, selected, onOpen }: Props): ReactElement {
  const saved = useSavedState(request.id);
  const progressText =
    request.status === 'draft' ? t(`editor.saved.${saved}`) : formatProgress(request);
  return (
    <RequestCard
      leading={<IconTile icon={categoryIcon(request)} />}
      title={titleText(request)}
      subtitle={t(`terms.type.${request.type}`)}
      amount={amountText(request)}
      selected={selected}
      onPress={() => onOpen(request)}
    >
      <Row wrap spread>
        <StatusPill status={request.status} />
        <Text variant="caption" soft>
          {dotted(progressText, agoText(request.updatedAt, now))}
        </Text>
      </Row>
    </RequestCard>
  );
}

function formatProgress(request: SubmittedRequest): string | null {
  switch (request.status) {
    case 'pending':
      if (request.currentApproverIds.length === 0) return t('requests.noApprover');
      return t('requests.whereabouts.stage', {
        name: currentStage(request).name,
        ...stageProgress(request),
      });
    case 'changes_requested':
      return t('requests.whereabouts.yourTurn');
    case 'approved':
    case 'paid':
      return payoutText(request);
    default:
      return null;
  }
}
