import { getFirestore } from 'firebase/firestore';
import { createServices, type Services } from '@/lib/services';
import { connectEmulators } from './stack/connect-emulators';
import { settingsFor, type Stack } from './stack/stack';

/** The app's real services, pointed at a stack's emulators. */
export function createEmulatedServices(stack: Stack): Services {
  const services = createServices(settingsFor(stack));
  connectEmulators({ auth: services.auth, firestore: getFirestore(services.app) }, stack);
  return services;
}
