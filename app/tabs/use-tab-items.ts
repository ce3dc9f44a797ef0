import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { useUnreadBadge } from '@/lib/api/activity';
import { useInboxTally } from '@/lib/api/inbox';
import { useMember } from '@/lib/stores/session';

import { TAB_NAMES, type TabName, TABS } from './tab-items';

const MAX_BADGE_COUNT = 99;

export interface TabItem {
  name: TabName;
  icon: LucideIcon;
  label: string;
  /** Undefined if the tab's count is 0. */
  badge: string | undefined;
  accessibilityLabel: string;
}

/** Lists the signed-in member's tabs, for both the tab bar and the side bar. */
export function useTabItems(): TabItem[] {
  const { t } = useTranslation();
  const member = useMember();
  const { count: inboxCount } = useInboxTally();
  const unreadBadge = useUnreadBadge();
  const badges: Partial<Record<TabName, string>> = {
    Inbox: formatBadge(inboxCount),
    Activity: unreadBadge,
  };

  return TAB_NAMES.filter((name) => TABS[name].isVisibleTo(member)).map((name) => {
    const label = t(`terms.tab.${name}`);
    const badge = badges[name];
    const accessibilityLabel = badge ? t('common.tabWithBadge', { label, badge }) : label;
    return { name, icon: TABS[name].icon, label, badge, accessibilityLabel };
  });
}

function formatBadge(count: number): string | undefined {
  if (count <= 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
