import { EMPTY_GAME_LOG, type GameLog } from '@homestand/shared/scoring/gameLog';
import { useEffect } from 'react';
import { useIsServerReachable } from '../../services/reachability';
import { useRealtime } from '../realtime/RealtimeProvider';
import { useEvent } from '../schedule/useEvents';
import { useAppSelector, useAppStore } from '../store';
import { selectLocalGame } from './gameSlice';
import { subscribeToGame } from './subscribeToGame';
import { useGameKey } from './useGameKey';

export interface GameLogResult {
    /** Includes this device's unsent events. It has no plays if the game has not started. */
    log: GameLog;
    /** `error`: the game may have plays, but the device has none and cannot fetch them. */
    status: 'loading' | 'ready' | 'error';
    /** Everyone following the game, including this device. */
    viewerCount: number;
    retry(): void;
}

/** Follows a game over the socket, starting from the device's copy. */
export function useGameLog(gameId: string): GameLogResult {
    const store = useAppStore();
    const key = useGameKey(gameId);
    const { socket, status: connectionStatus, retry } = useRealtime();
    const isServerReachable = useIsServerReachable();
    const eventStatus = useEvent(gameId).data?.status;
    const loadStatus = useAppSelector((state) => state.game.loadStatus);
    const log = useAppSelector((state) => selectLocalGame(state, gameId)?.log ?? EMPTY_GAME_LOG);
    const { joinStatus, viewerCount = 0 } = useAppSelector((state) => state.game.subscriptions[gameId]) ?? {};

    useEffect(() => (loadStatus === 'ready' ? subscribeToGame(store, socket, key) : undefined), [loadStatus, store, socket, key]);

    function getStatus(): GameLogResult['status'] {
        if (loadStatus !== 'ready') return loadStatus;
        const isUnscored = eventStatus === 'scheduled' || eventStatus === 'cancelled';
        if (log.events.length > 0 || joinStatus === 'joined' || isUnscored) return 'ready';
        return joinStatus === 'failed' || connectionStatus === 'ended' || !isServerReachable ? 'error' : 'loading';
    }
    return { log, status: getStatus(), viewerCount, retry };
}
