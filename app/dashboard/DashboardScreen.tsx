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
import { ORGANIZATION_BUCKET, tallyOf } from '@/domain/totals';
import { useTotals } from '@/lib/api/totals';
import { useNow } from '@/lib/hooks/use-now';
import { today } from '@/lib/locale';
import { useOrganization } from '@/lib/stores/session';

import { AwaitingPayout } from './AwaitingPayout';
import { KeyFigures } from './KeyFigures';
import { MIN_COLUMN_WIDTH } from './layout';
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

  function openAllRequests(): void {
    navigation.navigate('AllRequests');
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
      <NoFinance />
      <NoApprover count={tallyOf(totals.data, 'unrouted').count} />
      <Columns minWidth={MIN_COLUMN_WIDTH}>
        <>
          <QueryState query={totals}>
            {(tallies) => (
              <>
                <KeyFigures tallies={tallies} />
                <StatusBreakdown tallies={tallies} />
              </>
            )}
          </QueryState>
          <RowGroup>
            <ListRow
              icon={List}
              tone="navy"
              title={t('finance.all.title')}
              subtitle={t('finance.all.hint')}
              onPress={openAllRequests}
            />
          </RowGroup>
        </>
        <>
          <AwaitingPayout totalCount={tallyOf(totals.data, 'approved').count} />
          <BelowFold>
            <OpenAdvances total={tallyOf(totals.data, 'openAdvances')} />
          </BelowFold>
        </>
      </Columns>
      <BelowFold>
        <PeriodSection
          period={parsePeriod(route.params, getMonth(today()))}
          onChange={(period) => navigation.dispatch(CommonActions.setParams(period))}
        />
      </BelowFold>
    </Screen>
  );
}
