import { FirebaseAuthError } from 'firebase-admin/auth';

/** A `.catch` handler that returns null for `auth/user-not-found` and rethrows other errors. */
export function ignoreUserNotFound(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}
