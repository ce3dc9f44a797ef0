import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore } from 'firebase/firestore';
import { urlOf, type Stack } from './stack';

export function connectEmulators(sdk: { auth: Auth; firestore: Firestore }, stack: Stack): void {
  connectAuthEmulator(sdk.auth, urlOf(stack, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(sdk.firestore, stack.host, stack.ports.firestore);
}
