import { callApi } from './accounts';
import { getGamePath } from './games';

export function createGameLink(coach, gameId) {
    return callApi(coach, 'PUT', `${getGamePath(coach, gameId)}/watch-link`);
}

export function revokeLink(coach, link) {
    return callApi(coach, 'DELETE', `${coach.teamPath}/watch-links/${link.id}`);
}
