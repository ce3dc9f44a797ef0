import { t } from 'i18next';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';

import { dotted } from '@/components/requests/wording';
import type { Instant } from '@/domain/days';
import type { Member } from '@/domain/organization/member';
import { canReviewRequest, owns } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { currentStage, stagesAhead } from '@/domain/requests/stages';
import { useMembersById } from '@/lib/api/members';
import { durationText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

import type { StepContent } from './TimelineStep';

const APPROVERS_NAMED = 3;

/** Who the request waits on now, and the stages after that. */
export function useStepsToCome(request: SubmittedRequest): StepContent[] {
  const member = useMember();
  const now = useNow();
  const approvers = useMembersById(request.currentApproverIds.slice(0, APPROVERS_NAMED)).data ?? [];

  function waiting(title: string, onWhom: string, since: Instant | null): StepContent {
    const caption = dotted(onWhom, since !== null && durationText(now - since));
    return { icon: Clock, tone: 'gold', title, caption };
  }

  const stage = currentStage(request);
  const ahead = stagesAhead(request).map(laterStep);
  switch (request.status) {
    case 'pending': {
      const onWhom = canReviewRequest(member, request, now)
        ? t('requests.timeline.waitingForYou')
        : approversText(approvers, request.currentApproverIds.length);
      return [waiting(stage.name, onWhom, request.stageEnteredAt), ...ahead];
    }
    case 'changes_requested': {
      const onWhom = owns(member, request)
        ? t('requests.timeline.waitingForYou')
        : t('requests.timeline.waitingFor', { names: request.submitterName });
      return [waiting(t('requests.timeline.changes'), onWhom, null), laterStep(stage), ...ahead];
    }
    case 'approved': {
      const onWhom = t('requests.timeline.waitingForFinance');
      return [waiting(t('requests.payout.title'), onWhom, request.approvedAt)];
    }
    default:
      return [];
  }
}

function laterStep({ name }: { name: string }): StepContent {
  return { icon: CircleDashed, tone: 'grey', title: name, caption: t('requests.timeline.later') };
}

function approversText(named: Member[], total: number): string {
  if (total === 0) return t('requests.noApprover');
  if (named.length === 0) return t('requests.timeline.waitingForReview');
  const choices = named.map(({ displayName }) => displayName);
  if (total > named.length) {
    choices.push(t('requests.timeline.others', { count: total - named.length }));
  }
  return t('requests.timeline.waitingFor', { names: choices.join(t('requests.timeline.or')) });
}
