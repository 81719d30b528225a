import ical from 'node-ical';
import { createTestClient, createTestEvent, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
const START = '2027-04-17T10:00:00-05:00';
let team, feedPath;

async function createFeedPath(owner = team) {
    const { body } = await owner.parent.put(`${owner.path}/calendar-feed`).expect(200);
    return new URL(body.url).pathname;
}

beforeEach(async () => {
    context.clock.setTime('2027-04-12T12:00:00Z');
    team = await createTestTeam(context);
    feedPath = await createFeedPath();
});

function fetchFeed(path = feedPath) {
    return createTestClient(context).get(path);
}

async function readFeedEvents(path) {
    const { text } = await fetchFeed(path)
        .expect(200)
        .expect('Content-Type', /text\/calendar/);
    return Object.values(ical.sync.parseICS(text)).filter(({ type }) => type === 'VEVENT');
}

test('an independent parser reads an event back', async () => {
    const location = { name: 'Riverside Park; Field 2', address: '400 Riverside Dr, Springfield', lat: 39.84, lng: -89.61 };
    await createTestEvent(team, { start: START, location, arrivalMinutes: 30, notes: 'Caps, gloves\nEND:VEVENT' });
    const [event] = await readFeedEvents();
    expect(event).toMatchObject({
        summary: 'Hawks vs Otters',
        location: 'Riverside Park; Field 2, 400 Riverside Dr, Springfield',
        description: 'Arrive by 9:30 AM\nCaps, gloves\nEND:VEVENT',
        geo: { lat: 39.84, lon: -89.61 },
        status: 'CONFIRMED',
    });
    expect([event.start.toISOString(), event.end.toISOString()]).toEqual(['2027-04-17T15:00:00.000Z', '2027-04-17T17:00:00.000Z']);
});

test('times are written in UTC', async () => {
    await createTestEvent(team, { start: START });
    expect((await fetchFeed()).text).toContain('DTSTART:20270417T150000Z\r\n');
});

test('an edit keeps the UID and raises the sequence', async () => {
    const event = await createTestEvent(team, { start: START });
    const [original] = await readFeedEvents();
    await team.coach.put(`${team.path}/events/${event.id}`, { ...event, opponent: 'Bears' });
    const [edited] = await readFeedEvents();
    expect([edited.uid, Number(edited.sequence)]).toEqual([original.uid, Number(original.sequence) + 1]);
});

test('follows a change of the team’s name', async () => {
    await createTestEvent(team, { start: START });
    await readFeedEvents();
    await team.coach.put(team.path, { name: 'Owls', ageGroup: '10U', timeZone: team.timeZone }).expect(204);
    expect(await readFeedEvents()).toMatchObject([{ summary: 'Owls vs Otters' }]);
});

test('a cancelled event stays in the feed as cancelled', async () => {
    const event = await createTestEvent(team, { start: START });
    await team.coach.put(`${team.path}/events/${event.id}/cancellation`, { isCancelled: true });
    expect(await readFeedEvents()).toMatchObject([{ status: 'CANCELLED', summary: 'Cancelled: Hawks vs Otters' }]);
});

test('another team’s events stay out', async () => {
    await createTestEvent(await createTestTeam(context), { start: START });
    expect(await readFeedEvents()).toEqual([]);
});

test('a line break in the team’s name starts no property', async () => {
    const otherTeam = await createTestTeam(context, { name: 'Hawks\r\nBEGIN:VEVENT' });
    expect((await fetchFeed(await createFeedPath(otherTeam))).text).not.toContain('\nBEGIN:VEVENT');
});

test('asking again keeps the address', async () => {
    expect(await createFeedPath()).toBe(feedPath);
});

test('a revoked address stays dead after a new one is created', async () => {
    await team.parent.delete(`${team.path}/calendar-feed`).expect(204);
    const newPath = await createFeedPath();
    expect([(await fetchFeed()).status, (await fetchFeed(newPath)).status]).toEqual([404, 200]);
});

test('the feed ends with the membership', async () => {
    await context.database.deleteFrom('memberships').where('userId', '=', team.parent.userId).execute();
    expect((await fetchFeed()).status).toBe(404);
});
