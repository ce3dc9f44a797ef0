import { randomUUID } from 'node:crypto';

import type { Person } from '@/dev/client/person';
import type { Role } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { type Company, createAdmin, createCompany } from '@/test/support/company';

let company: Company;
beforeAll(async () => {
  company = await createCompany();
});

function readMember({ id }: Person) {
  return company.admin.read(paths.members(company.orgId), id);
}

function readLogEntry(operationId: string) {
  return company.admin.read(paths.adminLog(company.orgId), operationId);
}

function setRoles({ id }: Person, roles: Role[], operationId = randomUUID()) {
  return company.admin.run('setRoles', { memberId: id, roles }, { operationId });
}

function setManager({ id }: Person, manager: Person, operationId = randomUUID()) {
  return company.admin.run('setManager', { memberId: id, managerId: manager.id }, { operationId });
}

function setActive({ id }: Person, active: boolean) {
  return company.admin.run('setActive', { memberId: id, active });
}

async function createDeactivatedAdmin(): Promise<Person> {
  const member = await company.hire('Bea Lund', { roles: ['admin'] });
  await setActive(member, false);
  return member;
}

describe('setRoles', () => {
  test('writes an admin log entry', async () => {
    const member = await company.hire('Lee Mora');
    const operationId = randomUUID();

    await setRoles(member, ['finance', 'employee'], operationId);

    expect(await readLogEntry(operationId)).toMatchObject({
      actorName: 'Ada Novak',
      changes: [{ kind: 'rolesChanged', name: 'Lee Mora', roles: ['employee', 'finance'] }],
    });
  });

  test('does not overwrite a newer change when an operationId is retried', async () => {
    const member = await company.hire('Lee Mora');
    const operationId = randomUUID();
    await setRoles(member, ['finance'], operationId);
    await setRoles(member, ['employee']);

    await setRoles(member, ['finance'], operationId);

    expect((await readMember(member)).roles).toEqual(['employee']);
  });

  test('rejects an empty role list', async () => {
    await expect(setRoles(company.employee, [])).rejects.toThrow('rolesMissing');
  });
});

describe('the last active admin', () => {
  test('cannot be demoted', async () => {
    const admin = await createAdmin();
    const demotion = admin.run('setRoles', { memberId: admin.id, roles: ['employee'] });
    await expect(demotion).rejects.toThrow('lastAdmin');
  });

  test('cannot be deactivated', async () => {
    const admin = await createAdmin();
    const deactivation = admin.run('setActive', { memberId: admin.id, active: false });
    await expect(deactivation).rejects.toThrow('lastAdmin');
  });

  test('remains when two admins demote themselves concurrently', async () => {
    const { orgId, admin, hire } = await createCompany();
    const secondAdmin = await hire('Bea Lund', { roles: ['admin'] });

    const results = await Promise.allSettled(
      [admin, secondAdmin].map((person) =>
        person.run('setRoles', { memberId: person.id, roles: ['employee'] }),
      ),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { message: 'lastAdmin' } },
    ]);
    const members = await admin.list(paths.members(orgId));
    expect(members.filter(({ roles }) => roles.includes('admin'))).toHaveLength(1);
  });
});

describe('setManager', () => {
  test('grants the approver role to a manager who has no reviewing role', async () => {
    const member = await company.hire('Jo Berg');
    const manager = await company.hire('Kim Sato');
    const operationId = randomUUID();

    await setManager(member, manager, operationId);

    expect((await readMember(manager)).roles).toEqual(['employee', 'approver']);
    expect((await readLogEntry(operationId)).changes).toMatchObject([
      { kind: 'managerChanged', name: 'Jo Berg', managerName: 'Kim Sato' },
      { kind: 'rolesChanged', name: 'Kim Sato' },
    ]);
  });

  test('rejects the member as their own manager', async () => {
    await expect(setManager(company.manager, company.manager)).rejects.toThrow('managerIsSelf');
  });

  test('rejects a direct cycle', async () => {
    await expect(setManager(company.manager, company.employee)).rejects.toThrow('managerCycle');
  });

  test('rejects an indirect cycle', async () => {
    const intern = await company.hire('Ina Roos', { manager: company.employee });
    await expect(setManager(company.manager, intern)).rejects.toThrow('managerCycle');
  });

  test('rejects an inactive manager', async () => {
    const manager = await createDeactivatedAdmin();
    await expect(setManager(company.finance, manager)).rejects.toThrow('managerInactive');
  });
});

describe('a deactivated member', () => {
  test('cannot reactivate themselves', async () => {
    const member = await createDeactivatedAdmin();
    const reactivation = member.run('setActive', { memberId: member.id, active: true });
    await expect(reactivation).rejects.toThrow('deactivated');
  });

  test('cannot read the member list', async () => {
    const member = await createDeactivatedAdmin();
    await expect(member.list(paths.members(company.orgId))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('regains the access of their roles when reactivated', async () => {
    const member = await createDeactivatedAdmin();
    await setActive(member, true);
    expect(await member.list(paths.adminLog(company.orgId))).not.toHaveLength(0);
  });

  test('cannot be reactivated after joining another organization', async () => {
    const member = await createDeactivatedAdmin();
    const organization = { name: 'Lund', currency: 'EUR', displayName: member.name };
    await member.run('createOrganization', organization, { orgId: null });

    await expect(setActive(member, true)).rejects.toThrow('memberGone');
  });
});
