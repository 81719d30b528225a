import { createTestEvent, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
const TOMORROW = '2027-04-13T17:30:00-05:00';
const SATURDAY = '2027-04-17T10:00:00-05:00';
let team;

beforeEach(async () => {
    context.clock.setTime('2027-04-12T12:00:00-05:00');
    team = await createTestTeam(context);
    context.pushGateway.messages.length = 0;
});

function listParentMessages() {
    return context.pushGateway.messages.filter(({ userId }) => userId === team.parent.userId);
}

/** Creates an event and discards the notifications of its creation. */
async function arrangeEvent(overrides = {}) {
    const event = await createTestEvent(team, { start: SATURDAY, location: { name: 'Riverside Park' }, ...overrides });
    context.pushGateway.messages.length = 0;
    return event;
}

function editEvent(event, changes, scope = 'single') {
    return team.coach.put(`${team.path}/events/${event.id}?scope=${scope}`, { ...event, ...changes }).expect(200);
}

function setCancellation(event, body) {
    return team.coach.put(`${team.path}/events/${event.id}/cancellation`, body).expect(200);
}

test('announces a new event', async () => {
    const event = await createTestEvent(team, { start: SATURDAY, location: { name: 'Riverside Park' }, arrivalMinutes: 30 });
    expect(listParentMessages()).toMatchObject([
        {
            category: 'changes',
            title: 'New game: vs Otters',
            body: 'Sat, Apr 17 at 10:00 AM, Riverside Park. Arrive by 9:30 AM.',
            path: `/event/${event.id}`,
        },
    ]);
});

test('notifies every member except the author', async () => {
    await createTestEvent(team, { start: SATURDAY });
    const recipientIds = context.pushGateway.messages.map(({ userId }) => userId);
    expect(recipientIds.sort()).toEqual([team.assistant.userId, team.parent.userId].sort());
});

test('announces a series once', async () => {
    await createTestEvent(team, { type: 'practice', start: SATURDAY, repeatUntil: '2027-05-10' });
    expect(listParentMessages()).toMatchObject([{ title: 'New practice', body: expect.stringContaining('through Sat, May 8') }]);
});

test('does not announce an event that has ended', async () => {
    await createTestEvent(team, { start: '2027-04-01T10:00:00Z' });
    expect(listParentMessages()).toEqual([]);
});

test.each([
    [{ start: '2027-04-17T11:00:00-05:00' }, 'Now starts 11:00 AM (was 10:00 AM).'],
    [{ start: '2027-04-16T10:00:00-05:00' }, 'Now starts Fri, Apr 16 at 10:00 AM (was Sat, Apr 17 at 10:00 AM).'],
    [{ end: '2027-04-17T13:00:00-05:00' }, 'Now ends Sat, Apr 17 at 1:00 PM.'],
    [{ location: { name: 'Lincoln School' } }, 'Now at Lincoln School (was Riverside Park).'],
    [{ location: null }, 'No longer at Riverside Park.'],
    [{ arrivalMinutes: 45 }, 'Arrive by 9:15 AM.'],
    [{ opponent: 'Bears', homeAway: 'away' }, 'Opponent: Bears. We’re the away team.'],
    [{ notes: 'White jerseys' }, 'The notes were updated.'],
])('describes the change %j', async (changes, expectedBody) => {
    await editEvent(await arrangeEvent(), changes);
    expect(listParentMessages()).toMatchObject([{ title: 'Changed: vs Otters, Sat, Apr 17', body: expectedBody, isUrgent: false }]);
});

test('is silent about a save that changes nothing', async () => {
    await editEvent(await arrangeEvent(), {});
    expect(listParentMessages()).toEqual([]);
});

test('announces an edit of a series once', async () => {
    await editEvent(await arrangeEvent({ repeatUntil: '2027-05-10' }), { notes: 'Caps' }, 'following');
    expect(listParentMessages()).toMatchObject([{ body: 'The notes were updated. Also applies to 3 later dates.' }]);
});

test.each([
    ['a new location within 48 hours', TOMORROW, { location: { name: 'Lincoln School' } }, true],
    ['a move out of the next 48 hours', TOMORROW, { start: SATURDAY, end: '2027-04-17T12:00:00-05:00' }, true],
    ['a move into the next 48 hours', SATURDAY, { start: TOMORROW }, true],
    ['new notes within 48 hours', TOMORROW, { notes: 'Caps' }, false],
])('sets the urgency of %s', async (_description, start, changes, isUrgent) => {
    await editEvent(await arrangeEvent({ start }), changes);
    expect(listParentMessages()).toMatchObject([{ isUrgent }]);
});

test('announces a cancellation once, even if the request is repeated', async () => {
    const event = await arrangeEvent({ start: TOMORROW });
    await setCancellation(event, { isCancelled: true, reason: 'Rain' });
    await setCancellation(event, { isCancelled: true, reason: 'Rain' });
    expect(listParentMessages()).toMatchObject([
        { title: 'Cancelled: vs Otters', body: 'Tue, Apr 13 at 5:30 PM. Rain.', isUrgent: true },
    ]);
});

test('announces a restoration', async () => {
    const event = await arrangeEvent();
    await setCancellation(event, { isCancelled: true });
    await setCancellation(event, { isCancelled: false });
    expect(listParentMessages().map(({ title }) => title)).toEqual(['Cancelled: vs Otters', 'Back on: vs Otters']);
});

describe('the reminder', () => {
    const getReminderTime = ({ id }) => context.pushGateway.reminderTimes.get(id)?.toISOString();

    test('is 2 hours before each date of a series', async () => {
        await arrangeEvent({ repeatUntil: '2027-04-24' });
        const { body: events } = await team.coach.get(`${team.path}/events`);
        expect(events.map(getReminderTime)).toEqual(['2027-04-17T13:00:00.000Z', '2027-04-24T13:00:00.000Z']);
    });

    test('moves with the event', async () => {
        const event = await arrangeEvent();
        await editEvent(event, { start: TOMORROW });
        expect(getReminderTime(event)).toBe('2027-04-13T20:30:00.000Z');
    });

    test('is removed when the event moves to within 2 hours', async () => {
        const event = await arrangeEvent();
        await editEvent(event, { start: '2027-04-12T13:00:00-05:00' });
        expect(getReminderTime(event)).toBeUndefined();
    });

    test('is removed by a cancellation', async () => {
        const event = await arrangeEvent();
        await setCancellation(event, { isCancelled: true });
        expect(getReminderTime(event)).toBeUndefined();
    });

    test('returns with a restoration', async () => {
        const event = await arrangeEvent();
        await setCancellation(event, { isCancelled: true });
        await setCancellation(event, { isCancelled: false });
        expect(getReminderTime(event)).toBe('2027-04-17T13:00:00.000Z');
    });
});
