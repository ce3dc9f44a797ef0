import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { unique } from '@/domain/ids';
import type { SubmittedRequest } from '@/domain/requests/request';
import { listVisibleWarnings } from '@/domain/requests/review-context';
import { durationText } from '@/lib/format';
import { useMember } from '@/lib/stores/session';

import { NeededByPill } from './NeededByPill';
import { type CardInteraction, RequestCard } from './RequestCard';
import { amountText } from './wording';

interface Props extends CardInteraction {
  request: SubmittedRequest;
  subtitle?: string;
  ageMs: number;
  /** The label of an additional pill. */
  tag?: string;
}

/** A request that awaits a review or a payout, with its submitter, amount, age and warnings. */
export function QueueCard({ request, subtitle, ageMs, tag, ...interaction }: Props): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const { submitterName, title, neededBy } = request;
  const warnings = listVisibleWarnings(member, request);
  const warningLabels = unique(warnings.map(({ kind }) => t(`requests.warning.label.${kind}`)));
  const hasPills = neededBy !== null || warningLabels.length > 0 || tag !== undefined;

  return (
    <RequestCard
      {...interaction}
      leading={<Avatar name={submitterName} />}
      title={submitterName}
      subtitle={subtitle ?? title}
      amount={amountText(request)}
      aside={durationText(ageMs)}
    >
      {hasPills && (
        <Row wrap>
          {neededBy !== null && <NeededByPill neededBy={neededBy} />}
          {warningLabels.map((label) => (
            <Pill key={label} tone="orange" label={label} />
          ))}
          {tag !== undefined && <Pill tone="navy" label={tag} />}
        </Row>
      )}
    </RequestCard>
  );
}
