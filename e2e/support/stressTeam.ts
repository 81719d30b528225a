import { callApi, createCoach, createEvent, createParent } from './accounts';
import { openApp } from './app';

const HOUR_MS = 3_600_000;
const FIRST_NAMES = ['Christopher-Alexander', 'Maximiliana', 'Bartholomew', 'Jo'];
const LOCATION = {
    name: 'Abraham Lincoln Memorial Sports Complex, Diamond 12',
    address: '12500 North Martin Luther King Jr. Boulevard, Springfield, IL 62702',
    lat: 39.8,
    lng: -89.65,
};

let stressTeam;

async function createStressTeam() {
    const coach = await createCoach({ name: 'Northwest Suburban Thunderhawks', seasonName: 'Spring and summer travel season' });
    const post = (path, body) => callApi(coach, 'POST', coach.teamPath + path, body);
    const players = await Promise.all(
        Array.from({ length: 20 }, (_, index) =>
            post('/players', {
                firstName: FIRST_NAMES[index % FIRST_NAMES.length],
                lastInitial: 'W',
                jersey: 80 + index,
                primaryPos: 'P',
                secondaryPos: 'SS',
            })
        )
    );
    const parent = await createParent(coach, 'Alexandria Montgomery-Whitfield');
    for (const { id } of players.slice(0, 2))
        await callApi(coach, 'PUT', `${coach.teamPath}/members/${parent.user.id}/players/${id}`);
    await callApi(parent, 'PUT', `${coach.teamPath}/link-requests/${players[2].id}`);

    const eventFields = { opponent: 'Lake Springfield Fighting Muskies Navy', location: LOCATION, arrivalMinutes: 45 };
    const event = await createEvent(coach, eventFields);
    const cancelledEvent = await createEvent(coach, { ...eventFields, start: new Date(Date.now() + 24 * HOUR_MS).toISOString() });
    const cancellation = { isCancelled: true, reason: 'The infield is under water and the league closed every diamond' };
    await callApi(coach, 'PUT', `${coach.teamPath}/events/${cancelledEvent.id}/cancellation`, cancellation);
    await createEvent(coach, {
        type: 'other',
        title: 'End-of-season picnic and parents-versus-players game',
        location: LOCATION,
        start: new Date(Date.now() + 72 * HOUR_MS).toISOString(),
    });
    return { coach, parent, event };
}

/** A team with long names everywhere, 20 players and a parent of two. A worker's tests share it, so they only read it. */
export function getStressTeam() {
    return (stressTeam ??= createStressTeam());
}

/** Returns an `open` function that shows `path` as the stress team's `coach` or `parent`. */
export function openAsStressMember(role, path) {
    return async (page) => openApp(page, (await getStressTeam())[role], path);
}
