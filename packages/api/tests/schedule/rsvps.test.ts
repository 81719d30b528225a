import { createTestEvent, createTestMember, createTestRoster, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team, players, event, linkedParent;

beforeEach(async () => {
    team = await createTestTeam(context);
    players = await createTestRoster(team, 3);
    linkedParent = await createTestMember(context, team.id, { role: 'parent', linkedPlayerIds: [players[0].id, players[1].id] });
    event = await createTestEvent(team);
    context.pushGateway.messages.length = 0;
});

function saveRsvp(member, player, answer) {
    return member.put(`${team.path}/events/${event.id}/rsvps`, { playerId: player?.id, answer });
}

async function listAnswers(member) {
    const { body } = await member.get(`${team.path}/events/${event.id}/rsvps`).expect(200);
    return Object.fromEntries(body.map(({ name, answer }) => [name, answer]));
}

function sendReminders() {
    return team.coach.post(`${team.path}/events/${event.id}/rsvp-reminders`);
}

test('a parent answers for each linked child and sees only them', async () => {
    await saveRsvp(linkedParent, players[0], 'yes').expect(204);
    await saveRsvp(linkedParent, players[1], 'no').expect(204);
    expect(await listAnswers(linkedParent)).toEqual({ 'Player1 R.': 'yes', 'Player2 R.': 'no' });
});

test('a parent without a child answers for themselves, and a later answer replaces the first', async () => {
    await saveRsvp(team.parent, null, 'yes').expect(204);
    await saveRsvp(team.parent, null, 'maybe').expect(204);
    expect(await listAnswers(team.parent)).toEqual({ 'Test parent': 'maybe' });
});

test('a parent cannot answer for another child', async () => {
    expect((await saveRsvp(linkedParent, players[2], 'no')).status).toBe(403);
});

test('a coach cannot answer for another team’s player', async () => {
    const [otherPlayer] = await createTestRoster(await createTestTeam(context), 1);
    expect((await saveRsvp(team.coach, otherPlayer, 'no')).status).toBe(404);
});

test('the coach sees who is coming and who has not replied', async () => {
    await saveRsvp(linkedParent, players[0], 'yes');
    expect(await listAnswers(team.coach)).toEqual({
        'Player1 R.': 'yes',
        'Player2 R.': null,
        'Player3 R.': null,
        'Dana Reyes': null,
        'Test assistant': null,
        'Test parent': null,
    });
});

test('a parent’s season list has the coach’s answer for their child, and no other child’s', async () => {
    for (const player of [players[0], players[2]]) await saveRsvp(team.coach, player, 'no').expect(204);
    expect((await linkedParent.get(`${team.path}/rsvps`)).body).toEqual([
        { eventId: event.id, playerId: players[0].id, answer: 'no' },
    ]);
});

test('a cancelled event takes no answer', async () => {
    await team.coach.put(`${team.path}/events/${event.id}/cancellation`, { isCancelled: true });
    expect((await saveRsvp(team.parent, null, 'yes')).body.code).toBe('EVENT_CANCELLED');
});

test('a reminder goes once to each other member who owes an answer', async () => {
    await saveRsvp(team.assistant, null, 'yes');
    await sendReminders().expect(200, { recipientCount: 2 });
    expect(context.pushGateway.messages).toMatchObject([
        { userId: linkedParent.userId, title: 'Are Player1 R. and Player2 R. going?', path: `/event/${event.id}` },
        { userId: team.parent.userId, title: 'Are you going?' },
    ]);
});

test('reminders for one event are 10 minutes apart', async () => {
    const statuses = [(await sendReminders()).status, (await sendReminders()).status];
    context.clock.advanceTime(10 * 60_000);
    expect([...statuses, (await sendReminders()).status]).toEqual([200, 409, 200]);
});
