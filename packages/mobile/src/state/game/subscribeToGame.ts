import type { ClientSocket } from '@homestand/shared/realtime/connection';
import { followGame } from '@homestand/shared/realtime/followGame';
import { getKnownServerEvents, type GameKey } from '@homestand/shared/sync/localGame';
import type { AppStore } from '../store';
import { gameActions } from './gameSlice';
import { getPlayQueue } from './playSession';

const subscriptionsByGameId = new Map<string, { subscriberCount: number; stop: () => void }>();

function startFollowing({ dispatch }: AppStore, socket: ClientSocket, key: GameKey): () => void {
    const queue = getPlayQueue();
    const { gameId } = key;
    return followGame(socket, gameId, {
        getEvents: () => getKnownServerEvents(queue.getGame(key)),
        onEvents(events) {
            queue.receiveEvents(key, events);
            dispatch(gameActions.updateSubscription({ gameId, joinStatus: 'joined' }));
        },
        onLock: (lock) => queue.receiveLock(key, lock),
        onViewerCount: (viewerCount) => dispatch(gameActions.updateSubscription({ gameId, viewerCount })),
        onError: () => dispatch(gameActions.updateSubscription({ gameId, joinStatus: 'failed' })),
    });
}

/** Keeps the game's log in `store` current. Screens share one membership of the game's room until the last unsubscribes. */
export function subscribeToGame(store: AppStore, socket: ClientSocket, key: GameKey): () => void {
    const subscription = subscriptionsByGameId.get(key.gameId) ?? { subscriberCount: 0, stop: startFollowing(store, socket, key) };
    subscriptionsByGameId.set(key.gameId, subscription);
    subscription.subscriberCount += 1;
    return () => {
        subscription.subscriberCount -= 1;
        if (subscription.subscriberCount > 0) return;
        subscription.stop();
        subscriptionsByGameId.delete(key.gameId);
        store.dispatch(gameActions.removeSubscription(key.gameId));
    };
}
