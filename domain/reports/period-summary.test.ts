import { getMonthBucket } from '../totals';
import { summarizePeriod } from './period-summary';

const totals = {
  [getMonthBucket('2025-12')]: { paid: { count: 1, sum: 99_000 } },
  [getMonthBucket('2026-01')]: {
    paid: { count: 2, sum: 50_000 },
    'category:meals': { count: 1, sum: 10_000 },
    'stage:Manager': { count: 3, sum: 300 },
  },
  [getMonthBucket('2026-03')]: {
    paid: { count: 2, sum: 35_000 },
    offset: { count: 1, sum: 30_000 },
    returned: { count: 1, sum: 10_000 },
    'category:meals': { count: 1, sum: 5_000 },
    'category:travel': { count: 1, sum: 30_000 },
    'stage:Manager': { count: 1, sum: 100 },
    'stage:Finance': { count: 1, sum: 200 },
  },
};
const summary = summarizePeriod(totals, { from: '2026-01', to: '2026-03' });

test('each month of the period is net of its offsets and returns', () => {
  expect(summary.months).toEqual([
    { month: '2026-01', netPaidMinor: 50_000 },
    { month: '2026-02', netPaidMinor: 0 },
    { month: '2026-03', netPaidMinor: -5_000 },
  ]);
});

test('the total excludes months outside the period', () => {
  expect(summary.netPaidMinor).toBe(45_000);
});

test('categories are summed across months and sorted by amount', () => {
  expect(summary.categories).toEqual([
    { name: 'travel', count: 1, sum: 30_000 },
    { name: 'meals', count: 2, sum: 15_000 },
  ]);
});

test('stages are sorted by average duration', () => {
  expect(summary.stages.map(({ name }) => name)).toEqual(['Finance', 'Manager']);
});
