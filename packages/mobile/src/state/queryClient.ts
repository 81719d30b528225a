import { isUnreachableError } from '@homestand/shared/api/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { setServerReachable } from '../services/reachability';
import { serializeQueryCache } from './serializeQueryCache';

const STALE_TIME_MS = 30_000;
const UNREACHABLE_RETRY_INTERVAL_MS = 8_000;

// Requests are attempted whatever the phone says of its network, so a failure is reported instead of paused.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: 'always',
            staleTime: STALE_TIME_MS,
            gcTime: Infinity,
            retry: false,
            refetchOnReconnect: 'always',
            refetchInterval: (query) => isUnreachableError(query.state.error) && UNREACHABLE_RETRY_INTERVAL_MS,
        },
        mutations: { networkMode: 'always' },
    },
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
    persister: createAsyncStoragePersister({
        storage: AsyncStorage,
        key: 'queryCache',
        serialize: (client) => serializeQueryCache(client, queryClient.getQueryCache()),
    }),
    maxAge: Infinity,
    dehydrateOptions: {
        // The default would drop a query whose last refetch failed, which is every query while offline.
        shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isPersisted !== false,
        shouldDehydrateMutation: () => false,
    },
};

export async function clearQueryCache(): Promise<void> {
    queryClient.clear();
    await persistOptions.persister.removeClient();
}

/** Refetches when the network returns or the app comes to the foreground. Returns the function that stops this. */
export function subscribeToDeviceState(): () => void {
    // The default reachability check requests a third party's URL.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) setServerReachable(false);
        onlineManager.setOnline(isConnected !== false);
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
    return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
    };
}
