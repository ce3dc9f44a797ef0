import type { Transaction } from 'firebase-admin/firestore';

import type { Attachment, FileAddress } from '@/domain/files/attachment';
import type { Member } from '@/domain/organization/member';
import { type Path, paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import { mayRead, owns } from '@/domain/requests/permissions';
import type { StoredRequest } from '@/domain/requests/request';

import { runOptimisticTransaction } from '../requests/commit';
import { doc, read } from '../store';

export interface FileRecord extends Attachment {
  /** Names the chunks that hold the bytes. */
  uploadId: string;
  /** Of the bytes as they arrived, by which a repeated upload is known. */
  sentSha256: string;
}

interface Ledger {
  changes: number;
  /** These stay taken, so that a slow upload cannot bring a removed file back. */
  removedIds: string[];
}

export const recordsOf = ({ orgId, requestId }: FileAddress): Path<FileRecord> =>
  `${paths.attachments(orgId, requestId)}`;

const ledgerOf = ({ orgId, requestId }: FileAddress): Path<Ledger> =>
  `${paths.requests(orgId)}/${requestId}/fileLedger`;

async function requireReadableRequest(
  member: Member,
  address: FileAddress,
  tx?: Transaction,
): Promise<StoredRequest> {
  const request = await read(doc(paths.requests(address.orgId), address.requestId), tx);
  return request && mayRead(member, request) ? request : refuse('notFound');
}

export async function ownRequest(
  member: Member,
  address: FileAddress,
  tx?: Transaction,
): Promise<StoredRequest> {
  const request = await requireReadableRequest(member, address, tx);
  return owns(member, request) ? request : refuse('notAllowed');
}

/** Mirrors the security rule: the submitter reads any file, and other readers only sealed ones. */
export async function requireReadableFile(
  member: Member,
  address: FileAddress,
): Promise<FileRecord> {
  const [request, record] = await Promise.all([
    requireReadableRequest(member, address),
    read(doc(recordsOf(address), address.attachmentId)),
  ]);
  return record && (record.sealed || owns(member, request)) ? record : refuse('fileNotFound');
}

interface FileChange {
  tx: Transaction;
  request: StoredRequest;
  removedIds: Set<string>;
}

/**
 * Serializes a submitter's changes to a request's files. Reading the request in the transaction
 * blocks a concurrent submit or delete. The ledger's `lastUpdateTime` precondition detects other
 * file changes, so `applyChange` can read the records without locking them.
 */
export function changeFiles(
  member: Member,
  address: FileAddress,
  applyChange: (change: FileChange) => Promise<void>,
): Promise<void> {
  const ref = doc(ledgerOf(address), address.requestId);
  return runOptimisticTransaction(async (tx) => {
    const [request, before] = await Promise.all([ownRequest(member, address, tx), ref.get()]);
    const removedIds = new Set(before.data()?.removedIds);
    await applyChange({ tx, request, removedIds });

    const ledger = { changes: (before.data()?.changes ?? 0) + 1, removedIds: [...removedIds] };
    if (before.updateTime) tx.update(ref, ledger, { lastUpdateTime: before.updateTime });
    else tx.create(ref, ledger);
  });
}
