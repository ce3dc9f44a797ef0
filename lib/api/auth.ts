import { onlineManager } from '@tanstack/react-query';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { useServices } from '@/contexts/services';
import { type Credentials, MIN_PASSWORD_LENGTH } from '@/domain/accounts/credentials';
import type { ResetInput } from '@/domain/accounts/reset';
import { isRefusal, type Problem, Refusal, refuse } from '@/domain/problems';

import { callFunction } from './commands';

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
  'auth/user-token-expired': { reason: 'signedOut' },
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
  /** Reauthenticates, for a command that requires a recent `auth_time`. */
  confirmPassword(password: string): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  confirmReset(input: ResetInput): Promise<void>;
}

export function useLogin(): Login {
  const services = useServices();
  const { auth } = services;

  async function confirmPassword(password: string): Promise<void> {
    const user = auth.currentUser ?? refuse('signedOut');
    const credential = EmailAuthProvider.credential(user.email ?? '', password);
    await askFirebase(() => reauthenticateWithCredential(user, credential)).catch((error) => {
      if (isRefusal(error, WRONG.reason)) refuse('passwordWrong', { field: 'password' });
      throw error;
    });
  }

  return {
    signIn: ({ email, password }) =>
      askFirebase(() => signInWithEmailAndPassword(auth, email, password)),
    signUp: ({ email, password }) =>
      askFirebase(() => createUserWithEmailAndPassword(auth, email, password)),
    signOut: () => signOut(auth),
    confirmPassword,
    requestResetCode: (email) => callFunction(services, 'requestResetCode', { email }),
    confirmReset: (input) => callFunction(services, 'confirmReset', input),
  };
}
