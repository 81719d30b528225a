import type { JoinResponse } from '@homestand/shared/realtime/gameEvents';
import { getLogSuffix } from '@homestand/shared/sync/logComparison';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import type { StopFeature } from '../features/types';
import { getScorerLock } from '../services/scoring/scorerLock.service';
import { getStoredGame } from '../services/scoring/storedGames';
import { startViewerCounter, type ViewerCounter } from './gameViewerCounter';
import type { ServerSocket, SocketIdentity, SocketServer } from './types';

const MAXIMUM_PENDING_MESSAGE_COUNT = 50;

const leaveSchema = z.object({ gameId: z.uuid().lowercase() });
const joinSchema = leaveSchema.extend({ afterSeq: z.int().min(0), previousId: z.uuid().nullable() });

/** Returns the game's team, or null if `identity` may not follow the game. */
async function findPermittedTeamId({ database }: Dependencies, identity: SocketIdentity, gameId: string): Promise<string | null> {
    if (identity.kind === 'spectator') return identity.spectator.gameId === gameId ? identity.spectator.teamId : null;
    const event = await database.selectFrom('events').select('teamId').where('id', '=', gameId).executeTakeFirst();
    return event && identity.teamIds.includes(event.teamId) ? event.teamId : null;
}

function handleGameMessages(dependencies: Dependencies, socket: ServerSocket, viewerCounter: ViewerCounter): void {
    const joinedGameIds = new Set<string>();
    let lastTask = Promise.resolve();
    let pendingCount = 0;

    /** Messages run in order, so that a leave cannot overtake its join. A socket that floods the queue is closed. */
    function queueTask(task: () => Promise<void>): void {
        if (pendingCount >= MAXIMUM_PENDING_MESSAGE_COUNT) return void socket.disconnect();
        pendingCount += 1;
        lastTask = lastTask
            .then(task)
            .catch((error) => dependencies.logger.error({ err: error }, 'socket message failed'))
            .finally(() => (pendingCount -= 1));
    }

    async function joinGame(payload: unknown): Promise<JoinResponse> {
        const request = joinSchema.safeParse(payload).data;
        if (!request) return { ok: false, code: 'INVALID_INPUT' };
        const { gameId } = request;
        const teamId = await findPermittedTeamId(dependencies, socket.data, gameId);
        if (!teamId) return { ok: false, code: 'NOT_FOUND' };

        // The room is joined before the log is read, so that no event falls between the two.
        await socket.join(`game:${gameId}`);
        joinedGameIds.add(gameId);
        viewerCounter.markChanged(gameId);
        const game = await getStoredGame(dependencies.database, teamId, gameId);
        const lock = socket.data.kind === 'user' ? getScorerLock(game, dependencies.clock.now()) : null;
        return { ok: true, lock, ...getLogSuffix(game.log.events, request) };
    }

    async function leaveGame(payload: unknown): Promise<void> {
        const gameId = leaveSchema.safeParse(payload).data?.gameId;
        if (!gameId || !joinedGameIds.delete(gameId)) return;
        await socket.leave(`game:${gameId}`);
        viewerCounter.markChanged(gameId);
    }

    socket.on('game:join', (payload, respond) => {
        if (typeof respond !== 'function') return;
        queueTask(() =>
            joinGame(payload).then(respond, (error) => {
                respond({ ok: false, code: 'INTERNAL_ERROR' });
                throw error;
            })
        );
    });
    socket.on('game:leave', (payload) => queueTask(() => leaveGame(payload)));
    socket.on('disconnect', () => joinedGameIds.forEach((gameId) => viewerCounter.markChanged(gameId)));
}

/** Lets members follow their teams' games, and spectators the game of their watch link. */
export function startGameRooms(dependencies: Dependencies, socketServer: SocketServer): StopFeature {
    const viewerCounter = startViewerCounter(dependencies, socketServer);
    socketServer.on('connection', (socket) => handleGameMessages(dependencies, socket, viewerCounter));
    return () => viewerCounter.stop();
}
