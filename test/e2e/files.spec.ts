import { type FileToUpload, saveDraft } from '@/dev/client/drafts';
import { reread, submit } from '@/dev/client/requests';
import { invoicePdf, lockedPdf, PDF_PASSWORD } from '@/test/fixtures/pdfs';
import { heicPhoto, isUpright, phonePhoto, receiptPhoto, tillRoll } from '@/test/fixtures/photos';
import { expect, type OpenPage, test } from '@/test/support/browser';
import { createAdmin, createCompany } from '@/test/support/company';
import {
  ENDPOINTS,
  goOffline,
  interceptNextRequest,
  serveBundlesOffline,
} from '@/test/support/connection';

import { EditorPage, type FileToPick } from './pages/editor';
import { ViewerPage } from './pages/viewer';

async function openEditor(open: OpenPage) {
  const admin = await createAdmin();
  const draft = await saveDraft(admin);
  return new EditorPage(await open(admin, `/requests/${draft.id}/edit`));
}

/** Attaches `files` in the editor. `submitToApprover` then opens the request as its approver. */
async function attachInEditor(open: OpenPage, files: FileToPick[]) {
  const { employee, manager } = await createCompany();
  const draft = await saveDraft(employee);
  const editor = new EditorPage(await open(employee, `/requests/${draft.id}/edit`));
  await editor.attach(...files);

  async function submitToApprover() {
    await editor.submit();
    await expect.poll(async () => (await reread(employee, draft)).status).toBe('pending');
    return new ViewerPage(await open(manager, `/requests/${draft.id}`));
  }
  return { submitterViewer: new ViewerPage(editor.page), submitToApprover };
}

/** Submits the files without the editor, and opens `firstFile` as the approver. */
async function openAsApprover(
  open: OpenPage,
  firstFile: FileToUpload,
  ...otherFiles: FileToUpload[]
) {
  const { employee, manager } = await createCompany();
  const request = await submit(employee, {}, [firstFile, ...otherFiles]);
  const viewer = new ViewerPage(await open(manager, `/requests/${request.id}`));
  await viewer.openFile(firstFile.name);
  return viewer;
}

async function expectUprightPhoto(viewer: ViewerPage, name: string) {
  await viewer.openFile(name);
  await expect.poll(async () => isUpright(await viewer.capturePhoto())).toBe(true);
  await viewer.getButton('Back').click();
}

test('files: a photo is upright for submitter and approver in every EXIF orientation', async ({
  open,
}) => {
  const files = await Promise.all(
    ([1, 3, 6, 8] as const).map(async (orientation) => ({
      name: `portrait-${orientation}.jpg`,
      buffer: await phonePhoto(orientation),
    })),
  );
  const { submitterViewer, submitToApprover } = await attachInEditor(open, files);
  for (const { name } of files) await expectUprightPhoto(submitterViewer, name);

  const approverViewer = await submitToApprover();
  for (const { name } of files) await expectUprightPhoto(approverViewer, name);
});

test('files: an approver in Chromium sees a HEIC', async ({ open }) => {
  const { submitToApprover } = await attachInEditor(open, [
    { name: 'IMG_0001.HEIC', buffer: await heicPhoto() },
  ]);

  await expectUprightPhoto(await submitToApprover(), 'IMG_0001.HEIC');
});

test('files: a locked PDF attaches, and opens only with its password', async ({ open }) => {
  const { submitToApprover } = await attachInEditor(open, [
    { name: 'hotel.pdf', buffer: await lockedPdf() },
  ]);
  const viewer = await submitToApprover();
  await viewer.openFile('hotel.pdf');

  await viewer.enterPassword('room-101');
  await expect(viewer.dialog.getByText('That password doesn’t open this PDF')).toBeVisible();
  await viewer.enterPassword(PDF_PASSWORD);
  await expect(viewer.getPdfPage('Harbour View Hotel')).toBeVisible();
});

test('files: an open file stays open when its upload ends', async ({ open }) => {
  const editor = await openEditor(open);
  const viewer = new ViewerPage(editor.page);
  const upload = await interceptNextRequest(editor.page, ENDPOINTS.upload);
  await editor.attach({ name: 'hotel.pdf', buffer: await lockedPdf() });
  await viewer.openFile('hotel.pdf');
  await viewer.enterPassword(PDF_PASSWORD);

  await (await upload.waitForRoute()).continue();
  await expect(editor.text('Synced')).toBeVisible();

  await expect(viewer.getPdfPage('Harbour View Hotel')).toBeVisible();
});

test('offline: an uploaded file still opens in its draft', async ({ open }) => {
  const editor = await openEditor(open);
  const viewer = new ViewerPage(editor.page);
  await serveBundlesOffline(editor.page);
  await editor.attach({ name: 'lunch.jpg', buffer: await receiptPhoto() });
  await expect(editor.text('Synced')).toBeVisible();

  await goOffline(editor.page);

  await expectUprightPhoto(viewer, 'lunch.jpg');
});

