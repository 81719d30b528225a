import type { ApiClient } from '@homestand/shared/api/client';
import { PlayQueue } from '@homestand/shared/sync/PlayQueue';
import { createPlayStorage } from '@homestand/shared/sync/playStorage';
import { createPlayTransport } from '@homestand/shared/sync/playTransport';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { loadDeviceId } from '../installationIds';
import type { AppStore } from '../store';
import { gameActions } from './gameSlice';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAXIMUM_RETRY_DELAY_MS = 15_000;
const LOAD_RETRY_DELAY_MS = 5_000;

let activeQueue: PlayQueue | null = null;

/** Returns the signed-in user's queue. Call it only once `loadStatus` is `ready`. */
export function getPlayQueue(): PlayQueue {
    if (!activeQueue) throw new Error('getPlayQueue was called before loadStatus=ready');
    return activeQueue;
}

/** For signing out or leaving a team. Games with unsent events stay on the device. */
export async function clearCachedGames(): Promise<void> {
    await activeQueue?.clearCache();
}

/** Loads the user's games into `store` and starts sending their queues. Returns the function that ends the session. */
export function startPlaySession(store: AppStore, api: ApiClient, userId: string): () => void {
    let isEnded = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadQueue(): Promise<void> {
        const storage = createPlayStorage(AsyncStorage, userId);
        const [deviceId, games] = await Promise.all([loadDeviceId(), storage.loadGames()]);
        if (isEnded) return;
        activeQueue = new PlayQueue({
            store: { getGames: () => store.getState().game.games, setGame: (game) => store.dispatch(gameActions.setGame(game)) },
            storage,
            transport: createPlayTransport(api, deviceId),
            createId: randomUUID,
            getRetryDelayMs: (failureCount) => Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAXIMUM_RETRY_DELAY_MS),
        });
        store.dispatch(gameActions.completeLoad(games));
    }

    /** Scoring stays unavailable after a failed read, because a new log could overwrite queued events. */
    function loadWithRetry(): void {
        loadQueue().catch(() => {
            if (isEnded) return;
            store.dispatch(gameActions.failLoad());
            retryTimer = setTimeout(loadWithRetry, LOAD_RETRY_DELAY_MS);
        });
    }
    loadWithRetry();

    return () => {
        isEnded = true;
        clearTimeout(retryTimer);
        activeQueue?.stop();
        store.dispatch(gameActions.resetGames());
    };
}
