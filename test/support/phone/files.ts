import { randomUUID } from 'node:crypto';
import { act, screen, userEvent } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import {
  type ImagePickerResult,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { ActionSheetIOS, Image, Platform } from 'react-native';

// Mocks the native code that attaching a file uses. jest-expo provides an in-memory file system.

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
// Returns the input file unchanged.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri: string) {
      const image = { width: 600, height: 900, saveAsync: async () => ({ uri }), release() {} };
      const context = { resize: () => context, renderAsync: async () => image, release() {} };
      return context;
    },
  },
}));

jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(600, 900));

jest.spyOn(File.prototype, 'upload').mockImplementation(async function (this: File, url, options) {
  const response = await fetch(url, {
    method: options?.httpMethod,
    headers: options?.headers,
    body: await this.bytes(),
  });
  return { status: response.status, body: await response.text(), headers: {} };
});

const showActionSheet = jest
  .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
  .mockImplementation();

/** Writes `bytes` to the cache directory, as a picker does. */
export function createCachedFile(bytes: Uint8Array): File {
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  return file;
}

export function createPickerResult(...files: File[]): ImagePickerResult {
  return { canceled: false, assets: files.map(({ uri }) => ({ uri, width: 600, height: 900 })) };
}

export function setCameraPermission(granted: boolean): void {
  const status = granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValue({ granted, status, canAskAgain: granted, expires: 'never' });
}

/** Presses "Add receipt" and selects `label` in the platform's action sheet. */
export async function selectAttachSource(label: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name: /^Add receipt/ }));
  if (Platform.OS === 'android') return userEvent.press(await screen.findByText(label));

  const { lastCall } = showActionSheet.mock;
  if (!lastCall) throw new Error('ActionSheetIOS.showActionSheetWithOptions was not called');
  const [{ options }, onSelect] = lastCall;
  await act(async () => onSelect(options.indexOf(label)));
}
