import { NativeModules } from 'react-native';

/** Every envelope that the native SDK would have posted. */
export const sentEnvelopes: string[] = [];

/** Mocks Sentry's native module. Its device context contains personal data that must be scrubbed. */
export const sentryModule = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: async (base64: string) =>
    sentEnvelopes.push(Buffer.from(base64, 'base64').toString()),
  fetchNativeRelease: async () => ({ id: 'com.pocketback.app', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation-7', email: 'dana@acme.test' },
    contexts: { device: { name: 'Dana’s phone', model: 'X1' }, os: { name: 'OS', version: '9' } },
    breadcrumbs: [{ category: 'http', data: { url: 'https://acme.test/media?name=Lisbon.pdf' } }],
  }),
  fetchNativeSdkInfo: async () => null,
  fetchNativePackageName: () => 'com.pocketback.app',
  fetchModules: async () => null,
  disableNativeFramesTracking: jest.fn(),
  setUser: jest.fn(),
  setTag: jest.fn(),
  setContext: jest.fn(),
  addBreadcrumb: jest.fn(),
};

NativeModules.RNSentry = sentryModule;
