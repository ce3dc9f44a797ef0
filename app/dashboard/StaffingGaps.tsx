import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueCard } from '@/components/requests/QueueCard';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import type { Instant } from '@/domain/days';
import { holds } from '@/domain/organization/member';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useAnyoneHolds } from '@/lib/api/members';
import { useUnrouted } from '@/lib/api/request-lists';
import { useMember } from '@/lib/stores/session';

export function NoFinance(): ReactElement | null {
  const { t } = useTranslation();
  const staffed = useAnyoneHolds('finance');
  return staffed === false ? <GapNotice message={t('dashboard.noFinance')} /> : null;
}

interface Props {
  count: number;
  now: Instant;
  onOpen(request: SubmittedRequest): void;
}

export function NoApprover({ count, now, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const unrouted = useUnrouted();
  return (
    <Section title={t('requests.noApprover')}>
      <GapNotice message={t('dashboard.unrouted', { count })} />
      <QueryState query={unrouted}>
        {(requests) =>
          requests.map((request) => (
            <QueueCard
              key={request.id}
              request={request}
              ageMs={now - request.submittedAt}
              onPress={() => onOpen(request)}
            />
          ))
        }
      </QueryState>
    </Section>
  );
}

function GapNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isAdmin = holds(useMember(), 'admin');
  const openMembers = { label: t('dashboard.members'), onPress: () => navigate('Members') };
  return <Notice tone="orange" message={message} action={isAdmin ? openMembers : undefined} />;
}
