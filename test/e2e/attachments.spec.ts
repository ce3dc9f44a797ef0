import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { MAX_FILE_BYTES } from '@/domain/files/attachment';
import { cutShort, paddedTo } from '@/test/fixtures/alter';
import { invoicePdf, lockedPdf } from '@/test/fixtures/pdfs';
import {
  heicPhoto,
  isUpright,
  overlargePicture,
  phonePhoto,
  receiptPhoto,
  tillRoll,
  twelveMegapixelPhoto,
} from '@/test/fixtures/photos';
import { expect, test } from '@/test/support/browser';
import { createAdmin, createCompany } from '@/test/support/company';
import { ENDPOINTS, goOffline, interceptNextRequest } from '@/test/support/connection';
import { listOwnRequests } from '@/test/support/own-requests';
import { EditorPage } from './pages/editor';

const NEW_REQUEST_PATH = `/requests/${randomUUID()}/edit`;
const DAMAGED_MESSAGE = 'This file is damaged and cannot be opened';

test('each invalid file is refused with its cause, and no draft is created', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));
  const [photo, pdf] = [await receiptPhoto(), await invoicePdf()];
  const files = [
    { name: 'notes.jpg', buffer: Buffer.from('Not a photo'), expected: 'File type not supported' },
    { name: 'empty.pdf', buffer: Buffer.alloc(0), expected: 'This file is empty' },
    {
      name: 'big.pdf',
      buffer: paddedTo(MAX_FILE_BYTES + 1, pdf),
      expected: 'This file is larger than 10 MB',
    },
    { name: 'truncated.jpg', buffer: cutShort(photo), expected: DAMAGED_MESSAGE },
    { name: 'truncated.pdf', buffer: cutShort(pdf), expected: DAMAGED_MESSAGE },
    { name: 'big.png', buffer: await overlargePicture(), expected: 'This photo is larger than' },
  ];

  await editor.pick(
    files.map(({ name, buffer }) => ({ name, buffer })),
    'Photo library',
  );

  for (const { name, expected } of files) {
    await expect(editor.page.getByRole('alert')).toContainText(`${name}: ${expected}`);
  }
  await expect(editor.text('Receipts · 0 of 10')).toBeVisible();
  await editor.button('Back').click();
  await expect(editor.text('No requests yet – tap New to start.')).toBeVisible();
});

test('an 11th file is refused', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));
  const buffer = await invoicePdf();

  await editor.pick(
    Array.from({ length: 11 }, (_, index) => ({ name: `${index + 1}.pdf`, buffer })),
  );

  await expect(editor.text('11.pdf: A request holds at most 10 files')).toBeVisible();
  await expect(editor.text('Receipts · 10 of 10')).toBeVisible();
});

test('a file that only the server finds damaged shows the cause', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));

  await editor.attach({ name: 'no-pages.pdf', buffer: Buffer.from('%PDF-1.7\n%%EOF') });

  await expect(editor.text(`no-pages.pdf: ${DAMAGED_MESSAGE}`)).toBeVisible();
  await editor.remove('no-pages.pdf');
  await expect(editor.text('Synced')).toBeVisible();
});

test('valid files upload whatever their name, format or size', async ({ open }) => {
  const person = await createAdmin();
  const editor = new EditorPage(await open(person, NEW_REQUEST_PATH));
  const files = [
    { name: 'Café 3/4 #2.PDF', buffer: await invoicePdf() },
    { name: 'रसीद.jpg', buffer: await receiptPhoto() },
    { name: 'scan.jpg', buffer: await receiptPhoto(['Page 1']) },
    { name: 'scan.jpg', buffer: await receiptPhoto(['Page 2']) },
    { name: 'IMG_0001.HEIC', buffer: await heicPhoto() },
    { name: 'locked.pdf', buffer: await lockedPdf() },
    { name: 'exactly-10-MB.pdf', buffer: paddedTo(MAX_FILE_BYTES, await invoicePdf()) },
  ];

  await editor.fill({ type: 'advance' });
  await editor.attach(...files);

  await expect(editor.text('Synced')).toBeVisible();
  expect(await listOwnRequests(person)).toMatchObject([
    { fileNames: files.map(({ name }) => name) },
  ]);
});

/** Attaches `buffer` offline and returns the bytes that the device stored for upload. */
async function attachAndReadStoredPhoto(editor: EditorPage, buffer: Buffer): Promise<Buffer> {
  await expect(editor.field('title')).toBeVisible();
  await goOffline(editor.page);
  await editor.attach({ name: 'photo.jpg', buffer });
  const image = editor.file('photo.jpg').locator('img');
  const hex = await image.evaluate(async ({ src }: HTMLImageElement) => {
    const bytes = new Uint8Array(await (await fetch(src)).arrayBuffer());
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  });
  return Buffer.from(hex, 'hex');
}

test('the device applies a photo’s EXIF orientation and strips its EXIF data', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));
  const stored = await attachAndReadStoredPhoto(editor, await phonePhoto(6));
  expect(await isUpright(stored)).toBe(true);
  expect((await sharp(stored).metadata()).exif).toBeUndefined();
});

test('the device compresses a 12 MP photo to under 1 MB', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));
  const stored = await attachAndReadStoredPhoto(editor, await twelveMegapixelPhoto());
  expect(stored.length).toBeLessThan(1024 ** 2);
});

test('the device keeps a long receipt 1,000 pixels wide', async ({ open }) => {
  const editor = new EditorPage(await open(await createAdmin(), NEW_REQUEST_PATH));
  const stored = await attachAndReadStoredPhoto(editor, await tillRoll());
  expect((await sharp(stored).metadata()).width).toBe(1000);
});

test('a failed upload blocks Submit until its retry succeeds', async ({ open }) => {
  const { employee } = await createCompany();
  const editor = new EditorPage(await open(employee, NEW_REQUEST_PATH));
  await editor.fill({ amount: '103', title: 'Hotel' });
  await editor.page.route(ENDPOINTS.upload, (route) => route.abort());
  await editor.attach({ name: 'bill.pdf', buffer: await invoicePdf() });
  await expect(editor.text('On this device · sync failed')).toBeVisible();

  await editor.submit();
  await expect(editor.text(/^The server didn’t answer/)).toBeVisible();
  expect(await listOwnRequests(employee)).toMatchObject([{ status: 'draft' }]);

  await editor.page.unroute(ENDPOINTS.upload);
  await editor.button('Retry uploading bill.pdf').click();
  await expect(editor.text('Synced')).toBeVisible();
  await editor.submit();
  await expect(editor.button('Withdraw')).toBeVisible();
});

test('Submit waits for an upload in progress', async ({ open }) => {
  const { employee } = await createCompany();
  const editor = new EditorPage(await open(employee, NEW_REQUEST_PATH));
  const { waitForRoute } = await interceptNextRequest(editor.page, ENDPOINTS.upload);
  await editor.fill({ amount: '103', title: 'Hotel' });
  await editor.attach({ name: 'bill.pdf', buffer: await invoicePdf() });

  await editor.submit();
  await expect(editor.text('Submitting as soon as 1 file has uploaded')).toBeVisible();
  await expect(editor.page.getByRole('progressbar', { name: 'Uploading bill.pdf' })).toBeVisible();
  await (await waitForRoute()).continue();

  await expect(editor.button('Withdraw')).toBeVisible();
  expect(await listOwnRequests(employee)).toEqual([
    { title: 'Hotel', status: 'pending', fileNames: ['bill.pdf'] },
  ]);
});
