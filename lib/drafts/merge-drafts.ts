import type { StoredRequest } from '@/domain/requests/request';

import { createDraftDocument, type LocalDraft } from './local-draft';

/** Returns `local` as a request, or null if it is deleted. A submitted `server` takes precedence. */
export function applyLocalDraft<Server extends StoredRequest | null | undefined>(
  server: Server,
  local: LocalDraft | undefined,
): Server | StoredRequest | null {
  if (!local || local.sentBack || (server && server.status !== 'draft')) return server;
  return local.deleted ? null : createDraftDocument(local);
}

/** The server's rows and this device's drafts as one list, last updated first. */
export function mergeDrafts(
  rows: StoredRequest[],
  drafts: Record<string, LocalDraft>,
): StoredRequest[] {
  const listed = new Set(rows.map(({ id }) => id));
  const unlisted = Object.values(drafts).filter(({ id }) => !listed.has(id));
  return [
    ...rows.map((row) => applyLocalDraft(row, drafts[row.id])),
    ...unlisted.map((local) => applyLocalDraft(null, local)),
  ]
    .filter((row) => row !== null)
    .sort((left, right) => right.updatedAt - left.updatedAt);
}
