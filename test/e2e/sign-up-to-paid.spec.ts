import type { Page } from '@playwright/test';

import { PASSWORD } from '@/dev/client/person';
import { receiptPhoto } from '@/test/fixtures/photos';
import { expect, test } from '@/test/support/browser';
import { newEmail } from '@/test/support/company';

import { EditorPage } from './pages/editor';
import { FinancePage } from './pages/finance';
import { InboxPage } from './pages/inbox';
import { RequestPage } from './pages/request';
import { SignInPage } from './pages/sign-in';

const TITLE = 'Client lunch';

test('a receipt goes from sign-up to paid through the screens alone', async ({ open }) => {
  const adminPage = await open(null);
  await createOrganization(await signUp(adminPage), 'Ada Novak');
  await adminPage.getByRole('tab', { name: 'Settings' }).click();
  await adminPage.getByRole('button', { name: /^Invites/ }).click();
  const financePage = await open(null);
  await joinOrganization(
    await signUp(financePage),
    'Farah Khan',
    await createInvite(adminPage, 'Finance'),
  );
  const employeePage = await open(null);
  await joinOrganization(
    await signUp(employeePage),
    'Dana Ito',
    await createInvite(adminPage, 'Employee'),
  );

  const editor = new EditorPage(employeePage);
  await employeePage.getByRole('button', { name: 'New', exact: true }).click();
  await editor.fill({ amount: '8.50', title: TITLE, category: 'Meals' });
  await editor.attach({ name: 'lunch.jpg', buffer: await receiptPhoto() });
  await editor.submit();

  // The employee has no manager, so the request is routed to the admin.
  await adminPage.getByRole('button', { name: 'Back' }).click();
  await adminPage.getByRole('tab', { name: 'Inbox' }).click();
  await (await new InboxPage(adminPage).openRequest(TITLE)).approveRequest();

  const dashboard = new FinancePage(financePage);
  await financePage.getByRole('tab', { name: 'Dashboard' }).click();
  await dashboard.requestRows.filter({ hasText: TITLE }).click();
  await dashboard.getButton('Mark as paid').click();

  const detail = new RequestPage(employeePage);
  await expect(detail.getStatus('Paid')).toBeVisible();
  await expect(detail.events).toHaveText([
    /^Submitted.*Dana Ito/,
    /^Approved.*Ada Novak/,
    /^Paid.*Farah Khan/,
  ]);
});

async function signUp(page: Page): Promise<SignInPage> {
  const form = new SignInPage(page);
  await form.getButton('Sign up').click();
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await form.signUp({ email: newEmail(), password: PASSWORD });
  return form;
}

async function createOrganization(form: SignInPage, displayName: string): Promise<void> {
  await form.getField('Your name').fill(displayName);
  await form.getButton('Create organization').click();
  await form.getField('Organization name').fill('Acme');
  await form.getButton(/^Currency/).click();
  await form.page.getByRole('dialog').getByRole('button', { name: /USD/ }).click();
  await form.getButton('Create organization').click();
}

async function joinOrganization(
  form: SignInPage,
  displayName: string,
  code: string,
): Promise<void> {
  await form.getField('Your name').fill(displayName);
  await form.getField('Invite code').fill(code);
  await form.getButton('Join').click();
}

/** Returns the invite code. `page` must show the Invites screen. */
async function createInvite(page: Page, roleName: string): Promise<string> {
  const dialog = page.getByRole('dialog');
  await page.getByRole('button', { name: 'New invite' }).click();
  await dialog.getByRole('checkbox', { name: new RegExp(`^${roleName}`) }).check();
  await dialog.getByRole('button', { name: 'Create invite' }).click();
  const code = await dialog.getByText(/^\w{4}-\w{4}$/).innerText();
  await dialog.getByRole('button', { name: 'Done' }).click();
  return code;
}
