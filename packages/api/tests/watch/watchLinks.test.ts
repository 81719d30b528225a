import { createTestEvent, createTestMember, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';
import { createTestLink, getSpectatorView, shareTestGame } from '../support/watchLinks';

const context = setUpTestApp();
let team;
let game;

beforeEach(async () => {
    team = await createTestTeam(context);
    game = await createTestEvent(team, { notes: 'Gate code 4411', location: { name: 'Riverside Park' } });
});

test('the token has 22 characters', async () => {
    expect((await createTestLink(team, { gameId: game.id })).token).toHaveLength(22);
});

test('a link shows only the team’s name and its own game', async () => {
    await createTestEvent(team, { opponent: 'Comets' });
    const { body } = await getSpectatorView(context, await createTestLink(team, { gameId: game.id }));
    expect(body).toEqual({
        teamName: 'Hawks',
        game: { id: game.id, opponent: 'Otters', isHome: true, start: game.start, isCancelled: false },
    });
});

test('responses to a link forbid indexing and referrers', async () => {
    const { headers } = await getSpectatorView(context, await createTestLink(team, { gameId: game.id }));
    expect(headers).toMatchObject({ 'x-robots-tag': 'noindex, nofollow', 'referrer-policy': 'no-referrer' });
});

test('a revoked link is refused', async () => {
    const link = await createTestLink(team, { gameId: game.id });
    await team.assistant.delete(`${team.path}/watch-links/${link.id}`).expect(204);
    expect((await getSpectatorView(context, link)).body.code).toBe('LINK_EXPIRED');
});

test('a revoked link leaves the list', async () => {
    const link = await createTestLink(team, { gameId: game.id });
    await team.coach.delete(`${team.path}/watch-links/${link.id}`);
    expect((await team.coach.get(`${team.path}/watch-links`)).body).toEqual([]);
});

test('sharing a game twice gives the same link', async () => {
    const link = await shareTestGame(team, game.id, team.assistant);
    expect(await shareTestGame(team, game.id, team.assistant)).toEqual(link);
});

test('a parent who may stream gets their own link for the game', async () => {
    const coachLink = await createTestLink(team, { gameId: game.id });
    const streamer = await createTestMember(context, team.id, { role: 'parent', canStream: true });
    expect((await shareTestGame(team, game.id, streamer)).url).not.toBe(coachLink.url);
});

test('the list has every link, and the URL of only the caller’s own', async () => {
    const { url } = await shareTestGame(team, game.id, team.assistant);
    await shareTestGame(team, game.id, team.coach);
    expect((await team.assistant.get(`${team.path}/watch-links`)).body).toMatchObject([
        { creatorName: 'Dana Reyes', url: null },
        { creatorName: 'Test assistant', url },
    ]);
});

test('refuses a link to another team’s game', async () => {
    const otherGame = await createTestEvent(await createTestTeam(context));
    expect((await team.coach.post(`${team.path}/watch-links`, { gameId: otherGame.id })).status).toBe(404);
});

test('refuses a team link without an expiry', async () => {
    expect((await team.coach.post(`${team.path}/watch-links`, {})).body.details.issues[0].path).toBe('expiresAt');
});

test.each(['2020-01-01T00:00:00Z', '2999-01-01T00:00:00Z'])('refuses the expiry %s', async (expiresAt) => {
    expect((await team.coach.post(`${team.path}/watch-links`, { expiresAt })).body.code).toBe('INVALID_EXPIRY');
});
