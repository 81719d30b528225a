import { HANDSHAKE_REFUSED_MESSAGE } from '@homestand/shared/realtime/events';
import type { Dependencies } from '../dependencies';
import type { Room } from '../gateways/realtimeEmitter';
import { authenticateToken, recordSessionUse } from '../services/accounts/session.service';
import { listTeams } from '../services/teams/team.service';
import { findSpectator } from '../services/watch/spectator.service';
import type { SocketIdentity, SocketServer } from './types';

async function authenticateHandshake(
    dependencies: Dependencies,
    { token, watchToken }: Record<string, unknown>
): Promise<SocketIdentity | null> {
    if (typeof watchToken === 'string') {
        const spectator = await findSpectator(dependencies, watchToken);
        return spectator && { kind: 'spectator', spectator };
    }
    const authentication = typeof token === 'string' ? await authenticateToken(dependencies, token, null) : null;
    if (!authentication) return null;
    await recordSessionUse(dependencies, authentication.user.sessionId);
    const teams = await listTeams(dependencies, authentication.user.userId);
    return { kind: 'user', user: authentication.user, teamIds: teams.map(({ id }) => id) };
}

function listInitialRooms(identity: SocketIdentity): Room[] {
    if (identity.kind === 'spectator') return [`watchLink:${identity.spectator.watchLinkId}`];
    const teamRooms = identity.teamIds.map((teamId): Room => `team:${teamId}`);
    return [`user:${identity.user.userId}`, `session:${identity.user.sessionId}`, ...teamRooms];
}

/** Admits only sockets with a valid session or watch link, and stores the identity in `socket.data`. */
export function authenticateSockets(dependencies: Dependencies, socketServer: SocketServer): void {
    socketServer.use(async (socket, next) => {
        try {
            const identity = await authenticateHandshake(dependencies, socket.handshake.auth);
            if (!identity) return next(new Error(HANDSHAKE_REFUSED_MESSAGE));
            socket.data = identity;
            next();
        } catch (error) {
            dependencies.logger.error({ err: error }, 'socket handshake failed');
            next(new Error('INTERNAL_ERROR'));
        }
    });
    socketServer.on('connection', (socket) => socket.join(listInitialRooms(socket.data)));
}
