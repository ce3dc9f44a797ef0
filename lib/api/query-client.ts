import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { AppState } from 'react-native';

// Left to itself, NetInfo probes a third party's server to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: 1, structuralSharing: shareUnchangedData },
      // By default an offline mutation would wait, and run by itself on reconnecting.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Matches rows by `id`, not by index, so that one changed request rerenders one row. */
function shareUnchangedData(previous: unknown, next: unknown): unknown {
  if (!Array.isArray(previous) || !Array.isArray(next)) return replaceEqualDeep(previous, next);
  const previousById = new Map(previous.map((row: { id?: string }) => [row.id, row]));
  const rows = next.map((row: { id?: string }, index) =>
    replaceEqualDeep(row.id === undefined ? previous[index] : previousById.get(row.id), row),
  );
  const isUnchanged =
    rows.length === previous.length && rows.every((row, index) => row === previous[index]);
  return isUnchanged ? previous : rows;
}
