import { deferred } from '@/components/deferred';

export const inviteScreens = {
  Invites: {
    screen: deferred(async () => (await import('./InvitesScreen')).InvitesScreen),
    linking: 'admin/invites',
  },
  ImportInvites: {
    screen: deferred(async () => (await import('./import/ImportScreen')).ImportScreen),
    linking: 'admin/invites/import',
  },
};
