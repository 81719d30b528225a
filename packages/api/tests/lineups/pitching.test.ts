import { PITCH_PRESETS } from '@homestand/shared/pitching/presets';
import { createTestMember, createTestPlayer, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();

let team;
let playerPath;
let player;

const fetchHistory = async (user = team.coach, query = '') => (await user.get(`${team.path}/pitching${query}`).expect(200)).body;
const recordOuting = (user, overrides = {}) =>
    user.post(`${playerPath}/outings`, { date: '2027-04-12', pitchCount: 40, ...overrides });

beforeEach(async () => {
    // April 12 at 9 PM in the team's time zone.
    context.clock.setTime('2027-04-13T02:00:00Z');
    team = await createTestTeam(context);
    player = await createTestPlayer(team, { birthYear: 2018 });
    playerPath = `${team.path}/players/${player.id}`;
});

describe('limits', () => {
    test('default to Pitch Smart at the younger league age', async () => {
        expect(await fetchHistory()).toMatchObject({
            rules: { preset: 'pitchSmart' },
            players: [{ leagueAge: 8, isLeagueAgeSet: false, limits: { dailyPitchLimit: 50 } }],
        });
    });

    test('follow the league age that a coach sets, until it is cleared', async () => {
        await team.coach.put(`${playerPath}/league-age`, { leagueAge: 9 }).expect(204);
        expect((await fetchHistory()).players).toMatchObject([{ isLeagueAgeSet: true, limits: { dailyPitchLimit: 75 } }]);
        await team.coach.put(`${playerPath}/league-age`, { leagueAge: null }).expect(204);
        expect((await fetchHistory()).players).toMatchObject([{ leagueAge: 8 }]);
    });

    test('follow edited rules', async () => {
        const ageBands = [{ maximumAge: 12, dailyPitchLimit: 40, restThresholds: [15] }];
        await team.assistant.put(`${team.path}/pitch-rules`, { ...PITCH_PRESETS.littleLeague, ageBands }).expect(200);
        expect((await fetchHistory()).players[0].limits).toMatchObject({
            dailyPitchLimit: 40,
            restThresholds: [15],
            mayFinishBatter: true,
        });
    });

    test('reach a parent without an age, and are the same for any date', async () => {
        const { limits } = (await fetchHistory()).players[0];
        const { players } = await fetchHistory(team.parent, '?date=2031-04-12');
        expect(players).toEqual([{ playerId: player.id, limits, leagueAge: null, isLeagueAgeSet: false }]);
    });

    test('cannot be changed by a parent', async () => {
        expect((await team.parent.put(`${team.path}/pitch-rules`, PITCH_PRESETS.usssa)).status).toBe(403);
        expect((await team.parent.put(`${playerPath}/league-age`, { leagueAge: 14 })).status).toBe(403);
    });

    test('with descending rest thresholds are refused', async () => {
        const ageBands = [{ maximumAge: 12, dailyPitchLimit: 40, restThresholds: [35, 20] }];
        expect((await team.coach.put(`${team.path}/pitch-rules`, { ...PITCH_PRESETS.pitchSmart, ageBands })).status).toBe(400);
    });

    test.each(['0000-01-01', '9999-12-31', 'Monday'])('for the date %s are refused', async (date) => {
        expect((await team.coach.get(`${team.path}/pitching?date=${date}`)).status).toBe(400);
    });
});

describe('pitches for another team', () => {
    test('are recorded by a linked parent', async () => {
        const linkedParent = await createTestMember(context, team.id, { role: 'parent', linkedPlayerIds: [player.id] });
        await recordOuting(linkedParent, { teamName: 'Travel' }).expect(201);
        expect((await fetchHistory()).outings).toMatchObject([
            { playerId: player.id, isOutside: true, pitchCount: 40, teamName: 'Travel' },
        ]);
    });

    test('are removed by staff', async () => {
        const { body } = await recordOuting(team.coach).expect(201);
        await team.assistant.delete(`${playerPath}/outings/${body.id}`).expect(204);
        expect((await fetchHistory()).outings).toEqual([]);
    });

    test('are neither recorded nor removed by another child’s parent', async () => {
        const { body } = await recordOuting(team.coach).expect(201);
        expect((await recordOuting(team.parent)).status).toBe(403);
        expect((await team.parent.delete(`${playerPath}/outings/${body.id}`)).status).toBe(403);
    });

    test('are not found for another team’s player', async () => {
        playerPath = `${team.path}/players/${(await createTestPlayer(await createTestTeam(context))).id}`;
        expect((await recordOuting(team.coach)).status).toBe(404);
    });

    test.each(['2027-04-13', '2027-03-01'])('on %s are outside the allowed dates', async (date) => {
        expect((await recordOuting(team.coach, { date }).expect(400)).body.code).toBe('DATE_OUT_OF_RANGE');
    });

    test('are limited to four entries a day', async () => {
        for (let index = 0; index < 4; index += 1) await recordOuting(team.coach).expect(201);
        expect((await recordOuting(team.coach)).status).toBe(409);
    });
});
