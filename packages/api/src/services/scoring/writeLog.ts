import { randomUUID } from 'node:crypto';
import type { PlayEvent } from '@homestand/shared/schemas/playEvent';
import { appendPlayEvents, type GameLog } from '@homestand/shared/scoring/gameLog';
import { countCommonEvents } from '@homestand/shared/sync/logComparison';
import { summarizeGame } from '@homestand/shared/sync/summarizeGame';
import { sql, type OperationNodeSource, type Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Games } from '../../database/schema.generated';
import { ApiError } from '../../errors';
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

/** The end of a game releases the lock, so that any coach can make corrections at once. */
function createGameColumns({ game, nextLog, scorer, now }: LogWrite): GameColumns {
    const { status, rules } = nextLog.state;
    if (status === 'notStarted') throw new Error(`nextLog of gameId=${game.gameId} has no start`);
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

/** Runs `gameStatement` and inserts `events` in one statement. Returns false if `gameStatement` matched no game. */
async function writeGameWithEvents(database: Database, gameStatement: OperationNodeSource, events: readonly PlayEvent[]): Promise<boolean> {
    const { numAffectedRows } = await sql`WITH written_game AS (${gameStatement})
        INSERT INTO play_events (game_id, seq, kind, ts, event)
        SELECT game_id, (event ->> 'seq')::integer, event ->> 'kind', (event ->> 'ts')::timestamptz, event
        FROM written_game, jsonb_array_elements(${JSON.stringify(events)}::jsonb) AS event`.execute(database);
    return Boolean(numAffectedRows);
}

function cacheLog({ game, nextLog }: LogWrite, revision: string): void {
    if (game.revision) logsByRevision.delete(game.revision);
    logsByRevision.set(revision, nextLog);
}

/**
 * Appends to a game that is and stays live, in one statement and so in one round trip. Returns the new revision, or
 * null without a change if the log or the lock's holder is no longer what `write` assumes.
 */
export async function appendToLiveLog(database: Database, write: LogWrite): Promise<string | null> {
    const { game, nextLog, scorer } = write;
    const columns = createGameColumns(write);
    // Plain SQL, because this runs for every pitch and the query builder's cost shows in profiles.
    const update = sql`UPDATE games
        SET revision = ${columns.revision}, last_seq = ${columns.lastSeq}, updated_at = ${columns.updatedAt},
            our_score = ${columns.ourScore}, their_score = ${columns.theirScore}, innings = ${columns.innings},
            summary = ${columns.summary}, lock_user_id = ${scorer.userId}, lock_expires_at = ${columns.lockExpiresAt}
        WHERE game_id = ${game.gameId} AND team_id = ${game.teamId} AND revision = ${game.revision}
            AND lock_device_id = ${scorer.deviceId}
        RETURNING game_id`;
    if (!(await writeGameWithEvents(database, update, nextLog.events.slice(game.log.events.length)))) return null;
    cacheLog(write, columns.revision);
    return columns.revision;
}

/** Stores `nextLog` and all that derives from it, inside `changeStoredGame`. A cancelled event stays cancelled. */
export async function writeLog(transaction: Database, write: LogWrite): Promise<StoredGame> {
    const { game, nextLog } = write;
    const { teamId, gameId } = game;
    const columns = createGameColumns(write);
    const commonCount = countCommonEvents(game.log.events, nextLog.events);

    await transaction.deleteFrom('playEvents').where('gameId', '=', gameId).where('seq', '>', commonCount).execute();
    const upsert = transaction
        .insertInto('games')
        .values({ ...columns, teamId, gameId })
        .onConflict((conflict) => conflict.column('gameId').doUpdateSet(columns))
        .returning('gameId');
    await writeGameWithEvents(transaction, upsert, nextLog.events.slice(commonCount));
    await replaceStatLines(transaction, teamId, gameId, nextLog.state);
    await transaction
        .updateTable('events')
        .set({ status: columns.status === 'final' ? 'final' : 'live' })
        .where('id', '=', gameId)
        .where('status', '!=', 'cancelled')
        .execute();
    cacheLog(write, columns.revision);
    return getStoredGame(transaction, teamId, gameId);
}
