import { t } from 'i18next';
import GitBranch from 'lucide-react-native/icons/git-branch';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { parseAmount } from '@/domain/money';
import type { SubmittedRequest } from '@/domain/requests/request';
import type { RoutableRequest } from '@/domain/requests/routing';
import { startStages } from '@/domain/requests/stages';
import { type StageReviewers, useStageReviewers } from '@/lib/api/reviewers';
import { useWorkflow } from '@/lib/api/workflows';
import type { Start } from '@/lib/drafts/edits';
import { deviceLocale } from '@/lib/locale';

const MAX_NAMES_PER_STAGE = 3;

interface Props {
  start: Start;
  sentBack?: SubmittedRequest;
}

/** Shows who would review the request if it were submitted now. */
export function RoutePreview({ start, sentBack }: Props): ReactElement | null {
  const workflow = useWorkflow(start.form.type).data;
  const stages = sentBack?.stages ?? workflow?.stages;
  if (!stages) return null;

  const amount = parseAmount(start.form.amount, start.currency, deviceLocale);
  const dependsOnAmount = stages.some(({ minAmountMinor }) => minAmountMinor !== null);
  if (!amount.ok && dependsOnAmount)
    return <Notice icon={GitBranch} message={t('editor.route.needsAmount')} />;

  const amountMinor = amount.ok ? amount.amountMinor : 0;
  const request = sentBack
    ? { ...sentBack, amountMinor }
    : { ...startStages(stages, amountMinor), submitterId: start.uid, currentApproverIds: [] };
  return <ReviewerNotice request={request} />;
}

function ReviewerNotice({ request }: { request: RoutableRequest }): ReactElement {
  const stages = useStageReviewers(request);
  if (stages[0]?.reviewerNames?.length === 0) {
    return <Notice tone="orange" message={t('editor.route.noReviewer')} />;
  }
  const route = stages.map(formatStage).join(t('editor.route.then'));
  return <Notice icon={GitBranch} message={t('editor.route.goesTo', { route })} />;
}

function formatStage({ stageName, reviewerNames = [] }: StageReviewers): string {
  if (reviewerNames.length === 0) return stageName;
  const names = reviewerNames.slice(0, MAX_NAMES_PER_STAGE);
  const hiddenCount = reviewerNames.length - names.length;
  if (hiddenCount > 0) names.push(t('requests.timeline.others', { count: hiddenCount }));
  return t('editor.route.stage', { stageName, names: names.join(t('requests.timeline.or')) });
}
