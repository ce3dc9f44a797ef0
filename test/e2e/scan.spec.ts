import { randomUUID } from 'node:crypto';
import { today } from '@/dev/client/drafts';
import { reread, submit } from '@/dev/client/requests';
import { createReceiptPdf, createReceiptPhoto } from '@/test/fixtures/receipt-files';
import { GERMAN_INVOICE, type SampleReceipt, US_CAFE, US_GROCERY } from '@/test/fixtures/receipts';
import { expect, test } from '@/test/support/browser';
import { createAdmin, createCompany } from '@/test/support/company';
import { ENDPOINTS, goOffline, goOnline, interceptNextRequest } from '@/test/support/connection';
import { listOwnRequests } from '@/test/support/own-requests';
import { EditorPage, type FileToPick } from './pages/editor';

const REQUEST_ID = randomUUID();
const NEW_REQUEST_PATH = `/requests/${REQUEST_ID}/edit`;
const READING_MESSAGE = /^Reading the receipt…/;

async function createPdfFile(name: string, receipt: SampleReceipt): Promise<FileToPick> {
  return { name, buffer: await createReceiptPdf(receipt) };
}

test('scan: a photo becomes a submitted request without typing', async ({ open }) => {
  const { employee } = await createCompany();
  const editor = new EditorPage(await open(employee));

  await editor.scanPhoto(await createReceiptPhoto(US_CAFE));
  await expect(
    editor.text('Read from the receipt: amount, title, date, tax. Check them.'),
  ).toBeVisible();
  await editor.submit();

  await expect(editor.button('Withdraw')).toBeVisible();
  const id = editor.page.url().replace(/.*\//, '');
  expect(await reread(employee, { id })).toMatchObject({
    status: 'pending',
    title: 'Juniper Coffee House',
    amountMinor: 1845,
    taxMinor: 145,
    expenseDate: '2026-03-04',
    merchant: 'junipercoffeehouse',
  });
});

test('scan: an amount typed during the reading is not overwritten', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin()));
  const { waitForRoute } = await interceptNextRequest(editor.page, ENDPOINTS.readReceipt);
  await editor.scanPhoto(await createReceiptPhoto(US_CAFE));
  const route = await waitForRoute();

  await editor.fill({ amount: '12' });
  await route.continue();

  await expect(editor.text('Read from the receipt: title, date. Check them.')).toBeVisible();
  await expect(editor.field('amount')).toHaveValue('12');
});

test('scan: Submit does not wait for the reading', async ({ open }) => {
  const { employee } = await createCompany();
  const editor = new EditorPage(await open(employee, NEW_REQUEST_PATH));
  const { waitForRoute } = await interceptNextRequest(editor.page, ENDPOINTS.readReceipt);
  await editor.attach(await createPdfFile('cafe.pdf', US_CAFE));
  await waitForRoute();

  await editor.fill({ amount: '12', title: 'Breakfast' });
  await editor.submit();

  await expect(editor.button('Withdraw')).toBeVisible();
});

test('scan: a reading that arrives after Submit was pressed changes nothing', async ({ open }) => {
  const { employee } = await createCompany();
  const editor = new EditorPage(await open(employee, NEW_REQUEST_PATH));
  const reading = await interceptNextRequest(editor.page, ENDPOINTS.readReceipt);
  await editor.attach(await createPdfFile('cafe.pdf', US_CAFE));
  const readingRoute = await reading.waitForRoute();
  const upload = await interceptNextRequest(editor.page, ENDPOINTS.upload);
  await editor.attach(await createPdfFile('market.pdf', US_GROCERY));
  await editor.fill({ amount: '12', title: 'Breakfast' });

  await editor.submit();
  await readingRoute.continue();
  await editor.page.waitForFunction(() => JSON.stringify(localStorage).includes('Juniper'));
  await (await upload.waitForRoute()).continue();

  await expect(editor.button('Withdraw')).toBeVisible();
  expect(await reread(employee, { id: REQUEST_ID })).toMatchObject({ expenseDate: today() });
});

test('scan: a reading clears the errors of an early Submit', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));
  const { waitForRoute } = await interceptNextRequest(editor.page, ENDPOINTS.readReceipt);
  await editor.attach(await createPdfFile('cafe.pdf', US_CAFE));
  await editor.submit();
  await expect(editor.page.getByRole('alert')).toHaveCount(2);

  await (await waitForRoute()).continue();

  await expect(editor.field('amount')).toHaveValue('18.45');
  await expect(editor.page.getByRole('alert')).toHaveCount(0);
});

test('scan: an amount typed on another device is not overwritten', async ({ open }) => {
  const person = await createAdmin();
  const phone = new EditorPage(await open(person, NEW_REQUEST_PATH));
  await phone.attach(await createPdfFile('cafe.pdf', US_CAFE));
  const laptop = new EditorPage(await open(person, NEW_REQUEST_PATH));
  await expect(laptop.field('amount')).toHaveValue('18.45');
  await laptop.fill({ amount: '12' });
  await expect(phone.field('amount')).toHaveValue('12.00');

  await phone.attach(await createPdfFile('market.pdf', US_GROCERY));

  await expect(phone.button('Use the sum')).toBeVisible();
  await expect(phone.field('amount')).toHaveValue('12.00');
});

