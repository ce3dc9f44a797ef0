import type { LivePage } from '@/lib/api/live';

/** Wraps rows that are already in memory, so that `LiveList` can virtualize them. */
export function createStaticPage<Row>(rows: Row[]): LivePage<Row> {
  return {
    data: rows,
    error: null,
    isCurrent: true,
    updatedAt: null,
    hasMore: false,
    isLoadingMore: false,
    retry: () => undefined,
    loadMore: () => undefined,
  };
}
