import type { GameVersion, LogReplacement } from '@homestand/shared/schemas/game';
import type { PlayEvent } from '@homestand/shared/schemas/playEvent';
import { EMPTY_GAME_LOG, type GameLog } from '@homestand/shared/scoring/gameLog';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { containsCursor, getLogCursor } from '@homestand/shared/sync/logComparison';
import { countPlays } from '@homestand/shared/sync/summarizeGame';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import type { MemberActor } from '../actors';
import { computeClockOffset, enqueueClipSync } from '../streaming/clipQueue';
import { broadcastLogWrite } from './broadcastLog';
import { broadcastScorerLock } from './scorerLock.service';
import { assertGameType, changeStoredGame, getStoredGame, type StoredGame } from './storedGames';
import { extendLog, writeLog } from './writeLog';

const MAXIMUM_LISTED_VERSION_COUNT = 20;

function assertHasLog({ gameId, revision }: StoredGame): void {
    if (!revision) throw new ApiError(409, 'GAME_NOT_STARTED', `gameId=${gameId} has no log; lastSeq=0`, { lastSeq: 0 });
}

/** Stores `otherLog` unless `chosenLog` contains all of it. Storing the same log again does nothing. */
async function insertVersion(
    database: Database,
    gameId: string,
    { otherLog, chosenLog }: { otherLog: GameLog; chosenLog: GameLog },
    now: Date
): Promise<void> {
    const cursor = getLogCursor(otherLog.events);
    if (!cursor.previousId || containsCursor(chosenLog.events, cursor)) return;
    await database
        .insertInto('gameVersions')
        .values({
            gameId,
            lastEventId: cursor.previousId,
            events: JSON.stringify(otherLog.events),
            summary: JSON.stringify(getScoreboardSummary(otherLog.state)),
            playCount: countPlays(otherLog),
            createdAt: now.toISOString(),
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/** Keeps a device's diverged log after the server's was chosen. */
export async function storeVersion(
    { database, clock }: Dependencies,
    teamId: string,
    gameId: string,
    events: readonly PlayEvent[]
): Promise<void> {
    const game = await getStoredGame(database, teamId, gameId);
    assertHasLog(game);
    await insertVersion(database, gameId, { otherLog: extendLog(EMPTY_GAME_LOG, events), chosenLog: game.log }, clock.now());
}

/** Makes `events` the log, keeps the previous log as a version and takes the lock. Repeating it does nothing. */
export async function replaceLog(
    dependencies: Dependencies,
    { teamId, userId }: MemberActor,
    gameId: string,
    { deviceId, events, sentAt }: LogReplacement
): Promise<void> {
    const nextLog = extendLog(EMPTY_GAME_LOG, events);
    const cursor = getLogCursor(events);
    const change = await changeStoredGame(dependencies.database, teamId, gameId, async (transaction, game) => {
        assertHasLog(game);
        assertGameType(game);
        await transaction
            .deleteFrom('gameVersions')
            .where('gameId', '=', gameId)
            .where('lastEventId', '=', cursor.previousId)
            .execute();
        if (containsCursor(game.log.events, cursor)) return null;

        const write = { game, nextLog, scorer: { userId, deviceId }, now: dependencies.clock.now() };
        await insertVersion(transaction, gameId, { otherLog: game.log, chosenLog: nextLog }, write.now);
        const clockOffsetMs = computeClockOffset(write.now, sentAt);
        await enqueueClipSync(transaction, { gameId, playEvents: [...game.log.events, ...events], clockOffsetMs });
        return { write, savedGame: await writeLog(transaction, write) };
    });
    if (!change) return;
    broadcastScorerLock(dependencies, change.savedGame);
    broadcastLogWrite(dependencies, change.write);
}

/** Lists the newest versions first. */
export async function listVersions(database: Database, teamId: string, gameId: string): Promise<GameVersion[]> {
    await getStoredGame(database, teamId, gameId);
    return database
        .selectFrom('gameVersions')
        .select(['id', 'summary', 'playCount', 'createdAt'])
        .where('gameId', '=', gameId)
        .orderBy('createdAt', 'desc')
        .limit(MAXIMUM_LISTED_VERSION_COUNT)
        .$castTo<GameVersion>()
        .execute();
}

export async function restoreVersion(
    dependencies: Dependencies,
    actor: MemberActor,
    { gameId, versionId }: { gameId: string; versionId: string },
    deviceId: string
): Promise<void> {
    const version = await dependencies.database
        .selectFrom('gameVersions')
        .innerJoin('games', 'games.gameId', 'gameVersions.gameId')
        .select('events')
        .where('id', '=', versionId)
        .where('games.gameId', '=', gameId)
        .where('teamId', '=', actor.teamId)
        .executeTakeFirst();
    if (!version) throw createNotFoundError('versionId', versionId);
    await replaceLog(dependencies, actor, gameId, { deviceId, events: version.events as PlayEvent[] });
}
