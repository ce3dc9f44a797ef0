import {
  admin,
  createApprovedRequest,
  createPayoutChange,
  createSubmission,
  createStep,
  delegate,
  employee,
  finance,
  manager,
  NOW,
} from '@/test/fixtures/domain';

import { DAY_MS } from '../days';
import { addComment, sendReminder } from '../requests/messages';
import { approveRequest, rejectRequest, requestChanges, withdrawRequest } from '../requests/review';
import { rerouteRequest } from '../requests/routing';
import { listActivityEntries } from './activity';

const submission = createSubmission();
const pending = submission.request;
const objection = { comment: 'No', submitter: employee };

function listNotifications(before, change) {
  return listActivityEntries(before, change, NOW).map(
    ({ recipientId, kind }) => `${recipientId}: ${kind}`,
  );
}

test('a submission notifies the approver', () => {
  expect(listNotifications(null, submission)).toEqual(['manager: review_requested']);
});

test.each([
  ['approved', approveRequest(pending, '', createStep(manager))],
  ['rejected', rejectRequest(pending, objection, createStep(manager))],
  ['changes_requested', requestChanges(pending, objection, createStep(manager))],
])('the status %s notifies the submitter', (kind, change) => {
  expect(listNotifications(pending, change)).toEqual([`employee: ${kind}`]);
});

test('a payout notifies the submitter', () => {
  const approved = createApprovedRequest();
  expect(listNotifications(approved, createPayoutChange(approved))).toEqual(['employee: paid']);
});

test('a withdrawal notifies nobody', () => {
  expect(listNotifications(pending, withdrawRequest(pending, createStep(employee)))).toEqual([]);
});

test('a reminder notifies the approver', () => {
  expect(listNotifications(pending, sendReminder(pending, createStep(employee)))).toEqual([
    'manager: reminded',
  ]);
});

test('a comment notifies the submitter, the approver and earlier commenters, but not its author', () => {
  const change = addComment(pending, { comment: 'Why?', commenters: [admin] }, createStep(finance));
  expect(listNotifications(pending, change)).toEqual([
    'employee: commented',
    'manager: commented',
    'admin: commented',
  ]);
});

test('a new delegation notifies only the delegate', () => {
  const absence = { delegateId: delegate.id, endsAt: NOW + DAY_MS };
  const members = [employee, { ...manager, absence }, delegate];
  const change = rerouteRequest(pending, members, {
    actor: null,
    operationId: 'reroute',
    now: NOW,
  });
  expect(listNotifications(pending, change)).toEqual(['delegate: review_requested']);
});
