import type { StoredRequest } from '@/domain/requests/request';

import { createDraftDocument, type LocalDraft } from './local-draft';

/** A request as this device knows it. Once submitted, only the server's version counts. */
export function withLocal<Server extends StoredRequest | null | undefined>(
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
    ...rows.map((row) => withLocal(row, drafts[row.id])),
    ...unlisted.map((local) => withLocal(null, local)),
  ]
    .filter((row) => row !== null)
    .sort((left, right) => right.updatedAt - left.updatedAt);
}
