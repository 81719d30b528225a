import { createWatchLink } from '../../src/services/watch/watchLink.service';
import { createTestEvent, createTestMember, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';
import { createTestLink, getSpectatorView, shareTestGame } from '../support/watchLinks';

const WEEK_MS = 7 * 86_400_000;
const context = setUpTestApp();
let team, game, streamer;

beforeEach(async () => {
    team = await createTestTeam(context);
    game = await createTestEvent(team);
    streamer = await createTestMember(context, team.id, { role: 'parent', canStream: true });
});

function getMemberPath({ userId }) {
    return `${team.path}/members/${userId}`;
}

function setRole(member, role) {
    return team.coach.put(`${getMemberPath(member)}/role`, { role }).expect(204);
}

function setCanStream(member, canStream) {
    return team.coach.put(`${getMemberPath(member)}/can-stream`, { canStream }).expect(204);
}

function listStatuses(...links) {
    return Promise.all(links.map(async (link) => (await getSpectatorView(context, link)).status));
}

describe('a parent’s link', () => {
    test.each([
        ['they leave', () => streamer.delete(`${team.path}/membership`).expect(204)],
        ['they are removed', () => team.coach.delete(getMemberPath(streamer)).expect(204)],
        ['they delete their account', () => streamer.delete('/me').expect(204)],
        ['they may no longer stream', () => setCanStream(streamer, false)],
    ])('ends after %s, and the coach’s link keeps working', async (_description, withdrawAccess) => {
        const links = [await shareTestGame(team, game.id, streamer), await shareTestGame(team, game.id, team.coach)];
        await withdrawAccess();
        expect(await listStatuses(...links)).toEqual([410, 200]);
    });

    test('stays revoked when they may stream again', async () => {
        const link = await shareTestGame(team, game.id, streamer);
        await setCanStream(streamer, false);
        await setCanStream(streamer, true);
        expect(await listStatuses(link)).toEqual([410]);
    });

    test('keeps working when they lose the permission in another team', async () => {
        const link = await shareTestGame(team, game.id, streamer);
        const otherTeam = await createTestTeam(context);
        await streamer.post('/teams/join', { joinCode: otherTeam.joinCode }).expect(200);
        await otherTeam.coach.put(`${otherTeam.path}/members/${streamer.userId}/can-stream`, { canStream: false }).expect(204);
        expect(await listStatuses(link)).toEqual([200]);
    });

    test.each([
        ['the permission', 403, () => setCanStream(streamer, false)],
        ['the membership', 404, () => team.coach.delete(getMemberPath(streamer)).expect(204)],
    ])('is not issued if %s ends after the request was authorized', async (_description, expectedStatus, withdrawAccess) => {
        const actor = { teamId: team.id, userId: streamer.userId, role: 'parent', canStream: true };
        await withdrawAccess();
        const pendingLink = createWatchLink(context.dependencies, actor, { gameId: game.id });
        await expect(pendingLink).rejects.toMatchObject({ status: expectedStatus });
    });
});

test.each([
    ['removal', () => team.coach.delete(getMemberPath(team.assistant)).expect(204), [410, 410]],
    ['demotion', () => setRole(team.assistant, 'parent'), [410, 410]],
    [
        'demotion to a parent who may stream',
        () => setCanStream(team.assistant, true).then(() => setRole(team.assistant, 'parent')),
        [200, 410],
    ],
    ['promotion', () => setRole(team.assistant, 'coach'), [200, 200]],
    ['canStream=false', () => setCanStream(team.assistant, false), [200, 200]],
])('an assistant’s game link and team link after %s', async (_description, changeAccess, expectedStatuses) => {
    const expiresAt = new Date(context.clock.now().getTime() + WEEK_MS).toISOString();
    const gameLink = await createTestLink(team, { gameId: game.id }, team.assistant);
    const teamLink = await createTestLink(team, { expiresAt }, team.assistant);
    await changeAccess();
    expect(await listStatuses(gameLink, teamLink)).toEqual(expectedStatuses);
});