test('files: a submitter in Chromium sees a HEIC once it is uploaded', async ({ open }) => {
  const editor = await openEditor(open);
  await editor.attach({ name: 'IMG_0001.HEIC', buffer: await heicPhoto() });
  await expect(editor.text('Synced')).toBeVisible();

  await expectUprightPhoto(new ViewerPage(editor.page), 'IMG_0001.HEIC');
});

test('files: every page of a 4-page PDF can be read', async ({ open }) => {
  const viewer = await openAsApprover(open, { name: 'hotel.pdf', bytes: await invoicePdf(4) });

  for (const pageNumber of [1, 2, 3, 4]) {
    await viewer.dialog.getByText(`Page ${pageNumber} of 4`).scrollIntoViewIfNeeded();
    await expect(viewer.getPdfPage(`Night ${pageNumber} of 4`)).toBeInViewport();
  }
});

test('files: names with reserved characters, in Devanagari, or repeated all upload and open', async ({
  open,
}) => {
  const { submitToApprover } = await attachInEditor(open, [
    { name: 'Café 3/4 #2.PDF', buffer: await invoicePdf() },
    { name: 'रसीद.jpg', buffer: await receiptPhoto(['Chai']) },
    { name: 'scan.jpg', buffer: await receiptPhoto() },
    { name: 'scan.jpg', buffer: await tillRoll() },
  ]);
  const viewer = await submitToApprover();

  await viewer.openFile('Café 3/4 #2.PDF');
  await expect(viewer.getPdfPage('Harbour View Hotel')).toBeVisible();
  await viewer.getButton('Back').click();
  await expectUprightPhoto(viewer, 'रसीद.jpg');
  for (const [index, expectedWidth] of [600, 1000].entries()) {
    await viewer.openFile('scan.jpg', index);
    await expect(await viewer.getPhoto()).toHaveJSProperty('naturalWidth', expectedWidth);
    await viewer.getButton('Back').click();
  }
});

test('files: the buttons zoom a photo in and out', async ({ open }) => {
  const viewer = await openAsApprover(open, { name: 'lunch.jpg', bytes: await receiptPhoto() });

  await viewer.getButton('Zoom in').click();
  await expect.poll(() => viewer.measurePhoto()).toMatchObject({ width: 585 });
  await viewer.getButton('Zoom out').click();
  await expect.poll(() => viewer.measurePhoto()).toMatchObject({ width: 390 });
});

test('files: a rotated photo still fits the screen', async ({ open }) => {
  const viewer = await openAsApprover(open, { name: 'lunch.jpg', bytes: await receiptPhoto() });

  await viewer.getButton('Rotate').click();

  await expect.poll(() => viewer.measurePhoto()).toEqual({ width: 390, height: 260 });
});

test('files: the viewer moves to the next file and back', async ({ open }) => {
  const viewer = await openAsApprover(
    open,
    { name: 'lunch.jpg', bytes: await receiptPhoto() },
    { name: 'hotel.pdf', bytes: await invoicePdf() },
  );

  await viewer.getButton('Next file').click();
  await expect(viewer.getPdfPage('Harbour View Hotel')).toBeVisible();
  await expect(viewer.dialog.getByText('2 of 2')).toBeVisible();
  await viewer.getButton('Previous file').click();
  await expect(await viewer.getPhoto()).toHaveAccessibleName('lunch.jpg');
});

test('files: saving downloads the same bytes under a valid file name', async ({ open }) => {
  const bytes = await invoicePdf();
  const viewer = await openAsApprover(open, { name: 'Hotel 3/4 #2.PDF', bytes });

  expect(await viewer.saveFile()).toEqual({ name: 'Hotel 3-4 -2.pdf', bytes });
});

test('files: a failed download can be retried', async ({ open }) => {
  const viewer = await openAsApprover(
    open,
    { name: 'lunch.jpg', bytes: await receiptPhoto() },
    { name: 'hotel.pdf', bytes: await invoicePdf() },
  );
  await viewer.page.route(/variant=full/, (route) => route.abort());
  await viewer.getButton('Next file').click();
  await expect(viewer.getButton('Try again')).toBeVisible();

  await viewer.page.unrouteAll();
  await viewer.getButton('Try again').click();

  await expect(viewer.getPdfPage('Harbour View Hotel')).toBeVisible();
});

test('files: the detail screen downloads only thumbnails', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const request = await submit(employee);
  const page = await open(manager, '/');
  const variants: (string | null)[] = [];
  page.on('request', (sent) => {
    if (sent.url().includes('/media/'))
      variants.push(new URL(sent.url()).searchParams.get('variant'));
  });

  await page.goto(`/requests/${request.id}`);
  await expect(
    page.getByRole('button', { name: 'receipt.jpg, open' }).locator('img'),
  ).toBeVisible();

  expect(variants).toEqual(['thumbnail']);
});
