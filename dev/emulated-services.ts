import { createServices, type Services } from '@/lib/services';
import { connectEmulators } from './stack/connect-emulators';
import { settingsFor, type Stack } from './stack/stack';

/** The app's real services, pointed at a stack's emulators. */
export function createEmulatedServices(stack: Stack): Services {
  const services = createServices(settingsFor(stack));
  connectEmulators(services, stack);
  return services;
}
