import { create } from 'zustand';

import type { Problem } from '@/domain/problems';

import type { LocalDraft, Owner } from '../drafts/local-draft';

export type Upload = { progress: number } | { problem: Problem };

interface Entries {
  drafts: LocalDraft;
  /** Whether a draft's last write to the device succeeded. */
  written: boolean;
  /** Why a draft's last sync failed. */
  syncProblems: Problem;
  /** By file id. A file that is waiting its turn has none. */
  uploads: Upload;
}

type Tables = { [Table in keyof Entries]: Record<string, Entries[Table]> };

export interface DraftsState extends Tables {
  /** Whose drafts these are. Null until they have been read from the device. */
  owner: Owner | null;
}

export const useDrafts = create<DraftsState>(() => ({
  owner: null,
  drafts: {},
  written: {},
  syncProblems: {},
  uploads: {},
}));

export function heldDraft(id: string): LocalDraft | undefined {
  return useDrafts.getState().drafts[id];
}

/** Sets one entry of a table, or with no `value` removes it. */
export function setEntry<Table extends keyof Entries>(
  table: Table,
  id: string,
  value?: Entries[Table],
): void {
  const tables: Tables = useDrafts.getState();
  const { [id]: before, ...others } = tables[table];
  if (value === before) return;
  useDrafts.setState({ [table]: value === undefined ? others : { ...others, [id]: value } });
}
