import { holds, type Member } from '@/domain/organization/member';

import type { State } from '../system';
import { selectItem } from './choices';
import type { CommandGenerator, CommandGenerators } from './generator';
import { createAdminGenerator } from './organization';

const displayName = 'Nico Berg';
const email = 'invitee@acme.test';

function getAdminId({ members }: State): string {
  const admin = members.find((member) => holds(member, 'admin'));
  if (!admin) throw new Error('state.members has no active admin');
  return admin.id;
}

function createMemberGenerator<Input>(
  isCandidate: (member: Member) => boolean,
  input: Input,
): CommandGenerator<Input> {
  return {
    weight: 1,
    generateCall({ actorIndex }, { members }) {
      const actor = selectItem(members.filter(isCandidate), actorIndex);
      // If the last active member left, the rest of the history could not run.
      const hasOtherMember = members.some((member) => member.active && member !== actor);
      return actor && hasOtherMember ? { actorId: actor.id, input } : null;
    },
  };
}

export const ACCOUNT_GENERATORS: CommandGenerators = {
  setDisplayName: createMemberGenerator(({ active }) => active, { displayName }),
  leaveOrganization: createMemberGenerator(({ active }) => active, {}),
  deleteAccount: createMemberGenerator(({ active }) => active, {}),
  createOrganization: createMemberGenerator(({ active, leftAt }) => !active && leftAt === null, {
    name: 'Globex',
    currency: 'EUR',
    displayName,
  }),
  joinOrganization: {
    weight: 2,
    async generateCall({ roles }, state, system) {
      const code = await system.createInviteCode(getAdminId(state), roles);
      return { actorId: await system.createUser(), input: { code, displayName } };
    },
  },
  revokeInvite: {
    weight: 1,
    async generateCall({ roles }, state, system) {
      const actorId = getAdminId(state);
      return { actorId, input: { code: await system.createInviteCode(actorId, roles) } };
    },
  },
  createInvite: createAdminGenerator(1, ({ roles }) => ({ roles })),
  lookUpInvitees: createAdminGenerator(1, () => ({ emails: [email] })),
  importInvites: createAdminGenerator(1, ({ roles }) => ({
    invitees: [{ email, name: displayName, roles, managerId: null, managerEmail: null }],
  })),
};
