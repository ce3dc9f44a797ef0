import { createHash } from 'node:crypto';
import sharp from 'sharp';

import { saveDraft, upload } from '@/dev/client/drafts';
import type { Person } from '@/dev/client/person';
import { MAX_FILE_BYTES } from '@/domain/files/attachment';
import { cutShort, paddedTo } from '@/test/fixtures/alter';
import { invoicePdf, lockedPdf } from '@/test/fixtures/pdfs';
import * as photos from '@/test/fixtures/photos';
import { createAdmin } from '@/test/support/company';

import { filesOf } from './media-client';

let person: Person;
beforeAll(async () => {
  person = await createAdmin();
});

async function store(sent: Buffer, name = 'scan.jpg') {
  const draft = await saveDraft(person);
  const attachment = await upload(person, draft.id, { name, bytes: sent });
  const files = filesOf(person, draft);
  return { attachment, files, ...(await files.download(attachment.id)) };
}

test('records what the file is, whatever it is called, and serves it privately', async () => {
  const name = 'Café 3/4 #2 & रसीद.jpg';
  const sent = await invoicePdf(4);
  const { attachment, bytes, headers } = await store(sent, name);

  expect(attachment).toMatchObject({
    fileName: name,
    mimeType: 'application/pdf',
    sizeBytes: sent.length,
    sha256: createHash('sha256').update(sent).digest('hex'),
    submitterId: person.id,
    uploadState: 'uploaded',
    sealed: false,
  });
  expect(bytes.equals(sent)).toBe(true);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/pdf',
    'x-content-type-options': 'nosniff',
    'cache-control': 'private, no-store',
  });
});

test.each([1, 3, 6, 8] as const)(
  'turns orientation %i upright and drops the place',
  async (turn) => {
    const sent = await photos.phonePhoto(turn);
    expect((await sharp(sent).metadata()).exif).toBeDefined();
    const { attachment, bytes, files } = await store(sent);
    const thumbnail = await files.download(`${attachment.id}?variant=thumbnail`);

    expect(await sharp(bytes).metadata()).toMatchObject({ width: 600, height: 900 });
    expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({ width: 320, height: 320 });
    for (const picture of [bytes, thumbnail.bytes]) {
      expect(await photos.isUpright(picture)).toBe(true);
      expect((await sharp(picture).metadata()).exif).toBeUndefined();
    }
  },
);

test.each([
  ['a HEIC', photos.heicPhoto, { format: 'jpeg', width: 300 }],
  ['a screenshot', photos.receiptScreenshot, { format: 'png', width: 600 }],
  ['12 megapixels', photos.twelveMegapixelPhoto, { format: 'jpeg', width: 1549 }],
  ['a till roll', photos.tillRoll, { format: 'jpeg', width: 1000 }],
])('keeps %s small and in a form that any reviewer can open', async (_kind, make, kept) => {
  const { attachment, bytes } = await store(await make());

  expect(await sharp(bytes).metadata()).toMatchObject(kept);
  expect(attachment).toMatchObject({ mimeType: `image/${kept.format}`, sizeBytes: bytes.length });
  expect(bytes.length).toBeLessThan(1024 ** 2);
});

test.each([
  ['a locked PDF', lockedPdf],
  ['exactly 10 MB', async () => paddedTo(MAX_FILE_BYTES, await invoicePdf())],
])('gives back %s byte for byte', async (_kind, make) => {
  const sent = await make();
  expect((await store(sent)).bytes.equals(sent)).toBe(true);
});

test.each([
  [
    'one byte too many',
    'fileTooLarge',
    async () => paddedTo(MAX_FILE_BYTES + 1, await invoicePdf()),
  ],
  ['an empty file', 'fileEmpty', async () => Buffer.alloc(0)],
  ['a web page', 'fileTypeNotSupported', async () => Buffer.from('<script>alert(1)</script>')],
  ['half a JPEG', 'fileDamaged', async () => cutShort(await photos.receiptPhoto())],
  ['half a PNG', 'fileDamaged', async () => cutShort(await photos.receiptScreenshot())],
  ['half a HEIC', 'fileDamaged', async () => cutShort(await photos.heicPhoto())],
  ['nearly all of a HEIC', 'fileDamaged', async () => (await photos.heicPhoto()).subarray(0, -1)],
  ['half a PDF', 'fileDamaged', async () => cutShort(await invoicePdf(4))],
  ['81 megapixels', 'tooManyPixels', photos.overlargePicture],
])('refuses %s as %s and keeps nothing', async (_kind, reason, make) => {
  const files = filesOf(person, await saveDraft(person));

  expect(await files.put('a?name=scan.jpg', await make())).toBe(reason);
  expect(await files.request.listCollections()).toEqual([]);
});
