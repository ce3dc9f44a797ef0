import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutSheet } from '@/components/requests/PayoutSheet';
import { QueueCard } from '@/components/requests/QueueCard';
import { dotted, freshnessText } from '@/components/requests/wording';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveList } from '@/components/ui/LiveList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { mayPay } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { ORGANIZATION_BUCKET, tallyOf } from '@/domain/totals';
import { useAwaitingPayout } from '@/lib/api/request-lists';
import { useTotals } from '@/lib/api/totals';
import { useNow } from '@/lib/hooks/use-now';
import { useMember, useOrganization } from '@/lib/stores/session';

import { KeyFigures } from './KeyFigures';
import { NoApprover, NoFinance } from './StaffingGaps';
import { StatusBreakdown } from './StatusBreakdown';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const member = useMember();
  const organization = useOrganization();
  const now = useNow();
  const totals = useTotals(ORGANIZATION_BUCKET);
  const awaiting = useAwaitingPayout();
  const [paying, setPaying] = useState<SubmittedRequest | null>(null);
  const unrouted = tallyOf(totals.data, 'unrouted').count;

  function view({ id }: SubmittedRequest): void {
    navigate('Request', { requestId: id });
  }

  return (
    <Screen
      title={t('terms.tab.Dashboard')}
      subtitle={dotted(organization.name, freshnessText(awaiting, now))}
      scroll={false}
    >
      <LiveList
        query={awaiting}
        keyOf={({ id }) => id}
        renderItem={(request) => (
          <QueueCard
            request={request}
            subtitle={dotted(request.reference, request.title)}
            ageMs={now - (request.approvedAt ?? now)}
            onPress={() => (mayPay(member, request) ? setPaying(request) : view(request))}
          />
        )}
        header={
          <>
            <NoFinance />
            {unrouted > 0 && <NoApprover count={unrouted} now={now} onOpen={view} />}
            <QueryState query={totals}>
              {(tallies) => (
                <>
                  <KeyFigures tallies={tallies} />
                  <StatusBreakdown tallies={tallies} />
                </>
              )}
            </QueryState>
            <Section title={t('dashboard.awaiting')} />
          </>
        }
        empty={
          <EmptyState
            icon={CheckCheck}
            tone="green"
            title={t('dashboard.nothingToPay.title')}
            message={t('dashboard.nothingToPay.message')}
          />
        }
      />
      {paying && (
        <PayoutSheet
          request={paying}
          onClose={() => setPaying(null)}
          onViewRequest={() => view(paying)}
        />
      )}
    </Screen>
  );
}
