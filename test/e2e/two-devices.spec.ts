import { createFields, saveDraft } from '@/dev/client/drafts';
import { invoicePdf } from '@/test/fixtures/pdfs';
import { receiptPhoto } from '@/test/fixtures/photos';
import { expect, test } from '@/test/support/browser';
import { createAdmin, createCompany } from '@/test/support/company';
import { goOffline, goOnline } from '@/test/support/connection';
import { listOwnRequests } from '@/test/support/own-requests';
import { EditorPage } from './pages/editor';

/** Creates a synced advance draft titled "Fair". */
async function createSyncedDraft() {
  const { employee } = await createCompany();
  const draft = await saveDraft(employee, { type: 'advance', title: 'Fair' });
  return { employee, draft, editorPath: `/requests/${draft.id}/edit` };
}

async function editOffline(editor: EditorPage): Promise<void> {
  await expect(editor.field('title')).toBeVisible();
  await goOffline(editor.page);
  await editor.fill({ title: 'Fair, edited offline' });
  await editor.attach({ name: 'quote.pdf', buffer: await invoicePdf() });
}

test('an edit on one device appears in the open editor of another', async ({ open }) => {
  const { employee, editorPath } = await createSyncedDraft();
  const phone = new EditorPage(await open(employee, editorPath));
  const laptop = new EditorPage(await open(employee, editorPath));

  await phone.attach({ name: 'quote.pdf', buffer: await invoicePdf() });
  await expect(laptop.file('quote.pdf')).toBeVisible();
  await laptop.fill({ title: 'Trade fair' });
  await expect(phone.field('title')).toHaveValue('Trade fair');
});

test('offline: a draft edited on two devices keeps both versions, each with its files', async ({
  open,
}) => {
  const { employee, editorPath } = await createSyncedDraft();
  const phone = new EditorPage(await open(employee, editorPath));
  const laptop = new EditorPage(await open(employee, editorPath));
  await laptop.attach({ name: 'shared.jpg', buffer: await receiptPhoto() });
  await expect(phone.file('shared.jpg')).toBeVisible();

  await editOffline(phone);
  await laptop.fill({ title: 'Fair, edited online' });
  await expect(laptop.text('Synced')).toBeVisible();
  await goOnline(phone.page);

  await expect(phone.text(/Both versions are kept/)).toBeVisible();
  await expect(phone.text('Synced')).toBeVisible();
  await expect(phone.field('title')).toHaveValue('Fair, edited offline');
  expect(await listOwnRequests(employee)).toEqual([
    { title: 'Fair, edited offline', status: 'draft', fileNames: ['shared.jpg', 'quote.pdf'] },
    { title: 'Fair, edited online', status: 'draft', fileNames: ['shared.jpg'] },
  ]);
});

test('offline: a queued edit to a request submitted elsewhere becomes a new draft', async ({
  open,
}) => {
  const { employee, draft, editorPath } = await createSyncedDraft();
  const phone = new EditorPage(await open(employee, editorPath));
  await editOffline(phone);

  await employee.run('submit', {
    requestId: draft.id,
    fields: createFields({ type: 'advance', title: 'Fair' }),
  });
  await goOnline(phone.page);

  await expect
    .poll(() => listOwnRequests(employee))
    .toEqual([
      { title: 'Fair', status: 'pending', fileNames: [] },
      { title: 'Fair, edited offline', status: 'draft', fileNames: ['quote.pdf'] },
    ]);
  await expect(phone.text(/^This request was submitted from another device/)).toBeVisible();
});

test('offline: a queued edit to a draft deleted elsewhere becomes a new draft', async ({
  open,
}) => {
  const { employee, draft, editorPath } = await createSyncedDraft();
  const phone = new EditorPage(await open(employee, editorPath));
  await editOffline(phone);

  await employee.run('deleteDraft', { requestId: draft.id });
  await goOnline(phone.page);

  await expect
    .poll(() => listOwnRequests(employee))
    .toEqual([{ title: 'Fair, edited offline', status: 'draft', fileNames: ['quote.pdf'] }]);
});

test('offline: a queued delete does not affect a request submitted elsewhere', async ({ open }) => {
  const { employee, draft, editorPath } = await createSyncedDraft();
  const phone = new EditorPage(await open(employee, editorPath));
  await expect(phone.field('title')).toBeVisible();
  await goOffline(phone.page);
  await phone.deleteDraft();

  await employee.run('submit', {
    requestId: draft.id,
    fields: createFields({ type: 'advance', title: 'Fair' }),
  });
  await goOnline(phone.page);

  await expect(phone.text(/so it was kept/)).toBeVisible();
  await expect(phone.button(/Fair.*Pending/)).toBeVisible();
});

test('offline: two tabs share one draft, and the remaining tab syncs it', async ({ open }) => {
  const person = await createAdmin();
  const first = new EditorPage(await open(person));
  await first.button('New').click();
  await first.fill({ amount: '12' });
  const second = new EditorPage(await first.page.context().newPage());
  await second.page.goto(first.page.url());
  await expect(second.field('amount')).toHaveValue('12');
  await goOffline(first.page);

  await first.field('title').pressSequentially('Typed in the first tab');
  await first.attach({ name: 'first.jpg', buffer: await receiptPhoto() });
  await expect(second.file('first.jpg')).toBeVisible();
  await second.attach({ name: 'second.pdf', buffer: await invoicePdf() });
  await second.page.close();
  await goOnline(first.page);

  await expect(first.text('Synced')).toBeVisible();
  expect(await listOwnRequests(person)).toEqual([
    { title: 'Typed in the first tab', status: 'draft', fileNames: ['first.jpg', 'second.pdf'] },
  ]);
});
