import { saveDraft, today, upload } from '@/dev/client/drafts';
import { approve, requestChanges, reread, submit } from '@/dev/client/requests';
import { addDays } from '@/domain/days';
import { paths } from '@/domain/paths';
import { invoicePdf } from '@/test/fixtures/pdfs';
import { receiptPhoto } from '@/test/fixtures/photos';
import { adminDb } from '@/test/support/admin';
import { expect, type OpenPage, test } from '@/test/support/browser';
import { createAdmin, createCompany } from '@/test/support/company';
import { listOwnRequests } from '@/test/support/own-requests';
import { EditorPage } from './pages/editor';

test('acceptance 3: a reimbursement needs a receipt', async ({ open }) => {
  const { employee } = await createCompany();
  const editor = new EditorPage(await open(employee));
  await editor.button('New').click();
  await editor.fill({ amount: '1,250.00', title: 'Client dinner' });
  await editor.submit();

  await expect(editor.text('Attach at least one receipt')).toBeInViewport();
  await expect(editor.text('Synced')).toBeVisible();
  expect(await listOwnRequests(employee)).toMatchObject([{ status: 'draft' }]);

  await editor.pick([{ name: 'image.jpg', buffer: await receiptPhoto() }], 'Take a photo');
  await expect(editor.text('Attach at least one receipt')).toBeHidden();
  await editor.submit();
  await expect(editor.button('Withdraw')).toBeVisible();
  expect(await listOwnRequests(employee)).toEqual([
    { title: 'Client dinner', status: 'pending', fileNames: [`Photo ${today()}.jpg`] },
  ]);
});

test('acceptance 10: a draft is deleted with its files', async ({ open }) => {
  const person = await createAdmin();
  const draft = await saveDraft(person, { title: 'Parking' });
  await upload(person, draft.id, { name: 'ticket.jpg', bytes: await receiptPhoto() });
  const editor = new EditorPage(await open(person));

  await editor.button(/Parking/).click();
  await editor.deleteDraft();

  await expect(editor.text('No requests yet – tap New to start.')).toBeVisible();
  await expect.poll(() => listOwnRequests(person)).toEqual([]);
  const attachments = adminDb.collection(paths.attachments(person.orgId, draft.id));
  await expect.poll(async () => (await attachments.get()).size).toBe(0);
});

test('acceptance 10: a pending request offers no delete, even from its editor link', async ({
  open,
}) => {
  const { employee } = await createCompany();
  const request = await submit(employee);
  const editor = new EditorPage(await open(employee, `/requests/${request.id}/edit`));

  await expect(editor.button('Withdraw')).toBeVisible();
  await expect(editor.button(/Delete/)).toBeHidden();
});

test('Submit shows every error at once and keeps the typed values', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin()));
  await editor.button('New').click();
  await editor.fill({ amount: '-5', title: 'Hi', expenseDate: addDays(today(), 1) });
  await editor.submit();

  await expect(editor.page.getByRole('alert')).toHaveText([
    'Attach at least one receipt',
    /greater than 0/,
    'The title must be 3–80 characters',
    'The date can’t be in the future',
  ]);
  await expect(editor.field('amount')).toHaveValue('-5');
  await expect(editor.field('title')).toHaveValue('Hi');
});

test('an untouched editor creates no draft', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin()));
  await editor.button('New').click();
  await editor.field('title').click();
  await editor.submit();
  await editor.button('Back').click();

  await expect(editor.text('No requests yet – tap New to start.')).toBeVisible();
});

test('a saved advance is reopened and submitted without a file', async ({ open }) => {
  const { employee } = await createCompany();
  const editor = new EditorPage(await open(employee));
  await editor.button('New').click();
  await editor.fill({ type: 'advance', amount: '300', title: 'Trade fair', category: 'Travel' });
  await editor.saveDraft();

  await editor.button('Edit').click();
  await editor.fill({ neededBy: today() });
  await editor.submit();

  await expect(editor.button('Withdraw')).toBeVisible();
  expect(await listOwnRequests(employee)).toEqual([
    { title: 'Trade fair', status: 'pending', fileNames: [] },
  ]);
});

test('typing at the link of a deleted draft creates a draft with a new id', async ({ open }) => {
  const person = await createAdmin();
  const draft = await saveDraft(person);
  await person.run('deleteDraft', { requestId: draft.id });
  const editor = new EditorPage(await open(person, `/requests/${draft.id}/edit`));

  await editor.fill({ title: 'Parking' });

  await expect(editor.text('Synced')).toBeVisible();
  expect(editor.page.url()).not.toContain(draft.id);
  expect(await listOwnRequests(person)).toMatchObject([{ title: 'Parking' }]);
});

/** Edits a request for 6,000.00 that the manager approved and finance returned for changes. */
async function openReturnedRequest(open: OpenPage) {
  const { employee, manager, finance } = await createCompany({ twoStages: true });
  const request = await submit(employee, { title: 'Flights', amountMinor: 600_000 });
  await requestChanges(finance, await approve(manager, request), 'Add GST bill');
  const editor = new EditorPage(await open(employee, `/requests/${request.id}/edit`));
  await expect(editor.text('Farah Khan asked for changes: “Add GST bill”')).toBeVisible();
  return { employee, request, editor };
}

test('edits to a returned request stay on the device until the resubmit', async ({ open }) => {
  const { employee, editor } = await openReturnedRequest(open);

  await editor.fill({ title: 'Flights and GST' });
  await editor.remove('receipt.jpg');
  await editor.attach({ name: 'gst.pdf', buffer: await invoicePdf() });
  await editor.page.reload();
  await expect(editor.text('Saved on this device')).toBeVisible();
  expect(await listOwnRequests(employee)).toEqual([
    { title: 'Flights', status: 'changes_requested', fileNames: ['receipt.jpg'] },
  ]);

  await editor.submit();
  await expect(editor.button('Withdraw')).toBeVisible();
  expect(await listOwnRequests(employee)).toEqual([
    { title: 'Flights and GST', status: 'pending', fileNames: ['gst.pdf'] },
  ]);
});

test('discarding edits restores a returned request', async ({ open }) => {
  const { editor } = await openReturnedRequest(open);
  await editor.fill({ title: 'Wrong title' });
  await editor.remove('receipt.jpg');

  await editor.button('Discard changes').click();
  await editor.button('Discard').click();

  await expect(editor.field('title')).toHaveValue('Flights');
  await expect(editor.file('receipt.jpg')).toBeVisible();
});

test('a raise above the approved amount is split into a new request', async ({ open }) => {
  const { employee, request, editor } = await openReturnedRequest(open);
  await editor.fill({ amount: '60,000.00' });
  await editor.submit();
  await expect(editor.text(/^Earlier stages cover up to \$6,000.00/)).toBeVisible();

  await editor.button('New request for the extra').click();
  await expect(editor.field('amount')).toHaveValue('54,000.00');
  await editor.button('Back').click();
  await editor.submit();

  await expect(editor.button('Withdraw')).toBeVisible();
  expect(await reread(employee, request)).toMatchObject({ amountMinor: 600_000, stageIndex: 1 });
});
