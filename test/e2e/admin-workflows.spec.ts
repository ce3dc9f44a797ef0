import { managerStage, membersStage, saveWorkflows } from '@/dev/client/organization';
import { submit } from '@/dev/client/requests';
import { expect, test } from '@/test/support/browser';
import { createAdmin, createCompany } from '@/test/support/company';

import { clickButton, getDiscardDialog } from './pages/admin';

/** Creates an organization with a Manager stage from $50 and a Director stage from $5,000. */
async function createAdminWithTwoStages() {
  const admin = await createAdmin();
  await saveWorkflows(admin, [managerStage(50_00), membersStage('Director', [admin], 5000_00)]);
  return admin;
}

test('admin: a saved workflow routes the next request', async ({ open }) => {
  const { admin, employee, finance } = await createCompany();
  const page = await open(admin, '/admin/workflows');
  await page.getByRole('radio', { name: 'Advance' }).click();

  await clickButton(page, 'Add stage');
  await page.getByLabel('Stage name').fill('Director');
  await clickButton(page, 'Add member');
  await clickButton(page, 'Farah Khan');
  await clickButton(page, 'Done');
  await clickButton(page, 'Move Director up');
  await clickButton(page, 'Save workflow');
  await expect(page.getByText('Version 2', { exact: true })).toBeVisible();

  expect(await submit(employee, { type: 'advance' })).toMatchObject({
    workflowVersion: 2,
    currentApproverIds: [finance.id],
  });
});

test('admin: the stage dialog shows all validation errors together', async ({ open }) => {
  const page = await open(await createAdmin(), '/admin/workflows');

  await clickButton(page, 'Add stage');
  await page.getByLabel('Minimum amount').fill('lots');
  await clickButton(page, 'Done');

  await expect(page.getByRole('alert')).toContainText([
    'Fill this in',
    'This isn’t a number',
    'Choose at least one member',
  ]);
});

test('admin: "Try an amount" lists the stages that apply', async ({ open }) => {
  const page = await open(await createAdminWithTwoStages(), '/admin/workflows');
  const amountField = page.getByLabel('Amount (USD)');
  const result = page.getByRole('status', { name: 'Its stages' });

  await amountField.fill('5000');
  await expect(result).toHaveText('ManagerDirector');
  await amountField.fill('4999.99');
  await expect(result).toHaveText('ManagerDirector skipped');
  await amountField.fill('20');
  await expect(result).toHaveText('Admin reviewManager skippedDirector skipped');
});

test('admin: a workflow in which every stage has a minimum shows a warning', async ({ open }) => {
  const page = await open(await createAdminWithTwoStages(), '/admin/workflows');
  await expect(page.getByText('A request below $50.00 skips every stage')).toBeVisible();
});

test('admin: switching request type with unsaved edits asks for confirmation', async ({ open }) => {
  const page = await open(await createAdminWithTwoStages(), '/admin/workflows');
  await clickButton(page, 'Move Director up');

  await page.getByRole('radio', { name: 'Advance' }).click();
  await clickButton(getDiscardDialog(page), 'Keep editing');

  await expect(page.getByText('Version 2 · unsaved changes')).toBeVisible();
});

test('admin: a workflow edit that fails offline can be saved after reconnecting', async ({
  open,
}) => {
  const page = await open(await createAdminWithTwoStages(), '/admin/workflows');
  await clickButton(page, 'Move Director up');

  await page.context().setOffline(true);
  await clickButton(page, 'Save workflow');
  await expect(page.getByRole('alert')).toHaveText("You're offline – try again when connected.");

  await page.context().setOffline(false);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeHidden();
  await clickButton(page, 'Save workflow');
  await expect(page.getByText('Workflow saved')).toBeVisible();
});

test('admin: a workflow edit cannot overwrite a newer version', async ({ open }) => {
  const admin = await createAdminWithTwoStages();
  const page = await open(admin, '/admin/workflows');
  await clickButton(page, 'Edit Director');
  await clickButton(page, 'Remove stage');

  await saveWorkflows(admin, [managerStage(), membersStage('Owner', [admin])]);

  await expect(page.getByRole('alert')).toContainText('Another admin has just changed');
  await expect(page.getByRole('button', { name: 'Save workflow' })).toBeHidden();
  await clickButton(page, 'Drop my changes');
  await expect(page.getByText('Owner')).toBeVisible();
});
