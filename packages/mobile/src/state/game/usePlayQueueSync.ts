import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsServerReachable } from '../../services/reachability';
import { useRealtime, useSocketEvent } from '../realtime/RealtimeProvider';
import { useApi, useSession } from '../session/SessionProvider';
import { useAppSelector, useAppStore } from '../store';
import { gameActions } from './gameSlice';
import { getPlayQueue, startPlaySession } from './playSession';

/** Runs the signed-in user's play queues, and resends at each sign that the network is back. */
export function usePlayQueueSync(): void {
    const store = useAppStore();
    const api = useApi();
    const userId = useSession().user.id;
    const isLoaded = useAppSelector((state) => state.game.loadStatus === 'ready');
    const isServerReachable = useIsServerReachable();
    const isSocketConnected = useRealtime().status === 'connected';

    useEffect(() => startPlaySession(store, api, userId), [store, api, userId]);

    useEffect(() => {
        if (isLoaded && (isServerReachable || isSocketConnected)) getPlayQueue().sendAllQueues();
    }, [isLoaded, isServerReachable, isSocketConnected]);

    useEffect(() => {
        if (!isLoaded) return;
        const unsubscribeFunctions = [focusManager, onlineManager].map((manager) =>
            manager.subscribe((isActive) => isActive && getPlayQueue().sendAllQueues())
        );
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    }, [isLoaded]);

    useSocketEvent('score:update', (update) => store.dispatch(gameActions.receiveScoreUpdate(update)));
}
