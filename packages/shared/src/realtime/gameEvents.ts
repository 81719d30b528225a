import type { Game, LogSuffix } from '../schemas/game';
import type { LogCursor } from '../sync/logComparison';

export interface ScorerLock {
    deviceId: string;
    /** Null if the scorer's account was deleted. */
    scorerName: string | null;
    /** A duration, so that the device's clock does not matter. 0 once the lock has lapsed. */
    remainingMs: number;
}

export interface NewPlays extends LogCursor, LogSuffix {
    gameId: string;
    /** The device that wrote the events, and so renewed its lock. */
    deviceId: string;
}

/** `lock` is always null for a spectator. */
export type JoinResponse =
    ({ ok: true; lock: ScorerLock | null } & LogSuffix) | { ok: false; code: 'INVALID_INPUT' | 'NOT_FOUND' | 'INTERNAL_ERROR' };

export interface GameServerEvents {
    /** The log now ends with `events`, which replace anything after `afterSeq`. */
    'play:new': (payload: NewPlays) => void;
    /** Sent to the game's and the team's room after every batch that holds more than plain pitches. */
    'score:update': (payload: Game) => void;
    viewers: (payload: { gameId: string; viewerCount: number }) => void;
    /** Sent to the team's room when the holder changes. */
    'scorer:lock': (payload: { gameId: string; lock: ScorerLock | null }) => void;
}

export interface GameClientEvents {
    /** Joins the game's room and returns the events that the client lacks. Repeating it is how a client catches up. */
    'game:join': (payload: LogCursor & { gameId: string }, respond: (response: JoinResponse) => void) => void;
    'game:leave': (payload: { gameId: string }) => void;
}
