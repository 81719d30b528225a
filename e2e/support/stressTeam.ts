import { callApi, cancelEvent, createEvent, createParent } from './accounts';
import { openApp } from './app';
import { createLargeTeamCoach, LONG_OPPONENT_NAME } from './largeTeam';

const HOUR_MS = 3_600_000;

const LOCATION = {
    name: 'Abraham Lincoln Memorial Sports Complex, Diamond 12',
    address: '12500 North Martin Luther King Jr. Boulevard, Springfield, IL 62702',
    lat: 39.8,
    lng: -89.65,
};

let stressTeam;

async function createStressTeam() {
    const coach = await createLargeTeamCoach();
    const { players } = coach;
    const parent = await createParent(coach, 'Alexandria Montgomery-Whitfield');
    for (const { id } of players.slice(0, 2))
        await callApi(coach, 'PUT', `${coach.teamPath}/members/${parent.user.id}/players/${id}`);
    await callApi(parent, 'PUT', `${coach.teamPath}/link-requests/${players[2].id}`);

    const eventFields = { opponent: LONG_OPPONENT_NAME, location: LOCATION, arrivalMinutes: 45 };
    const cancelledEvent = await createEvent(coach, eventFields);
    const event = await createEvent(coach, { ...eventFields, start: new Date(Date.now() + 2 * HOUR_MS).toISOString() });
    await cancelEvent(coach, cancelledEvent, 'The infield is under water and the league closed every diamond');
    await createEvent(coach, {
        type: 'other',
        title: 'End-of-season picnic and parents-versus-players game',
        location: LOCATION,
        start: new Date(Date.now() + 72 * HOUR_MS).toISOString(),
    });
    return { coach, parent, event };
}

/** The large team with a long-named schedule and a parent of two. A worker's tests share it, so they only read it. */
export function getStressTeam() {
    return (stressTeam ??= createStressTeam());
}

/** Returns an `open` function that shows `path` as the stress team's `coach` or `parent`. */
export function openAsStressMember(role, path) {
    return async (page) => openApp(page, (await getStressTeam())[role], path);
}
