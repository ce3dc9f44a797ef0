import { submit } from '@/dev/client/requests';
import { paths } from '@/domain/paths';

import { expect, test } from '../support/browser';
import { createAdmin, createCompany } from '../support/company';
import { createEmptyPreferences } from '../support/preferences';
import { InboxPage } from './pages/inbox';
import { getHeading, SettingsPage } from './pages/settings';
import { SignInPage } from './pages/sign-in';

test('Settings shows the manager', async ({ open }) => {
  const page = await open((await createCompany()).employee, '/settings');
  await expect(page.getByText('Omar Diaz · set by an admin')).toBeVisible();
});

test('a member changes their display name', async ({ open }) => {
  const settings = new SettingsPage(await open(await createAdmin(), '/settings'));
  await settings.getButton('Display name').click();
  await settings.dialog.getByRole('textbox').fill('Ada Novak-Reyes');
  await settings.getDialogButton('Save').click();
  await expect(settings.getButton('Display name')).toContainText('Ada Novak-Reyes');
});

test('the dark theme survives a reload', async ({ open }) => {
  const admin = await createAdmin();
  await createEmptyPreferences(admin);
  const page = await open(admin, '/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect.poll(() => admin.read(paths.preferences(), admin.id)).toEqual({ theme: 'dark' });
  await page.reload();
  await expect(getHeading(page, 'Settings')).toHaveCSS('color', 'rgb(242, 244, 248)');
});

test('the mail switch saves the opt-out', async ({ open }) => {
  const admin = await createAdmin();
  await createEmptyPreferences(admin);
  const page = await open(admin, '/settings');
  await page.getByRole('switch', { name: 'E-mail me updates' }).click();
  await expect(async () => {
    expect(await admin.read(paths.preferences(), admin.id)).toEqual({ mailEnabled: false });
  }).toPass();
});

test('leaving the organization opens Join', async ({ open }) => {
  const settings = new SettingsPage(await open((await createCompany()).employee, '/settings'));
  await settings.getButton('Leave organization').click();
  await settings.getDialogButton('Leave').click();
  await expect(getHeading(settings.page, 'Find your team')).toBeVisible();
});

test('admin: a deleted account cannot sign in, and its approvals move', async ({ open }) => {
  const { admin, manager, employee } = await createCompany();
  await submit(employee, { type: 'advance', title: 'Trade fair' });
  const adminInbox = new InboxPage(await open(admin, '/inbox'));
  const page = await open(manager, '/settings');
  const form = new SignInPage(page);

  await form.getButton('Delete account').click();
  await expect(page.getByText('Requests that you submitted')).toBeVisible();
  await form.getField('Password').fill(manager.password);
  await form.getButton('Delete my account').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();

  await form.signIn(manager);
  await expect(page.getByText('The e-mail or password is wrong')).toBeVisible();
  await expect(adminInbox.getRow('Trade fair')).toBeVisible();
});

test('deleting an account with a wrong password shows an error', async ({ open }) => {
  const form = new SignInPage(await open(await createAdmin(), '/delete-account'));
  await form.getField('Password').fill('not-the-password');
  await form.getButton('Delete my account').click();
  await expect(form.page.getByRole('alert')).toHaveText('This isn’t your password');
});
