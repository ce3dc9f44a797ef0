import { groupEntries } from './group-entries';

const NOW = Date.parse('2026-03-10T02:00Z');

function listHeadings(times: string[], utcOffsetMinutes: number): (string | null)[] {
  const entries = times.map((time) => ({ at: Date.parse(time) }));
  return groupEntries(entries, NOW, utcOffsetMinutes).map(({ heading }) => heading);
}

test('sets a heading on the first entry of each day group', () => {
  const times = ['10T01', '10T00', '09T23', '08T23', '01T12'].map((time) => `2026-03-${time}:00Z`);
  expect(listHeadings(times, 0)).toEqual(['today', null, 'yesterday', 'earlier', null]);
});

test('groups by the day at utcOffsetMinutes', () => {
  expect(listHeadings(['2026-03-10T01:00Z', '2026-03-09T23:00Z'], -480)).toEqual(['today', null]);
});
