import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';

import { isReviewer, type Member, oversees } from '@/domain/organization/member';

export const TAB_NAMES = ['Home', 'Inbox', 'Dashboard', 'Activity', 'Settings'] as const;

export type TabName = (typeof TAB_NAMES)[number];

export const TABS: Record<TabName, { icon: LucideIcon; isVisibleTo(member: Member): boolean }> = {
  Home: { icon: House, isVisibleTo: () => true },
  Inbox: { icon: Inbox, isVisibleTo: isReviewer },
  Dashboard: { icon: ChartPie, isVisibleTo: oversees },
  Activity: { icon: Bell, isVisibleTo: () => true },
  Settings: { icon: Settings, isVisibleTo: () => true },
};
