import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { ACCOUNT_KEY_PREFIX } from '@/lib/stores/account-store';
import { deserializeCache } from './cache-migration';
import { serializeCache } from './cache-serializer';

export const queryClient = new QueryClient({
  defaultOptions: {
    // 'always' makes a request fail at once when offline, where the default would queue it.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: 60_000,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `${ACCOUNT_KEY_PREFIX}queries.v1`,
    serialize: serializeCache,
    deserialize: deserializeCache,
    throttleTime: 250,
  }),
  // Charts must open after any length of time offline.
  maxAge: Infinity,
  dehydrateOptions: {
    // The default would drop a query's data as soon as one refetch fails.
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && query.meta?.persist !== false,
  },
};

/** Refetches stale queries when the app returns to the foreground or the network returns. */
export function connectQueriesToDevice() {
  // The reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    // iOS sends no network event to an app in the background, so its last state may be stale.
    if (status === 'active') void NetInfo.refresh();
  });
}
