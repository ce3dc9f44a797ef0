import { PDFDocument } from '@cantoo/pdf-lib';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ActionSheetIOS, Platform } from 'react-native';

import type { FileToUpload } from '@/dev/client/drafts';
import { submit } from '@/dev/client/requests';
import { invoicePdf, lockedPdf } from '@/test/fixtures/pdfs';
import { receiptPhoto } from '@/test/fixtures/photos';
import { createCompany } from '@/test/support/company';
import { parseCsv } from '@/test/support/csv';
import { renderApp, setOffline } from '@/test/support/render-app';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const showActionSheet = jest
  .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
  .mockImplementation();

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(new Uint8Array(await invoicePdf(1)));
    return { uri: file.uri, numberOfPages: 1 };
  });
});

afterEach(() => setOffline(false));

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function selectMenuItem(label: string): Promise<void> {
  await pressButton('More actions');
  if (Platform.OS === 'android') return userEvent.press(await screen.findByText(label));
  const [{ options }, onSelect] = showActionSheet.mock.lastCall!;
  await act(async () => onSelect(options.indexOf(label)));
}

async function waitForSharedFile(mimeType: string): Promise<File> {
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ mimeType }),
    ),
  );
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

async function saveRecordWithFile(
  file: FileToUpload,
): Promise<{ html: string; pageCount: number }> {
  const { employee, finance } = await createCompany();
  const request = await submit(employee, {}, [file]);
  await renderApp(finance, `/requests/${request.id}`);
  await selectMenuItem('Save as PDF');

  const sharedFile = await waitForSharedFile('application/pdf');
  const pdf = await PDFDocument.load(await sharedFile.bytes());
  const html = jest.mocked(printToFileAsync).mock.lastCall![0]!.html!;
  return { html, pageCount: pdf.getPageCount() };
}

test('an export opens the share sheet with a CSV file', async () => {
  const { employee, finance } = await createCompany();
  await submit(employee, { type: 'advance', title: 'Café, "A" ₹' });
  await renderApp(finance, '/finance/requests');

  await pressButton('Export as CSV');

  const file = await waitForSharedFile('text/csv');
  expect(parseCsv(await file.text())).toMatchObject([{ Title: 'Café, "A" ₹', Amount: '1250.00' }]);
});

test('an export is refused offline instead of sharing cached rows', async () => {
  const { employee, finance } = await createCompany();
  await submit(employee, { type: 'advance', title: 'Site survey' });
  await renderApp(finance, '/finance/requests');
  await screen.findByText('Site survey');

  await setOffline(true);
  await pressButton('Export as CSV');

  await screen.findByText(/offline – try again when connected/);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('the PDF record embeds a photo receipt as a data URL', async () => {
  const { html } = await saveRecordWithFile({ name: 'lunch.jpg', bytes: await receiptPhoto() });
  expect(html).toContain('<img src="data:image/jpeg;base64,/9j/');
});

test('the PDF record appends the pages of a PDF receipt', async () => {
  const { pageCount } = await saveRecordWithFile({ name: 'hotel.pdf', bytes: await invoicePdf(2) });
  expect(pageCount).toBe(3);
});

test('the PDF record notes a password-protected receipt that it cannot append', async () => {
  const { html, pageCount } = await saveRecordWithFile({
    name: 'locked.pdf',
    bytes: await lockedPdf(),
  });
  expect(html).toContain('This PDF is protected');
  expect(pageCount).toBe(1);
});
