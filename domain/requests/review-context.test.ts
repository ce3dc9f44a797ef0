import { createPendingRequest, employee, manager } from '@/test/fixtures/domain';

import type { SubmittedRequest } from './request';
import { getImpliedRate, getUrgency, listVisibleWarnings } from './review-context';

test.each([
  ['2026-02-27', { level: 'overdue', dayCount: 2 }],
  ['2026-03-01', { level: 'soon', dayCount: 0 }],
  ['2026-03-04', { level: 'soon', dayCount: 3 }],
  ['2026-03-05', { level: 'later', dayCount: 4 }],
])('getUrgency of %s on 2026-03-01 is %j', (neededBy, expected) => {
  expect(getUrgency(neededBy, '2026-03-01')).toEqual(expected);
});

describe('listVisibleWarnings', () => {
  const request: SubmittedRequest = {
    ...createPendingRequest(),
    warnings: [{ kind: 'aboveCategoryLimit', limitMinor: 5_000 }],
  };

  test('returns the warnings to a reviewer', () => {
    expect(listVisibleWarnings(manager, request)).toEqual(request.warnings);
  });

  test('returns none to a submitter who is also an admin', () => {
    expect(listVisibleWarnings({ ...employee, roles: ['admin'] }, request)).toEqual([]);
  });
});

describe('getImpliedRate', () => {
  test('accounts for the minor digits of both currencies', () => {
    const fields = { amountMinor: 10_000, originalAmountMinor: 16_000, originalCurrency: 'JPY' };
    expect(getImpliedRate(fields, 'USD')).toBe(0.00625);
  });

  test('returns null without an original amount', () => {
    const fields = { amountMinor: 10_000, originalAmountMinor: null, originalCurrency: 'JPY' };
    expect(getImpliedRate(fields, 'USD')).toBeNull();
  });
});
