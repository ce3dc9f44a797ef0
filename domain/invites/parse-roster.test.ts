import { MAX_IMPORT_ROWS } from './invitee';
import { parseRoster } from './parse-roster';
import type { RosterRow } from './roster-row';

const HEADER = 'E-mail,Name,Roles,Manager’s e-mail';
const OMAR = 'omar@acme.test,Omar Díaz,employee approver,';
const DANA = 'dana@acme.test,Dana Ito,employee,omar@acme.test';
const CLEAN_CSV = [HEADER, OMAR, DANA].join('\n');

const EXPECTED_ROWS = [
  {
    email: 'omar@acme.test',
    name: 'Omar Díaz',
    roles: ['employee', 'approver'],
    managerEmail: null,
  },
  {
    email: 'dana@acme.test',
    name: 'Dana Ito',
    roles: ['employee'],
    managerEmail: 'omar@acme.test',
  },
].map((row) => ({ ...row, number: expect.any(Number) }));

function mapCells(transform: (cells: string[]) => string[]): string {
  return [HEADER, OMAR, DANA].map((line) => transform(line.split(',')).join(',')).join('\n');
}

function parseSingleRow(line: string): RosterRow | undefined {
  return parseRoster(`${HEADER}\n${line}`).rows[0];
}

function createCsv(rowCount: number): string {
  return Array.from({ length: rowCount }, (_, index) => `user${index}@acme.test`).join('\n');
}

test.each([
  ['commas', CLEAN_CSV],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['pipes', CLEAN_CSV.replaceAll(',', '|')],
  ['spaces around delimiters', CLEAN_CSV.replaceAll(',', ' , ')],
  ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN_CSV.replaceAll('\n', '\r')],
  ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
  ['empty rows', `\n${CLEAN_CSV.replaceAll('\n', '\n,,,\n\n')}\n\n`],
  ['a title above the header', `E-mail list\nAcme, March 2026\n\n${CLEAN_CSV}`],
  ['an Excel separator hint', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
  ['an upper-case header', CLEAN_CSV.replace(HEADER, HEADER.toUpperCase())],
  ['upper-case emails', CLEAN_CSV.replaceAll('@acme.test', '@ACME.TEST')],
  ['upper-case roles', CLEAN_CSV.replaceAll('employee', 'EMPLOYEE')],
  ['reordered columns', mapCells((cells) => cells.reverse())],
  ['quoted cells', mapCells((cells) => cells.map((cell) => `"${cell}"`))],
  ['an empty first column', mapCells((cells) => ['', ...cells])],
  ['a repeated header', [HEADER, OMAR, HEADER, DANA].join('\n')],
  ['no header', [OMAR, DANA].join('\n')],
])('parses a roster with %s', (_variant, text) => {
  expect(parseRoster(text)).toEqual({ rows: EXPECTED_ROWS, ignoredHeadings: [] });
});

test('numbers rows by their position in the source', () => {
  const { rows } = parseRoster(['Staff', HEADER, OMAR, '', DANA].join('\n'));
  expect(rows.map(({ number }) => number)).toEqual([3, 5]);
});

test('joins first and last name columns', () => {
  const { rows } = parseRoster('Surname,First name,Work email\nIto,Dana,dana@acme.test');
  expect(rows).toMatchObject([{ name: 'Dana Ito' }]);
});

test('reports the headings of unused columns', () => {
  const text = 'Email,Team,Manager,Manager email\ndana@acme.test,Sales,Omar,omar@acme.test';
  expect(parseRoster(text).ignoredHeadings).toEqual(['Team', 'Manager']);
});

test('accepts MAX_IMPORT_ROWS rows', () => {
  expect(parseRoster(createCsv(MAX_IMPORT_ROWS)).rows).toHaveLength(MAX_IMPORT_ROWS);
});

test.each([
  ['Dana <dana@acme.test>,,,', { email: 'dana@acme.test' }],
  ['mailto:dana@acme.test,,,', { email: 'dana@acme.test' }],
  ['dana@acme.test,"Ito, Dana",,', { name: 'Ito, Dana' }],
  ['dana@acme.test,,,', { roles: ['employee'] }],
  ['dana@acme.test,,Administrator and Finance,', { roles: ['finance', 'admin'] }],
  ['dana@acme.test,,,#N/A', { managerEmail: null }],
])('parses the row %s', (line, expected) => {
  const row = parseSingleRow(line);
  expect(row).toMatchObject(expected);
  expect(row?.problem).toBeUndefined();
});

test.each([
  [',Dana Ito,employee,', 'rowEmailMissing'],
  ['dana@acme,Dana Ito,,', 'rowEmailMalformed'],
  ['"a@acme.test, b@acme.test",,,', 'rowEmailMalformed'],
  ['a@acme.test,b@acme.test', 'rowMisaligned'],
  ['dana@acme.test,Ito,Dana,employee,omar@acme.test', 'rowMisaligned'],
  [`dana@acme.test,${'x'.repeat(61)},,`, 'rowNameTooLong'],
  ['dana@acme.test,,owner,', 'rowRoleUnknown'],
  ['dana@acme.test,,,Omar Diaz', 'rowManagerMalformed'],
])('marks the row %s as %s', (line, reason) => {
  expect(parseSingleRow(line)?.problem?.reason).toBe(reason);
});

test.each([
  ['empty text', ' \n', 'rosterEmpty'],
  ['a header without rows', HEADER, 'rosterEmpty'],
  ['binary data', 'PK\u0003\u0004\0\0', 'rosterNotText'],
  ['text over 2 MB', 'x'.repeat(2 * 1024 ** 2 + 1), 'rosterTooLarge'],
  ['too many rows', createCsv(MAX_IMPORT_ROWS + 1), 'rosterTooLong'],
  ['a missing email column', 'Name,Team\nDana,Sales', 'rosterHeaderMissing'],
  ['two email columns', 'Work email,Home email\na@acme.test,a@home.test', 'rosterColumnTwice'],
  ['an unclosed quote', `${HEADER}\na@acme.test,"Ann,,\n${DANA}`, 'rosterQuoteOpen'],
])('rejects %s', (_input, text, reason) => {
  expect(() => parseRoster(text)).toThrow(reason);
});
