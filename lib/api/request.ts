import { useQueryClient } from '@tanstack/react-query';

import { idSchema } from '@/domain/ids';
import { paths } from '@/domain/paths';
import type { StoredRequest } from '@/domain/requests/request';

import { useMember } from '../stores/session';
import { type Live, useLiveDocument } from './live';

/** One request, shown from the newest copy in any list until its own listener answers. */
export function useRequest(requestId: string): Live<StoredRequest | null> {
  const path = paths.requests(useMember().orgId);
  const client = useQueryClient();
  // The id may come from a mistyped link.
  const id = idSchema.safeParse(requestId).data ?? null;
  const live = useLiveDocument(path, id);
  if (id === null) return { ...live, data: null };
  if (live.isCurrent) return live;

  const [newest] = client
    .getQueriesData<StoredRequest | StoredRequest[] | null>({ queryKey: [path] })
    .flatMap(([, copies]) => copies ?? [])
    .filter((copy) => copy.id === id)
    .sort((left, right) => right.revision - left.revision);
  return { ...live, data: newest };
}
