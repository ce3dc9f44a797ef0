import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import type { SubmittedRequest } from '@/domain/requests/request';
import type { Tally } from '@/domain/totals';
import type { Live } from '@/lib/api/live';
import { dayText, moneyText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

import { RequestRow } from './RequestRow';

interface Props {
  query: Live<SubmittedRequest[]>;
  total: Tally;
}

export function OpenAdvances({ query, total }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { currency } = useOrganization();
  return (
    <Section title={t('dashboard.openAdvances')}>
      <QueryState query={query} skeletonRows={1}>
        {(advances) => (
          <RowGroup>
            {advances.length === 0 && (
              <ListRow
                icon={HandCoins}
                tone="grey"
                title={t('dashboard.noOpenAdvances.title')}
                subtitle={t('dashboard.noOpenAdvances.message')}
              />
            )}
            {total.count > 0 && (
              <ListRow
                icon={HandCoins}
                tone="orange"
                title={moneyText(total.sum, currency)}
                subtitle={t('dashboard.openAdvanceCount', { count: total.count })}
                onPress={() => navigate('Report', { kind: 'advances' })}
              />
            )}
            {advances.map((advance) => (
              <RequestRow
                key={advance.id}
                request={advance}
                amountMinor={getOpenBalanceMinor(advance)}
                caption={advance.paidOn ? dayText(advance.paidOn) : ''}
                onPress={() => navigate('Request', { requestId: advance.id })}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
