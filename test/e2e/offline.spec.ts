import { rm, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { saveDraft } from '@/dev/client/drafts';
import { submit } from '@/dev/client/requests';
import { testStack } from '@/dev/stack/local-stacks';
import { urlOf } from '@/dev/stack/stack';
import { receiptPhoto } from '@/test/fixtures/photos';
import { expect, test } from '@/test/support/browser';
import { createAdmin, createCompany } from '@/test/support/company';
import { goOffline, goOnline, serveBundlesOffline } from '@/test/support/connection';
import { listOwnRequests } from '@/test/support/own-requests';
import { EditorPage } from './pages/editor';

const OFFLINE_MESSAGE = "You're offline – try again when connected.";
const EMPTY_MESSAGE = 'No requests yet – tap New to start.';

async function waitForCachedTitle(page: Page, title: string): Promise<void> {
  await page.waitForFunction((text) => localStorage.getItem('lists')?.includes(text), title);
}

test('acceptance 11: a draft created offline is saved, and syncs on reconnecting', async ({
  open,
}) => {
  const { employee } = await createCompany();
  const page = await open(employee);
  const editor = new EditorPage(page);
  await serveBundlesOffline(page);
  await expect(editor.text(EMPTY_MESSAGE)).toBeVisible();
  await goOffline(page);

  await editor.button('New').click();
  await editor.fill({ amount: '74.40', title: 'Airport taxi' });
  await editor.attach({ name: 'taxi.jpg', buffer: await receiptPhoto() });
  await expect(editor.text('Saved on this device')).toBeVisible();
  await editor.submit();
  await expect(editor.text(OFFLINE_MESSAGE)).toBeVisible();
  expect(await listOwnRequests(employee)).toEqual([]);

  await goOnline(page);
  await expect(editor.text('Synced')).toBeVisible();
  await expect(editor.text(OFFLINE_MESSAGE)).toBeHidden();
  expect(await listOwnRequests(employee)).toEqual([
    { title: 'Airport taxi', status: 'draft', fileNames: ['taxi.jpg'] },
  ]);

  await editor.submit();
  await expect(editor.button('Withdraw')).toBeVisible();
});

test('offline: the app starts from its cached list and shows when it was updated', async ({
  open,
}) => {
  const { employee } = await createCompany();
  await submit(employee, { title: 'Hotel' });
  const page = await open(employee);
  const editor = new EditorPage(page);
  await serveBundlesOffline(page);
  await waitForCachedTitle(page, 'Hotel');

  await goOffline(page);
  await page.reload();

  await expect(editor.button(/Hotel/)).toBeVisible();
  await expect(editor.text(/^Acme · last updated/)).toBeVisible();
});

test('offline: Home shows a local draft without a cached list or a reachable server', async ({
  open,
}) => {
  const page = await open(await createAdmin());
  const editor = new EditorPage(page);
  await editor.button('New').click();
  await page.route(`${urlOf(testStack, 'firestore')}/**`, (route) => route.abort());
  await editor.fill({ title: 'Taxi' });
  await expect(editor.text(/^(Saved on|On) this device/)).toBeVisible();

  await page.addInitScript(() => localStorage.removeItem('lists'));
  await page.goto('/');

  await expect(editor.button(/Taxi/)).toBeVisible();
});

test('offline: a delete survives a restart and syncs on reconnecting', async ({ open }) => {
  const person = await createAdmin();
  await saveDraft(person, { title: 'Parking' });
  const page = await open(person);
  const editor = new EditorPage(page);
  await serveBundlesOffline(page);
  await waitForCachedTitle(page, 'Parking');
  await goOffline(page);

  await editor.button(/Parking/).click();
  await editor.deleteDraft();
  await expect(editor.text(EMPTY_MESSAGE)).toBeVisible();
  await page.goto('/');
  await expect(editor.text(EMPTY_MESSAGE)).toBeVisible();
  expect(await listOwnRequests(person)).toHaveLength(1);

  await goOnline(page);
  await expect.poll(() => listOwnRequests(person)).toEqual([]);
});

test('offline: a photo survives a killed app and a cleared picker cache', async ({
  open,
}, testInfo) => {
  const person = await createAdmin();
  const page = await open(person);
  const editor = new EditorPage(page);
  await serveBundlesOffline(page);
  await editor.button('New').click();
  await goOffline(page);

  const cachedPath = testInfo.outputPath('taxi.jpg');
  await writeFile(cachedPath, await receiptPhoto());
  await editor.fill({ title: 'Taxi' });
  await (await editor.openPicker()).setFiles(cachedPath);
  await expect(editor.file('taxi.jpg')).toBeVisible();
  await page.close();
  await rm(cachedPath);

  const restarted = new EditorPage(await page.context().newPage());
  await restarted.page.goto('/');
  await expect(restarted.button(/Taxi.*Saved on this device/)).toBeVisible();
  await goOnline(restarted.page);
  await expect(restarted.button(/Taxi.*Synced/)).toBeVisible();
  expect(await listOwnRequests(person)).toEqual([
    { title: 'Taxi', status: 'draft', fileNames: ['taxi.jpg'] },
  ]);
});

test('offline: a draft that the device cannot store is not shown as saved', async ({ open }) => {
  const page = await open(await createAdmin());
  const editor = new EditorPage(page);
  await serveBundlesOffline(page);
  await editor.button('New').click();
  await goOffline(page);
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('padding', localStorage.getItem('padding') + 'x'.repeat(length));
      } catch {
        // `length` exceeds the remaining quota.
      }
    }
  });

  await editor.fill({ title: 'Taxi' });
  await editor.saveDraft();
  await expect(editor.text('Not saved')).toBeVisible();
  await expect(editor.text(/^This device couldn’t store your changes/)).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('padding'));
  await editor.saveDraft();
  await expect(editor.text('Reimbursement · Saved on this device')).toBeVisible();
});

test('offline: a corrupt stored draft does not block the editor', async ({ open }) => {
  const { employee, orgId } = await createCompany();
  const page = await open(employee);
  const editor = new EditorPage(page);
  const key = `drafts/v1/${employee.id}/${orgId}/corrupt`;
  await page.evaluate((storageKey) => localStorage.setItem(storageKey, '{"id":'), key);

  await page.reload();
  await editor.button('New').click();

  await expect(editor.field('title')).toBeVisible();
});