test('scan: a failed reading leaves the form unchanged', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));
  const { waitForRoute } = await interceptNextRequest(editor.page, ENDPOINTS.readReceipt);
  await editor.attach(await createPdfFile('cafe.pdf', US_CAFE));
  await expect(editor.text(READING_MESSAGE)).toBeVisible();
  const route = await waitForRoute();

  await editor.page.route(ENDPOINTS.readReceipt, (retry) => retry.abort());
  await route.abort();

  await expect(editor.text(READING_MESSAGE)).toBeHidden();
  await expect(editor.field('amount')).toBeEmpty();
  await expect(editor.page.getByRole('alert')).toHaveCount(0);
});

test('scan: a reading that gets no response is requested again', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));
  const { waitForRoute } = await interceptNextRequest(editor.page, ENDPOINTS.readReceipt);
  await editor.attach(await createPdfFile('cafe.pdf', US_CAFE));

  await (await waitForRoute()).abort('timedout');

  await expect(editor.field('amount')).toHaveValue('18.45');
});

test('scan: a receipt attached offline is read after reconnecting', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));
  await expect(editor.field('title')).toBeVisible();
  await goOffline(editor.page);
  await editor.attach(await createPdfFile('cafe.pdf', US_CAFE));

  await goOnline(editor.page);

  await expect(editor.field('amount')).toHaveValue('18.45');
});

test('scan: the category is the last one submitted for that merchant', async ({ open }) => {
  const { employee } = await createCompany();
  await submit(employee, { merchant: 'junipercoffeehouse', category: 'supplies' });
  await submit(employee, { merchant: 'junipercoffeehouse', category: 'meals' });
  await submit(employee, { merchant: 'harborhotel', category: 'lodging' });
  const editor = new EditorPage(await open(employee, NEW_REQUEST_PATH));

  await editor.attach(await createPdfFile('cafe.pdf', US_CAFE));

  await expect(editor.field('category')).toHaveValue('meals');
  await expect(editor.text('Same as last time')).toBeVisible();
});

test('scan: several receipts offer their sum', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));
  await editor.attach(
    await createPdfFile('cafe.pdf', US_CAFE),
    await createPdfFile('market.pdf', US_GROCERY),
  );
  await expect(editor.text('These 2 receipts add up to $47.90.')).toBeVisible();

  await editor.button('Use the sum').click();

  await expect(editor.field('amount')).toHaveValue('47.90');
  await expect(editor.field('tax')).toHaveValue('2.42');
});

test('scan: several picked receipts become one filled draft each', async ({ open }) => {
  const person = await createAdmin();
  const editor = new EditorPage(await open(person, NEW_REQUEST_PATH));
  await editor.attach(
    await createPdfFile('cafe.pdf', US_CAFE),
    await createPdfFile('market.pdf', US_GROCERY),
  );

  await editor.button('One draft each').click();

  await expect(editor.button(/Juniper Coffee House.*\$18\.45.*Synced/)).toBeVisible();
  await expect(editor.button(/Hillcrest Market.*\$29\.45.*Synced/)).toBeVisible();
  expect(await listOwnRequests(person)).toEqual([
    { title: 'Hillcrest Market', status: 'draft', fileNames: ['market.pdf'] },
    { title: 'Juniper Coffee House', status: 'draft', fileNames: ['cafe.pdf'] },
  ]);
});

test('scan: a pick of 11 receipts becomes 11 drafts', async ({ open }) => {
  const person = await createAdmin();
  const editor = new EditorPage(await open(person, NEW_REQUEST_PATH));
  const file = await createPdfFile('cafe.pdf', US_CAFE);
  await editor.pick(Array(11).fill(file));

  await editor.button('One draft each').click();

  await expect
    .poll(() => listOwnRequests(person))
    .toMatchObject(Array(11).fill({ fileNames: ['cafe.pdf'] }));
});

test('scan: a foreign total is submitted as the original amount, not as the claim', async ({
  open,
}) => {
  const { employee } = await createCompany();
  const editor = new EditorPage(await open(employee, NEW_REQUEST_PATH));
  await editor.attach(await createPdfFile('invoice.pdf', GERMAN_INVOICE));
  await expect(editor.field('originalAmount')).toHaveValue('1,249.50');
  await expect(editor.field('amount')).toBeEmpty();

  await editor.fill({ amount: '1,360.10' });
  await editor.submit();

  await expect(editor.button('Withdraw')).toBeVisible();
  expect(await reread(employee, { id: REQUEST_ID })).toMatchObject({
    amountMinor: 136_010,
    originalAmountMinor: 124_950,
    originalCurrency: 'EUR',
    taxMinor: null,
  });
});
