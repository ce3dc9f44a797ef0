import { type Firestore, getDocs } from 'firebase/firestore';

import { findCategory } from '@/domain/organization/organization';
import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';
import { getMerchantKey } from '@/domain/requests/suggestions';

import { buildQuery } from '../api/live';
import { useSession } from '../stores/session';
import type { Owner } from './local-draft';

/** Returns the category of the owner's latest submission for `merchant`, unless it is archived. */
export async function fetchLastCategory(
  firestore: Firestore,
  { uid, orgId }: Owner,
  merchant: string,
): Promise<string | null> {
  const query = buildQuery(firestore, {
    path: paths.requests<SubmittedRequest>(orgId),
    where: [
      ['submitterId', '==', uid],
      ['merchant', '==', getMerchantKey(merchant)],
    ],
    orderBy: ['submittedAt', 'desc'],
    limit: 1,
  });
  const latest = (await getDocs(query)).docs[0]?.data();
  const { organization } = useSession.getState();
  const category = latest && organization && findCategory(organization, latest.category);
  return category && !category.archived ? category.id : null;
}
