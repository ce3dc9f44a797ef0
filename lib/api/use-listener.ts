import { hashKey, type QueryKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from 'firebase/firestore';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Listener } from './listen';
import type { Live } from './live';

interface ListenerOptions {
  queryKey: QueryKey;
  saved?: boolean;
  /** The maximum number of rows to persist if `saved` is true. */
  savedRows?: number;
  /** A change restarts the listener, and keeps the cached data. */
  rowLimit?: number;
}

interface ListenerStatus {
  /** Identifies the query and retry attempt that the status belongs to. */
  attemptKey: string;
  isCurrent: boolean;
  error?: Error;
  /** The `rowLimit` of the last snapshot from the server. */
  loadedRowLimit?: number;
}

/** Writes a listener's snapshots to React Query's cache while the component is mounted. */
export function useListener<Data>(
  { queryKey, saved = false, savedRows, rowLimit }: ListenerOptions,
  subscribe: (listener: Listener<Data>) => Unsubscribe | undefined,
): Live<Data> & Pick<ListenerStatus, 'loadedRowLimit'> {
  const client = useQueryClient();
  const { data, dataUpdatedAt } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    ...(saved && { gcTime: Infinity, meta: { saved, savedRows } }),
  });

  const [attempt, setAttempt] = useState(0);
  const attemptKey = hashKey([queryKey, attempt]);
  const [status, setStatus] = useState<ListenerStatus>();

  function updateStatus(update: Omit<ListenerStatus, 'attemptKey'>): void {
    setStatus((previous) => ({
      attemptKey,
      loadedRowLimit: previous?.attemptKey === attemptKey ? previous.loadedRowLimit : undefined,
      ...update,
    }));
  }

  const startListener = useEffectEvent(() => {
    let isCurrent = false;
    return subscribe({
      onData: (nextData) => {
        client.setQueryData(queryKey, nextData);
        if (!isCurrent) updateStatus({ isCurrent: true, loadedRowLimit: rowLimit });
        isCurrent = true;
      },
      onBehind: () => {
        if (!isCurrent) return;
        isCurrent = false;
        // Sets `dataUpdatedAt` to now, since the data was current until this moment.
        client.setQueryData<Data>(queryKey, (cachedData) => cachedData);
        updateStatus({ isCurrent: false });
      },
      onError: (error) => updateStatus({ isCurrent: false, error }),
    });
  });
  useEffect(() => startListener(), [attemptKey, rowLimit]);

  const currentStatus = status?.attemptKey === attemptKey ? status : undefined;
  return {
    data,
    error: currentStatus?.error ?? null,
    isCurrent: currentStatus?.isCurrent ?? false,
    loadedRowLimit: currentStatus?.loadedRowLimit,
    updatedAt: dataUpdatedAt || null,
    retry: () => setAttempt(attempt + 1),
  };
}
