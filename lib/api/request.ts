import { useQueryClient } from '@tanstack/react-query';

import { idSchema } from '@/domain/ids';
import { paths } from '@/domain/paths';
import type { StoredRequest } from '@/domain/requests/request';

import { useMember } from '../stores/session';
import { type Live, useLiveDocument } from './live';

/** Returns the newest cached copy from any list while the request's own listener is not current. */
export function useRequest(requestId: string): Live<StoredRequest | null> {
  const path = paths.requests(useMember().orgId);
  const client = useQueryClient();
  // `requestId` comes from a link, so it may be malformed.
  const id = idSchema.safeParse(requestId).data ?? null;
  const live = useLiveDocument(path, id);
  if (id === null) return { ...live, data: null };
  if (live.isCurrent) return live;

  const cachedCopies = client
    .getQueriesData<StoredRequest | StoredRequest[] | null>({ queryKey: [path] })
    .flatMap(([, data]) => data ?? [])
    .filter((request) => request.id === id);
  // Reading the cache is not reactive, so `live.data` may be newer than all `cachedCopies`.
  const copies = live.data ? [live.data, ...cachedCopies] : cachedCopies;
  return { ...live, data: findNewestCopy(copies) };
}

function findNewestCopy(copies: StoredRequest[]): StoredRequest | undefined {
  return [...copies]
    .sort((left, right) => right.revision - left.revision || right.updatedAt - left.updatedAt)
    .at(0);
}
