import { managerStage, membersStage } from '@/dev/client/organization';
import type { Person } from '@/dev/client/person';
import {
  type Category,
  DEFAULT_CATEGORIES,
  MAX_CATEGORIES,
} from '@/domain/organization/organization';
import type { StageRule } from '@/domain/organization/workflow';
import { paths } from '@/domain/paths';
import { adminDb } from '@/test/support/admin';
import { createAdmin, createCompany } from '@/test/support/company';

const GIFTS: Category = {
  id: 'gifts',
  name: 'Gifts',
  ledgerCode: '6400',
  limitMinor: 5000,
  archived: false,
};

/** Saves `stages` as an edit of version 1 of the advance workflow. */
function saveStages(admin: Person, stages: StageRule[]) {
  return admin.run('saveWorkflow', { requestType: 'advance', version: 1, stages });
}

function readOrganization(admin: Person) {
  return admin.read(paths.organizations(), admin.orgId);
}

async function countLogEntries(admin: Person): Promise<number> {
  return (await admin.list(paths.adminLog(admin.orgId))).length;
}

describe('saveWorkflow', () => {
  test('adds a version and keeps the previous one', async () => {
    const admin = await createAdmin();
    await saveStages(admin, [managerStage(), membersStage('Audit', [admin], 5000)]);

    expect(await admin.list(paths.workflowVersions(admin.orgId, 'advance'))).toMatchObject([
      { version: 1, stages: [{ name: 'Manager' }] },
      { version: 2, stages: [{ index: 0 }, { index: 1, name: 'Audit', minAmountMinor: 5000 }] },
    ]);
  });

  test('leaves the workflow of the other request type unchanged', async () => {
    const admin = await createAdmin();
    await saveStages(admin, [managerStage(5000)]);
    expect((await admin.read(paths.workflows(admin.orgId), 'reimbursement')).version).toBe(1);
  });

  test('grants the approver role only to stage members who have no reviewing role', async () => {
    const { orgId, admin, employee, finance } = await createCompany();
    await saveStages(admin, [membersStage('Audit', [employee, finance])]);

    expect((await admin.read(paths.members(orgId), employee.id)).roles).toContain('approver');
    expect((await admin.read(paths.members(orgId), finance.id)).roles).not.toContain('approver');
  });

  test('rejects a stale version', async () => {
    const admin = await createAdmin();
    await saveStages(admin, [managerStage(5000)]);
    await expect(saveStages(admin, [managerStage()])).rejects.toThrow('workflowChanged');
  });

  test.each<[string, StageRule[], string]>([
    ['0 stages', [], 'stageCount'],
    ['6 stages', Array(6).fill(managerStage()), 'stageCount'],
    ['a stage without members', [membersStage('Finance', [])], 'approversMissing'],
    ['a blank stage name', [{ ...managerStage(), name: ' ' }], 'textMissing'],
    ['a minimum of 0', [managerStage(0)], 'amountNotPositive'],
    ['a minimum above the maximum amount', [managerStage(1_000_000_001)], 'amountTooLarge'],
  ])('rejects %s', async (_description, stages, expectedReason) => {
    await expect(saveStages(await createAdmin(), stages)).rejects.toThrow(expectedReason);
  });

  test('rejects a deactivated stage member', async () => {
    const { admin, finance } = await createCompany();
    await admin.run('setActive', { memberId: finance.id, active: false });
    const stages = [membersStage('Finance', [finance])];
    await expect(saveStages(admin, stages)).rejects.toThrow('approverInactive');
  });

  test('rejects a member of another organization', async () => {
    const stages = [membersStage('Finance', [await createAdmin()])];
    await expect(saveStages(await createAdmin(), stages)).rejects.toThrow('approverInactive');
  });
});

describe('renameOrganization', () => {
  test('saves the name with normalized whitespace', async () => {
    const admin = await createAdmin();
    await admin.run('renameOrganization', { name: ' Acme\tEurope ' });
    expect((await readOrganization(admin)).name).toBe('Acme Europe');
  });

  test('writes no log entry for an unchanged name', async () => {
    const admin = await createAdmin({ name: 'Acme' });
    const expectedCount = await countLogEntries(admin);
    await admin.run('renameOrganization', { name: 'Acme' });
    expect(await countLogEntries(admin)).toBe(expectedCount);
  });
});

describe('saveCategory', () => {
  test('appends a new category', async () => {
    const admin = await createAdmin();
    await admin.run('saveCategory', GIFTS);
    expect((await readOrganization(admin)).categories).toEqual([...DEFAULT_CATEGORIES, GIFTS]);
  });

  test('writes no log entry for an unchanged category', async () => {
    const admin = await createAdmin();
    await admin.run('saveCategory', GIFTS);
    const expectedCount = await countLogEntries(admin);
    await admin.run('saveCategory', GIFTS);
    expect(await countLogEntries(admin)).toBe(expectedCount);
  });

  test('rejects a limit of 0', async () => {
    const admin = await createAdmin();
    const category = { ...GIFTS, limitMinor: 0 };
    await expect(admin.run('saveCategory', category)).rejects.toThrow('amountNotPositive');
  });

  test('rejects the name of an archived category, ignoring case and accents', async () => {
    const admin = await createAdmin();
    await admin.run('saveCategory', { ...GIFTS, archived: true });
    const duplicate = { ...GIFTS, id: 'duplicate', name: ' GÍFTS ' };
    await expect(admin.run('saveCategory', duplicate)).rejects.toThrow('categoryNameTaken');
  });

  test('rejects archiving the last unarchived category', async () => {
    const admin = await createAdmin();
    await admin.run('saveCategory', GIFTS);
    for (const category of DEFAULT_CATEGORIES) {
      await admin.run('saveCategory', { ...category, archived: true });
    }
    const archived = { ...GIFTS, archived: true };
    await expect(admin.run('saveCategory', archived)).rejects.toThrow('lastCategory');
  });

  test('rejects more than MAX_CATEGORIES categories', async () => {
    const admin = await createAdmin();
    const categories = Array.from({ length: MAX_CATEGORIES }, (_, index) => ({
      ...GIFTS,
      id: `category-${index}`,
      name: `Category ${index}`,
    }));
    await adminDb.collection(paths.organizations()).doc(admin.orgId).update({ categories });

    await expect(admin.run('saveCategory', GIFTS)).rejects.toThrow('tooManyCategories');
  });
});
