import { deferred } from '@/components/deferred';
import { holds } from '@/domain/organization/member';

import { asMember } from '../access';

export const financeScreens = {
  AllRequests: {
    screen: deferred(
      async () => (await import('./all-requests/AllRequestsScreen')).AllRequestsScreen,
    ),
    linking: 'finance/requests',
  },
  Report: {
    screen: deferred(async () => (await import('./reports/ReportScreen')).ReportScreen),
    linking: 'finance/reports/:kind',
  },
  PayMany: {
    if: asMember((member) => holds(member, 'finance')),
    screen: deferred(async () => (await import('./pay-many/PayManyScreen')).PayManyScreen),
    linking: 'finance/pay',
  },
};
