import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { sendReminder } from '../../src/services/notifications/reminder.service';
import { startServer } from '../../src/startServer';
import { createTestEvent, createTestTeam } from '../support/factories';
import { connectTestSocket, waitForSocketEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testApp';

const HOUR_MS = 3_600_000;
const context = setUpTestServer();
let team;
let event;

function getFutureInstant(hourCount) {
    return new Date(context.clock.now().getTime() + hourCount * HOUR_MS);
}

beforeEach(async () => {
    team = await createTestTeam(context);
    event = await createTestEvent(team, { start: getFutureInstant(72).toISOString(), location: { name: 'Riverside Park' } });
});

async function listJobTimes({ id } = event) {
    const { rows } = await sql`SELECT run_at FROM graphile_worker.jobs WHERE key = ${`reminder:${id}`}`.execute(context.database);
    return rows.map(({ runAt }) => runAt);
}

async function listDeviceReminders() {
    return (await team.parent.get('/me/device/notifications').expect(200)).body.reminders;
}

async function listSentReminders() {
    return (await team.parent.get('/me/notifications')).body.notifications.filter(({ category }) => category === 'reminders');
}

function updateEventRow(changes) {
    return context.database.updateTable('events').set(changes).where('id', '=', event.id).execute();
}

describe('on the server', () => {
    test('scheduling again moves the event’s one job', async () => {
        await context.pushGateway.schedule(event.id, getFutureInstant(70));
        await context.pushGateway.schedule(event.id, getFutureInstant(71));
        expect(await listJobTimes()).toEqual([getFutureInstant(71).toISOString()]);
    });

    test('scheduling null removes the job', async () => {
        await context.pushGateway.schedule(event.id, null);
        expect(await listJobTimes()).toEqual([]);
    });

    test('one batch removes one job and moves another', async () => {
        const otherEvent = await createTestEvent(team);
        await context.pushGateway.scheduleBatch([
            { eventId: event.id, at: null },
            { eventId: otherEvent.id, at: getFutureInstant(5) },
        ]);
        expect([await listJobTimes(), await listJobTimes(otherEvent)]).toEqual([[], [getFutureInstant(5).toISOString()]]);
    });

    test('a job outlives the server that scheduled it, and runs once with two servers', async () => {
        const { config, clock, logger, mailer } = context;
        const stoppedServer = await startServer({ config, clock, logger, mailer });
        await stoppedServer.dependencies.pushGateway.schedule(event.id, getFutureInstant(70));
        await stoppedServer.stop();
        const secondServer = await startServer({ config, clock, logger, mailer });
        const socket = await connectTestSocket(context, { token: team.parent.token });

        const makeJobDue = sql`SELECT 1 FROM graphile_worker.reschedule_jobs(
            ARRAY(SELECT id FROM graphile_worker.jobs WHERE key = ${`reminder:${event.id}`}), run_at => now())`;
        await Promise.all([waitForSocketEvent(socket, 'notification:new'), makeJobDue.execute(context.database)]);
        await secondServer.stop();
        expect(await listSentReminders()).toMatchObject([{ title: 'Coming up: vs Otters', path: `/event/${event.id}` }]);
    });

    test('a retried job sends no second reminder', async () => {
        for (let index = 0; index < 2; index += 1) await sendReminder(context.dependencies, { eventId: event.id });
        expect(await listSentReminders()).toHaveLength(1);
    });

    test.each([
        ['was cancelled', () => ({ status: 'cancelled' })],
        ['has started', () => ({ start: getFutureInstant(-1) })],
    ])('sends none for an event that %s', async (_name, getChanges) => {
        await updateEventRow(getChanges());
        await sendReminder(context.dependencies, { eventId: event.id });
        expect(await listSentReminders()).toEqual([]);
    });
});

describe('for the device', () => {
    test('is due 2 hours before the event', async () => {
        expect(await listDeviceReminders()).toMatchObject([
            { time: getFutureInstant(70).toISOString(), body: expect.stringContaining('Riverside Park') },
        ]);
    });

    test('has the id of the server’s reminder', async () => {
        await sendReminder(context.dependencies, { eventId: event.id });
        expect((await listDeviceReminders())[0].id).toBe((await listSentReminders())[0].id);
    });

    test('gets a new id when the event moves', async () => {
        const [reminder] = await listDeviceReminders();
        await updateEventRow({ start: getFutureInstant(48) });
        expect((await listDeviceReminders())[0].id).not.toBe(reminder.id);
    });

    test('covers all the user’s teams, nearest first', async () => {
        const otherTeam = await createTestTeam(context, { name: 'Comets' });
        await team.parent.post('/teams/join', { joinCode: otherTeam.joinCode });
        await createTestEvent(otherTeam, { start: getFutureInstant(24).toISOString() });
        expect((await listDeviceReminders()).map(({ teamName }) => teamName)).toEqual(['Comets', 'Hawks']);
    });

    test('stays below the 64 that iOS keeps', async () => {
        const row = {
            teamId: team.id,
            seasonId: team.seasonId,
            type: 'practice',
            start: getFutureInstant(80),
            end: getFutureInstant(81),
        };
        await context.database.insertInto('events').values(Array(70).fill(row)).execute();
        expect(await listDeviceReminders()).toHaveLength(48);
    });

    test('is omitted when reminders are off', async () => {
        await team.parent.put('/me/device', {
            token: randomUUID(),
            platform: 'ios',
            prefs: { reminders: false, changes: true, media: true },
        });
        expect(await listDeviceReminders()).toEqual([]);
    });
});
