import { FieldPath, type Transaction } from 'firebase-admin/firestore';

import type { Dossier } from '@/domain/audit';
import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';
import { sumShards, type Totals } from '@/domain/totals';

import { collection, db, doc, find, read } from '../store';

const PAGE_SIZE = 100;

/** Reads an organization as it is at this moment, without locks, while people go on working. */
export async function asOfNow<Result>(
  orgId: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const { exists, readTime } = await doc(paths.organizations(), orgId).get();
  if (!exists) throw new Error(`There is no organization with the id ${orgId}.`);
  return db.runTransaction(work, { readOnly: true, readTime });
}

export async function storedTotals(orgId: string, tx: Transaction): Promise<Totals> {
  return sumShards(await find(collection(paths.totals(orgId)), tx));
}

export async function* dossierPages(orgId: string, tx: Transaction): AsyncGenerator<Dossier[]> {
  const pages = collection(paths.requests(orgId)).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  let { docs } = await tx.get(pages);
  while (docs.length > 0) {
    const submitted = docs.map((each) => each.data()).filter((each) => each.status !== 'draft');
    yield await Promise.all(submitted.map((request) => dossierOf(orgId, request, tx)));
    docs = docs.length < PAGE_SIZE ? [] : (await tx.get(pages.startAfter(docs.at(-1)))).docs;
  }
}

async function dossierOf(
  orgId: string,
  request: SubmittedRequest,
  tx: Transaction,
): Promise<Dossier> {
  const [events, attachments, payout] = await Promise.all([
    find(collection(paths.logEvents(orgId, request.id)).orderBy('sequence'), tx),
    find(collection(paths.attachments(orgId, request.id)), tx),
    read(doc(paths.payouts(orgId), request.id), tx),
  ]);
  return { request, events, attachments, payout };
}
