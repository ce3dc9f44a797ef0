import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import type { SubmittedRequest } from '@/domain/requests/request';
import { dayText, durationText } from '@/lib/format';

import { RequestCard } from './RequestCard';
import { amountText } from './wording';

interface Props {
  request: SubmittedRequest;
  subtitle?: string;
  ageMs: number;
  onPress(): void;
}

/** A request that waits in line for a review or a payout: whose it is, how much and how long. */
export function QueueCard({ request, subtitle, ageMs, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { submitterName, title, neededBy } = request;
  return (
    <RequestCard
      leading={<Avatar name={submitterName} />}
      title={submitterName}
      subtitle={subtitle ?? title}
      amount={amountText(request)}
      aside={durationText(ageMs)}
      onPress={onPress}
    >
      {neededBy !== null && (
        <Pill tone="gold" label={t('requests.inbox.advance', { day: dayText(neededBy) })} />
      )}
    </RequestCard>
  );
}
