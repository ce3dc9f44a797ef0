import {
  type NavigationProp,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted, freshnessText } from '@/components/requests/wording';
import { ChoicePills, type Option } from '@/components/ui/ChoicePills';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { LiveList } from '@/components/ui/LiveList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { type Status, STATUSES, type StoredRequest } from '@/domain/requests/request';
import { memberBucket } from '@/domain/totals';
import { useIsLoading } from '@/lib/api/live';
import { useMyOpenAdvances } from '@/lib/api/my-advances';
import { useMyRequests } from '@/lib/api/request-lists';
import { useTotals } from '@/lib/api/totals';
import { useUnsyncedCount, useWithLocalDrafts } from '@/lib/drafts/use-drafts';
import { useNow } from '@/lib/hooks/use-now';
import { newId } from '@/lib/new-id';
import { useMember, useOrganization } from '@/lib/stores/session';

import { MyAdvances } from './MyAdvances';
import { MyRequestCard } from './MyRequestCard';
import { NextSteps } from './NextSteps';
import { OwedHero } from './OwedHero';
import { RequestSplitView, useRequestSelection } from './RequestSplitView';
import { useNextSteps } from './use-next-steps';

/** From the link, so it may be anything. */
type Params = { status?: string } | undefined;

type Filter = Status | 'all';

export function HomeScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { setParams } = useNavigation<NavigationProp<{ Home: Params }>>();
  const organization = useOrganization();
  const now = useNow();
  const { selectedId, openRequest } = useRequestSelection();
  const status = STATUSES.find((known) => known === route.params?.status);
  const requests = useWithLocalDrafts(useMyRequests(status), status);
  const totals = useTotals(memberBucket(useMember().id));
  const advances = useMyOpenAdvances();
  const nextSteps = useNextSteps();
  const isUnfilteredListLoading = useIsLoading(requests) && !status;
  const isHeaderLoading = useIsLoading(totals, advances) || nextSteps.isLoading;
  const hasUnsyncedDrafts = useUnsyncedCount() > 0;
  // The header and the rows appear together, or the later one would move the other during a tap.
  // Unsynced drafts do not wait, because the server may be unreachable.
  const isLoading = (isHeaderLoading || isUnfilteredListLoading) && !hasUnsyncedDrafts;
  const hasNoRequests = !status && requests.data?.length === 0;

  const filters: Option<Filter>[] = [
    { value: 'all', label: t('requests.home.all') },
    ...STATUSES.map((value) => ({ value, label: t(`terms.status.${value}`) })),
  ];

  function filterBy(filter: Filter): void {
    setParams({ status: filter === 'all' ? undefined : filter });
  }

  function openRow(request: StoredRequest): void {
    if (request.status === 'draft') navigate('Editor', { requestId: request.id });
    else openRequest(request.id);
  }

  const header = (
    <>
      {!hasNoRequests && <OwedHero tallies={totals.data} advances={advances.data} />}
      {nextSteps.progress && <NextSteps progress={nextSteps.progress} />}
      <MyAdvances advances={advances.data} />
      {!hasNoRequests && (
        <ChoicePills
          label={t('requests.home.filter')}
          options={filters}
          value={status ?? 'all'}
          onChange={filterBy}
        />
      )}
    </>
  );

  return (
    <RequestSplitView>
      <Screen
        title={t('requests.home.title')}
        subtitle={dotted(organization.name, freshnessText(requests, now))}
        icon={Wallet}
        scroll={false}
        fab={
          <Row>
            <Fab
              variant="outline"
              icon={Camera}
              label={t('editor.home.scan')}
              onPress={() => navigate('Editor', { requestId: newId(), source: 'camera' })}
            />
            <Fab
              icon={Plus}
              label={t('requests.home.new')}
              onPress={() => navigate('Editor', { requestId: newId() })}
            />
          </Row>
        }
      >
        <LiveList
          query={isLoading ? { ...requests, data: undefined } : requests}
          keyOf={({ id }) => id}
          renderItem={(request) => (
            <MyRequestCard
              request={request}
              now={now}
              selected={request.id === selectedId}
              onOpen={openRow}
            />
          )}
          header={!isLoading && header}
          empty={
            status ? (
              <EmptyState
                icon={ListFilter}
                tone="grey"
                title={t('requests.home.noMatch')}
                action={{ label: t('requests.home.showAll'), onPress: () => filterBy('all') }}
              />
            ) : (
              <EmptyState icon={ReceiptText} title={t('requests.home.empty')} />
            )
          }
        />
      </Screen>
    </RequestSplitView>
  );
}
