import { invoicePdf } from '@/test/fixtures/pdfs';
import { expect, test } from '@/test/support/browser';
import { createAdmin, createCompany } from '@/test/support/company';
import {
  ENDPOINTS,
  goOffline,
  goOnline,
  interceptNextRequest,
  serveBundlesOffline,
} from '@/test/support/connection';
import { listOwnRequests } from '@/test/support/own-requests';
import { EditorPage } from './pages/editor';
import { SignInPage } from './pages/sign-in';

async function createDraft(editor: EditorPage, title: string): Promise<void> {
  await editor.button('New').click();
  await editor.fill({ title });
  await editor.attach({ name: 'bill.pdf', buffer: await invoicePdf() });
  await editor.button('Back').click();
}

async function signOutPastWarning(editor: EditorPage): Promise<void> {
  await editor.page.getByRole('tab', { name: 'Settings' }).click();
  await editor.button('Sign out').click();
  await expect(editor.text(/^1 request has changes that are only on this device/)).toBeVisible();
  await editor.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(editor.button('Sign in')).toBeVisible();
}

test('offline: sign-out warns of an unsynced draft, which syncs at the next sign-in', async ({
  open,
}) => {
  const { employee } = await createCompany();
  const page = await open(employee);
  const editor = new EditorPage(page);
  await serveBundlesOffline(page);
  await expect(editor.button('New')).toBeVisible();
  await goOffline(page);
  await createDraft(editor, 'Hotel');

  await signOutPastWarning(editor);
  await goOnline(page);
  await new SignInPage(page).signIn(employee);

  await expect
    .poll(() => listOwnRequests(employee))
    .toEqual([{ title: 'Hotel', status: 'draft', fileNames: ['bill.pdf'] }]);
});

test('a sync response that arrives after sign-out has no effect in the next session', async ({
  open,
}) => {
  const { employee, manager } = await createCompany();
  const page = await open(employee);
  const editor = new EditorPage(page);
  const { waitForRoute } = await interceptNextRequest(page, ENDPOINTS.draftRead);
  await createDraft(editor, 'Hotel');
  const route = await waitForRoute();

  await signOutPastWarning(editor);
  await new SignInPage(page).signIn(manager);
  await page.getByRole('tab', { name: 'Home' }).click();
  await route.continue();
  await createDraft(editor, 'Taxi');

  await expect(editor.button(/Taxi.*Synced/)).toBeVisible();
  await expect(editor.button(/Hotel/)).toBeHidden();
  expect(await listOwnRequests(manager)).toMatchObject([{ title: 'Taxi' }]);
  expect(await listOwnRequests(employee)).toEqual([]);
});

test('sign-out removes the device’s copy of an uploaded file', async ({ open }) => {
  const admin = await createAdmin();
  const page = await open(admin);
  const editor = new EditorPage(page);
  // A reading would edit the draft again after it has synced.
  await interceptNextRequest(page, ENDPOINTS.readReceipt);
  await createDraft(editor, 'Hotel');
  await expect(editor.button(/Hotel.*Synced/)).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await editor.button('Sign out').click();
  await new SignInPage(page).signIn(admin);
  await editor.button(/Hotel/).click();
  const download = page.waitForResponse(/variant=full/);
  await editor.file('bill.pdf').click();

  expect((await download).ok()).toBe(true);
});
