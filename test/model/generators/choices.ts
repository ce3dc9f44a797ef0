import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/domain/days';
import { holds, type Role, ROLES } from '@/domain/organization/member';
import { type Seen, seenOf } from '@/domain/requests/permissions';
import { REQUEST_TYPES, type Status, type SubmittedRequest } from '@/domain/requests/request';

import type { State } from '../system';

// A small set, so that an amount often equals a stage's minimum or is one minor unit below it.
const amountArbitrary = fc.constantFrom(80_000, 499_999, 500_000, 600_000, 6_000_000);
const indexArbitrary = fc.nat(59);
const rareFlagArbitrary = fc.nat(9).map((value) => value === 9);

/** The random values of one step. An index selects among the items that exist when it runs. */
export const choicesArbitrary = fc.record({
  actorIndex: indexArbitrary,
  targetIndex: indexArbitrary,
  secondIndex: indexArbitrary,
  amountMinor: amountArbitrary,
  type: fc.constantFrom(...REQUEST_TYPES),
  roles: fc.subarray([...ROLES], { minLength: 1, maxLength: 2 }),
  stages: fc.array(
    fc.record({
      approverIndexes: fc.array(indexArbitrary, { maxLength: 2 }),
      minAmountMinor: fc.option(amountArbitrary, { freq: 2 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  dayCount: fc.constantFrom(0, 1, 35, 70),
  elapsedMs: fc.constantFrom(MINUTE_MS, MINUTE_MS, MINUTE_MS, DAY_MS),
  isAnyActor: rareFlagArbitrary,
  isAnyStatus: rareFlagArbitrary,
  isStale: rareFlagArbitrary,
  /** Selects the less common input of a command, such as clearing a field. */
  isEdgeCase: rareFlagArbitrary,
  isRetried: rareFlagArbitrary,
});
export type Choices = typeof choicesArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

export function selectMemberId({ members }: State, index: number): string {
  const member = selectItem(members, index);
  if (!member) throw new Error('state.members is empty');
  return member.id;
}

/** Selects one of `candidateIds`, or any member if there is none or `isAnyActor` is set. */
export function selectActorId(candidateIds: string[], choices: Choices, state: State): string {
  // Selects in the order of `state.members`, since the emulators' ids differ between runs.
  const candidates = state.members.filter(({ id }) => candidateIds.includes(id));
  const candidate = choices.isAnyActor ? undefined : selectItem(candidates, choices.actorIndex);
  return candidate?.id ?? selectMemberId(state, choices.actorIndex);
}

export function selectActorIdByRole(role: Role, choices: Choices, state: State): string {
  const candidateIds = state.members.filter((member) => holds(member, role)).map(({ id }) => id);
  return selectActorId(candidateIds, choices, state);
}

/** Lists the requests with `status`, or all requests if `isAnyStatus` is set. */
export function listRequests(status: Status, choices: Choices, state: State): SubmittedRequest[] {
  const requests = state.records.map(({ request }) => request);
  return requests.filter((request) => choices.isAnyStatus || request.status === status);
}

export function selectRequest(
  status: Status,
  choices: Choices,
  state: State,
): SubmittedRequest | undefined {
  return selectItem(listRequests(status, choices, state), choices.targetIndex);
}

export function selectOpenAdvance(
  submitterId: string,
  { secondIndex }: Choices,
  { records }: State,
): SubmittedRequest | undefined {
  const advances = records
    .map(({ request }) => request)
    .filter((request) => request.hasOpenBalance && request.submitterId === submitterId);
  return selectItem(advances, secondIndex);
}

/** Returns the current version of `request`, or the previous revision if `isStale` is set. */
export function getExpectedVersion(request: SubmittedRequest, { isStale }: Choices): Seen {
  return { ...seenOf(request), revision: isStale ? request.revision - 1 : request.revision };
}
