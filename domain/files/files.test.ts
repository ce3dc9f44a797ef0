import { MAX_FILE_BYTES, parseStoragePath, storagePathOf } from './attachment';
import { checkFile } from './check-file';
import { fileLabel, nameOnDisk } from './file-name';
import { keptPhotoSize } from './photo-size';

const check = (start: string, size = 5000) => checkFile(size, Buffer.from(start, 'latin1'));

describe('checkFile', () => {
  test.each([
    ['image/jpeg', '\xff\xd8\xff\xe1'],
    ['image/png', '\x89PNG\r\n\x1a\n'],
    ['image/heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
    ['image/heic', '\0\0\0\x18ftypmif1\0\0\0\0mif1heic'],
    ['application/pdf', '%PDF-1.7'],
    ['application/pdf', '\xef\xbb\xbf\r\n%PDF-2.0'],
  ])('knows %s by its content', (mimeType, start) => {
    expect(check(start)).toEqual({ ok: true, mimeType });
  });

  test.each([
    ['a GIF', 'GIF89a'],
    ['a WebP', 'RIFF\0\0\0\0WEBP'],
    ['an AVIF', '\0\0\0\x18ftypavif\0\0\0\0mif1avif'],
    ['a video', '\0\0\0\x14ftypqt  \0\0\0\0qt  hevc'],
    ['a web page', '<!doctype html>'],
  ])('refuses %s', (_kind, start) => {
    expect(check(start)).toEqual({ ok: false, reason: 'fileTypeNotSupported' });
  });

  test('takes from one byte to exactly 10 MB', () => {
    expect(check('', 0)).toEqual({ ok: false, reason: 'fileEmpty' });
    expect(check('%PDF-1.7', MAX_FILE_BYTES).ok).toBe(true);
    expect(check('%PDF-1.7', MAX_FILE_BYTES + 1)).toEqual({ ok: false, reason: 'fileTooLarge' });
  });
});

test.each([
  ['Café 3/4 #2.PDF', 'Café 3/4 #2.PDF'],
  ['रसीद.jpg', 'रसीद.jpg'],
  ['bill\r\n\u202efdp.jpg ', 'billfdp.jpg'],
  ['', 'receipt'],
  ['🧾'.repeat(300), '🧾'.repeat(200)],
])('a name is kept as a label (%#)', (given, label) => {
  expect(fileLabel(given)).toBe(label);
});

test.each([
  ['Café 3/4 #2.PDF', 'application/pdf', 'Café 3-4 -2.pdf'],
  ['IMG_1.HEIC', 'image/jpeg', 'IMG_1.jpg'],
  ['../../run.exe', 'image/png', '-..-run.exe.png'],
  ['.jpg', 'image/jpeg', 'receipt.jpg'],
] as const)('%s holding %s is saved as %s', (fileName, mimeType, saved) => {
  expect(nameOnDisk(fileName, mimeType)).toBe(saved);
});

test.each([
  ['a small photo as it is', [800, 600], [800, 600]],
  ['12 megapixels at about 3', [3024, 4032], [1549, 2066]],
  ['a till roll wide enough to read', [1200, 12_000], [1000, 10_000]],
] as const)('keeps %s', (_what, [width, height], kept) => {
  expect(Object.values(keptPhotoSize({ width, height }))).toEqual(kept);
});

test('a storage path names one file and nothing else', () => {
  expect(parseStoragePath(storagePathOf('o', 'r', 'a'))).toEqual({
    orgId: 'o',
    requestId: 'r',
    attachmentId: 'a',
  });
  for (const path of ['', 'o/r', 'o/r/a/b', 'o/../a', 'o/r/a%2Fb'])
    expect(parseStoragePath(path)).toBeNull();
});
