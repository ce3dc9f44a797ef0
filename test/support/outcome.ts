import { Refusal } from '@/domain/problems';
import type { BulkResult } from '@/domain/requests/commands';

export const ACCEPTED = 'accepted';

/** Returns the `failures` of a bulk command's result, or [] for any other result. */
export function listBulkFailures(result: unknown): BulkResult['failures'] {
  return (result as Partial<BulkResult> | null | undefined)?.failures ?? [];
}

/**
 * Returns `ACCEPTED`, or the reasons of a `Refusal` or of a bulk result's `failures`. Any other
 * error is an internal error, and is rethrown.
 */
export async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    const problems = listBulkFailures(await call).flatMap((failure) => failure.problems);
    return problems.length === 0 ? ACCEPTED : new Refusal(problems).message;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}
