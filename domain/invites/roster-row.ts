import { emailSchema } from '../accounts/credentials';
import { inRoleOrder, type Role, ROLES } from '../organization/member';
import { type Problem, type Reason, Refusal, refuse } from '../problems';
import { searchWords } from '../text';
import { inviteeSchema } from './invitee';
import type { Column } from './roster-columns';

/** One imported row. If `problem` is set, only the fields parsed before it have values. */
export interface RosterRow {
  /** The 1-based row number in the source, counting titles, the header and empty rows. */
  number: number;
  email: string;
  name: string;
  roles: Role[];
  managerEmail: string | null;
  problem?: Problem;
}

const ROLE_BY_WORD = new Map<string, Role>([
  ...ROLES.map((role): [string, Role] => [role, role]),
  ['manager', 'approver'],
  ['administrator', 'admin'],
]);

const EMPTY_CELL_PATTERN = /^(\p{Pd}+|#?n\/a|none|null)$/iu;

export function parseRow(cells: string[], columns: (Column | null)[], number: number): RosterRow {
  const getCell = (column: Column): string =>
    cells[columns.indexOf(column)]?.replace(EMPTY_CELL_PATTERN, '') ?? '';
  const name = getCell('name') || `${getCell('firstName')} ${getCell('lastName')}`.trim();
  const row: RosterRow = { number, email: '', name, roles: [], managerEmail: null };
  try {
    row.email = parseEmailCell(getCell('email'), 'rowEmailMalformed') ?? refuse('rowEmailMissing');
    if (extractEmail(name) === row.email) row.name = '';
    if (row.name.includes('@') || cells.slice(columns.length).some(Boolean))
      refuse('rowMisaligned');
    if (!inviteeSchema.shape.name.safeParse(row.name).success) refuse('rowNameTooLong');
    row.roles = parseRoles(getCell('roles'));
    row.managerEmail = parseEmailCell(getCell('managerEmail'), 'rowManagerMalformed');
    return row;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ...row, problem: error.problems[0] };
  }
}

/** Also accepts `Dana <dana@example.com>` or `mailto:dana@example.com`. */
export function extractEmail(text: string): string | undefined {
  const bare = /^[^<@]*<([^<>]*)>$/.exec(text)?.[1] ?? text;
  return emailSchema.safeParse(bare.replace(/^mailto:/i, '')).data;
}

function parseEmailCell(text: string, errorReason: Reason): string | null {
  return text === '' ? null : (extractEmail(text) ?? refuse(errorReason, { values: { text } }));
}

function parseRoles(text: string): Role[] {
  const roles = searchWords(text)
    .filter((word) => word !== 'and')
    .map((word) => ROLE_BY_WORD.get(word) ?? refuse('rowRoleUnknown', { values: { text } }));
  return roles.length > 0 ? inRoleOrder(roles) : ['employee'];
}
