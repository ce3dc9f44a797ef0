import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser';
import { createAdmin, createPerson } from '../support/company';
import { readResetCode } from '../support/mailed-codes';
import { getHeading } from './pages/settings';
import { SignInPage } from './pages/sign-in';

const NEW_PASSWORD = 'a-new-password';

async function requestCode(page: Page, email: string): Promise<SignInPage> {
  const form = new SignInPage(page);
  await form.getField('E-mail').fill(email);
  await form.getButton('Forgot password').click();
  await form.getButton('Send code').click();
  return form;
}

async function submitCode(form: SignInPage, code: string): Promise<void> {
  await form.getField('Code').fill(code);
  await form.getField('New password').fill(NEW_PASSWORD);
  await form.getButton('Reset password').click();
}

test('acceptance 1: a mailed code resets the password', async ({ open }) => {
  const { email } = await createAdmin();
  const page = await open(null);
  const form = await requestCode(page, email);
  await submitCode(form, await readResetCode(email));

  await expect(form.getButton('Forgot password')).toBeVisible();
  await expect(form.getField('E-mail')).toHaveValue(email);
  await form.signIn({ email, password: NEW_PASSWORD });
  await expect(page.getByText('No requests yet – tap New to start.')).toBeVisible();
});

test('a wrong reset code shows an error and keeps the form', async ({ open }) => {
  const { email } = await createPerson();
  const form = await requestCode(await open(null), email);
  const code = await readResetCode(email);
  await submitCode(form, code === '00000000' ? '11111111' : '00000000');

  await expect(form.page.getByRole('alert')).toContainText('This code is wrong');
  await expect(form.getField('New password')).toHaveValue(NEW_PASSWORD);
});

test('the code step survives a reload', async ({ open }) => {
  const { email } = await createPerson();
  const form = await requestCode(await open(null), email);
  await expect(getHeading(form.page, 'Check your mail')).toBeVisible();
  await form.page.reload();

  await submitCode(form, await readResetCode(email));
  await expect(form.getButton('Forgot password')).toBeVisible();
});

test('resend is enabled when the countdown ends', async ({ open }) => {
  const page = await open(null);
  await page.clock.install();
  const form = await requestCode(page, (await createPerson()).email);
  await expect(form.getButton(/^Resend in \d+ s$/)).toBeDisabled();

  await page.clock.fastForward('01:01');
  await expect(form.getButton('Resend')).toBeEnabled();
});

test('an unreachable reset request can be retried', async ({ open }) => {
  const page = await open(null);
  await page.route('**/requestResetCode', (route) => route.abort(), { times: 1 });
  const form = await requestCode(page, (await createPerson()).email);
  await expect(page.getByRole('alert')).toContainText(/try again/i);

  await form.getButton('Send code').click();
  await expect(getHeading(page, 'Check your mail')).toBeVisible();
});

test('a reset request without a response times out with a retry message', async ({ open }) => {
  const page = await open(null);
  await page.clock.install();
  await page.route('**/requestResetCode', () => page.clock.fastForward('00:31'));
  await requestCode(page, (await createPerson()).email);
  await expect(page.getByRole('alert')).toContainText('The server didn’t answer');
});
