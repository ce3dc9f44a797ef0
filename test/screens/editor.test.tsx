import {
  createCachedFile,
  createPickerResult,
  selectAttachSource,
  setCameraPermission,
} from '../support/phone/files';

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Linking, NativeModules, Platform } from 'react-native';

import { saveDraft, today } from '@/dev/client/drafts';
import type { Person } from '@/dev/client/person';
import { reread } from '@/dev/client/requests';

import { createReceiptPhoto } from '../fixtures/receipt-files';
import { US_CAFE, US_GROCERY } from '../fixtures/receipts';
import { createAdmin, createCompany } from '../support/company';
import { renderApp, setOffline } from '../support/render-app';

const PHOTO_TILE_NAME = `Photo ${today()}.jpg, open`;

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function createCachedPhoto(receipt = US_CAFE) {
  return createCachedFile(await createReceiptPhoto(receipt));
}

function countStoredFiles(person: Person): number {
  return new Directory(Paths.document, 'receipts', person.id).list().length;
}

beforeEach(() => {
  jest.mocked(launchCameraAsync).mockReset();
  setCameraPermission(true);
});

test('Scan, the shutter and Submit create a request without typing', async () => {
  const { employee } = await createCompany();
  jest.mocked(launchCameraAsync).mockResolvedValue(createPickerResult(await createCachedPhoto()));
  await renderApp(employee);

  await pressButton('Scan');
  await screen.findByText(/^Read from the receipt/);
  await pressButton('Submit');

  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeVisible();
  expect(screen.getByText('Juniper Coffee House')).toBeOnTheScreen();
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});

test('cancelling the camera after Scan returns to Home without a draft', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  await renderApp(await createAdmin());

  await pressButton('Scan');

  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  expect(await screen.findByText('No requests yet – tap New to start.')).toBeOnTheScreen();
  expect(screen.queryByText('New request')).toBeNull();
});

test('a denied camera is explained, and the file picker is offered', async () => {
  setCameraPermission(false);
  const { uri } = await createCachedPhoto();
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'scan.jpg', lastModified: 0 }] });
  await renderApp(await createAdmin());

  await pressButton('Scan');
  expect(await screen.findByText(/^Pocketback isn’t allowed to use the camera/)).toBeVisible();
  await pressButton('Choose a file');

  expect(await screen.findByRole('button', { name: 'scan.jpg, open' })).toBeVisible();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a denied camera links to the system settings', async () => {
  setCameraPermission(false);
  await renderApp(await createAdmin());
  await pressButton('New');

  await selectAttachSource('Take a photo');
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a photo picked offline is uploaded after a restart that clears the cache', async () => {
  const person = await createAdmin();
  const cachedPhoto = await createCachedPhoto();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createPickerResult(cachedPhoto));
  await renderApp(person);
  await pressButton('New');
  await setOffline(true);

  await selectAttachSource('Photo library');
  await screen.findByText('Saved on this device');
  expect(countStoredFiles(person)).toBe(1);

  await screen.unmountAsync();
  cachedPhoto.delete();
  await renderApp(person);
  await setOffline(false);

  expect(await screen.findByText(/^Synced/)).toBeOnTheScreen();
});

test('a photo stays in the document directory until its draft is submitted', async () => {
  const { employee } = await createCompany();
  jest.mocked(launchCameraAsync).mockResolvedValue(createPickerResult(await createCachedPhoto()));
  await renderApp(employee);
  await pressButton('Scan');
  await screen.findByText(/^Read from the receipt/);
  expect(countStoredFiles(employee)).toBe(1);

  await pressButton('Submit');

  await waitFor(() => expect(countStoredFiles(employee)).toBe(0));
});

test('several library photos become one draft each', async () => {
  const photos = [await createCachedPhoto(US_CAFE), await createCachedPhoto(US_GROCERY)];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createPickerResult(...photos));
  await renderApp(await createAdmin());
  await pressButton('New');

  await selectAttachSource('Photo library');
  await pressButton('One draft each');

  expect(await screen.findByText('Juniper Coffee House')).toBeOnTheScreen();
  expect(await screen.findByText('Hillcrest Market')).toBeOnTheScreen();
});

test('the platform’s date picker sets the expense date', async () => {
  const person = await createAdmin();
  const draft = await saveDraft(person);
  const date = new Date('2026-03-01T23:30:00');
  await renderApp(person, `/requests/${draft.id}/edit`);

  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: date.getTime(),
      utcOffset: 0,
    });
    await pressButton(/^Expense date/);
  } else {
    await pressButton(/^Expense date/);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    await pressButton('Done');
  }

  await screen.findByText('Mar 1, 2026');
  await screen.findByText('Synced');
  expect(await reread(person, draft)).toMatchObject({ expenseDate: '2026-03-01' });
});

if (Platform.OS === 'android') {
  test('a photo is recovered after Android kills the app while the camera is open', async () => {
    const person = await createAdmin();
    jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => undefined));
    await renderApp(person);
    await pressButton('Scan');
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());

    await screen.unmountAsync();
    jest
      .mocked(getPendingResultAsync)
      .mockResolvedValue(createPickerResult(await createCachedPhoto()));
    await renderApp(person);

    expect(await screen.findByText(/The photo is safe in your draft/)).toBeOnTheScreen();
    await userEvent.press(await screen.findByText('Juniper Coffee House'));
    expect(await screen.findByRole('button', { name: PHOTO_TILE_NAME })).toBeVisible();
  });
}
