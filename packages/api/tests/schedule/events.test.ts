import { buildEventInput, createTestEvent, createTestTeam } from '../support/factories';
import { createScoredGame } from '../support/games';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

function editEvent(event, changes) {
    return team.coach.put(`${team.path}/events/${event.id}`, { ...event, ...changes });
}

function setCancelled(event, isCancelled) {
    return team.coach.put(`${team.path}/events/${event.id}/cancellation`, { isCancelled, reason: 'Rain' });
}

async function createCompetition(owner = team, fields = {}) {
    return (await owner.coach.post(`${owner.path}/competitions`, { name: 'City League', kind: 'league', ...fields }).expect(201))
        .body;
}

async function createPastSeasonId() {
    const season = { teamId: team.id, name: 'Fall', startDate: '2020-08-01', endDate: '2020-11-01', isCurrent: false };
    return (await context.database.insertInto('seasons').values(season).returning('id').executeTakeFirst()).id;
}

test.each([
    ['an end before the start', { start: '2030-05-01T15:00:00Z', end: '2030-05-01T14:00:00Z' }, 'end'],
    ['a game without an opponent', { opponent: ' ' }, 'opponent'],
    ['a scrimmage without an opponent', { type: 'scrimmage', opponent: null }, 'opponent'],
    ['year zero', { start: '0000-01-01T00:00:00Z' }, 'start'],
    ['half a coordinate', { location: { name: 'Park', lat: 30 } }, 'location'],
    ['a repeat that ends before it starts', { repeatUntil: '2001-01-01' }, 'repeatUntil'],
    ['a repeat of over a year', { repeatUntil: '2099-01-01' }, 'repeatUntil'],
])('refuses %s', async (_description, overrides, expectedPath) => {
    const { body } = await team.coach.post(`${team.path}/events`, buildEventInput(overrides)).expect(400);
    expect(body.details.issues[0].path).toBe(expectedPath);
});

test('stores an instant with any offset in UTC', async () => {
    const event = await createTestEvent(team, { start: '2030-05-01T23:00:00+23:00' });
    expect(event.start).toBe('2030-05-01T00:00:00.000Z');
});

test('saves every field of an edit', async () => {
    const { id: competitionId } = await createCompetition();
    const location = {
        name: 'Austin',
        address: 'Austin, TX',
        lat: 30.3,
        lng: -97.7,
        placeId: 'town:Austin, TX',
        isApproximate: true,
    };
    const changes = {
        title: 'Final',
        opponent: 'Bears',
        homeAway: 'away',
        arrivalMinutes: 30,
        notes: 'Caps',
        competitionId,
        location,
    };
    const { body } = await editEvent(await createTestEvent(team), changes).expect(200);
    expect(body).toMatchObject({ ...changes, competitionName: 'City League' });
});

test('drops the opponent when a game becomes a practice', async () => {
    const { body } = await editEvent(await createTestEvent(team), { type: 'practice' }).expect(200);
    expect(body).toMatchObject({ opponent: null, homeAway: null });
});

test('moves a final game to another season and its competition', async () => {
    const { event } = await createScoredGame(team);
    const seasonId = await createPastSeasonId();
    const { id: competitionId } = await createCompetition(team, { seasonId });
    const { body } = await editEvent(event, { seasonId, competitionId }).expect(200);
    expect(body).toMatchObject({ seasonId, competitionId, status: 'final' });
});

test('refuses a competition of another season', async () => {
    const { id: competitionId } = await createCompetition(team, { seasonId: await createPastSeasonId() });
    const { body } = await editEvent(await createTestEvent(team), { competitionId }).expect(409);
    expect(body.code).toBe('COMPETITION_SEASON_MISMATCH');
});

test('treats another team’s season and competition as absent', async () => {
    const otherTeam = await createTestTeam(context);
    const { id: competitionId } = await createCompetition(otherTeam);
    const event = await createTestEvent(team);
    const responses = [await editEvent(event, { competitionId }), await editEvent(event, { seasonId: otherTeam.seasonId })];
    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
});

test('reuses the competition of the same name', async () => {
    const competition = await createCompetition();
    await createCompetition(team, { name: 'city league' });
    expect((await team.parent.get(`${team.path}/competitions`)).body).toEqual([competition]);
});

test('racing requests create one competition', async () => {
    await Promise.all([1, 2, 3].map(() => createCompetition()));
    expect((await team.parent.get(`${team.path}/competitions`)).body).toHaveLength(1);
});

test('refuses to turn a scored game into a practice', async () => {
    const { event } = await createScoredGame(team);
    expect((await editEvent(event, { type: 'practice' }).expect(409)).body.code).toBe('GAME_HAS_PLAYS');
});

test('cancels with a reason', async () => {
    const { body } = await setCancelled(await createTestEvent(team), true).expect(200);
    expect(body).toMatchObject({ status: 'cancelled', cancellationReason: 'Rain' });
});

test.each([
    ['scheduled', () => createTestEvent(team)],
    ['live', async () => (await createScoredGame(team, { shouldStop: ({ inning }) => inning === 2 })).event],
    ['final', async () => (await createScoredGame(team)).event],
])('restores a %s game to its status', async (expectedStatus, createGame) => {
    const event = await createGame();
    await setCancelled(event, true).expect(200);
    expect((await setCancelled(event, false)).body).toMatchObject({ status: expectedStatus, cancellationReason: '' });
});

test('deletes a cancelled event', async () => {
    const event = await createTestEvent(team);
    await setCancelled(event, true);
    await team.coach.delete(`${team.path}/events/${event.id}`).expect(204);
    expect((await team.coach.get(`${team.path}/events`)).body).toEqual([]);
});

test('refuses to delete an event that is not cancelled', async () => {
    const event = await createTestEvent(team);
    expect((await team.coach.delete(`${team.path}/events/${event.id}`)).body.code).toBe('EVENT_NOT_CANCELLED');
});

test('refuses to delete a scored game', async () => {
    const { event } = await createScoredGame(team);
    await setCancelled(event, true);
    expect((await team.coach.delete(`${team.path}/events/${event.id}`)).body.code).toBe('GAME_HAS_PLAYS');
});
