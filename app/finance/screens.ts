import { holds } from '@/domain/organization/member';

import { asMember } from '../access';
import { deferSignedIn } from '../defer-signed-in';

export const financeScreens = {
  AllRequests: {
    screen: deferSignedIn((chunk) => chunk.AllRequestsScreen),
    linking: 'finance/requests',
  },
  Report: {
    screen: deferSignedIn((chunk) => chunk.ReportScreen),
    linking: 'finance/reports/:kind',
  },
  PayMany: {
    if: asMember((member) => holds(member, 'finance')),
    screen: deferSignedIn((chunk) => chunk.PayManyScreen),
    linking: 'finance/pay',
  },
};
