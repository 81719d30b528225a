import { callApi } from './accounts';
import { getGamePath } from './games';

export function createGameLink(coach, gameId) {
    return callApi(coach, 'PUT', `${getGamePath(coach, gameId)}/watch-link`);
}

export function revokeLink(coach, link) {
    return callApi(coach, 'DELETE', `${coach.teamPath}/watch-links/${link.id}`);
}

/** Call it before the page opens. The returned `setOnline(false)` closes the page's sockets and refuses new ones. */
export async function controlSockets(page) {
    let isOnline = true;
    const connections = [];
    await page.routeWebSocket(/socket\.io/, (socket) => {
        if (isOnline) connections.push(socket, socket.connectToServer());
        else void socket.close();
    });
    return async function setOnline(nextIsOnline) {
        isOnline = nextIsOnline;
        if (!isOnline) await Promise.all(connections.splice(0).map((connection) => connection.close()));
    };
}
