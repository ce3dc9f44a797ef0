import {
  admin,
  createPendingRequest,
  createStep,
  employee,
  finance,
  manager,
  NOW,
} from '@/test/fixtures/domain';

import { DAY_MS } from '../days';
import { addComment, sendReminder } from './messages';

const pending = createPendingRequest();

test('a comment does not change the revision or the approvers', () => {
  const { request } = addComment(pending, { comment: 'Why?', commenters: [] }, createStep(finance));
  expect(request).toMatchObject({ revision: pending.revision, currentApproverIds: ['manager'] });
});

test('a comment removes commenters who lost read access', () => {
  const commenters = [{ ...finance, roles: ['employee'] }, admin];
  const { request } = addComment(pending, { comment: 'Done', commenters }, createStep(employee));
  expect(request.commenterIds).toEqual(['admin', 'employee']);
});

test('a request with 200 events refuses a comment', () => {
  const full = { ...pending, eventCount: 200 };
  expect(() => addComment(full, { comment: 'More', commenters: [] }, createStep(employee))).toThrow(
    'tooManyComments',
  );
});

test.each([employee, finance, admin])('$id can send a reminder', (actor) => {
  expect(sendReminder(pending, createStep(actor)).event.action).toBe('reminded');
});

test('the approver cannot send a reminder', () => {
  expect(() => sendReminder(pending, createStep(manager))).toThrow('notAllowed');
});

test('a second reminder is refused for 24 hours', () => {
  const { request } = sendReminder(pending, createStep(employee));
  expect(() => sendReminder(request, createStep(admin, NOW + DAY_MS - 1))).toThrow(
    'reminderThrottled',
  );
  expect(sendReminder(request, createStep(admin, NOW + DAY_MS)).event.action).toBe('reminded');
});
