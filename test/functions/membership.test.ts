import { randomUUID } from 'node:crypto';

import { reread, submit } from '@/dev/client/requests';
import { paths } from '@/domain/paths';

import { adminDb } from '../support/admin';
import { createAdmin, createCompany, createPerson } from '../support/company';
import { waitUntil } from '../support/wait-until';

const ORGANIZATION = { name: 'Acme', currency: 'INR', displayName: 'Ada Novak' };

test('the creator of an organization is employee and admin', async () => {
  const admin = await createAdmin();
  const { roles } = await admin.read(paths.members(admin.orgId), admin.id);
  expect(roles).toEqual(['employee', 'admin']);
});

test('a repeated createOrganization returns the same orgId', async () => {
  const person = await createPerson();
  const envelope = { operationId: randomUUID(), orgId: null };
  const expected = await person.run('createOrganization', ORGANIZATION, envelope);
  expect(await person.run('createOrganization', ORGANIZATION, envelope)).toEqual(expected);
});

test('an active member cannot create a second organization', async () => {
  const admin = await createAdmin();
  await expect(admin.run('createOrganization', ORGANIZATION)).rejects.toThrow('alreadyMember');
});

test('setDisplayName updates the name and its search terms', async () => {
  const admin = await createAdmin();
  await admin.run('setDisplayName', { displayName: ' Zoë Park ' });
  expect(await admin.read(paths.members(admin.orgId), admin.id)).toMatchObject({
    displayName: 'Zoë Park',
    searchTerms: expect.arrayContaining(['zoe']),
  });
});

describe('leaveOrganization', () => {
  test('ends read access to the member’s own requests', async () => {
    const { employee } = await createCompany();
    const request = await submit(employee, { type: 'advance' });
    await employee.run('leaveOrganization', {});
    await expect(reread(employee, request)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('reroutes the member’s pending approvals to the admins', async () => {
    const { admin, manager, employee } = await createCompany();
    const request = await submit(employee, { type: 'advance' });
    await manager.run('leaveOrganization', {});
    await waitUntil(async () => {
      expect((await reread(employee, request)).currentApproverIds).toEqual([admin.id]);
    });
  });

  test('is rejected for the last admin while other members remain', async () => {
    const { admin } = await createCompany();
    await expect(admin.run('leaveOrganization', {})).rejects.toThrow('lastAdmin');
  });

  test('revokes open invites when the last member leaves', async () => {
    const admin = await createAdmin();
    const { code } = await admin.run('createInvite', { roles: ['employee'] });
    await admin.run('leaveOrganization', {});
    expect((await adminDb.doc(`invites/${code}`).get()).exists).toBe(false);
  });

  test('is logged once when repeated', async () => {
    const { orgId, admin, employee } = await createCompany();
    await employee.run('leaveOrganization', {});
    await employee.run('leaveOrganization', {});
    const changes = (await admin.list(paths.adminLog(orgId))).flatMap((entry) => entry.changes);
    expect(changes.filter(({ kind }) => kind === 'memberLeft')).toHaveLength(1);
  });
});
