import { AppState, NativeModules } from 'react-native';
import { netInfoModule, phoneFetch } from './network';

// Stand-ins for native code, beyond those that jest-expo brings. Everything above them is real.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('@/app.config').default;
  return { ...actual, __esModule: true, default: { expoConfig, executionEnvironment: 'bare' } };
});

const androidDialog = (): object => ({ open: jest.fn(), dismiss: jest.fn() });

const modules = {
  RNCNetInfo: netInfoModule,
  RNCDatePicker: androidDialog(),
  RNCTimePicker: androidDialog(),
  RNCMaterialDatePicker: androidDialog(),
  RNCMaterialTimePicker: androidDialog(),
};
for (const [name, value] of Object.entries(modules)) {
  Object.defineProperty(NativeModules, name, { value });
}
AppState.currentState = 'active';
globalThis.fetch = phoneFetch;
