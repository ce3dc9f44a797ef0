import { parse } from 'papaparse';

import { refuse } from '../problems';
import { oneLine } from '../text';
import { MAX_IMPORT_ROWS } from './invitee';
import { DEFAULT_COLUMNS, mapColumns, scoreHeader } from './roster-columns';
import { extractEmail, parseRow, type RosterRow } from './roster-row';

const MAX_MEGABYTES = 2;
const DELIMITERS = ['\t', ',', ';', '|'];
/** The number of non-empty lines searched for a header, which may follow titles and notes. */
const HEADER_SEARCH_LIMIT = 20;

export interface Roster {
  rows: RosterRow[];
  ignoredHeadings: string[];
}

interface Line {
  number: number;
  cells: string[];
  hasQuoteError: boolean;
}

export function checkRosterSize(sizeBytes: number): void {
  if (sizeBytes > MAX_MEGABYTES * 1024 ** 2) {
    refuse('rosterTooLarge', { values: { max: MAX_MEGABYTES } });
  }
}

/** Parses CSV or pasted spreadsheet rows. Throws a `Refusal` if `text` as a whole is invalid. */
export function parseRoster(text: string): Roster {
  checkRosterSize(text.length);
  if (/[\0\uFFFD]/.test(text)) refuse('rosterNotText');

  const lines = parseWithDetectedDelimiter(text);
  const header = findHeader(lines);
  const columns = header ? mapColumns(header.cells) : DEFAULT_COLUMNS;
  const body = header ? listBodyLines(header, lines) : lines;

  const malformedLine = body.find(({ hasQuoteError }) => hasQuoteError);
  if (malformedLine) refuse('rosterQuoteOpen', { values: { row: malformedLine.number } });
  if (body.length === 0) refuse('rosterEmpty');
  if (body.length > MAX_IMPORT_ROWS) {
    refuse('rosterTooLong', { values: { rows: body.length, max: MAX_IMPORT_ROWS } });
  }
  return {
    rows: body.map(({ cells, number }) => parseRow(cells, columns, number)),
    ignoredHeadings: header?.cells.filter((heading, index) => heading && !columns[index]) ?? [],
  };
}

/** Selects the delimiter that yields the best header, or else the most emails in column one. */
function parseWithDetectedDelimiter(text: string): Line[] {
  const candidates = DELIMITERS.map((delimiter) => parseLines(text, delimiter));
  if (candidates.some((lines) => lines.length === 0)) refuse('rosterEmpty');
  return (
    findHighestScoring(candidates, (lines) => scoreHeader(findHeader(lines)?.cells ?? [])) ??
    findHighestScoring(candidates, countLeadingEmails) ??
    refuse('rosterHeaderMissing')
  );
}

/** Returns the non-empty lines of `text`. */
function parseLines(text: string, delimiter: string): Line[] {
  const { data, errors } = parse<string[]>(text.normalize().replace(/\r\n?/g, '\n'), {
    delimiter,
    transform: oneLine,
  });
  const errorIndexes = new Set(errors.map(({ row }) => row));
  return data
    .map((cells, index) => ({ number: index + 1, cells, hasQuoteError: errorIndexes.has(index) }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** On a tie the later line wins, because a title such as "E-mail list" also scores as a header. */
function findHeader(lines: Line[]): Line | undefined {
  const candidates = lines.slice(0, HEADER_SEARCH_LIMIT).reverse();
  const header = findHighestScoring(candidates, ({ cells }) => scoreHeader(cells));
  return header && lines.find((line) => hasSameCells(line, header));
}

/** Omits copies of `header`, which a paginated export repeats. */
function listBodyLines(header: Line, lines: Line[]): Line[] {
  return lines.filter((line) => line.number > header.number && !hasSameCells(line, header));
}

function hasSameCells(left: Line, right: Line): boolean {
  return left.cells.join() === right.cells.join();
}

function countLeadingEmails(lines: Line[]): number {
  return lines.slice(0, MAX_IMPORT_ROWS).filter(({ cells }) => extractEmail(cells[0] ?? '')).length;
}

/** Returns the first item with the highest score, or undefined if every score is 0. */
function findHighestScoring<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  const highestScore = Math.max(...scores);
  return highestScore > 0 ? items[scores.indexOf(highestScore)] : undefined;
}
