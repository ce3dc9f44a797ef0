import type { ExpoConfig } from 'expo/config';
import type { SettingName } from './lib/settings';
import { version } from './package.json';

const NAVY = '#16294A';
const APP_ID = process.env.POCKETBACK_APP_ID || 'com.pocketback.app';

const SETTING_NAMES: SettingName[] = [
  'POCKETBACK_FIREBASE_API_KEY',
  'POCKETBACK_FIREBASE_PROJECT_ID',
  'POCKETBACK_FIREBASE_APP_ID',
  'POCKETBACK_FUNCTIONS_URL',
  'POCKETBACK_WEB_URL',
  'POCKETBACK_SENTRY_DSN',
];

/** Absolute, because the development app reuses this config from another folder. */
function asset(name: string): string {
  return require.resolve(`./assets/${name}`);
}

const config: ExpoConfig = {
  name: 'Pocketback',
  slug: 'pocketback',
  description: 'Expense claims and advances, from receipt to payout.',
  scheme: 'pocketback',
  version,
  platforms: ['ios', 'android', 'web'],
  icon: asset('icon.png'),
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Sign-ins, drafts and receipts on the device stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon.png'),
      monochromeImage: asset('adaptive-icon.png'),
      backgroundColor: NAVY,
    },
    // The system's photo and file pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WAKE_LOCK',
    ],
  },
  web: { output: 'single', favicon: asset('favicon.png'), themeColor: NAVY },
  plugins: [
    ['expo-splash-screen', { image: asset('splash.png'), imageWidth: 160, backgroundColor: NAVY }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Pocketback uses the camera to photograph your receipts.',
        photosPermission: 'Pocketback opens your photos so that you can attach a receipt.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Pocketback uses Face ID to keep your receipts and requests private.' },
    ],
    'expo-localization',
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    // Uploads source maps. The upload fails the native build if SENTRY_AUTH_TOKEN is unset.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  experiments: { reactCompiler: true },
  extra: Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name] || undefined])),
};

export default config;
