import { readSettings } from './settings';

const complete = {
  POCKETBACK_FIREBASE_API_KEY: ' key ',
  POCKETBACK_FIREBASE_PROJECT_ID: 'acme',
  POCKETBACK_FIREBASE_APP_ID: '1:2:web:3',
  POCKETBACK_FUNCTIONS_URL: 'https://functions.example.com',
  POCKETBACK_WEB_URL: 'https://expenses.example.com/',
};

test('reads settings as they were pasted, with or without Sentry', () => {
  expect(readSettings(complete).settings).toEqual({
    firebase: { apiKey: 'key', projectId: 'acme', appId: '1:2:web:3' },
    functionsUrl: 'https://functions.example.com',
    webUrl: 'https://expenses.example.com',
  });
  const dsn = 'https://key@sentry.example.com/1';
  expect(readSettings({ ...complete, POCKETBACK_SENTRY_DSN: dsn }).settings?.sentryDsn).toBe(dsn);
});

test('names every variable that is missing or not HTTPS', () => {
  expect(
    readSettings({
      ...complete,
      POCKETBACK_FIREBASE_API_KEY: undefined,
      POCKETBACK_FUNCTIONS_URL: 'http://functions.example.com',
      POCKETBACK_WEB_URL: ' ',
    }),
  ).toEqual({
    problems: [
      'POCKETBACK_FIREBASE_API_KEY is missing',
      'POCKETBACK_FUNCTIONS_URL must be an https:// address',
      'POCKETBACK_WEB_URL is missing',
    ],
  });
  expect(readSettings(undefined).problems).toHaveLength(5);
});
