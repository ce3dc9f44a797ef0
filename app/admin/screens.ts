import { deferred } from '@/components/deferred';

export const adminScreens = {
  Members: {
    screen: deferred(async () => (await import('./members/MembersScreen')).MembersScreen),
    linking: 'admin/members',
  },
  Member: {
    screen: deferred(async () => (await import('./members/MemberScreen')).MemberScreen),
    linking: 'admin/members/:memberId',
  },
  Workflows: {
    screen: deferred(async () => (await import('./workflows/WorkflowsScreen')).WorkflowsScreen),
    linking: 'admin/workflows',
  },
  Organization: {
    screen: deferred(
      async () => (await import('./organization/OrganizationScreen')).OrganizationScreen,
    ),
    linking: 'admin/organization',
  },
  AdminLog: {
    screen: deferred(async () => (await import('./log/AdminLogScreen')).AdminLogScreen),
    linking: 'admin/log',
  },
};
