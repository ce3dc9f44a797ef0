import { EventEmitter, once } from 'node:events';

import { PASSWORD } from '@/dev/client/person';
import { submit } from '@/dev/client/requests';

import { expect, test } from '../support/browser';
import { createAdmin, createCompany, createPerson, newEmail } from '../support/company';
import { readResetCode } from '../support/mailed-codes';
import { getRequestPath, RequestPage } from './pages/request';
import { getHeading, getTab } from './pages/settings';
import { SignInPage } from './pages/sign-in';

const EMPTY_HOME = 'No requests yet – tap New to start.';

test('acceptance 2: a new user creates Acme in INR and is its admin', async ({ open }) => {
  const page = await open(null, '/sign-up');
  const form = new SignInPage(page);
  await form.signUp({ email: newEmail(), password: PASSWORD });
  await form.getField('Your name').fill('Priya Rao');
  await form.getButton('Create organization').click();
  await form.getField('Organization name').fill('Acme');
  await form.getButton(/^Currency/).click();
  await page.getByLabel('Search by code, name or country').fill('INR');
  await form.getButton(/^INR/).click();
  await form.getButton('Create organization').click();

  await expect(page.getByText(EMPTY_HOME)).toBeVisible();
  await getTab(page, 'Settings').click();
  await expect(page.getByText('Admin', { exact: true })).toBeVisible();
});

test('a wrong password shows an error and keeps the address', async ({ open }) => {
  const { email } = await createPerson();
  const form = new SignInPage(await open(null));
  await form.signIn({ email, password: 'not-the-password' });

  await expect(form.page.getByRole('alert')).toHaveText('The e-mail or password is wrong');
  await expect(form.getField('E-mail')).toHaveValue(email);
});

test('a sign-in survives a reload', async ({ open }) => {
  const page = await open(null);
  await new SignInPage(page).signIn(await createAdmin());
  await expect(page.getByText(EMPTY_HOME)).toBeVisible();
  await page.reload();
  await expect(page.getByText(EMPTY_HOME)).toBeVisible();
});

test('a request link survives sign-in and a reload', async ({ open }) => {
  const { manager, employee } = await createCompany();
  const request = await submit(employee, { type: 'advance', title: 'Trade fair' });
  const page = await open(null, getRequestPath(request));
  await new SignInPage(page).signIn(manager);
  await expect(new RequestPage(page).summary).toContainText('Trade fair');
  await page.reload();
  await expect(new RequestPage(page).summary).toContainText('Trade fair');
});

test('a request link survives a reload of the sign-in screen', async ({ open }) => {
  const { manager, employee } = await createCompany();
  const request = await submit(employee, { type: 'advance', title: 'Trade fair' });
  const form = new SignInPage(await open(null, getRequestPath(request)));
  await expect(form.getButton('Sign in')).toBeVisible();

  await form.page.reload();
  await form.signIn(manager);

  await expect(new RequestPage(form.page).summary).toContainText('Trade fair');
});

for (const [path, heading] of [
  ['/settings', 'Settings'],
  ['/activity', 'Activity'],
  ['/admin/invites/import', 'Invite many'],
  ['/delete-account', 'Delete account'],
] as const) {
  test(`the link ${path} survives sign-in and a reload`, async ({ open }) => {
    const page = await open(null, path);
    await new SignInPage(page).signIn(await createAdmin());
    await expect(getHeading(page, heading)).toBeVisible();
    await page.reload();
    await expect(getHeading(page, heading)).toBeVisible();
  });
}

test('a link keeps its query through a reload of the sign-in screen', async ({ open }) => {
  const form = new SignInPage(await open(null, '/inbox?list=reviewed'));
  await expect(form.getButton('Sign in')).toBeVisible();

  await form.page.reload();
  await form.signIn(await createAdmin());

  await expect(form.page.getByRole('radio', { name: 'Reviewed' })).toBeChecked();
});

test('an invite link keeps its code through sign-up and a reload', async ({ open }) => {
  const { code } = await (await createAdmin()).run('createInvite', { roles: ['employee'] });
  const page = await open(null, `/join/${code}`);
  const form = new SignInPage(page);
  await form.signUp({ email: newEmail(), password: PASSWORD });
  await expect(form.getField('Invite code')).toHaveValue(code);
  await page.reload();

  await form.getField('Your name').fill('Nico Berg');
  await form.getButton('Join').click();
  await expect(page.getByText(EMPTY_HOME)).toBeVisible();
});

test('an invite link keeps its code through sign-in', async ({ open }) => {
  const { code } = await (await createAdmin()).run('createInvite', { roles: ['employee'] });
  const form = new SignInPage(await open(null, `/join/${code}`));
  await form.getButton('Sign in').click();
  await expect(form.getButton('Forgot password')).toBeVisible();
  await form.signIn(await createPerson());
  await expect(form.getField('Invite code')).toHaveValue(code);
});

test('the next user starts on Home without the previous user’s data', async ({ open }) => {
  const { employee, finance } = await createCompany();
  await submit(employee, { type: 'advance', title: 'Trade fair' });
  const page = await open(employee);
  const form = new SignInPage(page);
  const readStorage = (): Promise<string> => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Trade fair');
  await getTab(page, 'Settings').click();
  await form.getButton('Sign out').click();

  await form.signIn(finance);
  await expect(page.getByText(EMPTY_HOME)).toBeVisible();
  await expect.poll(readStorage).not.toContain('Trade fair');
});

test('signing out during a slow session load leaves nothing for the next user', async ({
  open,
}) => {
  const firstUser = await createAdmin({ name: 'First Company' });
  const secondUser = await createAdmin({ name: 'Second Company' });
  const page = await open(null);
  const form = new SignInPage(page);
  const network = new EventEmitter();
  const resumed = once(network, 'resume');
  await page.route('**/Listen/channel*', (route) => resumed.then(() => route.continue()));

  await form.signIn(firstUser);
  await form.getButton('Sign out').click();
  await form.signIn(secondUser);
  await expect(form.getButton('Sign out')).toBeVisible();
  network.emit('resume');

  await expect(page.getByText('Second Company')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(firstUser.orgId);
});

test('a password reset signs out an open app', async ({ open }) => {
  const admin = await createAdmin();
  const { email } = admin;
  const page = await open(admin);
  await expect(page.getByText(EMPTY_HOME)).toBeVisible();
  await admin.call('requestResetCode', { email });
  const code = await readResetCode(email);
  await admin.call('confirmReset', { email, code, newPassword: 'a-new-password' });

  await expect(new SignInPage(page).getButton('Sign in')).toBeVisible();
});
