import { expect, test } from '@/test/support/browser';
import { createAdmin } from '@/test/support/company';

import { clickButton, getDiscardDialog } from './pages/admin';

test('admin: a rename appears in an open admin log', async ({ open }) => {
  const admin = await createAdmin();
  const logPage = await open(admin, '/admin/log');
  const page = await open(admin, '/admin/organization');

  await clickButton(page, 'Rename');
  await page.getByLabel('Organization name').fill('Acme <b>Europe</b>');
  await clickButton(page, 'Save');

  await expect(logPage.getByText('Renamed the organization to Acme <b>Europe</b>')).toBeVisible();
});

test('admin: a new category is listed and logged with its ledger code and limit', async ({
  open,
}) => {
  const page = await open(await createAdmin(), '/admin/organization');

  await clickButton(page, 'Add category');
  await page.getByLabel('Category name').fill('Client gifts');
  await page.getByLabel('Ledger code').fill('6400');
  await page.getByLabel('Limit (USD)').fill('75');
  await clickButton(page, 'Save');

  const row = page.getByRole('button', { name: 'Client gifts' });
  await expect(row).toContainText('Ledger code 6400 · Limit $75.00');
  await page.goto('/admin/log');
  await expect(page.getByText('Added the category Client gifts')).toBeVisible();
  await expect(page.getByText('Set the ledger code of Client gifts to 6400')).toBeVisible();
  await expect(page.getByText('Set the limit of Client gifts to $75.00')).toBeVisible();
});

test('admin: a duplicate category name shows an error at its field', async ({ open }) => {
  const page = await open(await createAdmin(), '/admin/organization');

  await clickButton(page, 'Add category');
  await page.getByLabel('Category name').fill('meals');
  await clickButton(page, 'Save');

  await expect(page.getByLabel('Category name')).toHaveAccessibleDescription(/already a category/);
});

test('admin: an archived category moves to the Archived section', async ({ open }) => {
  const page = await open(await createAdmin(), '/admin/organization');

  await clickButton(page, 'Training');
  await page.getByRole('switch', { name: 'Archived' }).click();
  await clickButton(page, 'Save');

  await expect(page.getByRole('main')).toContainText(/Archived\s*Training/);
});

test('admin: closing a dialog with unsaved text asks for confirmation', async ({ open }) => {
  const page = await open(await createAdmin(), '/admin/organization');
  await clickButton(page, 'Rename');
  await page.getByLabel('Organization name').fill('Acme Europe');

  await page.keyboard.press('Escape');
  await clickButton(getDiscardDialog(page), 'Keep editing');

  await expect(page.getByLabel('Organization name')).toHaveValue('Acme Europe');
});
