import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';

import { type Reason, Refusal } from '@/domain/problems';

const CODES: Partial<Record<Reason, FunctionsErrorCode>> = {
  invalidInput: 'invalid-argument',
  signedOut: 'unauthenticated',
  notMember: 'permission-denied',
  deactivated: 'permission-denied',
  notAllowed: 'permission-denied',
  notFound: 'not-found',
  alreadyUpdated: 'aborted',
  tooManyAttempts: 'resource-exhausted',
};

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** A callable whose refusals reach the app whole, in the error's `details`. */
export function callable(
  options: CallableOptions,
  answer: (request: CallableRequest<unknown>) => Promise<unknown>,
): Callable {
  return onCall(options, async (request) => {
    try {
      return await answer(request);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const [code] = error.problems.map(({ reason }) => CODES[reason]);
      throw new HttpsError(code ?? 'failed-precondition', error.message, {
        problems: error.problems,
      });
    }
  });
}
