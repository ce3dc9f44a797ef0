import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutSheet } from '@/components/requests/PayoutSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { holds } from '@/domain/organization/member';
import { mayPay } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import type { Live } from '@/lib/api/live';
import { durationText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

import { MAX_PAYABLE_ROWS } from './layout';
import { RequestRow } from './RequestRow';

interface Props {
  query: Live<SubmittedRequest[]>;
  totalCount: number;
}

export function AwaitingPayout({ query, totalCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const member = useMember();
  const now = useNow();
  const [sheetRequest, setSheetRequest] = useState<SubmittedRequest | null>(null);

  function openRequest({ id }: SubmittedRequest): void {
    navigate('Request', { requestId: id });
  }

  function renderRows(requests: SubmittedRequest[]): ReactElement {
    return (
      <RowGroup>
        {requests.length === 0 && (
          <ListRow
            icon={CheckCheck}
            tone="green"
            title={t('dashboard.nothingToPay.title')}
            subtitle={t('dashboard.nothingToPay.message')}
          />
        )}
        {requests.map((request) => (
          <RequestRow
            key={request.id}
            request={request}
            amountMinor={request.amountMinor}
            caption={durationText(now - (request.approvedAt ?? now))}
            onPress={() =>
              mayPay(member, request) ? setSheetRequest(request) : openRequest(request)
            }
          />
        ))}
      </RowGroup>
    );
  }

  const hasMoreRows = totalCount > MAX_PAYABLE_ROWS;
  const canPayMany = totalCount > 0 && holds(member, 'finance');
  return (
    <Section title={t('dashboard.awaiting')}>
      <QueryState query={query}>{renderRows}</QueryState>
      {(hasMoreRows || canPayMany) && (
        <ButtonRow>
          {hasMoreRows && (
            <Button
              variant="outline"
              label={t('dashboard.seeAll', { count: totalCount })}
              onPress={() => navigate('Report', { kind: 'awaiting' })}
            />
          )}
          {canPayMany && (
            <Button
              icon={ListChecks}
              label={t('finance.payMany.title')}
              onPress={() => navigate('PayMany')}
            />
          )}
        </ButtonRow>
      )}
      {sheetRequest && (
        <PayoutSheet
          request={sheetRequest}
          onClose={() => setSheetRequest(null)}
          onViewRequest={() => openRequest(sheetRequest)}
        />
      )}
    </Section>
  );
}
