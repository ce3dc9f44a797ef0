import { createForm, parseForm } from '@/domain/requests/draft';
import { fieldsSchema } from '@/domain/requests/fields';
import type { StoredRequest } from '@/domain/requests/request';

import { createDraftDocument, isUnsynced, type LocalDraft, waitingFiles } from './local-draft';

export type SyncStep =
  /** The server needs no new fields. */
  | 'keep'
  | 'push'
  | 'pull'
  /** The server's version stands, and this device's becomes a draft of its own. */
  | 'keepBoth'
  /** Delete it from the server. */
  | 'delete'
  /** Forget this device's version. */
  | 'drop';

export function decideSync(local: LocalDraft, server: StoredRequest | null): SyncStep {
  if (buildsOn(local, server)) {
    if (local.deleted) return 'delete';
    return local.edited && !local.sentBack ? 'push' : 'keep';
  }
  // A delete never takes work with it that the person has not seen.
  if (local.deleted) return 'drop';
  if (server ? hasLocalChanges(local, server) : isUnsynced(local)) return 'keepBoth';
  return server?.status === 'draft' ? 'pull' : 'drop';
}

function buildsOn(local: LocalDraft, server: StoredRequest | null): boolean {
  if ((server?.revision ?? 0) === local.baseRevision) return true;
  return server?.status === 'draft' && local.pushes.includes(server.updatedAt);
}

function hasLocalChanges(local: LocalDraft, server: StoredRequest): boolean {
  if (waitingFiles(local).some(({ id }) => !server.attachmentIds.includes(id))) return true;
  return local.edited && serializeContent(createDraftDocument(local)) !== serializeContent(server);
}

/** Serializes the user-entered fields, normalized as on submission, for equality checks. */
function serializeContent(request: StoredRequest): string {
  const locale = 'en-US';
  const form = createForm(request, locale);
  const { amountMinor, ...fields } = parseForm(form, request.currency, locale);
  return JSON.stringify([
    fieldsSchema.parse({ ...fields, amountMinor: amountMinor ?? 0 }),
    form.amount,
  ]);
}
