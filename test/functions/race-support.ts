import '@/test/support/admin';

import type { Person } from '@/dev/client/person';
import { paths } from '@/domain/paths';
import type { Action } from '@/domain/requests/log';
import { auditOrganization } from '@/functions/src/audit/audit-organization';
import { collection, find } from '@/functions/src/store';
import { getOutcome } from '@/test/support/outcome';

/** An advance needs no receipt, so it is the fastest request to submit. */
export const ADVANCE = { type: 'advance' } as const;

/** Returns the number of `calls` per outcome, such as `{ accepted: 1, alreadyUpdated: 19 }`. */
export async function countOutcomes(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(calls.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Starts several emulator workers, since calls that wait for a cold start do not overlap. */
export async function warmUpWorkers(person: Person, functionName = 'command'): Promise<void> {
  await countOutcomes(Array.from({ length: 8 }, () => person.call(functionName, {})));
}

export async function listLoggedActions(orgId: string, requestId: string): Promise<Action[]> {
  const events = await find(collection(paths.logEvents(orgId, requestId)).orderBy('sequence'));
  return events.map(({ action }) => action);
}

export async function expectAuditToPass(orgId: string): Promise<void> {
  expect((await auditOrganization(orgId)).differences).toEqual([]);
}
