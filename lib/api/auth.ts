import { onlineManager } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';
import { createUserWithEmailAndPassword, signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { useServices } from '@/contexts/services';
import { type Credentials, MIN_PASSWORD_LENGTH } from '@/domain/accounts/credentials';
import { type Problem, Refusal, refuse } from '@/domain/problems';

const WRONG: Problem = { reason: 'credentialsWrong' };

const PROBLEMS: Record<string, Problem> = {
  'auth/invalid-credential': WRONG,
  'auth/user-not-found': WRONG,
  'auth/wrong-password': WRONG,
  'auth/invalid-email': { reason: 'emailMalformed', field: 'email' },
  'auth/email-already-in-use': { reason: 'emailTaken', field: 'email' },
  'auth/password-does-not-meet-requirements': {
    reason: 'passwordTooShort',
    field: 'password',
    values: { min: MIN_PASSWORD_LENGTH },
  },
  'auth/user-disabled': { reason: 'loginDisabled' },
  'auth/too-many-requests': { reason: 'tooManyAttempts' },
  'auth/network-request-failed': { reason: 'unreachable' },
};

async function askFirebase(request: () => Promise<unknown>): Promise<void> {
  if (!onlineManager.isOnline()) refuse('offline');
  try {
    await request();
  } catch (error) {
    const problem = error instanceof FirebaseError && PROBLEMS[error.code];
    throw problem ? new Refusal([problem]) : error;
  }
}

/** Each rejects with a `Refusal`. */
export interface Login {
  signIn(credentials: Credentials): Promise<void>;
  signUp(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
}

export function useLogin(): Login {
  const { auth } = useServices();
  return {
    signIn: ({ email, password }) =>
      askFirebase(() => signInWithEmailAndPassword(auth, email, password)),
    signUp: ({ email, password }) =>
      askFirebase(() => createUserWithEmailAndPassword(auth, email, password)),
    signOut: () => signOut(auth),
  };
}
