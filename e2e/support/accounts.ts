import { randomUUID } from 'node:crypto';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../packages/api/dev/seed/logins';
import { API_URL } from './addresses';

export const TEST_PASSWORD = 'correct-horse-9';
const HOUR_MS = 3_600_000;
const PLAYER_NAMES = [
    'Maya R',
    'Owen T',
    'Luis M',
    'Eli K',
    'Noah B',
    'Ava S',
    'Kai N',
    'Theo W',
    'Sam D',
    'Zoe P',
    'Ben H',
    'Jonah F',
];
const PLAYER_POSITIONS = ['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'RF', 'P', 'C', 'P'];

/** Calls the API as `account` (or anonymously) and returns the JSON body. Throws on an error status. */
export async function callApi(account, method, path, body) {
    const response = await fetch(API_URL + path, {
        method,
        headers: { 'Content-Type': 'application/json', ...(account && { Authorization: `Bearer ${account.token}` }) },
        body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
}

export function generateEmail() {
    return `${randomUUID()}@homestand.test`;
}

/** An account is `{ token, user }`, plus `team` and `teamPath` once it has one. */
export function createAccount(displayName = 'Dana Reyes') {
    return callApi(null, 'POST', '/auth/signup', { displayName, email: generateEmail(), password: TEST_PASSWORD });
}

function attachTeam(account, team) {
    return { ...account, team, teamPath: `/teams/${team.id}` };
}

/** A coach of a new team with `playerCount` players (jerseys from 1), listed in `players`. */
export async function createCoach({ playerCount = 0, ...teamFields } = {}) {
    const account = await createAccount();
    const teamInput = { name: 'Hawks', ageGroup: '10U', seasonName: 'Spring', timeZone: 'America/Chicago', ...teamFields };
    const coach = attachTeam(account, await callApi(account, 'POST', '/teams', teamInput));
    const players = [];
    for (const [index, name] of PLAYER_NAMES.slice(0, playerCount).entries()) {
        const [firstName, lastInitial] = name.split(' ');
        const playerInput = { firstName, lastInitial, jersey: index + 1, primaryPos: PLAYER_POSITIONS[index] };
        players.push(await callApi(coach, 'POST', `${coach.teamPath}/players`, playerInput));
    }
    return { ...coach, players };
}

export async function createParent(coach, displayName = 'Priya Raman') {
    const account = await createAccount(displayName);
    return attachTeam(account, await callApi(account, 'POST', '/teams/join', { joinCode: coach.team.joinCode }));
}

/** By default a home game against the Otters that starts in an hour. */
export function createEvent(coach, overrides = {}) {
    const start = overrides.start ?? new Date(Date.now() + HOUR_MS).toISOString();
    const end = new Date(Date.parse(start) + 2 * HOUR_MS).toISOString();
    return callApi(coach, 'POST', `${coach.teamPath}/events`, {
        type: 'game',
        opponent: 'Otters',
        homeAway: 'home',
        start,
        end,
        ...overrides,
    });
}

export function cancelEvent(coach, event, reason) {
    return callApi(coach, 'PUT', `${coach.teamPath}/events/${event.id}/cancellation`, { isCancelled: true, reason });
}

const demoAccounts = new Map();

/** The demo team's `coach`, `assistant` or `parent`. Tests share this team, so they only read it. */
export async function getDemoAccount(role) {
    if (!demoAccounts.has(role)) {
        const account = await callApi(null, 'POST', '/auth/login', { email: DEMO_LOGINS[role].email, password: DEMO_PASSWORD });
        const [team] = await callApi(account, 'GET', '/teams');
        demoAccounts.set(role, attachTeam(account, team));
    }
    return demoAccounts.get(role);
}
