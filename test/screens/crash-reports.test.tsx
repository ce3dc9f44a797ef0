import '@/lib/i18n/setup';
// Must precede the imports that load Sentry, which resolves its native module on load.
import { sentEnvelopes, sentryModule } from '../support/phone/sentry';

import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashBoundary } from '@/components/CrashBoundary';
import { ThemeProvider } from '@/contexts/theme';
import { startCrashReports, tagCrashReports } from '@/lib/crash-reports/crash-reports';

const getScreenText = jest.fn<string, []>();

function FaultyScreen() {
  return <Text>{getScreenText()}</Text>;
}

/** Renders a screen that throws, and returns the envelope that Sentry sends for the error. */
async function renderCrash(): Promise<string> {
  render(
    <ThemeProvider mode="light">
      <CrashBoundary>
        <FaultyScreen />
      </CrashBoundary>
    </ThemeProvider>,
  );
  await waitFor(() => expect(sentEnvelopes).toHaveLength(1));
  return sentEnvelopes.join('');
}

/** An envelope has three lines: its header, the item header and the event. */
function parseEvent(envelope: string) {
  return JSON.parse(envelope.split('\n')[2] ?? '');
}

beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation();
  // With __DEV__ set, Sentry would call Metro to symbolicate stack frames.
  Object.assign(globalThis, { __DEV__: false });
  startCrashReports('https://key@127.0.0.1/1');
  tagCrashReports({ userId: 'user-1', orgId: 'org-1' });
});

beforeEach(() => {
  sentEnvelopes.length = 0;
  // The message differs per test, because Sentry drops consecutive identical errors.
  const { currentTestName } = expect.getState();
  getScreenText.mockImplementation(() => {
    console.error('Could not show Hotel in Lisbon');
    throw new TypeError(`"Lisbon, $412.50, dana@acme.test" is not a function (${currentTestName})`);
  });
});

test('a crash report contains no address, title, amount, console output or URL', async () => {
  expect(await renderCrash()).not.toMatch(/dana|Lisbon|\$412|acme|installation|https?:/i);
});

test('a crash report identifies only the user id and the organization id', async () => {
  const event = parseEvent(await renderCrash());

  expect(event.user).toEqual({ id: 'user-1' });
  expect(event.tags).toEqual({ userId: 'user-1', orgId: 'org-1' });
});

test('a crash report keeps the error type and the stack trace', async () => {
  const [exception] = parseEvent(await renderCrash()).exception.values;

  expect(exception).toMatchObject({ type: 'TypeError', value: 'is not a function' });
  expect(exception.stacktrace.frames).not.toHaveLength(0);
});

test('the native SDK starts with breadcrumbs and default PII disabled', async () => {
  await waitFor(() =>
    expect(sentryModule.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
    ),
  );
});

test('the crash screen offers a way back to the app', async () => {
  await renderCrash();
  getScreenText.mockImplementation(() => 'My requests');

  await userEvent.press(screen.getByRole('button', { name: 'Back to Pocketback' }));

  expect(screen.getByText('My requests')).toBeVisible();
});
