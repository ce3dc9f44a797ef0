import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { FILE_TYPES } from '@/domain/files/attachment';

import { today } from '../locale';

export const SOURCES = ['camera', 'library', 'file'] as const;
export type Source = (typeof SOURCES)[number];

export interface PickedFile {
  uri: string;
  name: string;
  fromCamera?: boolean;
}

export async function mayUseCamera(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

/** `room` is how many more files fit. Cancelling gives none. */
export async function pickFiles(source: Source, room: number): Promise<PickedFile[]> {
  if (source === 'camera') return photosIn(await launchCameraAsync(), source);
  if (source === 'file') return pickDocuments([...FILE_TYPES, 'image/heif']);
  // In a browser, one file of another type makes the image picker throw the whole choice away.
  if (Platform.OS === 'web') return pickDocuments(['image/*', 'image/heic']);

  const options = { allowsMultipleSelection: true, selectionLimit: room };
  return photosIn(await launchImageLibraryAsync(options), source);
}

export function photosIn({ assets }: ImagePickerResult, source: Source): PickedFile[] {
  const fromCamera = source === 'camera';
  const unnamed = t('editor.files.photoName', { day: today() });
  return (assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName && !fromCamera ? fileName : unnamed,
    fromCamera,
  }));
}

async function pickDocuments(type: string[]): Promise<PickedFile[]> {
  return (await getDocumentAsync({ type, multiple: true, base64: false })).assets ?? [];
}
