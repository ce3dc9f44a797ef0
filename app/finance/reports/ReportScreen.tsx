import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportIconButton } from '@/components/finance/ExportButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveList } from '@/components/ui/LiveList';
import { Screen } from '@/components/ui/Screen';
import { getMonth } from '@/domain/days';
import { parseReport, type ReportParams } from '@/domain/reports/report';
import { mayPay } from '@/domain/requests/permissions';
import { useReportRequests } from '@/lib/api/finance-lists';
import { useNow } from '@/lib/hooks/use-now';
import { today } from '@/lib/locale';
import { useMember, useOrganization } from '@/lib/stores/session';

import { RequestSplitView } from '../../requests/RequestSplitView';
import { FinanceRequestCard } from '../FinanceRequestCard';
import { useBackToDashboard } from '../use-back-to-dashboard';
import { MoneyOutCard } from './MoneyOutCard';
import { formatReportSubtitle, getCardFigures } from './report-text';

/** The requests that add up to one figure on the Dashboard. */
export function ReportScreen({ route }: StaticScreenProps<ReportParams>): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const goBack = useBackToDashboard();
  const member = useMember();
  const organization = useOrganization();
  const now = useNow();
  const report = parseReport(route.params, getMonth(today()));
  const page = useReportRequests(report);
  const { kind, period, category } = report;
  const isAllPayouts = kind === 'payouts' && !category;
  const canPayMany = kind === 'awaiting' && page.data?.some((request) => mayPay(member, request));

  return (
    <RequestSplitView>
      <Screen
        title={t(`finance.reports.title.${kind}`)}
        subtitle={formatReportSubtitle(report, organization)}
        onBack={goBack}
        actions={isAllPayouts && <ExportIconButton source={{ kind: 'payouts', period }} />}
        footer={
          canPayMany && (
            <Button
              icon={ListChecks}
              label={t('finance.payMany.title')}
              onPress={() => navigate('PayMany')}
            />
          )
        }
        scroll={false}
      >
        <LiveList
          query={page}
          keyOf={({ id }) => id}
          renderItem={(request) => (
            <FinanceRequestCard request={request} {...getCardFigures(request, report, now)} />
          )}
          header={isAllPayouts && <MoneyOutCard period={period} />}
          empty={
            <EmptyState
              icon={Inbox}
              tone="grey"
              title={t('finance.reports.empty.title')}
              message={t('finance.reports.empty.message')}
            />
          }
        />
      </Screen>
    </RequestSplitView>
  );
}
