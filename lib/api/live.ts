import { hashKey, type QueryKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  endAt,
  type Firestore,
  limit,
  orderBy,
  query,
  type Query,
  startAt,
  type Unsubscribe,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/services';
import type { Instant } from '@/domain/days';
import type { Path } from '@/domain/paths';

import { type Listener, listenToDocument, listenToQuery } from './listen';
import { collectionAt, docAt } from './refs';

export const PAGE_SIZE = 20;

export interface Live<Data> {
  /** Undefined until the server, or the copy saved on this device, has answered. */
  data: Data | undefined;
  error: Error | null;
  /** Whether the listener is in step with the server. */
  isCurrent: boolean;
  /** When `data` was last known to be the server's. */
  updatedAt: Instant | null;
  retry(): void;
}

export interface LivePage<Row> extends Live<Row[]> {
  hasMore: boolean;
  loadMore(): void;
}

/** A query as plain data, which makes it its own cache key. */
export interface ListSpec<Row> {
  path: Path<Row>;
  /** Compare an instant with a `Date`. */
  where?: [field: keyof Row & string, WhereFilterOp, unknown][];
  orderBy?: [field: keyof Row & string, 'asc' | 'desc'];
  /** Inclusive bounds on the `orderBy` field. Unlike range filters, cursors allow index merging. */
  startAt?: unknown;
  endAt?: unknown;
  limit?: number;
}

interface LiveOptions {
  /** Keeps a copy on the device, to start from and to show offline. */
  saved?: boolean;
}

export function buildQuery<Row extends object>(firestore: Firestore, spec: ListSpec<Row>): Query<Row> {
  return query(
    collectionAt(firestore, spec.path),
    ...(spec.where ?? []).map((filter) => where(...filter)),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
    ...(spec.startAt === undefined ? [] : [startAt(spec.startAt)]),
    ...(spec.endAt === undefined ? [] : [endAt(spec.endAt)]),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
}

/** With a null `id` it listens to nothing. */
export function useLiveDocument<Document extends object>(
  path: Path<Document>,
  id: string | null,
  options?: LiveOptions,
): Live<Document | null> {
  const { firestore } = useServices();
  return useListener({ ...options, queryKey: [path, id] }, (listener) =>
    id === null ? undefined : listenToDocument(docAt(firestore, path, id), listener),
  );
}

/** For a list that is short by nature. With a null `spec` it listens to nothing. */
export function useLiveList<Row extends object>(
  spec: ListSpec<Row> | null,
  options?: LiveOptions,
): Live<Row[]> {
  const { firestore } = useServices();
  return useListener({ ...options, queryKey: [spec?.path, spec] }, (listener) =>
    spec ? listenToQuery(buildQuery(firestore, spec), listener) : undefined,
  );
}

/**
 * One listener whose limit grows, so that a row moving between pages is never lost or shown twice.
 * Each growth reads the list again, so the limit doubles: that costs at most two reads a row.
 */
export function useLivePage<Row extends object>(
  spec: ListSpec<Row>,
  options?: LiveOptions,
): LivePage<Row> {
  const { firestore } = useServices();
  const list = hashKey([spec]);
  const [grown, setGrown] = useState({ list, size: PAGE_SIZE });
  const size = grown.list === list ? grown.size : PAGE_SIZE;

  const live = useListener<Row[]>({ ...options, queryKey: [spec.path, spec], size }, (listener) =>
    listenToQuery(buildQuery(firestore, { ...spec, limit: size }), listener),
  );
  const hasMore = (live.data?.length ?? 0) >= size;
  const loadMore = (): void => {
    if (hasMore) setGrown({ list, size: size * 2 });
  };
  return { ...live, hasMore, loadMore };
}

/** Feeds React Query's cache from a listener for as long as the component is mounted. */
function useListener<Data>(
  { queryKey, size, saved = false }: LiveOptions & { queryKey: QueryKey; size?: number },
  listen: (listener: Listener<Data>) => Unsubscribe | undefined,
): Live<Data> {
  const client = useQueryClient();
  const { data, dataUpdatedAt } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    ...(saved && { gcTime: Infinity, meta: { saved, savedRows: size && PAGE_SIZE } }),
  });

  const [attempt, setAttempt] = useState(0);
  const run = hashKey([queryKey, attempt]);
  const [health, setHealth] = useState<{ run: string; isCurrent: boolean; error?: Error }>();

  const start = useEffectEvent(() => {
    let isCurrent = false;
    const report = (current: boolean, error?: Error): void => {
      if (current !== isCurrent || error) setHealth({ run, isCurrent: current, error });
      isCurrent = current;
    };
    return listen({
      onData: (next) => {
        client.setQueryData(queryKey, next);
        report(true);
      },
      onBehind: () => {
        // It was current until this moment, however long ago its last change was.
        if (isCurrent) client.setQueryData<Data>(queryKey, (last) => last);
        report(false);
      },
      onError: (error) => report(false, error),
    });
  });
  useEffect(() => start(), [run, size]);

  const { isCurrent = false, error = null } = health?.run === run ? health : {};
  return {
    data,
    error,
    isCurrent,
    updatedAt: dataUpdatedAt || null,
    retry: () => setAttempt(attempt + 1),
  };
}
