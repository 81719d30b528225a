import type { PlayBatch } from '@homestand/shared/schemas/game';
import { appendPlayEvents } from '@homestand/shared/scoring/gameLog';
import { getLogCursor } from '@homestand/shared/sync/logComparison';
import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { MemberActor } from '../actors';
import { computeClockOffset, enqueueClipSync } from '../streaming/clipQueue';
import { broadcastLogWrite } from './broadcastLog';
import { broadcastScorerLock, getScorerLock } from './scorerLock.service';
import { assertGameType, changeStoredGame, logsByRevision, type StoredGame } from './storedGames';
import { appendToLiveLog, extendLog, writeLog, type LogWrite } from './writeLog';

/** The revision that this process wrote last. It is only a guess at the current one, which the database then checks. */
const lastRevisionsByGameId = new LRUCache<string, string>({ max: 1_000 });

interface StoredAppend {
    write: LogWrite;
    /** False if the write has shown that the game has no video, which saves the clip sync's query. */
    mayHaveVideo: boolean;
}

function assertAppendable(game: StoredGame, { deviceId, previousId, events }: PlayBatch, now: Date): void {
    const lastSeq = game.log.events.length;
    const firstSeq = events[0]?.seq ?? 0;
    const lock = getScorerLock(game, now);
    const createConflict = (code: string, reason: string, details = {}): ApiError =>
        new ApiError(409, code, `${reason} for gameId=${game.gameId}; lastSeq=${lastSeq}`, { lastSeq, ...details });

    assertGameType(game);
    if (lock && lock.deviceId !== deviceId && lock.remainingMs > 0) {
        throw createConflict('SCORER_LOCKED', 'another device holds the scorer lock', { lock });
    }
    if (firstSeq <= lastSeq) throw createConflict('DUPLICATE_SEQ', `seq ${firstSeq} already exists`);
    if (firstSeq > lastSeq + 1) throw createConflict('SEQ_GAP', `seq ${firstSeq} leaves a gap`);
    if (previousId !== getLogCursor(game.log.events).previousId) {
        throw createConflict('LOG_DIVERGED', `previousId=${previousId} is not the last event`);
    }
}

/** The usual case: the lock's holder continues a live game that this process has cached. Returns null in any other. */
async function appendWithoutRead(
    { pool, clock }: Dependencies,
    { teamId, userId }: MemberActor,
    gameId: string,
    { deviceId, previousId, events }: PlayBatch
): Promise<StoredAppend | null> {
    const revision = lastRevisionsByGameId.get(gameId);
    const log = revision && logsByRevision.get(revision);
    if (!revision || !log || log.state.status !== 'live' || previousId !== getLogCursor(log.events).previousId) return null;
    const result = appendPlayEvents(log, events);
    if (!result.ok || result.log.state.status !== 'live') return null;

    const write = { game: { teamId, gameId, revision, log }, nextLog: result.log, scorer: { userId, deviceId }, now: clock.now() };
    const savedGame = await appendToLiveLog(pool, write);
    if (!savedGame) return null;
    lastRevisionsByGameId.set(gameId, savedGame.revision);
    return { write, mayHaveVideo: savedGame.hasVideo };
}

async function appendInTransaction(
    dependencies: Dependencies,
    { teamId, userId }: MemberActor,
    gameId: string,
    batch: PlayBatch
): Promise<StoredAppend> {
    const { write, savedGame } = await changeStoredGame(dependencies.database, teamId, gameId, async (transaction, game) => {
        const now = dependencies.clock.now();
        assertAppendable(game, batch, now);
        const write = { game, nextLog: extendLog(game.log, batch.events), scorer: { userId, deviceId: batch.deviceId }, now };
        return { write, savedGame: await writeLog(transaction, write) };
    });
    if (savedGame.revision) lastRevisionsByGameId.set(gameId, savedGame.revision);
    if (savedGame.lock?.deviceId !== write.game.lock?.deviceId) broadcastScorerLock(dependencies, savedGame);
    return { write, mayHaveVideo: true };
}

/** Stores all of `batch` or none of it, acquires or renews the scorer lock, and broadcasts the new events. */
export async function appendPlays(
    dependencies: Dependencies,
    actor: MemberActor,
    gameId: string,
    batch: PlayBatch
): Promise<{ lastSeq: number }> {
    const { write, mayHaveVideo } =
        (await appendWithoutRead(dependencies, actor, gameId, batch)) ??
        (await appendInTransaction(dependencies, actor, gameId, batch));
    broadcastLogWrite(dependencies, write);

    if (mayHaveVideo) {
        const clockOffsetMs = computeClockOffset(write.now, batch.sentAt);
        enqueueClipSync(dependencies.database, { gameId, playEvents: batch.events, clockOffsetMs }).catch((error) =>
            dependencies.logger.warn({ err: error, gameId }, 'clip sync was not enqueued')
        );
    }
    return { lastSeq: write.nextLog.events.length };
}
