import { DateTime } from 'luxon';
import { createTestEvent, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

async function listEvents() {
    return (await team.coach.get(`${team.path}/events`)).body;
}

async function listLocalStarts() {
    return (await listEvents()).map(({ start }) => DateTime.fromISO(start, { zone: team.timeZone }).toFormat('MM-dd HH:mm'));
}

/** Four Tuesdays at 5:30 PM in Chicago, where daylight-saving time starts on 2027-03-14. */
async function createSeries() {
    await createTestEvent(team, { start: '2027-03-02T17:30:00-06:00', repeatUntil: '2027-03-23' });
    return listEvents();
}

function editEvent(event, changes, scope) {
    return team.coach.put(`${team.path}/events/${event.id}?scope=${scope}`, { ...event, ...changes }).expect(200);
}

test('keeps the wall-clock time when daylight-saving time starts', async () => {
    await createSeries();
    expect(await listLocalStarts()).toEqual(['03-02 17:30', '03-09 17:30', '03-16 17:30', '03-23 17:30']);
});

test('keeps the wall-clock time when daylight-saving time ends', async () => {
    await createTestEvent(team, { start: '2027-11-02T19:30:00-05:00', repeatUntil: '2027-11-15' });
    expect(await listLocalStarts()).toEqual(['11-02 19:30', '11-09 19:30']);
});

test('edits one date alone', async () => {
    const [, second] = await createSeries();
    await editEvent(second, { start: '2027-03-09T18:00:00-06:00' }, 'single');
    expect(await listLocalStarts()).toEqual(['03-02 17:30', '03-09 18:00', '03-16 17:30', '03-23 17:30']);
});

test('moves the following dates to another weekday and time across a daylight-saving change', async () => {
    const [, second] = await createSeries();
    await editEvent(second, { start: '2027-03-14T09:00:00-05:00', end: '2027-03-14T10:00:00-05:00' }, 'following');
    expect(await listLocalStarts()).toEqual(['03-02 17:30', '03-14 09:00', '03-21 09:00', '03-28 09:00']);
});

test('copies only the changed fields to the following dates', async () => {
    const [first, , third] = await createSeries();
    await editEvent(third, { opponent: 'Bears' }, 'single');
    await editEvent(first, { notes: 'Bring water' }, 'following');
    expect((await listEvents())[2]).toMatchObject({ opponent: 'Bears', notes: 'Bring water' });
});

test('cancels the following dates', async () => {
    const [, , third] = await createSeries();
    await team.coach.put(`${team.path}/events/${third.id}/cancellation`, { isCancelled: true, scope: 'following' });
    expect((await listEvents()).map(({ status }) => status)).toEqual(['scheduled', 'scheduled', 'cancelled', 'cancelled']);
});

test('leaves a played game out of an edit of the following dates', async () => {
    const [first, second] = await createSeries();
    await context.database.updateTable('events').set({ status: 'final' }).where('id', '=', second.id).execute();
    await editEvent(first, { opponent: 'Bears' }, 'following');
    expect((await listEvents()).map(({ opponent }) => opponent)).toEqual(['Bears', 'Otters', 'Bears', 'Bears']);
});
