import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createSession } from '../../src/services/accounts/session.service';

const HOUR_MS = 3_600_000;

/** Returns `get`, `post`, `put`, `patch` and `delete`, each sending `token` if there is one. */
export function createTestClient(context, token) {
    const createSender = (method) => (url, body) => {
        const request = supertest(context.url)[method](url);
        if (token) request.auth(token, { type: 'bearer' });
        return body === undefined ? request : request.send(body);
    };
    return Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, createSender(method)]));
}

/** Inserts a signed-in user without a password, which avoids the cost of bcrypt. */
export async function createTestUser(context, displayName = 'Dana Reyes') {
    const email = `${randomUUID()}@homestand.test`;
    const { id } = await context.database.insertInto('users').values({ displayName, email }).returning('id').executeTakeFirst();
    const token = await createSession(context.database, id);
    return { userId: id, email, token, ...createTestClient(context, token) };
}

export async function createTestMember(context, teamId, membership) {
    const user = await createTestUser(context, `Test ${membership.role}`);
    await context.database
        .insertInto('memberships')
        .values({ teamId, userId: user.userId, ...membership })
        .execute();
    return user;
}

/** Returns the team, its `path` (`/teams/<id>`) and a signed-in coach, assistant and parent. */
export async function createTestTeam(context, overrides = {}) {
    const coach = await createTestUser(context);
    const input = { name: 'Hawks', ageGroup: '10U', seasonName: 'Spring', timeZone: 'America/Chicago', ...overrides };
    const { body: team } = await coach.post('/teams', input).expect(201);
    const assistant = await createTestMember(context, team.id, { role: 'assistant' });
    const parent = await createTestMember(context, team.id, { role: 'parent' });
    return { ...team, path: `/teams/${team.id}`, coach, assistant, parent };
}

/** Starts a new season, which archives every player who is not in `returningPlayerIds`. */
export async function startTestSeason(team, returningPlayerIds = []) {
    const input = { name: 'Fall', startDate: '2090-09-01', endDate: '2090-11-01', returningPlayerIds };
    return (await team.coach.post(`${team.path}/seasons`, input).expect(201)).body;
}

export function buildPlayerInput(overrides = {}) {
    return { firstName: 'Maya', lastInitial: 'R', jersey: 7, primaryPos: 'P', ...overrides };
}

export async function createTestPlayer(team, overrides = {}) {
    return (await team.coach.post(`${team.path}/players`, buildPlayerInput(overrides)).expect(201)).body;
}

/** Creates players with jerseys 1 to `playerCount`. */
export async function createTestRoster(team, playerCount = 9) {
    const players = [];
    for (let jersey = 1; jersey <= playerCount; jersey += 1) {
        players.push(await createTestPlayer(team, { firstName: `Player${jersey}`, jersey }));
    }
    return players;
}

/** By default a home game that starts in 72 hours and lasts two. */
export function buildEventInput(overrides = {}) {
    const start = overrides.start ?? new Date(Date.now() + 72 * HOUR_MS).toISOString();
    const end = new Date(Date.parse(start) + 2 * HOUR_MS).toISOString();
    return { type: 'game', opponent: 'Otters', homeAway: 'home', start, end, ...overrides };
}

export async function createTestEvent(team, overrides = {}) {
    return (await team.coach.post(`${team.path}/events`, buildEventInput(overrides)).expect(201)).body;
}
