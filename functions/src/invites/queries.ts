import type { Query, Transaction } from 'firebase-admin/firestore';

import { MAX_IN_VALUES, splitIntoBatches } from '@/domain/batches';
import type { Invite } from '@/domain/invites/invite';
import { paths } from '@/domain/paths';

import { collection, find } from '../store';

export function queryInvites(orgId: string | null): Query<Invite> {
  return collection(paths.invites()).where('orgId', '==', orgId);
}

/**
 * Returns the documents of `query` whose `email` is in `emails`. Uses one range query if that reads
 * at most two documents per address, and otherwise one `in` query per `MAX_IN_VALUES` addresses.
 */
export async function findByEmails<Document extends { email: string | null }>(
  query: Query<Document>,
  emails: string[],
  tx: Transaction,
): Promise<Document[]> {
  const emailSet = new Set(emails);
  if (emailSet.size === 0) return [];

  const sortedEmails = [...emailSet].sort();
  const range = query
    .where('email', '>=', sortedEmails[0])
    .where('email', '<=', sortedEmails.at(-1));
  const { count } = (await tx.get(range.count())).data();
  if (count <= 2 * emailSet.size) {
    return (await find(range, tx)).filter(({ email }) => email !== null && emailSet.has(email));
  }

  const documents: Document[] = [];
  for (const batch of splitIntoBatches(sortedEmails, MAX_IN_VALUES)) {
    documents.push(...(await find(query.where('email', 'in', batch), tx)));
  }
  return documents;
}
