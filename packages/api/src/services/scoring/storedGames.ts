import { isGameType } from '@homestand/shared/format/eventTitle';
import type { ScorerLock } from '@homestand/shared/realtime/gameEvents';
import type { TeamEvent } from '@homestand/shared/schemas/event';
import type { PlayEvent } from '@homestand/shared/schemas/playEvent';
import { EMPTY_GAME_LOG, loadGameLog, type GameLog } from '@homestand/shared/scoring/gameLog';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/connection';
import { ApiError, createNotFoundError } from '../../errors';

/** About 100 whole games. */
const MAXIMUM_CACHED_EVENT_COUNT = 40_000;

export interface StoredGame {
    teamId: string;
    gameId: string;
    eventType: TeamEvent['type'];
    /** Null until the first event is stored. */
    revision: string | null;
    log: GameLog;
    lock: (Omit<ScorerLock, 'remainingMs'> & { expiresAt: string }) | null;
}

/** Keyed by `games.revision`, so an entry is never stale, whichever process wrote last. Concurrent misses share one replay. */
export const logsByRevision = new LRUCache<string, GameLog, { database: Database; gameId: string }>({
    maxSize: MAXIMUM_CACHED_EVENT_COUNT,
    sizeCalculation: (log) => log.events.length + 1,
    ignoreFetchAbort: true,
    async fetchMethod(_revision, _staleLog, { context: { database, gameId } }) {
        const rows = await database.selectFrom('playEvents').select('event').where('gameId', '=', gameId).orderBy('seq').execute();
        return loadGameLog(rows.map(({ event }) => event as PlayEvent));
    },
});

/** Throws 404 unless `gameId` is an event of `teamId`. */
export async function getStoredGame(database: Database, teamId: string, gameId: string): Promise<StoredGame> {
    const row = await database
        .selectFrom('events')
        .leftJoin('games', 'games.gameId', 'events.id')
        .leftJoin('users', 'users.id', 'games.lockUserId')
        .select(['type as eventType', 'revision', 'lockDeviceId', 'lockExpiresAt', 'displayName as scorerName'])
        .where('events.teamId', '=', teamId)
        .where('events.id', '=', gameId)
        .executeTakeFirst();
    if (!row) throw createNotFoundError('gameId', gameId);

    const { eventType, revision, lockDeviceId: deviceId, lockExpiresAt: expiresAt, scorerName } = row;
    const log = revision ? await logsByRevision.forceFetch(revision, { context: { database, gameId } }) : EMPTY_GAME_LOG;
    return { teamId, gameId, eventType, revision, log, lock: deviceId && expiresAt ? { deviceId, scorerName, expiresAt } : null };
}

/** An event can become a practice while its game has not started. */
export function assertGameType({ gameId, eventType, log }: StoredGame): void {
    if (log.state.status !== 'notStarted' || isGameType(eventType)) return;
    const lastSeq = log.events.length;
    throw new ApiError(409, 'NOT_A_GAME', `gameId=${gameId} has type=${eventType}; lastSeq=${lastSeq}`, { lastSeq });
}

/** Runs `change` in a transaction that excludes every other writer of the game. */
export function changeStoredGame<Result>(
    database: Database,
    teamId: string,
    gameId: string,
    change: (transaction: Database, game: StoredGame) => Promise<Result>
): Promise<Result> {
    return database.transaction().execute(async (transaction) => {
        // The event's row serializes writers before the game's row exists. The game's row excludes single-statement appends.
        const eventRow = transaction.selectFrom('events').select('id').where('id', '=', gameId);
        const gameRow = transaction.selectFrom('games').select('gameId').where('gameId', '=', gameId);
        await eventRow.where('teamId', '=', teamId).forNoKeyUpdate().execute();
        await gameRow.where('teamId', '=', teamId).forNoKeyUpdate().execute();
        return change(transaction, await getStoredGame(transaction, teamId, gameId));
    });
}

export async function getGameLog(database: Database, teamId: string, gameId: string): Promise<GameLog> {
    return (await getStoredGame(database, teamId, gameId)).log;
}

export async function listPlayEvents(database: Database, teamId: string, gameId: string): Promise<readonly PlayEvent[]> {
    return (await getGameLog(database, teamId, gameId)).events;
}
