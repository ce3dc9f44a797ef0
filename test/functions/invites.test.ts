import { randomUUID } from 'node:crypto';

import { hire } from '@/dev/client/organization';
import type { Person } from '@/dev/client/person';
import { DAY_MS } from '@/domain/days';
import { paths } from '@/domain/paths';

import { adminDb } from '../support/admin';
import { createAdmin, createPerson } from '../support/company';

let admin: Person;
let invitee: Person;
let code: string;

beforeEach(async () => {
  [admin, invitee] = await Promise.all([createAdmin(), createPerson()]);
  ({ code } = await admin.run('createInvite', { roles: ['employee', 'finance'] }));
});

function redeemCode(
  person: Person,
  inviteCode: string,
  operationId = randomUUID(),
): Promise<unknown> {
  const input = { code: inviteCode, displayName: person.name };
  return person.run('joinOrganization', input, { orgId: null, operationId });
}

test('a member who joins gets the roles of the invite', async () => {
  await redeemCode(invitee, code);
  const member = await admin.read(paths.members(admin.orgId), invitee.id);
  expect(member).toMatchObject({ active: true, roles: ['employee', 'finance'] });
});

test('an invite expires 7 days after it is created', async () => {
  const { createdAt, expiresAt } = await admin.read(paths.invites(), code);
  expect(expiresAt - createdAt).toBe(7 * DAY_MS);
});

test('a repeated createInvite returns the same code', async () => {
  const envelope = { operationId: randomUUID() };
  const expected = await admin.run('createInvite', { roles: ['employee'] }, envelope);
  expect(await admin.run('createInvite', { roles: ['employee'] }, envelope)).toEqual(expected);
});

test('a repeated joinOrganization succeeds', async () => {
  const operationId = randomUUID();
  await redeemCode(invitee, code, operationId);
  expect(await redeemCode(invitee, code, operationId)).toEqual({ orgId: admin.orgId });
});

test('a used code is rejected', async () => {
  await redeemCode(invitee, code);
  await expect(redeemCode(await createPerson(), code)).rejects.toThrow('inviteUsed');
});

test('an expired code is rejected', async () => {
  await adminDb.doc(`invites/${code}`).update({ expiresAt: new Date(Date.now() - 1) });
  await expect(redeemCode(invitee, code)).rejects.toThrow('inviteExpired');
});

test('a revoked code is rejected', async () => {
  await admin.run('revokeInvite', { code });
  await expect(redeemCode(invitee, code)).rejects.toThrow('inviteUnknown');
});

test('a code is rejected once its creator is no longer an admin', async () => {
  await hire(admin, await createPerson(), { roles: ['admin'] });
  await admin.run('setRoles', { memberId: admin.id, roles: ['employee'] });
  await expect(redeemCode(invitee, code)).rejects.toThrow('inviteLapsed');
});

test('an admin of another organization cannot revoke a code', async () => {
  const otherAdmin = await createAdmin();
  await expect(otherAdmin.run('revokeInvite', { code })).rejects.toThrow('notFound');
});

test('an active member of another organization cannot join', async () => {
  await expect(redeemCode(await createAdmin(), code)).rejects.toThrow('alreadyMember');
});

test('a valid code is rejected after 10 unknown codes', async () => {
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await expect(redeemCode(invitee, '22222222')).rejects.toThrow('inviteUnknown');
  }
  await expect(redeemCode(invitee, code)).rejects.toThrow('tooManyAttempts');
});

describe('a deactivated member', () => {
  beforeEach(async () => {
    await hire(admin, invitee);
    await admin.run('setActive', { memberId: invitee.id, active: false });
  });

  test('cannot rejoin with a code', async () => {
    await expect(redeemCode(invitee, code)).rejects.toThrow('deactivated');
  });

  test('cannot be reactivated after joining another organization', async () => {
    await hire(await createAdmin(), invitee);
    const reactivation = admin.run('setActive', { memberId: invitee.id, active: true });
    await expect(reactivation).rejects.toThrow('memberGone');
  });
});

describe('a member who left', () => {
  beforeEach(async () => {
    await hire(admin, invitee);
    await invitee.run('leaveOrganization', {});
  });

  test('cannot rejoin with a code created before leaving', async () => {
    await expect(redeemCode(invitee, code)).rejects.toThrow('inviteLapsed');
  });

  test('can rejoin with a new code', async () => {
    await hire(admin, invitee);
    const member = await admin.read(paths.members(admin.orgId), invitee.id);
    expect(member).toMatchObject({ active: true, leftAt: null });
  });
});
