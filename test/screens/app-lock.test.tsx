import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { AppState, type AppStateStatus } from 'react-native';

import type { Person } from '@/dev/client/person';
import { MINUTE_MS } from '@/domain/days';
import { useLockSetting } from '@/lib/stores/app-lock';

import { createAdmin } from '../support/company';
import { renderApp } from '../support/render-app';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const LOCK_TITLE = 'Pocketback is locked';

let admin: Person;

beforeEach(async () => {
  jest.mocked(isEnrolledAsync).mockResolvedValue(true);
  setBiometricResult(true);
  useLockSetting.setState({ userIds: [] }, true);
  admin = await createAdmin();
  await renderApp(admin, '/settings');
  await screen.findByLabelText('App lock');
});

function setBiometricResult(success: boolean): void {
  jest
    .mocked(authenticateAsync)
    .mockResolvedValue(success ? { success } : { success, error: 'user_cancel' });
}

async function setLockSwitch(value: boolean): Promise<void> {
  // Testing Library's role query matches only the iOS switch component.
  await fireEventAsync(screen.getByLabelText('App lock'), 'valueChange', value);
}

function emitAppState(state: AppStateStatus): void {
  for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (type === 'change') listener(state);
  }
}

async function simulateBackground(durationMs: number): Promise<void> {
  await act(async () => {
    const backgroundedAt = Date.now() - durationMs;
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(backgroundedAt);
    emitAppState('background');
    dateSpy.mockRestore();
  });
  await act(async () => emitAppState('active'));
}

test('the lock cannot be enabled without enrolled biometrics', async () => {
  jest.mocked(isEnrolledAsync).mockResolvedValue(false);
  await setLockSwitch(true);
  expect(screen.getByText(/^Set up a face or fingerprint/)).toBeOnTheScreen();
  expect(useLockSetting.getState().userIds).not.toContain(admin.id);
});

test('the lock is not enabled if the biometric prompt is cancelled', async () => {
  setBiometricResult(false);
  await setLockSwitch(true);
  expect(useLockSetting.getState().userIds).not.toContain(admin.id);
});

test('an unreadable setting locks the app', async () => {
  await screen.unmountAsync();
  await AsyncStorage.setItem('app-lock', '{"state":');
  await useLockSetting.persist.rehydrate();
  setBiometricResult(false);

  await renderApp(admin);

  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

describe('with the lock enabled', () => {
  beforeEach(async () => {
    await setLockSwitch(true);
    setBiometricResult(false);
  });

  test('the setting is persisted for the user', async () => {
    expect(await AsyncStorage.getItem('app-lock')).toContain(admin.id);
  });

  test('the app is locked at launch', async () => {
    await screen.unmountAsync();
    await renderApp(admin);
    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('the content is covered in the app switcher', async () => {
    await act(async () => emitAppState('inactive'));
    expect(screen.getByLabelText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('the app is not locked after 10 seconds in the background', async () => {
    await simulateBackground(10_000);
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('the app is locked after 2 minutes in the background', async () => {
    await simulateBackground(2 * MINUTE_MS);
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('a successful prompt unlocks the app', async () => {
    await simulateBackground(2 * MINUTE_MS);
    setBiometricResult(true);
    await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('a locked user can sign out to use their password', async () => {
    await simulateBackground(2 * MINUTE_MS);
    await userEvent.press(screen.getByRole('button', { name: 'Sign out and use password' }));
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('the app is not locked after the lock is disabled', async () => {
    await setLockSwitch(false);
    await simulateBackground(2 * MINUTE_MS);
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });
});
