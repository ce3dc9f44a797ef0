import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { isReviewer, type Member, oversees } from '@/domain/organization/member';
import { useUnreadBadge } from '@/lib/api/activity';
import { useInboxTally } from '@/lib/api/inbox';
import { useMember } from '@/lib/stores/session';

const TAB_NAMES = ['Home', 'Inbox', 'Dashboard', 'Activity', 'Settings'] as const;
const MAX_BADGE_COUNT = 99;

export type TabName = (typeof TAB_NAMES)[number];

export const TABS: Record<TabName, { icon: LucideIcon; isVisibleTo(member: Member): boolean }> = {
  Home: { icon: House, isVisibleTo: () => true },
  Inbox: { icon: Inbox, isVisibleTo: isReviewer },
  Dashboard: { icon: ChartPie, isVisibleTo: oversees },
  Activity: { icon: Bell, isVisibleTo: () => true },
  Settings: { icon: Settings, isVisibleTo: () => true },
};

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
  const badges: Partial<Record<TabName, string>> = {
    Inbox: formatBadge(useInboxTally().count),
    Activity: useUnreadBadge(),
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
