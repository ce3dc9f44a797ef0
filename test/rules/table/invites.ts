import { newEmail } from '@/test/support/company';

import type { Fixture } from '../support/fixture';
import type { TableSection } from './row';

function createInvite({ admin }: Fixture): Promise<{ code: string }> {
  return admin.run('createInvite', { roles: ['employee'] });
}

export const INVITE_ROWS: TableSection = {
  collections: [
    {
      collectionId: 'invites',
      getPath: async (fixture) => `invites/${(await createInvite(fixture)).code}`,
      get: ['admin'],
    },
  ],
  commands: {
    createInvite: { allowed: ['admin'], createInput: () => ({ roles: ['employee'] }) },
    revokeInvite: { allowed: ['admin'], createInput: createInvite },
    joinOrganization: {
      allowed: ['noOrganization'],
      changesMembership: true,
      createInput: async (fixture) => ({
        ...(await createInvite(fixture)),
        displayName: 'Nico Berg',
      }),
    },
    lookUpInvitees: { allowed: ['admin'], createInput: ({ owner }) => ({ emails: [owner.email] }) },
    importInvites: {
      allowed: ['admin'],
      createInput: ({ colleague }) => ({
        invitees: [
          {
            email: newEmail(),
            name: 'Ines Roy',
            roles: ['employee'],
            managerId: colleague.id,
            managerEmail: null,
          },
        ],
      }),
    },
  },
};
