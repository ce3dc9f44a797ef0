import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser';
import { createAdmin, createPerson, newEmail } from '../support/company';
import { readInviteCode } from '../support/mailed-codes';
import { clickButton } from './pages/admin';
import { SignInPage } from './pages/sign-in';

const IMPORT_PATH = '/admin/invites/import';

async function previewRows(page: Page, rows: string[][]): Promise<void> {
  const text = rows.map((cells) => cells.join('\t')).join('\n');
  await page.getByRole('textbox', { name: 'Paste rows' }).fill(text);
  await clickButton(page, 'Preview');
}

test('admin: an imported CSV mails codes that link a member to their manager', async ({ open }) => {
  const [manager, employee] = await Promise.all([createPerson(), createPerson()]);
  const csv = [
    '\uFEFFAcme staff',
    'NAME;Manager e-mail;E-MAIL',
    `Dana Ito;${manager.email};${employee.email}`,
    `Omar Diaz;;${manager.email}`,
    'Lee Wong;;lee@acme',
  ].join('\r\n');
  const page = await open(await createAdmin(), '/settings');
  await clickButton(page, 'Invites');
  await clickButton(page, 'Invite many');
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a CSV file');
  await (
    await chooser
  ).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });

  await expect(page.getByText('Reports to Omar Diaz, once both have joined')).toBeVisible();
  await expect(page.getByText('Row 5: “lee@acme” isn’t an e-mail address')).toBeVisible();
  await clickButton(page, 'Send 2 invites');
  await expect(page.getByRole('button', { name: 'Revoke, Dana Ito' })).toBeVisible();

  const form = new SignInPage(
    await open(employee, `/join/${await readInviteCode(employee.email)}`),
  );
  await form.getField('Your name').fill('Dana Ito');
  await form.getButton('Join').click();
  await form.page.getByRole('tab', { name: 'Settings' }).click();
  const code = await readInviteCode(manager.email);
  await manager.run('joinOrganization', { code, displayName: 'Omar Diaz' });
  await expect(form.page.getByText('Omar Diaz · set by an admin')).toBeVisible();
});

test('admin: importing the same 3 people twice shows no changes', async ({ open }) => {
  const rows = [[newEmail()], [newEmail()], [newEmail()]];
  const page = await open(await createAdmin(), IMPORT_PATH);
  await previewRows(page, rows);
  await clickButton(page, 'Send 3 invites');
  await expect(page.getByRole('button', { name: /^Revoke/ })).toHaveCount(3);

  await clickButton(page, 'Invite many');
  await previewRows(page, rows);
  await expect(page.getByText('No changes: there is nobody new to invite')).toBeVisible();
});

test('an import can be retried after a network failure', async ({ open }) => {
  const page = await open(await createAdmin(), IMPORT_PATH);
  await previewRows(page, [[newEmail()]]);
  await expect(page.getByRole('button', { name: 'Send 1 invite' })).toBeVisible();
  await page.route('**/command', (route) => route.abort(), { times: 1 });
  await clickButton(page, 'Send 1 invite');
  await clickButton(page, 'Try again');
  await expect(page.getByRole('button', { name: /^Revoke/ })).toHaveCount(1);
});

test('a new invite’s link can be copied', async ({ open }) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(await createAdmin(), '/admin/invites', { permissions });
  const dialog = page.getByRole('dialog');
  await clickButton(page, 'New invite');
  await clickButton(page, 'Create invite');
  const code = await dialog.getByText(/^\w{4}-\w{4}$/).innerText();
  await dialog.getByRole('button', { name: 'Copy link' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`/join/${code.replace('-', '')}`);
});

test('a revoked invite is removed from the list', async ({ open }) => {
  const admin = await createAdmin();
  await admin.run('createInvite', { roles: ['employee'] });
  const page = await open(admin, '/admin/invites');
  await clickButton(page, 'Revoke');
  await clickButton(page.getByRole('dialog'), 'Revoke');
  await expect(page.getByText('No open invites')).toBeVisible();
});
