import {
  type NavigationProp,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted, freshnessText } from '@/components/requests/wording';
import { Button } from '@/components/ui/Button';
import { ChoicePills } from '@/components/ui/ChoicePills';
import { Screen } from '@/components/ui/Screen';
import { useInbox, useInboxTally } from '@/lib/api/inbox';
import { moneyText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { useOrganization } from '@/lib/stores/session';

import { RequestSplitView } from '../requests/RequestSplitView';
import { BulkResultDialog } from './BulkResultDialog';
import { ReviewedList } from './ReviewedList';
import { SelectionFooter } from './SelectionFooter';
import { useBulkApproval } from './use-bulk-approval';
import { useBulkSelection } from './use-bulk-selection';
import { WaitingList } from './WaitingList';

const LIST_NAMES = ['waiting', 'reviewed'] as const;

/** `list` comes from the link, so it may be any string. */
type Params = { list?: string } | undefined;

export function InboxScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const { t } = useTranslation();
  const { setParams } = useNavigation<NavigationProp<{ Inbox: Params }>>();
  const { name: organizationName, currency } = useOrganization();
  const now = useNow();
  const inbox = useInbox();
  const tally = useInboxTally();
  const selection = useBulkSelection(inbox);
  const approval = useBulkApproval(selection);
  const listName = route.params?.list === 'reviewed' ? 'reviewed' : 'waiting';
  const canSelect = listName === 'waiting' && (inbox.data?.length ?? 0) > 1;

  function formatSubtitle(): string {
    if (selection.isActive) {
      const amount = moneyText(selection.sumMinor, currency);
      return t('requests.approveMany.summary', { count: selection.requests.length, amount });
    }
    const { count, sum } = tally;
    const summary = t('requests.inbox.summary', { count, amount: moneyText(sum, currency) });
    return dotted(
      count > 0 ? summary : organizationName,
      !inbox.isCurrent && freshnessText(inbox, now),
    );
  }

  function showList(name: (typeof LIST_NAMES)[number]): void {
    selection.stopSelecting();
    setParams({ list: name === 'waiting' ? undefined : name });
  }

  const listSwitch = (
    <ChoicePills
      label={t('requests.inbox.list.label')}
      options={LIST_NAMES.map((value) => ({ value, label: t(`requests.inbox.list.${value}`) }))}
      value={listName}
      onChange={showList}
    />
  );
  const selectButton = (
    <Button
      variant="outline"
      label={t(selection.isActive ? 'common.cancel' : 'requests.approveMany.select')}
      disabled={approval.busy}
      onPress={selection.isActive ? selection.stopSelecting : selection.startSelecting}
    />
  );

  return (
    <RequestSplitView>
      <Screen
        title={t('terms.tab.Inbox')}
        subtitle={formatSubtitle()}
        scroll={false}
        actions={(canSelect || selection.isActive) && selectButton}
        footer={selection.isActive && <SelectionFooter selection={selection} approval={approval} />}
      >
        {listName === 'waiting' ? (
          <WaitingList inbox={inbox} selection={selection} header={listSwitch} />
        ) : (
          <ReviewedList header={listSwitch} />
        )}
        {approval.result && (
          <BulkResultDialog result={approval.result} onClose={approval.clearResult} />
        )}
      </Screen>
    </RequestSplitView>
  );
}
