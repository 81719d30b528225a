import type { Dependencies } from '../dependencies';
import { listSpectators } from '../services/watch/spectator.service';
import type { SocketServer } from './types';

const CHECK_INTERVAL_MS = 1_000;

/** Closes this process's spectator sockets whose link has ended or now exposes another game. One query covers all links. */
async function disconnectStaleSpectators(dependencies: Dependencies, socketServer: SocketServer): Promise<void> {
    const connections = [...socketServer.sockets.sockets.values()].flatMap((socket) =>
        socket.data.kind === 'spectator' ? [{ socket, ...socket.data.spectator }] : []
    );
    const spectators = await listSpectators(dependencies, [...new Set(connections.map(({ watchLinkId }) => watchLinkId))]);
    const gameIdByLink = new Map(spectators.map(({ watchLinkId, gameId }) => [watchLinkId, gameId]));
    for (const { socket, watchLinkId, gameId } of connections) {
        if (gameIdByLink.get(watchLinkId) !== gameId) socket.disconnect();
    }
}

/** Returns the function that stops the checks. */
export function startSpectatorMonitor(dependencies: Dependencies, socketServer: SocketServer): () => void {
    const timer = setInterval(() => {
        disconnectStaleSpectators(dependencies, socketServer).catch((error: unknown) =>
            dependencies.logger.warn({ err: error }, 'spectator check failed')
        );
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
}
