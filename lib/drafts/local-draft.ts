import type { Instant } from '@/domain/days';
import type { Attachment } from '@/domain/files/attachment';
import { type Draft, parseForm, type RequestForm } from '@/domain/requests/draft';
import type { Receipt, SuggestedValues, SuggestionInput } from '@/domain/requests/suggestions';

export interface Owner {
  uid: string;
  orgId: string;
}

/** A file that was added on this device. Its bytes are kept here at least until it is `uploaded`. */
export interface DraftFile extends Pick<Attachment, 'id' | 'fileName' | 'mimeType'>, Receipt {
  uploaded: boolean;
  /** The storage path that has its bytes instead, when it is taken over from another request. */
  copyOf?: string;
}

/** What became of a request elsewhere while this device still had work on it. */
export type Overtaken = 'edited' | 'submitted' | 'deleted';

/** This device's version of a request that is being written. */
export interface LocalDraft extends Owner {
  id: string;
  currency: string;
  form: RequestForm;
  /** The locale in which `form.amount` was typed. */
  locale: string;
  /** The initial value of each field that a receipt may still fill. An edit removes its field. */
  untouchedDefaults: SuggestedValues;
  files: DraftFile[];
  /** Files that the server has yet to be told to remove. */
  removedIds: string[];
  createdAt: Instant;
  /** Rises with each edit. */
  updatedAt: Instant;
  /** The server's revision that `form` builds on, or 0 before there is one. */
  baseRevision: number;
  /** Whether `form` has changed since that revision. */
  edited: boolean;
  /** The `updatedAt` of each unanswered push, so that one which did arrive is known as our own. */
  pushes: Instant[];
  /** Edits to a request in `changes_requested`. They reach the server only with the resubmit. */
  sentBack: boolean;
  deleted: boolean;
  /** The id that it moves to if it is overtaken. Chosen early, so that it can only move once. */
  spareId: string;
  movedBecause?: Overtaken;
}

export function waitingFiles({ files }: LocalDraft): DraftFile[] {
  return files.filter(({ uploaded }) => !uploaded);
}

export function isUnsynced(local: LocalDraft): boolean {
  return local.edited || local.deleted || waitingFiles(local).length > 0;
}

/** Returns the attached files that have no reading yet. Only a reimbursement's files are read. */
export function listUnreadFiles({ form, files, deleted }: LocalDraft): DraftFile[] {
  if (deleted || form.type !== 'reimbursement') return [];
  return files.filter(({ id, reading }) => !reading && form.attachmentIds.includes(id));
}

export function createSuggestionInput(local: LocalDraft): SuggestionInput {
  const { form, untouchedDefaults, files, currency, locale } = local;
  const receipts = form.attachmentIds.map((fileId) => files.find(({ id }) => id === fileId) ?? {});
  return { form, untouchedDefaults, receipts, currency, locale };
}

/** Returns the Firestore document that replaces `baseRevision`. */
export function createDraftDocument(
  local: LocalDraft,
  baseRevision: number = local.baseRevision,
): Draft {
  const { id, orgId, currency, form, createdAt, updatedAt } = local;
  return {
    ...parseForm(form, currency, local.locale),
    id,
    orgId,
    submitterId: local.uid,
    status: 'draft',
    currency,
    amountText: form.amount,
    originalAmountText: form.originalAmount,
    taxText: form.tax,
    revision: baseRevision + 1,
    createdAt,
    updatedAt,
  };
}
