import { execFileSync } from 'node:child_process';

import { addDays, dayAt, dayOrNull } from './days';

test('today is the server’s clock at the device’s offset', () => {
  const instant = Date.parse('2026-02-28T19:00:00Z');
  expect(dayAt(instant, 330)).toBe('2026-03-01');
  expect(dayAt(instant, -480)).toBe('2026-02-28');
});

// A process takes its time zone when it starts.
test.each(['America/Los_Angeles', 'Pacific/Auckland'])('a day reads the same in %s', (TZ) => {
  const script = `require('./days.ts').formatDay('2026-03-01', 'en-GB')`;
  const options = { cwd: __dirname, env: { ...process.env, TZ }, encoding: 'utf8' };
  expect(execFileSync(process.execPath, ['-r', 'tsx/cjs', '-p', script], options)).toBe(
    '1 Mar 2026\n',
  );
});

test('only real days are days', () => {
  expect(['2028-02-29', '2027-02-29', '2027-1-5', ''].map(dayOrNull)).toEqual([
    '2028-02-29',
    null,
    null,
    null,
  ]);
});

test('adding days crosses months and years', () => {
  expect([addDays('2026-12-31', 1), addDays('2028-03-01', -1)]).toEqual([
    '2027-01-01',
    '2028-02-29',
  ]);
});
