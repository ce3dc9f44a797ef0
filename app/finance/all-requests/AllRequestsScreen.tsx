import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportIconButton } from '@/components/finance/ExportButton';
import { dotted, freshnessText } from '@/components/requests/wording';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveList } from '@/components/ui/LiveList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import {
  getSearchKeyword,
  listActiveFilters,
  NO_FILTERS,
  parseRequestFilters,
  type RequestFilters,
} from '@/domain/reports/request-filters';
import type { SubmittedRequest } from '@/domain/requests/request';
import { currentStage } from '@/domain/requests/stages';
import { useAllRequests } from '@/lib/api/finance-lists';
import { agoText, moneyText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { useOrganization } from '@/lib/stores/session';

import { RequestSplitView } from '../../requests/RequestSplitView';
import { FinanceRequestCard } from '../FinanceRequestCard';
import { useBackToDashboard } from '../use-back-to-dashboard';
import { FilterBar } from './FilterBar';

const SEARCH_DEBOUNCE_MS = 250;

type Params = RequestFilters & { search?: string };

export function AllRequestsScreen({ route }: StaticScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useBackToDashboard();
  const organization = useOrganization();
  const now = useNow();
  const filters = parseRequestFilters(route.params ?? {});
  // A repeated query parameter arrives as an array.
  const search = String(route.params?.search ?? '');
  const [searchInput, setSearchInput] = useState(search);
  const page = useAllRequests({ filters, search });
  const isSearching = getSearchKeyword(search) !== undefined;
  const hasFilters = listActiveFilters(filters).length > 0;

  useEffect(() => {
    if (searchInput === search) return;
    const action = CommonActions.setParams({ search: searchInput || undefined });
    const timer = setTimeout(() => navigation.dispatch(action), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [navigation, search, searchInput]);

  function setParams(params: Params): void {
    navigation.dispatch(CommonActions.setParams(params));
  }

  function clearCriteria(): void {
    setSearchInput('');
    setParams({ ...NO_FILTERS, search: undefined });
  }

  function renderRequest(request: SubmittedRequest): ReactElement {
    const stageName = request.status === 'pending' && currentStage(request).name;
    return (
      <FinanceRequestCard
        request={request}
        value={moneyText(request.paidMinor ?? request.amountMinor, request.currency)}
        note={dotted(stageName, agoText(request.submittedAt, now))}
      />
    );
  }

  return (
    <RequestSplitView>
      <Screen
        title={t('finance.all.title')}
        subtitle={dotted(organization.name, freshnessText(page, now))}
        onBack={goBack}
        actions={<ExportIconButton source={{ kind: 'requests', criteria: { filters, search } }} />}
        scroll={false}
      >
        <LiveList
          query={page}
          keyOf={({ id }) => id}
          renderItem={renderRequest}
          header={
            <>
              <SearchField
                label={t('finance.all.search')}
                value={searchInput}
                onChange={setSearchInput}
              />
              {!isSearching && <FilterBar filters={filters} onChange={setParams} />}
              {isSearching && hasFilters && (
                <Notice message={t('finance.all.searchIgnoresFilters')} />
              )}
            </>
          }
          empty={
            isSearching || hasFilters ? (
              <EmptyState
                icon={SearchX}
                tone="grey"
                title={t('finance.all.noMatch.title')}
                message={t('finance.all.noMatch.message')}
                action={{ label: t('finance.all.showAll'), onPress: clearCriteria }}
              />
            ) : (
              <EmptyState
                icon={Inbox}
                title={t('finance.all.empty.title')}
                message={t('finance.all.empty.message')}
              />
            )
          }
        />
      </Screen>
    </RequestSplitView>
  );
}
