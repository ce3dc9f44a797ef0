import { paths } from '@/domain/paths';
import type { Payout } from '@/domain/requests/payout';
import type { SubmittedRequest } from '@/domain/requests/request';

import { type Live, useLiveDocument } from './live';

export function usePayout({ orgId, id }: SubmittedRequest): Live<Payout | null> {
  return useLiveDocument(paths.payouts(orgId), id);
}
