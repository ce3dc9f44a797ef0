import type { ActivityEntry } from '@/domain/activity/activity';
import { paths } from '@/domain/paths';

import { useMember, useSession } from '../stores/session';
import { type LivePage, useLiveList, useLivePage } from './live';
import { usePreferences } from './preferences';

const MAX_BADGE_COUNT = 9;

export function useActivityPage(): LivePage<ActivityEntry> {
  const { orgId, id } = useMember();
  return useLivePage({ path: paths.activity(orgId, id), orderBy: ['at', 'desc'] }, { saved: true });
}

/** Returns "1" to "9" or "9+", or undefined if nothing is unread or there is no active member. */
export function useUnreadBadge(): string | undefined {
  const member = useSession((session) => session.member);
  const { activityReadAt, isLoaded } = usePreferences();
  const { data: unreadEntries = [] } = useLiveList<ActivityEntry>(
    member?.active && isLoaded
      ? {
          path: paths.activity(member.orgId, member.id),
          where: [['at', '>', new Date(activityReadAt)]],
          limit: MAX_BADGE_COUNT + 1,
        }
      : null,
  );
  if (unreadEntries.length === 0) return undefined;
  return unreadEntries.length > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : `${unreadEntries.length}`;
}
