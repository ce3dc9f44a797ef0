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
      queries: { retry: 1, structuralSharing: keepUnchanged },
      // By default an offline mutation would wait, and run by itself on reconnecting.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Matches rows by id, not by position, so that one changed request redraws one row. */
function keepUnchanged(before: unknown, after: unknown): unknown {
  if (!Array.isArray(before) || !Array.isArray(after)) return replaceEqualDeep(before, after);
  const known = new Map(before.map((row: { id?: string }) => [row.id, row]));
  return after.map((row: { id?: string }) => replaceEqualDeep(known.get(row.id), row));
}
