import type { Page } from '@playwright/test';

import type { Person } from '@/dev/client/person';
import { submit } from '@/dev/client/requests';
import { toStored } from '@/domain/instants';
import { identityOf } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { adminDb } from '@/test/support/admin';
import { expect, test } from '@/test/support/browser';
import { createAdmin, createCompany } from '@/test/support/company';

import { clickButton, selectManager } from './pages/admin';

/** Writes `memberCount` employees named "Worker 100", "Worker 101" and so on. */
async function insertMembers(admin: Person, memberCount: number): Promise<void> {
  const members = paths.members(admin.orgId);
  const template = await admin.read(members, admin.id);
  const batch = adminDb.batch();
  for (let index = 0; index < memberCount; index += 1) {
    const id = `worker${100 + index}`;
    const identity = identityOf(`Worker ${100 + index}`, `${id}@acme.test`);
    const member = { ...template, ...identity, id, roles: ['employee'] };
    batch.set(adminDb.collection(members).doc(id), toStored(member));
  }
  await batch.commit();
}

/** Scrolls a list of 70 inserted members, and fails unless the last one appears. */
async function scrollToLastWorker(page: Page): Promise<void> {
  await page.getByText('Worker 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByText('Worker 169').isVisible()).toBe(true);
  }).toPass({ intervals: [200] });
}

test('admin: deactivating an approver reroutes their pending requests to the admins', async ({
  open,
}) => {
  const { admin, manager, employee } = await createCompany();
  await submit(employee, { type: 'advance', title: 'Site survey' });
  await submit(employee, { type: 'advance', title: 'Trade fair' });
  const page = await open(admin, `/admin/members/${manager.id}`);
  const confirmation = page.getByRole('dialog', { name: 'Deactivate Omar Diaz?' });

  await clickButton(page, 'Deactivate');
  await expect(confirmation).toContainText('2 pending approvals will move to the admins.');
  await clickButton(confirmation, 'Deactivate');
  await expect(page.getByText('Deactivated', { exact: true })).toBeVisible();

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Inbox, 2' }).click();
  await expect(page.getByText('Site survey')).toBeVisible();
  await expect(page.getByText('Trade fair')).toBeVisible();
});

test('admin: an open app follows deactivation and reactivation without a reload', async ({
  open,
}) => {
  const { admin, employee } = await createCompany();
  const employeePage = await open(employee);
  const homeHeading = employeePage.getByRole('heading', { name: 'My requests' });
  await expect(homeHeading).toBeVisible();

  await admin.run('setActive', { memberId: employee.id, active: false });
  await expect(employeePage).toHaveURL('/deactivated');

  const page = await open(admin, '/admin/members');
  await page.getByRole('radio', { name: 'Inactive' }).click();
  await clickButton(page, 'Dana Ito');
  await clickButton(page, 'Reactivate');
  await expect(homeHeading).toBeVisible();
});

test('admin: a role change appears in the member list after saving', async ({ open }) => {
  const { admin } = await createCompany();
  const page = await open(admin, '/admin/members');

  await page.getByRole('searchbox').fill('ito DAN');
  await clickButton(page, 'Dana Ito');
  await page.getByRole('checkbox', { name: /^Finance/ }).press('Space');
  await clickButton(page, 'Save');
  await expect(page.getByText('Changes saved')).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Dana Ito' })).toContainText('Finance');
});

test('admin: a manager change reroutes the pending request to the new manager', async ({
  open,
}) => {
  const { admin, finance, employee } = await createCompany();
  await submit(finance, { type: 'advance' });
  const newManagerPage = await open(employee);
  const page = await open(admin, `/admin/members/${finance.id}`);

  await selectManager(page, 'dana', 'Dana Ito');
  await expect(page.getByText('Dana Ito will become an approver when you save.')).toBeVisible();
  await clickButton(page, /^Save$/);

  await expect(newManagerPage.getByRole('tab', { name: 'Inbox, 1' })).toBeVisible();
});

test('admin: a manager cycle shows an error and keeps the other edits', async ({ open }) => {
  const { admin, manager } = await createCompany();
  const page = await open(admin, `/admin/members/${manager.id}`);
  const financeRole = page.getByRole('checkbox', { name: /^Finance/ });

  await financeRole.click();
  await selectManager(page, 'dana', 'Dana Ito');
  await clickButton(page, /^Save$/);

  await expect(page.getByRole('alert')).toContainText('That person reports to this member');
  await expect(financeRole).toBeChecked();
});

test('admin: the last admin cannot remove their own admin role', async ({ open }) => {
  const admin = await createAdmin();
  await insertMembers(admin, 1);
  const page = await open(admin, `/admin/members/${admin.id}`);

  await page.getByRole('checkbox', { name: /^Admin/ }).click();
  await clickButton(page, /^Save$/);
  await clickButton(page, 'Change roles');

  await expect(page.getByRole('alert')).toContainText('Make someone else an admin first.');
});

test('admin: scrolling the member list loads further pages', async ({ open }) => {
  const admin = await createAdmin();
  await insertMembers(admin, 70);
  const page = await open(admin, '/admin/members');

  await scrollToLastWorker(page);

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
});

test('admin: the member list keeps its scroll position behind a member', async ({ open }) => {
  const admin = await createAdmin();
  await insertMembers(admin, 70);
  const page = await open(admin, '/admin/members');
  await scrollToLastWorker(page);

  await clickButton(page, 'Worker 169');
  await expect(page.getByRole('button', { name: 'Deactivate' })).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Worker 169' })).toBeInViewport();
});

test('admin: a new organization shows the next steps beside the empty message', async ({
  open,
}) => {
  const page = await open(await createAdmin());

  await expect(page.getByText('0 of 4 done')).toBeVisible();
  await expect(page.getByText('No requests yet – tap New to start.')).toBeVisible();
});

test('admin: the next steps disappear when the last one is completed', async ({ open }) => {
  const { admin } = await createCompany();
  const page = await open(admin);
  await expect(page.getByText('3 of 4 done')).toBeVisible();

  await clickButton(page, 'Check the workflows');
  await clickButton(page, 'Back');

  await expect(page.getByText('No requests yet')).toBeVisible();
  await expect(page.getByText('Next steps')).toBeHidden();
});
