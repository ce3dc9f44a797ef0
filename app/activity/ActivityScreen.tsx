import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted, freshnessText } from '@/components/requests/wording';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveList } from '@/components/ui/LiveList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ActivityEntry } from '@/domain/activity/activity';
import { useActivityPage } from '@/lib/api/activity';
import { useNow } from '@/lib/hooks/use-now';
import { utcOffsetMinutes } from '@/lib/locale';
import { useOrganization } from '@/lib/stores/session';

import { RequestSplitView, useRequestSelection } from '../requests/RequestSplitView';
import { ActivityCard } from './ActivityCard';
import { type GroupedEntry, groupEntries } from './group-entries';
import { useReadMarker } from './use-read-marker';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const organization = useOrganization();
  const page = useActivityPage();
  const readAt = useReadMarker(page.isCurrent ? (page.data?.[0]?.at ?? 0) : 0);
  const { selectedId, openRequest } = useRequestSelection();
  const rows = page.data && groupEntries(page.data, now, utcOffsetMinutes());

  function renderRow({ entry, heading }: GroupedEntry<ActivityEntry>): ReactElement {
    const card = (
      <ActivityCard
        entry={entry}
        now={now}
        isUnread={readAt !== null && entry.at > readAt}
        isSelected={entry.requestId === selectedId}
        onOpen={openRequest}
      />
    );
    return heading ? <Section title={t(`activity.group.${heading}`)}>{card}</Section> : card;
  }

  return (
    <RequestSplitView>
      <Screen
        title={t('activity.title')}
        subtitle={dotted(organization.name, freshnessText(page, now))}
        scroll={false}
      >
        <LiveList
          query={{ ...page, data: rows }}
          keyOf={({ entry }) => entry.id}
          renderItem={renderRow}
          empty={
            <EmptyState
              icon={Bell}
              title={t('activity.empty.title')}
              message={t('activity.empty.message')}
            />
          }
        />
      </Screen>
    </RequestSplitView>
  );
}
