import { setLogLevel } from 'firebase/firestore';

import type { Person } from '@/dev/client/person';

// The SDK logs every denied write, and these tests expect hundreds.
setLogLevel('silent');

export const FINANCE_AND_ADMIN = ['finance', 'admin'] as const;
export const CURRENT_REVIEWERS = ['currentApprover', 'delegate'] as const;
export const REQUEST_READERS = [
  'owner',
  ...CURRENT_REVIEWERS,
  'pastApprover',
  ...FINANCE_AND_ADMIN,
] as const;
export const MEMBERS = ['colleague', ...REQUEST_READERS] as const;
export const SIGNED_IN = ['noOrganization', 'otherAdmin', 'deactivated', ...MEMBERS] as const;

/**
 * The columns of the access table. `deactivated` and `revokedSession` (signed in before a password
 * reset) have every role. `colleague` is an approver to whom no request of `owner` is routed.
 */
export const ALL_ACTORS = ['signedOut', 'revokedSession', ...SIGNED_IN] as const;
export type ActorName = (typeof ALL_ACTORS)[number];
export type Actors = Record<ActorName, Person>;

export function sortActors(names: readonly ActorName[] = []): ActorName[] {
  return ALL_ACTORS.filter((name) => names.includes(name));
}

/** Runs `operation` as each actor, and returns those whom the security rules permit. */
export async function listPermittedActors(
  actors: Actors,
  operation: (person: Person) => Promise<unknown>,
): Promise<ActorName[]> {
  const permitted: ActorName[] = [];
  for (const name of ALL_ACTORS) {
    if (await isPermitted(operation(actors[name]))) permitted.push(name);
  }
  return permitted;
}

/** Returns false if `operation` rejects with `permission-denied`. Rethrows any other error. */
export async function isPermitted(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}
