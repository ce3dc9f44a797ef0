import { t } from 'i18next';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';

import { dotted } from '@/components/requests/wording';
import type { Instant } from '@/domain/days';
import { unique } from '@/domain/ids';
import type { Member } from '@/domain/organization/member';
import { canReviewRequest, owns } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { currentStage, stagesAhead } from '@/domain/requests/stages';
import { useMembersById } from '@/lib/api/members';
import { durationText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

import type { StepContent } from './TimelineStep';

const MAX_NAMED_APPROVERS = 3;

/** Returns a step for whoever must act on `request` now, then one for each remaining stage. */
export function useUpcomingSteps(request: SubmittedRequest): StepContent[] {
  const member = useMember();
  const now = useNow();
  const approvers = useMembersById(request.currentApproverIds.slice(0, MAX_NAMED_APPROVERS));

  function createCurrentStep(title: string, assignee: string, since: Instant | null): StepContent {
    const caption = dotted(assignee, since !== null && durationText(now - since));
    return { icon: Clock, tone: 'gold', title, caption };
  }

  const stage = currentStage(request);
  const futureSteps = stagesAhead(request).map(createFutureStep);
  switch (request.status) {
    case 'pending': {
      const assignee = canReviewRequest(member, request, now)
        ? t('requests.timeline.waitingForYou')
        : formatApprovers(request, approvers.data ?? [], now);
      return [createCurrentStep(stage.name, assignee, request.stageEnteredAt), ...futureSteps];
    }
    case 'changes_requested': {
      const assignee = owns(member, request)
        ? t('requests.timeline.waitingForYou')
        : t('requests.timeline.waitingFor', { names: request.submitterName });
      const currentStep = createCurrentStep(t('requests.timeline.changes'), assignee, null);
      return [currentStep, createFutureStep(stage), ...futureSteps];
    }
    case 'approved': {
      const assignee = t('requests.timeline.waitingForFinance');
      return [createCurrentStep(t('requests.timeline.payout'), assignee, request.approvedAt)];
    }
    default:
      return [];
  }
}

function createFutureStep({ name }: { name: string }): StepContent {
  return { icon: CircleDashed, tone: 'grey', title: name, caption: t('requests.timeline.later') };
}

function formatApprovers(
  { currentApproverIds, delegations }: SubmittedRequest,
  namedApprovers: Member[],
  now: Instant,
): string {
  if (currentApproverIds.length === 0) return t('requests.noApprover');
  if (namedApprovers.length === 0) return t('requests.timeline.waitingForReview');

  const delegateNames = delegations
    .filter(({ delegateId, endsAt }) => now < endsAt && !currentApproverIds.includes(delegateId))
    .map(({ delegateName }) => t('requests.timeline.delegate', { delegateName }));
  const names = [...namedApprovers.map(({ displayName }) => displayName), ...unique(delegateNames)];
  const unnamedCount = currentApproverIds.length - namedApprovers.length;
  if (unnamedCount > 0) names.push(t('requests.timeline.others', { count: unnamedCount }));
  return t('requests.timeline.waitingFor', { names: names.join(t('requests.timeline.or')) });
}
