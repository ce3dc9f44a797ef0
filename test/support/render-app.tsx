import { act, renderAsync } from '@testing-library/react-native';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { Linking } from 'react-native';
import { App } from '@/app/App';
import { loadSheet } from '@/components/ui/Sheet';
import type { Person } from '@/dev/client/person';
import { createEmulatedServices } from '@/dev/emulated-services';
import { testStack } from '@/dev/stack/local-stacks';
import { setConnected } from './phone/network';

/** One test file is one phone: its tests share these services and the device's storage. */
export const services = createEmulatedServices(testStack);

// Jest transforms a module when it is first loaded, which must not delay the app's own timers.
beforeAll(async () => {
  await import('@/app/signed-in-chunk');
  await loadSheet();
});

/** Launches the whole app from a link to `path`, signed in as `person` unless that is null. */
export async function renderApp(person: Person | null, path = '/'): Promise<void> {
  if (person?.id !== services.auth.currentUser?.uid) {
    await signOut(services.auth);
    if (person) await signInWithEmailAndPassword(services.auth, person.email, person.password);
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`pocketback:/${path}`);
  await renderAsync(<App services={services} />);
}

/** Turns airplane mode on or off. */
export async function setOffline(offline: boolean): Promise<void> {
  await act(async () => {
    setConnected(!offline);
    await (offline ? disableNetwork : enableNetwork)(getFirestore(services.app));
  });
}
