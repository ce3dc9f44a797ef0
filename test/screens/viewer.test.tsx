import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Pdf from 'react-native-pdf';

import { submit } from '@/dev/client/requests';

import { invoicePdf, PDF_PASSWORD } from '../fixtures/pdfs';
import { heicPhoto } from '../fixtures/photos';
import { type Company, createCompany } from '../support/company';
import { renderApp } from '../support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** The message that react-native-pdf's native views emit on both platforms. */
const PASSWORD_ERROR = new Error('Password required or incorrect password.');

let company: Company;
let requestId: string;
let pdfBytes: Buffer;

beforeAll(async () => {
  [company, pdfBytes] = await Promise.all([createCompany(), invoicePdf(4)]);
  const request = await submit(company.employee, {}, [
    { name: 'Hotel 3/4.PDF', bytes: pdfBytes },
    { name: 'lunch.heic', bytes: await heicPhoto() },
  ]);
  requestId = request.id;
});

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openFile(name: string) {
  await renderApp(company.manager, `/requests/${requestId}`);
  await pressButton(`${name}, open`);
  const layout = { width: 390, height: 650 };
  const frame = await screen.findByTestId('file-frame');
  await act(async () => fireEvent(frame, 'layout', { nativeEvent: { layout } }));
}

function findPdfView() {
  return waitFor(() => screen.UNSAFE_getByType(Pdf));
}

async function readAsBase64(uri: string) {
  return Buffer.from(await new File(uri).bytes()).toString('base64');
}

describe('a PDF', () => {
  beforeEach(() => openFile('Hotel 3/4.PDF'));

  test('reaches the native view as a local file', async () => {
    const { source } = (await findPdfView()).props;
    expect(await readAsBase64(source.uri)).toBe(pdfBytes.toString('base64'));
  });

  test('shows the page number that the native view reports', async () => {
    fireEvent(await findPdfView(), 'pageChanged', 3, 4);
    expect(await screen.findByText('Page 3 of 4')).toBeVisible();
  });

  test('is scaled by the zoom button', async () => {
    await findPdfView();
    await pressButton('Zoom in');
    expect(await findPdfView()).toHaveProp('scale', 1.5);
  });

  test('is reopened with the typed password', async () => {
    fireEvent(await findPdfView(), 'error', PASSWORD_ERROR);
    await userEvent.paste(await screen.findByLabelText('PDF password'), PDF_PASSWORD);
    await pressButton('Unlock');
    expect(await findPdfView()).toHaveProp('password', PDF_PASSWORD);
  });

  test('that the native view cannot load suggests another app', async () => {
    fireEvent(await findPdfView(), 'error', new Error('Load pdf failed'));
    expect(await screen.findByText('Save it to open it in another app.')).toBeVisible();
  });

  test('is shared as a copy with a valid file name', async () => {
    await findPdfView();
    await pressButton('Save or share');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Hotel( |%20)3-4\.pdf$/), {
        mimeType: 'application/pdf',
      }),
    );
    const [sharedUri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
    expect(await readAsBase64(sharedUri)).toBe(pdfBytes.toString('base64'));
  });

  test('that cannot be shared says so', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No space left on device'));
    await findPdfView();
    await pressButton('Save or share');
    expect(await screen.findByText('The file could not be saved. Try again.')).toBeOnTheScreen();
  });
});

test('a pinch zooms a photo no further than the maximum', async () => {
  await openFile('lunch.heic');
  const pinch = await waitFor(() => getByGestureTestId('pinch'));

  await act(async () =>
    fireGestureHandler(pinch, [
      { state: State.ACTIVE, scale: 1, focalX: 195, focalY: 325 },
      { scale: 20, focalX: 195, focalY: 325 },
    ]),
  );

  await waitFor(() => expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled());
});
