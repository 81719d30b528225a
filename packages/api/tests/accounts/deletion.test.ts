import { randomUUID } from 'node:crypto';
import { createTestRoster, createTestTeam } from '../support/factories';
import { createScoredGame } from '../support/games';
import { createTestMedia, listStoredFiles, listTeamMedia } from '../support/media';
import { setUpTestApp } from '../support/testApp';
import { createTestLink, getSpectatorView } from '../support/watchLinks';

const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

describe('account deletion', () => {
    test.each(['memberships', 'sessions', 'deviceTokens'])('removes the user’s %s', async (tableName) => {
        const { userId } = team.parent;
        await context.database
            .insertInto('deviceTokens')
            .values({ userId, token: randomUUID(), platform: 'ios', prefs: {} })
            .execute();
        await team.parent.delete('/me').expect(204);
        expect(await context.database.selectFrom(tableName).selectAll().where('userId', '=', userId).execute()).toEqual([]);
    });

    test('keeps the user’s uploads by default', async () => {
        const media = await createTestMedia(context, team, { member: team.assistant });
        await team.assistant.delete('/me').expect(204);
        expect(JSON.stringify(await listTeamMedia(team))).toContain(media.id);
    });

    test('removes the user’s files when asked', async () => {
        const media = await createTestMedia(context, team, { member: team.assistant });
        await team.assistant.delete('/me?uploads=delete').expect(204);
        await context.runJobs();
        expect(listStoredFiles(context).join()).not.toContain(media.id);
    });

    test('is refused to an owner, whose uploads stay', async () => {
        const media = await createTestMedia(context, team);
        expect((await team.coach.delete('/me?uploads=delete')).body.code).toBe('TEAM_OWNER');
        expect(JSON.stringify(await listTeamMedia(team))).toContain(media.id);
    });

    test('keeps the games that a previous owner scored', async () => {
        await createScoredGame(team);
        await team.coach.put(`${team.path}/owner`, { userId: team.assistant.userId }).expect(204);
        await team.coach.delete('/me').expect(204);
        expect((await team.parent.get(`${team.path}/games`)).body).toHaveLength(1);
    });
});

describe('team deletion', () => {
    test('is refused to an assistant', async () => {
        expect((await team.assistant.delete(team.path)).status).toBe(403);
    });

    test('removes a team that has players, games and media', async () => {
        await createScoredGame(team, { players: await createTestRoster(team) });
        const media = await createTestMedia(context, team);
        await team.coach.delete(team.path).expect(204);
        await context.runJobs();
        expect((await team.parent.get('/teams')).body).toEqual([]);
        expect(listStoredFiles(context).join()).not.toContain(media.id);
    });

    test('ends watch links, also on open pages', async () => {
        const { event } = await createScoredGame(team);
        const link = await createTestLink(team, { gameId: event.id });
        await team.coach.delete(team.path).expect(204);
        expect((await getSpectatorView(context, link)).status).toBe(410);
        expect(context.realtime.disconnectedRooms).toContain(`watchLink:${link.id}`);
    });
});
