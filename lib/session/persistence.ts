import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// Firebase ships this function in its React Native build, but leaves it out of its types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const persistence: Persistence = getReactNativePersistence(AsyncStorage);
