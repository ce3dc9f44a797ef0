import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueCard } from '@/components/requests/QueueCard';
import { dotted, freshnessText } from '@/components/requests/wording';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveList } from '@/components/ui/LiveList';
import { Screen } from '@/components/ui/Screen';
import { memberBucket, tallyOf } from '@/domain/totals';
import { useInbox } from '@/lib/api/request-lists';
import { useTotals } from '@/lib/api/totals';
import { moneyText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { useMember, useOrganization } from '@/lib/stores/session';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { name, currency } = useOrganization();
  const now = useNow();
  const requests = useInbox();
  const { count, sum } = tallyOf(useTotals(memberBucket(useMember().id)).data, 'inbox');

  return (
    <Screen
      title={t('terms.tab.Inbox')}
      subtitle={dotted(
        count > 0 ? t('requests.inbox.summary', { count, amount: moneyText(sum, currency) }) : name,
        !requests.isCurrent && freshnessText(requests, now),
      )}
      scroll={false}
    >
      <LiveList
        query={requests}
        keyOf={({ id }) => id}
        renderItem={(request) => (
          <QueueCard
            request={request}
            ageMs={now - request.submittedAt}
            onPress={() => navigate('Request', { requestId: request.id })}
          />
        )}
        empty={
          <EmptyState
            icon={CheckCheck}
            tone="green"
            title={t('requests.inbox.empty')}
            message={t('requests.inbox.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
