import { hashKey } from '@tanstack/react-query';
import {
  endAt,
  type Firestore,
  limit,
  orderBy,
  query,
  type Query,
  startAt,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';
import { useEffect, useState } from 'react';

import type { Instant } from '@/domain/days';
import type { Path } from '@/domain/paths';

import { useOnline } from '../hooks/use-online';
import { listenToDocument, listenToQuery } from './listen';
import { collectionAt, docAt, useFirestore } from './refs';
import { useListener } from './use-listener';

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
  /** True from an increase of the limit until its first snapshot. False while offline. */
  isLoadingMore: boolean;
  /** If true, call `loadMore` only on an explicit press, not on scrolling. */
  isAutoLoadPaused?: boolean;
  loadMore(): void;
}

export interface ResizablePage<Row> extends LivePage<Row> {
  loadUpTo(rowCount: number): void;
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

export function buildQuery<Row extends object>(
  firestore: Firestore,
  spec: ListSpec<Row>,
): Query<Row> {
  return query(
    collectionAt(firestore, spec.path),
    ...(spec.where ?? []).map((filter) => where(...filter)),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
    ...(spec.startAt === undefined ? [] : [startAt(spec.startAt)]),
    ...(spec.endAt === undefined ? [] : [endAt(spec.endAt)]),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
}

/** True while any of `queries` awaits its first result. False offline, where none can arrive. */
export function useIsLoading(...queries: Live<unknown>[]): boolean {
  return useOnline() && queries.some(({ data, error }) => data === undefined && !error);
}

/** Starts no listener if `id` is null. */
export function useLiveDocument<Document extends object>(
  path: Path<Document>,
  id: string | null,
  options?: LiveOptions,
): Live<Document | null> {
  const firestore = useFirestore();
  return useListener({ ...options, queryKey: [path, id] }, (listener) =>
    id === null ? undefined : listenToDocument(docAt(firestore, path, id), listener),
  );
}

/** Does not paginate, so `spec` must match few rows. Starts no listener if `spec` is null. */
export function useLiveList<Row extends object>(
  spec: ListSpec<Row> | null,
  options?: LiveOptions,
): Live<Row[]> {
  const firestore = useFirestore();
  return useListener({ ...options, queryKey: [spec?.path, spec] }, (listener) =>
    spec ? listenToQuery(buildQuery(firestore, spec), listener) : undefined,
  );
}

/**
 * Uses one listener whose limit grows, so a row that moves between pages is neither lost nor
 * duplicated. Each increase rereads the list, so the limit doubles: at most two reads per row.
 */
export function useLivePage<Row extends object>(
  spec: ListSpec<Row>,
  options?: LiveOptions,
): ResizablePage<Row> {
  const firestore = useFirestore();
  const isOnline = useOnline();
  const specKey = hashKey([spec]);
  const [requested, setRequested] = useState({ specKey, rowLimit: PAGE_SIZE });
  const rowLimit = requested.specKey === specKey ? requested.rowLimit : PAGE_SIZE;

  const { loadedRowLimit = PAGE_SIZE, ...live } = useListener<Row[]>(
    { ...options, queryKey: [spec.path, spec], rowLimit, savedRows: PAGE_SIZE },
    (listener) => listenToQuery(buildQuery(firestore, { ...spec, limit: rowLimit }), listener),
  );
  const hasMore = (live.data?.length ?? 0) >= rowLimit;

  function loadUpTo(rowCount: number): void {
    if (hasMore && rowCount > rowLimit) setRequested({ specKey, rowLimit: rowCount });
  }

  return {
    ...live,
    hasMore,
    isLoadingMore: isOnline && !live.error && loadedRowLimit < rowLimit,
    loadMore: () => loadUpTo(rowLimit * 2),
    loadUpTo,
  };
}

/**
 * Filters `page` on the device, and loads a second page if needed to fill the first. Pauses if fewer
 * than half of the rows pass `predicate`, because it could otherwise read the whole collection.
 */
export function useFilteredPage<Row>(
  page: ResizablePage<Row>,
  predicate: (row: Row) => boolean,
): ResizablePage<Row> {
  const { hasMore, isLoadingMore, loadMore } = page;
  const rows = page.data?.filter(predicate);
  const loadedCount = page.data?.length ?? 0;
  const matchCount = rows?.length ?? 0;
  const isAutoLoadPaused = hasMore && loadedCount > PAGE_SIZE && matchCount < loadedCount / 2;
  const needsMoreRows = hasMore && !isAutoLoadPaused && matchCount < PAGE_SIZE;

  useEffect(() => {
    if (needsMoreRows) loadMore();
  }, [needsMoreRows, loadMore]);

  const isLoading = rows?.length === 0 && (needsMoreRows || isLoadingMore);
  return { ...page, isAutoLoadPaused, data: isLoading ? undefined : rows };
}
