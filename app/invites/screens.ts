import { deferSignedIn } from '../defer-signed-in';

export const inviteScreens = {
  Invites: {
    screen: deferSignedIn((chunk) => chunk.InvitesScreen),
    linking: 'admin/invites',
  },
  ImportInvites: {
    screen: deferSignedIn((chunk) => chunk.ImportScreen),
    linking: 'admin/invites/import',
  },
};
