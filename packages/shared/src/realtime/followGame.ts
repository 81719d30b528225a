import type { PlayEvent } from '../schemas/playEvent';
import { SCORER_LOCK_TIMEOUT_MS } from '../sync/limits';
import { applyLogSuffix, containsCursor, getLogCursor } from '../sync/logComparison';
import type { ClientSocket } from './connection';
import type { ServerEventPayload } from './events';
import type { JoinResponse, NewPlays, ScorerLock } from './gameEvents';

const JOIN_TIMEOUT_MS = 15_000;
const JOIN_RETRY_DELAY_MS = 3_000;

interface GameFollower {
    /** Returns the part of the server's log that the caller holds. */
    getEvents(): readonly PlayEvent[];
    /** Receives the server's whole log after each join, even an empty one, and after each change. */
    onEvents(events: readonly PlayEvent[]): void;
    onViewerCount?(viewerCount: number): void;
    /** Also called when a play renews the lock. */
    onLock?(lock: ScorerLock | null): void;
    /** A join failed. It is retried unless the game does not exist for this client. */
    onError?(code: string): void;
}

/** Keeps `follower` current over the socket alone, through reconnects, gaps and replaced logs. Returns the stop function. */
export function followGame(socket: ClientSocket, gameId: string, follower: GameFollower): () => void {
    /** Non-null while a join is in flight. It buffers the plays that overtake the response. */
    let pendingPlays: NewPlays[] | null = null;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let lock: ScorerLock | null = null;

    function setLock(nextLock: ScorerLock | null): void {
        lock = nextLock;
        follower.onLock?.(lock);
    }

    function handleJoinFailure(code: string): void {
        follower.onError?.(code);
        if (code !== 'NOT_FOUND') retryTimer = setTimeout(joinGame, JOIN_RETRY_DELAY_MS);
    }

    function joinGame(): void {
        clearTimeout(retryTimer);
        if (!socket.connected) return;
        const knownEvents = follower.getEvents();
        const bufferedPlays: NewPlays[] = (pendingPlays = []);

        function handleResponse(error: Error | null, response: JoinResponse): void {
            if (pendingPlays !== bufferedPlays) return;
            pendingPlays = null;
            if (error) return handleJoinFailure('TIMEOUT');
            if (!response.ok) return handleJoinFailure(response.code);
            follower.onEvents(applyLogSuffix(knownEvents, response));
            setLock(response.lock);
            bufferedPlays.forEach(handlePlays);
        }
        socket.timeout(JOIN_TIMEOUT_MS).emit('game:join', { gameId, ...getLogCursor(knownEvents) }, handleResponse);
    }

    function handlePlays(plays: NewPlays): void {
        if (plays.gameId !== gameId) return;
        if (pendingPlays) return void pendingPlays.push(plays);
        const knownEvents = follower.getEvents();
        if (!containsCursor(knownEvents, plays)) return joinGame();

        const events = applyLogSuffix(knownEvents, plays);
        if (!containsCursor(knownEvents, getLogCursor(events))) follower.onEvents(events);
        if (lock && lock.deviceId === plays.deviceId) setLock({ ...lock, remainingMs: SCORER_LOCK_TIMEOUT_MS });
    }

    function handleViewers(payload: ServerEventPayload<'viewers'>): void {
        if (payload.gameId === gameId) follower.onViewerCount?.(payload.viewerCount);
    }

    function handleLock(payload: ServerEventPayload<'scorer:lock'>): void {
        if (payload.gameId === gameId) setLock(payload.lock);
    }

    socket.on('connect', joinGame).on('play:new', handlePlays).on('viewers', handleViewers).on('scorer:lock', handleLock);
    joinGame();

    return () => {
        pendingPlays = null;
        clearTimeout(retryTimer);
        socket.off('connect', joinGame).off('play:new', handlePlays).off('viewers', handleViewers).off('scorer:lock', handleLock);
        if (socket.connected) socket.emit('game:leave', { gameId });
    };
}
