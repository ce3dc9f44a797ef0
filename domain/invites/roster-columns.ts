import { refuse } from '../problems';
import { fold } from '../text';

const MAX_HEADING_LENGTH = 60;
const MANAGER_PATTERN = '(manager|supervisor|reportsto|reportingto)';

/** Matched in order, against a heading's letters in lower case. */
const HEADING_PATTERNS = [
  ['managerEmail', new RegExp(`${MANAGER_PATTERN}.*mail|mail.*${MANAGER_PATTERN}`)],
  ['manager', new RegExp(`^(line|direct|reporting)?${MANAGER_PATTERN}s?$`)],
  ['email', /email|^mail(address)?$/],
  ['firstName', /^((first|given)name|forename)$/],
  ['lastName', /^((last|family)name|surname)$/],
  ['name', /^(full|display|employee|member|staff)?names?$/],
  ['roles', /^(user|app|pocketback)?roles?$/],
] as const;

export type Column = (typeof HEADING_PATTERNS)[number][0];

/** The column order assumed when there is no header. */
export const DEFAULT_COLUMNS: Column[] = ['email', 'name', 'roles', 'managerEmail'];

function matchColumn(heading: string): Column | null {
  const letters = fold(heading.slice(0, MAX_HEADING_LENGTH)).replace(/[^a-z]/g, '');
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? null;
}

/** Returns the number of recognized headings in `cells`, or 0 if they cannot be a header. */
export function scoreHeader(cells: string[]): number {
  if (cells.some((cell) => cell.includes('@'))) return 0;
  const columns = cells.map(matchColumn);
  return columns.includes('email') ? columns.filter(Boolean).length : 0;
}

/** Returns the column for each heading in `header`, or null for an ignored one. */
export function mapColumns(header: string[]): (Column | null)[] {
  const columns = header.map(matchColumn);
  columns.forEach((column, index) => {
    const firstIndex = columns.indexOf(column);
    if (column && firstIndex < index) {
      refuse('rosterColumnTwice', {
        values: { first: header[firstIndex] ?? '', second: header[index] ?? '' },
      });
    }
  });
  // If a `managerEmail` column exists, a "Manager" column holds names and is ignored.
  const managerColumn = columns.includes('managerEmail') ? null : 'managerEmail';
  return columns.map((column) => (column === 'manager' ? managerColumn : column));
}
