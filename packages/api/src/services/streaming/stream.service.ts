import { isGameType } from '@homestand/shared/format/eventTitle';
import type { StreamDetails, StreamState } from '@homestand/shared/schemas/stream';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import { createUnavailableError, exchangeSdp, isMediaMtxReady, type PeerIdentity } from '../../streaming/mediaMtxClient';
import type { MemberActor } from '../actors';
import { getEvent } from '../schedule/event.service';
import { createPlaybackPath } from './playbackToken';
import { getRecordingSummary } from './recording.service';
import { emitStreamState, STREAM_STATE_COLUMNS } from './streamStatus.service';

export async function getStreamState(database: Database, teamId: string, gameId: string): Promise<StreamState> {
    const game = await database
        .selectFrom('events')
        .leftJoin('streams', 'streams.gameId', 'events.id')
        .select(['type', 'streams.status', 'sourceId'])
        .where('events.id', '=', gameId)
        .where('events.teamId', '=', teamId)
        .executeTakeFirst();
    if (!game || !isGameType(game.type)) throw createNotFoundError('gameId', gameId);
    return { gameId, status: game.status ?? 'idle', sourceId: game.sourceId };
}

function findBroadcaster(database: Database, gameId: string): Promise<{ sessionId: string; displayName: string } | undefined> {
    return database
        .selectFrom('streams')
        .innerJoin('sessions', 'sessions.id', 'streams.broadcasterSessionId')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['sessions.id as sessionId', 'displayName'])
        .where('gameId', '=', gameId)
        .where('status', '<>', 'ended')
        .executeTakeFirst();
}

export async function getStreamDetails(dependencies: Dependencies, actor: MemberActor, gameId: string): Promise<StreamDetails> {
    const { config, database } = dependencies;
    const state = await getStreamState(database, actor.teamId, gameId);
    const [isServerReady, broadcaster, recording] = await Promise.all([
        isMediaMtxReady(config),
        findBroadcaster(database, gameId),
        getRecordingSummary(dependencies, gameId),
    ]);
    return {
        ...state,
        isServerReady,
        otherBroadcasterName: broadcaster && broadcaster.sessionId !== actor.sessionId ? broadcaster.displayName : null,
        playbackPath: createPlaybackPath(config, gameId, actor.sessionId),
        retentionDays: config.RECORDING_RETENTION_DAYS,
        recording,
    };
}

/** Makes the actor's session the game's one broadcaster. */
export async function startStream(dependencies: Dependencies, { teamId, sessionId }: MemberActor, gameId: string): Promise<void> {
    const { config, database, clock } = dependencies;
    const event = await getEvent(database, teamId, gameId);
    if (!isGameType(event.type)) throw createNotFoundError('gameId', gameId);
    if (event.status === 'cancelled') throw new ApiError(409, 'GAME_CANCELLED', `gameId=${gameId} has status=cancelled`);
    if (!(await isMediaMtxReady(config))) throw createUnavailableError(config);

    const now = clock.now().toISOString();
    const values = { status: 'connecting', broadcasterSessionId: sessionId, startedAt: now, lastVideoAt: now } as const;
    const state = await database
        .insertInto('streams')
        .values({ gameId, teamId, ...values })
        .onConflict((conflict) =>
            conflict
                .column('gameId')
                .doUpdateSet(values)
                .where((where) =>
                    where.or([
                        where('streams.status', '=', 'ended'),
                        where('streams.broadcasterSessionId', '=', sessionId),
                        where('streams.broadcasterSessionId', 'is', null),
                    ])
                )
        )
        .returning(STREAM_STATE_COLUMNS)
        .executeTakeFirst();
    if (state) return emitStreamState(dependencies, state);
    const broadcasterName = (await findBroadcaster(database, gameId))?.displayName;
    throw new ApiError(409, 'STREAM_IN_USE', `gameId=${gameId} has another broadcaster`, { broadcasterName });
}

/** Does nothing unless the actor's session is the broadcaster. */
export async function endStream(dependencies: Dependencies, { teamId, sessionId }: MemberActor, gameId: string): Promise<void> {
    await getStreamState(dependencies.database, teamId, gameId);
    const state = await dependencies.database
        .updateTable('streams')
        .set({ status: 'ended' })
        .where('gameId', '=', gameId)
        .where('broadcasterSessionId', '=', sessionId)
        .returning(STREAM_STATE_COLUMNS)
        .executeTakeFirst();
    if (state) emitStreamState(dependencies, state);
}

export async function assertIsBroadcaster(database: Database, { teamId, sessionId }: MemberActor, gameId: string): Promise<void> {
    await getStreamState(database, teamId, gameId);
    const broadcaster = await findBroadcaster(database, gameId);
    if (broadcaster?.sessionId !== sessionId) {
        throw new ApiError(409, 'STREAM_ENDED', `this session has no active stream of gameId=${gameId}`);
    }
}

export async function connectPublisher(
    { config, database }: Dependencies,
    actor: MemberActor,
    gameId: string,
    offer: string
): Promise<string> {
    await assertIsBroadcaster(database, actor, gameId);
    return exchangeSdp(config, gameId, { kind: 'broadcaster', credentialId: actor.sessionId }, offer);
}

export async function connectViewer(
    { config, database }: Dependencies,
    { teamId, gameId }: { teamId: string; gameId: string },
    identity: PeerIdentity,
    offer: string
): Promise<string> {
    const { status } = await getStreamState(database, teamId, gameId);
    if (status !== 'live') throw new ApiError(409, 'STREAM_OFFLINE', `gameId=${gameId} has stream status=${status}`);
    return exchangeSdp(config, gameId, identity, offer);
}
