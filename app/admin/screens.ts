import { deferSignedIn } from '../defer-signed-in';

export const adminScreens = {
  Members: {
    screen: deferSignedIn((chunk) => chunk.MembersScreen),
    linking: 'admin/members',
  },
  Member: {
    screen: deferSignedIn((chunk) => chunk.MemberScreen),
    linking: 'admin/members/:memberId',
  },
  Workflows: {
    screen: deferSignedIn((chunk) => chunk.WorkflowsScreen),
    linking: 'admin/workflows',
  },
  Organization: {
    screen: deferSignedIn((chunk) => chunk.OrganizationScreen),
    linking: 'admin/organization',
  },
  AdminLog: {
    screen: deferSignedIn((chunk) => chunk.AdminLogScreen),
    linking: 'admin/log',
  },
};
