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

/** Creates a callable that sends the `problems` of a thrown `Refusal` in the error's `details`. */
export function createCallable(
  options: CallableOptions,
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
): Callable {
  return onCall(options, async (request) => {
    try {
      return await handleRequest({ ...request, data: replaceLoneSurrogates(request.data) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const [code] = error.problems.map(({ reason }) => CODES[reason]);
      throw new HttpsError(code ?? 'failed-precondition', error.message, {
        problems: error.problems,
      });
    }
  });
}

/** Text that was truncated inside an emoji is not valid UTF-8, and Firestore rejects the write. */
function replaceLoneSurrogates(data: unknown): unknown {
  return JSON.parse(JSON.stringify(data ?? null), (_key, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
}
