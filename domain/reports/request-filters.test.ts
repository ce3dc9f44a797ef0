import { createPendingRequest } from '@/test/fixtures/domain';

import { matchesSearch } from '../text';
import { listActiveFilters, parseRequestFilters } from './request-filters';

test('invalid values are dropped', () => {
  const params = {
    status: 'draft',
    type: 'advance',
    submitterId: 'a/b',
    from: '0000-01-01',
    to: '',
  };
  expect(listActiveFilters(parseRequestFilters(params))).toEqual(['type']);
});

test('a reversed period is swapped', () => {
  expect(parseRequestFilters({ from: '2026-03-31', to: '2026-03-01' })).toEqual({
    from: '2026-03-01',
    to: '2026-03-31',
  });
});

test.each([
  ['R-333333', true],
  ['333333', true],
  ['CAFE lun', true],
  ['café dinner', false],
  ['unch', false],
])('matchesSearch for "%s" returns %s', (search, expected) => {
  const request = createPendingRequest({ title: 'Lunch at the Café' }, {});
  expect(matchesSearch(request, search)).toBe(expected);
});
