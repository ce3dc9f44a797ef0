import { dayOrNull, type Instant } from '@/domain/days';
import type { Attachment } from '@/domain/files/attachment';
import { parseAmount } from '@/domain/money';
import type { Draft, RequestForm } from '@/domain/requests/draft';

export interface Owner {
  uid: string;
  orgId: string;
}

/** A file that was added on this device. Its bytes are kept here until it is `uploaded`. */
export interface DraftFile extends Pick<Attachment, 'id' | 'fileName' | 'mimeType'> {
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

/** The document that a push writes over `baseRevision`. */
export function draftOf(local: LocalDraft, baseRevision: number = local.baseRevision): Draft {
  const { id, orgId, currency, createdAt, updatedAt } = local;
  const { amount: amountText, ...form } = local.form;
  const amount = parseAmount(amountText, currency, local.locale);
  return {
    ...form,
    id,
    orgId,
    submitterId: local.uid,
    status: 'draft',
    currency,
    amountText,
    amountMinor: amount.ok ? amount.amountMinor : null,
    expenseDate: dayOrNull(form.expenseDate),
    neededBy: dayOrNull(form.neededBy),
    advanceId: null,
    merchant: null,
    originalAmountMinor: null,
    originalAmountText: '',
    originalCurrency: null,
    taxMinor: null,
    taxText: '',
    revision: baseRevision + 1,
    createdAt,
    updatedAt,
  };
}
