import type { PlayEvent } from '../schemas/playEvent';
import { EMPTY_GAME_LOG, type GameLog } from '../scoring/gameLog';
import { advanceGameLog } from './advanceGameLog';
import { countCommonEvents } from './logComparison';

export interface GameKey {
    teamId: string;
    gameId: string;
}

/** One device's copy of a game. Its queue is the events after `acknowledgedSeq`. */
export interface LocalGame extends GameKey {
    log: GameLog;
    acknowledgedSeq: number;
    /** The server's log while it conflicts with the queue. Nothing is sent until the coach chooses. */
    divergedLog: GameLog | null;
    /** Set while another device holds the scorer lock. */
    otherScorer: { name: string | null; expiresAtMs: number } | null;
    /** The error code of the last attempt to send the queue, or null after a success. */
    failureCode: string | null;
    /** True if the last write to the device's storage failed. */
    hasStorageError: boolean;
}

export function createLocalGame(
    { teamId, gameId }: GameKey,
    log: GameLog = EMPTY_GAME_LOG,
    acknowledgedSeq: number = 0
): LocalGame {
    return {
        teamId,
        gameId,
        log,
        acknowledgedSeq,
        divergedLog: null,
        otherScorer: null,
        failureCode: null,
        hasStorageError: false,
    };
}

export function countUnsentEvents({ log, acknowledgedSeq }: Pick<LocalGame, 'log' | 'acknowledgedSeq'>): number {
    return log.events.length - acknowledgedSeq;
}

/** Returns the server's log as far as this device knows it. */
export function getKnownServerEvents({ log, acknowledgedSeq, divergedLog }: LocalGame): readonly PlayEvent[] {
    return divergedLog?.events ?? log.events.slice(0, acknowledgedSeq);
}

/** Replaces the device's log, including its queue, with the server's. */
export function adoptServerLog(game: LocalGame, log: GameLog): LocalGame {
    return { ...game, log, acknowledgedSeq: log.events.length, divergedLog: null, failureCode: null };
}

/** Merges the server's whole log into `game`. It never removes a queued event that the server lacks. */
export function mergeServerEvents(game: LocalGame, serverEvents: readonly PlayEvent[]): LocalGame {
    const commonCount = countCommonEvents(game.log.events, serverEvents);
    if (commonCount === serverEvents.length) {
        // A lower count comes from a snapshot that an acknowledgement overtook.
        const hasChanged = commonCount > game.acknowledgedSeq || game.divergedLog !== null;
        const acknowledgedSeq = Math.max(commonCount, game.acknowledgedSeq);
        return hasChanged ? { ...game, acknowledgedSeq, divergedLog: null, failureCode: null } : game;
    }
    if (commonCount === game.log.events.length || countUnsentEvents(game) === 0) {
        return adoptServerLog(game, advanceGameLog(game.log, serverEvents));
    }
    const acknowledgedSeq = Math.max(commonCount, game.acknowledgedSeq);
    return { ...game, acknowledgedSeq, divergedLog: advanceGameLog(game.divergedLog ?? EMPTY_GAME_LOG, serverEvents) };
}
