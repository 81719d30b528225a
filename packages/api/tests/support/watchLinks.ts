import { createTestClient } from './factories';

function addToken(link) {
    return { ...link, token: link.url.split('/').pop() };
}

/** Returns the link and its `token`. */
export async function createTestLink(team, input, member = team.coach) {
    return addToken((await member.post(`${team.path}/watch-links`, input).expect(201)).body);
}

/** Returns the member's link for the game, as the Share button does, and its `token`. */
export async function shareTestGame(team, gameId, member) {
    return addToken((await member.put(`${team.path}/games/${gameId}/watch-link`).expect(200)).body);
}

export function revokeTestLink(team, link) {
    return team.coach.delete(`${team.path}/watch-links/${link.id}`).expect(204);
}

export function getSpectatorView(context, link) {
    return createTestClient(context).get(`/watch/${link.token}/game`);
}
