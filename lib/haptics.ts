import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tick under the finger, on phones. */
export function hapticTap(): void {
  if (Platform.OS !== 'web') void selectionAsync();
}
