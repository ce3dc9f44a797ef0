import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';

import { App } from '@/app/App';
import { createEmulatedServices } from '@/dev/emulated-services';
import { testStack } from '@/dev/stack/local-stacks';

import { createAdmin } from '../support/company';
import { renderApp, services } from '../support/render-app';

const EMPTY_HOME = 'No requests yet – tap New to start.';

test('a new Firebase app restores the sign-in from AsyncStorage', async () => {
  const admin = await createAdmin();
  await renderApp(null);
  await userEvent.paste(await screen.findByLabelText('E-mail'), admin.email);
  await userEvent.paste(screen.getByLabelText('Password'), admin.password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText(EMPTY_HOME);
  await screen.unmountAsync();
  await deleteApp(services.auth.app);

  const relaunchedServices = createEmulatedServices(testStack);
  await relaunchedServices.auth.authStateReady();
  await renderAsync(<App services={relaunchedServices} />);

  expect(relaunchedServices.auth.currentUser?.uid).toBe(admin.id);
  expect(await screen.findByText(EMPTY_HOME)).toBeOnTheScreen();
});
