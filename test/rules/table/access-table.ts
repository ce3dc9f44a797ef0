import { type CommandName, commands } from '@/domain/commands';
import { unique } from '@/domain/ids';

import { ACCOUNT_ROWS } from './accounts';
import { ACTIVITY_ROWS } from './activity';
import { FILE_ROWS } from './files';
import { INVITE_ROWS } from './invites';
import { ORGANIZATION_ROWS } from './organization';
import { PAYOUT_ROWS } from './payouts';
import { REQUEST_ROWS } from './requests';
import type { CommandRow } from './row';

const SECTIONS = [
  ACCOUNT_ROWS,
  ACTIVITY_ROWS,
  FILE_ROWS,
  INVITE_ROWS,
  ORGANIZATION_ROWS,
  PAYOUT_ROWS,
  REQUEST_ROWS,
];

export const COLLECTION_ROWS = SECTIONS.flatMap(({ collections }) => collections);
export const COMMAND_NAMES = Object.keys(commands) as CommandName[];

export function listCollectionsWithoutRow(collectionIds: string[]): string[] {
  return unique(collectionIds).filter(
    (id) => !COLLECTION_ROWS.some(({ collectionId }) => collectionId === id),
  );
}

export function getCommandRow(name: CommandName): CommandRow {
  const row = SECTIONS.map((section) => section.commands[name]).find(Boolean);
  if (!row) throw new Error(`Command "${name}" has no row in test/rules/table/`);
  return row;
}
