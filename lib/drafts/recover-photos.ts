import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPendingResultAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { toast } from '../stores/toast';
import { attachFiles, listAttachErrors } from './attach-files';
import type { Start } from './edits';
import { photosIn, type PickedFile, pickFiles, type Source } from './pick-files';
import { personPrefix } from './storage';

interface OpenPicker {
  start: Start;
  source: Source;
}

const keyOf = (uid: string): string => `${personPrefix(uid)}open-picker`;

/** Android may end the app while the camera is in front, so this first notes what it is open for. */
export async function pickRecoverably(picker: OpenPicker, room: number): Promise<PickedFile[]> {
  if (Platform.OS !== 'android') return pickFiles(picker.source, room);
  const key = keyOf(picker.start.uid);
  await AsyncStorage.setItem(key, JSON.stringify(picker));
  return pickFiles(picker.source, room).finally(() => AsyncStorage.removeItem(key));
}

/** Attaches the picker's pending result after Android killed the app while the picker was open. */
export async function recoverPhotos(uid: string): Promise<void> {
  const pickerJson = await AsyncStorage.getItem(keyOf(uid));
  if (!pickerJson) return;
  const { start, source } = JSON.parse(pickerJson) as OpenPicker;
  const result = await getPendingResultAsync();

  if (result && 'assets' in result && result.assets) {
    const errorMessages = listAttachErrors(await attachFiles(start, photosIn(result, source)));
    if (errorMessages.length > 0) toast(errorMessages.join('\n'), 'red');
    else toast(t('editor.files.recovered'), 'navy');
  }
  await AsyncStorage.removeItem(keyOf(uid));
}
