import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted, freshnessText } from '@/components/requests/wording';
import { BelowFold } from '@/components/ui/BelowFold';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { getMonth } from '@/domain/days';
import { parsePeriod, type Period } from '@/domain/reports/period';
import { ORGANIZATION_BUCKET, type Tallies, tallyOf } from '@/domain/totals';
import { useOldestAwaitingPayout, useOldestOpenAdvances } from '@/lib/api/finance-lists';
import { useIsLoading } from '@/lib/api/live';
import { useMemberSample } from '@/lib/api/members';
import { useTotals } from '@/lib/api/totals';
import { useNow } from '@/lib/hooks/use-now';
import { today } from '@/lib/locale';
import { useOrganization } from '@/lib/stores/session';

import { AwaitingPayout } from './AwaitingPayout';
import { KeyFigures } from './KeyFigures';
import { MAX_ADVANCE_ROWS, MAX_PAYABLE_ROWS, MIN_COLUMN_WIDTH } from './layout';
import { OpenAdvances } from './OpenAdvances';
import { PeriodSection } from './period/PeriodSection';
import { NoApprover, NoFinance } from './StaffingGaps';
import { StatusBreakdown } from './StatusBreakdown';

type Props = StaticScreenProps<Partial<Period> | undefined>;

export function DashboardScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organization = useOrganization();
  const now = useNow();
  const totals = useTotals(ORGANIZATION_BUCKET);
  const financeMembers = useMemberSample('finance');
  const payables = useOldestAwaitingPayout(MAX_PAYABLE_ROWS);
  const advances = useOldestOpenAdvances(MAX_ADVANCE_ROWS);
  // The sections appear together, or a late one would move the controls below it during a tap.
  const isLoading = useIsLoading(totals, financeMembers, payables, advances);

  function openAllRequests(): void {
    navigation.navigate('AllRequests');
  }

  function renderSections(tallies: Tallies): ReactElement {
    return (
      <>
        {financeMembers.data?.length === 0 && <NoFinance />}
        <NoApprover count={tallyOf(tallies, 'unrouted').count} />
        <Columns minWidth={MIN_COLUMN_WIDTH}>
          <>
            <KeyFigures tallies={tallies} />
            <StatusBreakdown tallies={tallies} />
          </>
          <>
            <AwaitingPayout query={payables} totalCount={tallyOf(tallies, 'approved').count} />
            <BelowFold>
              <RowGroup>
                <ListRow
                  icon={List}
                  tone="navy"
                  title={t('finance.all.title')}
                  subtitle={t('finance.all.hint')}
                  onPress={openAllRequests}
                />
              </RowGroup>
              <OpenAdvances query={advances} total={tallyOf(tallies, 'openAdvances')} />
            </BelowFold>
          </>
        </Columns>
        <BelowFold>
          <PeriodSection
            period={parsePeriod(route.params, getMonth(today()))}
            onChange={(period) => navigation.dispatch(CommonActions.setParams(period))}
          />
        </BelowFold>
      </>
    );
  }

  return (
    <Screen
      wide
      title={t('terms.tab.Dashboard')}
      subtitle={dotted(organization.name, freshnessText(totals, now))}
      actions={
        <IconButton
          icon={Search}
          tone="grey"
          label={t('dashboard.search')}
          onPress={openAllRequests}
        />
      }
    >
      <QueryState query={isLoading ? { ...totals, data: undefined } : totals} skeletonRows={6}>
        {renderSections}
      </QueryState>
    </Screen>
  );
}
