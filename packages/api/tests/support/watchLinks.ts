import { createTestClient } from './factories';

/** Returns the link and its `token`. */
export async function createTestLink(team, input) {
    const { body: link } = await team.coach.post(`${team.path}/watch-links`, input).expect(201);
    return { ...link, token: link.url.split('/').pop() };
}

export function getSpectatorView(context, link) {
    return createTestClient(context).get(`/watch/${link.token}/game`);
}
