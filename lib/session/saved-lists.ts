import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';

import { clearDownloads } from '../media/downloads';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { saved?: boolean; savedRows?: number };
  }
}

// Raise it when a document changes shape. The lists are only copies, so old ones are dropped.
const VERSION = 1;

/** A paged list keeps only its first page, which holds the whole well inside Android's 6 MB. */
function serialize({ clientState, ...saved }: PersistedClient): string {
  const queries = clientState.queries.map(({ state, ...query }) => {
    const data = Array.isArray(state.data)
      ? state.data.slice(0, query.meta?.savedRows)
      : state.data;
    return { ...query, state: { ...state, data } };
  });
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'lists', serialize });

/** Restores this person's saved lists and keeps saving them, until the result is called. */
export function keepListsSaved(queryClient: QueryClient, uid: string): () => void {
  const [stop] = persistQueryClient({
    queryClient,
    persister,
    buster: `${VERSION} ${uid}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.saved && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  return stop;
}

/** Removes what was fetched from the organization. A person's own unsynced work stays. */
export async function forgetFetched(queryClient: QueryClient): Promise<void> {
  queryClient.clear();
  // Through the persister's own queue, so that a save already waiting there cannot undo it.
  const nothing = { buster: '', timestamp: 0, clientState: { queries: [], mutations: [] } };
  await Promise.all([persister.removeClient(), persister.persistClient(nothing), clearDownloads()]);
}
