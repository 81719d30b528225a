import { randomUUID } from 'node:crypto';
import type { PlayEvent } from '@homestand/shared/schemas/playEvent';
import { appendPlayEvents, type GameLog } from '@homestand/shared/scoring/gameLog';
import { countCommonEvents } from '@homestand/shared/sync/logComparison';
import { summarizeGame } from '@homestand/shared/sync/summarizeGame';
import type { Selectable } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../../database/connection';
import type { Games } from '../../database/schema.generated';
import { ApiError } from '../../errors';
import { UNCANCELLED_STATUS } from '../schedule/playedGames';
import { HAS_VIDEO_CONDITION } from '../streaming/clipQueue';
import { createLockColumns, type Scorer } from './scorerLock.service';
import { replaceStatLines } from './statLines';
import { getStoredGame, logsByRevision, type StoredGame } from './storedGames';

export interface LogWrite {
    /** The game as it was before the write. */
    game: Pick<StoredGame, 'teamId' | 'gameId' | 'revision' | 'log'>;
    nextLog: GameLog;
    scorer: Scorer;
    now: Date;
}

type GameColumns = Omit<Selectable<Games>, 'gameId' | 'teamId'>;

/** Returns `log` with `events`, or throws 422 if the engine refuses one of them. */
export function extendLog(log: GameLog, events: readonly PlayEvent[]): GameLog {
    const result = appendPlayEvents(log, events);
    if (result.ok) return result.log;
    const { seq, code: refusalCode } = result;
    throw new ApiError(422, 'PLAY_REFUSED', `seq ${seq} was refused with refusalCode=${refusalCode}`, { seq, refusalCode });
}

/** Only a live game keeps the lock, so that any coach can correct, resume or start any other at once. */
function createGameColumns({ game, nextLog, scorer, now }: LogWrite): GameColumns {
    const { status, rules } = nextLog.state;
    const { lastSeq, updatedAt, ourScore, theirScore, result, summary } = summarizeGame(game.gameId, nextLog, now.toISOString());
    return {
        revision: randomUUID(),
        lastSeq,
        updatedAt,
        status,
        ourScore,
        theirScore,
        result,
        innings: rules.innings,
        summary: JSON.stringify(summary),
        ...createLockColumns(status === 'live' ? scorer : null, now),
    };
}

function cacheLog({ game, nextLog }: LogWrite, revision: string): void {
    if (game.revision) logsByRevision.delete(game.revision);
    logsByRevision.set(revision, nextLog);
}

const LIVE_APPEND_QUERY = {
    name: 'appendToLiveLog',
    text: `WITH written_game AS (
            UPDATE games
            SET revision = $5, last_seq = $6, updated_at = $7, our_score = $8, their_score = $9, innings = $10, summary = $11,
                lock_user_id = $12, lock_expires_at = $13
            WHERE game_id = $1 AND team_id = $2 AND revision = $3 AND lock_device_id = $4
            RETURNING game_id
        ), written_events AS (
            INSERT INTO play_events (game_id, seq, kind, ts, event)
            SELECT game_id, (event ->> 'seq')::integer, event ->> 'kind', (event ->> 'ts')::timestamptz, event
            FROM written_game, jsonb_array_elements($14) AS event
        )
        SELECT ${HAS_VIDEO_CONDITION} AS "hasVideo" FROM written_game`,
};

/**
 * Appends to a game that is and stays live, in one prepared statement and so in one round trip. Returns null without a
 * change if the log or the lock's holder is no longer what `write` assumes.
 */
export async function appendToLiveLog(pool: Pool, write: LogWrite): Promise<{ revision: string; hasVideo: boolean } | null> {
    const { game, nextLog, scorer } = write;
    const { revision, lastSeq, updatedAt, ourScore, theirScore, innings, summary, lockExpiresAt } = createGameColumns(write);
    const conditions = [game.gameId, game.teamId, game.revision, scorer.deviceId];
    const changes = [revision, lastSeq, updatedAt, ourScore, theirScore, innings, summary, scorer.userId, lockExpiresAt];
    const newEvents = JSON.stringify(nextLog.events.slice(game.log.events.length));
    const values = [...conditions, ...changes, newEvents];
    const [row] = (await pool.query<{ hasVideo: boolean }>({ ...LIVE_APPEND_QUERY, values })).rows;
    if (!row) return null;
    cacheLog(write, revision);
    return { revision, hasVideo: row.hasVideo };
}

/** Stores `nextLog` and all that derives from it, inside `changeStoredGame`. A cancelled event stays cancelled. */
export async function writeLog(transaction: Database, write: LogWrite): Promise<StoredGame> {
    const { game, nextLog } = write;
    const { teamId, gameId } = game;
    const columns = createGameColumns(write);
    const commonCount = countCommonEvents(game.log.events, nextLog.events);

    if (commonCount < game.log.events.length) {
        await transaction.deleteFrom('playEvents').where('gameId', '=', gameId).where('seq', '>', commonCount).execute();
    }
    await transaction
        .insertInto('games')
        .values({ ...columns, teamId, gameId })
        .onConflict((conflict) => conflict.column('gameId').doUpdateSet(columns))
        .execute();
    const rows = nextLog.events
        .slice(commonCount)
        .map((event) => ({ gameId, seq: event.seq, kind: event.kind, ts: event.ts, event: JSON.stringify(event) }));
    if (rows.length > 0) await transaction.insertInto('playEvents').values(rows).execute();
    await replaceStatLines(transaction, teamId, gameId, nextLog.state);
    await transaction
        .updateTable('events')
        .set({ status: UNCANCELLED_STATUS })
        .where('id', '=', gameId)
        .where('status', '!=', 'cancelled')
        .execute();
    cacheLog(write, columns.revision);
    return getStoredGame(transaction, teamId, gameId);
}
