import {
  admin,
  createPendingRequest,
  createStep,
  delegate,
  employee,
  manager,
  NOW,
} from '@/test/fixtures/domain';

import { DAY_MS } from '../days';
import { createAbsence } from '../organization/absence';
import { canReviewRequest } from './permissions';
import { approveRequest } from './review';
import { rerouteRequest } from './routing';

const END_INSTANT = NOW + DAY_MS;
const serverCause = { actor: null, operationId: 'reroute', now: NOW };

function addAbsence(member, delegateId) {
  return { ...member, absence: { delegateId, until: '2026-03-10', endsAt: END_INSTANT } };
}

const absentManager = addAbsence(manager, delegate.id);
const delegated = createPendingRequest({}, { members: [employee, absentManager, delegate] });

test('a delegate is in inboxIds but not in currentApproverIds', () => {
  expect(delegated).toMatchObject({
    currentApproverIds: ['manager'],
    inboxIds: ['manager', 'delegate'],
  });
});

test('the approval event of a delegate names the approver', () => {
  const { event } = approveRequest(delegated, '', createStep(delegate));
  expect(event).toMatchObject({ actorId: 'delegate', onBehalfOf: { id: 'manager' } });
});

test('a delegation expires at endsAt', () => {
  expect(canReviewRequest(delegate, delegated, END_INSTANT - 1)).toBe(true);
  expect(canReviewRequest(delegate, delegated, END_INSTANT)).toBe(false);
});

test('an absent approver can still review', () => {
  expect(canReviewRequest(absentManager, delegated, NOW)).toBe(true);
});

test('the submitter is never the delegate on their own request', () => {
  const reviewingEmployee = { ...employee, roles: ['approver'] };
  const members = [reviewingEmployee, addAbsence(manager, employee.id)];
  expect(createPendingRequest({}, { members }).delegations).toEqual([]);
});

test('delegation is not transitive', () => {
  const members = [employee, absentManager, addAbsence(delegate, admin.id), admin];
  expect(createPendingRequest({}, { members }).inboxIds).toEqual(['manager', 'delegate']);
});

test('a new absence adds the delegate to a pending request without a log event', () => {
  const members = [employee, absentManager, delegate];
  expect(rerouteRequest(createPendingRequest(), members, serverCause)).toMatchObject({
    request: { inboxIds: ['manager', 'delegate'] },
    event: null,
  });
});

test('a cleared absence removes the delegate', () => {
  const { request } = rerouteRequest(delegated, [employee, manager, delegate], serverCause);
  expect(request.inboxIds).toEqual(['manager']);
});

test('rerouting returns null if the delegations are unchanged', () => {
  expect(rerouteRequest(delegated, [employee, absentManager, delegate], serverCause)).toBeNull();
});

describe('createAbsence', () => {
  const clock = { today: '2026-03-10', utcOffsetMinutes: 330 };

  test('ends at midnight after the last day in the time zone of the device', () => {
    const { endsAt } = createAbsence(manager, { delegate, until: '2026-03-12' }, clock);
    expect(endsAt).toBe(Date.parse('2026-03-13T00:00:00+05:30'));
  });

  test.each([
    ['a past day', { delegate, until: '2026-03-09' }, 'dateInPast'],
    [
      'the member as their own delegate',
      { delegate: manager, until: '2026-03-12' },
      'delegateIneligible',
    ],
    [
      'a delegate without a reviewing role',
      { delegate: employee, until: '2026-03-12' },
      'delegateIneligible',
    ],
  ])('refuses %s', (_name, input, expectedReason) => {
    expect(() => createAbsence(manager, input, clock)).toThrow(expectedReason);
  });
});
