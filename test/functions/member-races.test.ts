import type { Person } from '@/dev/client/person';
import { MAX_RESET_ATTEMPTS } from '@/domain/accounts/reset';
import { holds } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { createAdmin, createCompany, createPerson } from '@/test/support/company';
import { waitForMail } from '@/test/support/mail';

import { countOutcomes, warmUpWorkers } from './race-support';

beforeAll(async () => warmUpWorkers(await createPerson()));

async function createInviteCode(admin: Person): Promise<string> {
  return (await admin.run('createInvite', { roles: ['employee'] })).code;
}

function joinOrganization(person: Person, code: string): Promise<unknown> {
  return person.run('joinOrganization', { code, displayName: person.name });
}

test('of two users who redeem one invite concurrently, one joins', async () => {
  const [admin, ...users] = await Promise.all([createAdmin(), createPerson(), createPerson()]);
  const code = await createInviteCode(admin);

  const calls = users.map((user) => joinOrganization(user, code));

  expect(await countOutcomes(calls)).toEqual({ accepted: 1, inviteUsed: 1 });
  expect(await admin.list(paths.members(admin.orgId))).toHaveLength(2);
});

test('a user who redeems two invites concurrently joins one organization', async () => {
  const [user, ...admins] = await Promise.all([createPerson(), createAdmin(), createAdmin()]);
  const codes = await Promise.all(admins.map(createInviteCode));

  const calls = codes.map((code) => joinOrganization(user, code));

  expect(await countOutcomes(calls)).toEqual({ accepted: 1, alreadyMember: 1 });
});

test.each<[string, string, (actor: Person, other: Person) => Promise<unknown>]>([
  [
    'demote each other',
    'notAllowed',
    (actor, other) => actor.run('setRoles', { memberId: other.id, roles: ['employee'] }),
  ],
  [
    'deactivate each other',
    'deactivated',
    (actor, other) => actor.run('setActive', { memberId: other.id, active: false }),
  ],
  ['leave', 'lastAdmin', (actor) => actor.run('leaveOrganization', {})],
])('if two admins %s concurrently, one admin remains', async (_action, reason, sendCommand) => {
  const { orgId, admin, employee, hire } = await createCompany();
  const secondAdmin = await hire('Bo Lind', { roles: ['admin'] });

  const calls = [sendCommand(admin, secondAdmin), sendCommand(secondAdmin, admin)];

  expect(await countOutcomes(calls)).toEqual({ accepted: 1, [reason]: 1 });
  const members = await employee.list(paths.members(orgId));
  expect(members.filter((member) => holds(member, 'admin'))).toHaveLength(1);
});

test('concurrent manager changes cannot create a cycle', async () => {
  const { admin, manager, finance } = await createCompany();

  const calls = [
    admin.run('setManager', { memberId: manager.id, managerId: finance.id }),
    admin.run('setManager', { memberId: finance.id, managerId: manager.id }),
  ];

  expect(await countOutcomes(calls)).toEqual({ accepted: 1, managerCycle: 1 });
});

test('concurrent wrong reset codes share one attempt limit', async () => {
  const user = await createPerson();
  const { email } = user;
  await Promise.all([
    user.call('requestResetCode', { email }),
    warmUpWorkers(user, 'confirmReset'),
  ]);
  const [code] = /\d{8}/.exec((await waitForMail(email)).text) ?? [];
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  const input = { email, newPassword: 'a-new-password' };

  const calls = Array.from({ length: MAX_RESET_ATTEMPTS + 3 }, () =>
    user.call('confirmReset', { ...input, code: wrongCode }),
  );

  const expected = { resetCodeWrong: MAX_RESET_ATTEMPTS, resetCodeLocked: 3 };
  expect(await countOutcomes(calls)).toEqual(expected);
  await expect(user.call('confirmReset', { ...input, code })).rejects.toThrow('resetCodeLocked');
});
