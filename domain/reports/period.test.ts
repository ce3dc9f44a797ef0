import { addMonths, getLastDay, listMonths, parsePeriod } from './period';

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('getLastDay handles a leap year', () => {
  expect(getLastDay('2028-02')).toBe('2028-02-29');
});

test('listMonths includes both ends', () => {
  expect(listMonths({ from: '2026-12', to: '2027-02' })).toEqual(['2026-12', '2027-01', '2027-02']);
});

test('parsePeriod accepts 12 months', () => {
  const period = { from: '2025-04', to: '2026-03' };
  expect(parsePeriod(period, '2027-01')).toEqual(period);
});

test.each([
  ['no params', undefined],
  ['13 months', { from: '2025-03', to: '2026-03' }],
  ['a reversed range', { from: '2026-05', to: '2026-03' }],
  ['an invalid month', { from: '2026-13', to: '2027-01' }],
])('parsePeriod returns the last 6 months for %s', (_description, params) => {
  expect(parsePeriod(params, '2027-01')).toEqual({ from: '2026-08', to: '2027-01' });
});
