import { randomUUID } from 'node:crypto';
import { createDatabasePushGateway } from '../../src/gateways/databasePushGateway';
import { createSession } from '../../src/services/accounts/session.service';
import { createTestClient, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const ALL_PREFERENCES = { reminders: true, changes: true, media: true };
const context = setUpTestApp();
let team;

beforeAll(() => {
    context.dependencies.pushGateway = createDatabasePushGateway(context.dependencies);
});

beforeEach(async () => {
    team = await createTestTeam(context);
});

function notifyParent(overrides = {}) {
    const message = { teamId: team.id, category: 'changes', title: 'Cancelled: vs Otters', body: 'Rain', path: '/schedule' };
    return context.dependencies.pushGateway.send(team.parent.userId, { ...message, ...overrides });
}

async function getInbox(member = team.parent, query = '') {
    return (await member.get(`/me/notifications${query}`).expect(200)).body;
}

async function listAlerts(member = team.parent) {
    return (await member.get('/me/device/notifications').expect(200)).body.alerts;
}

function registerDevice(prefs?) {
    return team.parent.put('/me/device', { token: randomUUID(), platform: 'ios', prefs }).expect(204);
}

async function listMailAfterJobs(address = team.parent.email) {
    await context.runJobs();
    return context.mailer.messages.filter(({ to }) => to === address);
}

describe('inbox', () => {
    test('stores a notification as unread and emits it to the user', async () => {
        await notifyParent();
        expect(await getInbox()).toMatchObject({
            unreadCount: 1,
            notifications: [{ teamName: 'Hawks', path: '/schedule', isRead: false }],
        });
        expect(context.realtime.listPayloads(`user:${team.parent.userId}`, 'notification:new')).toMatchObject([{ body: 'Rain' }]);
    });

    test('delivers a repeated id once', async () => {
        await Promise.all([notifyParent({ id: 'same' }), notifyParent({ id: 'same' })]);
        expect(context.realtime.listPayloads(`user:${team.parent.userId}`, 'notification:new')).toHaveLength(1);
    });

    test('a batch gives each user their own message', async () => {
        const members = [team.coach, team.parent];
        const message = { teamId: team.id, category: 'team', body: '', path: '/inbox' };
        await context.dependencies.pushGateway.sendBatch(
            members.map(({ userId, email }) => ({ userId, payload: { ...message, title: email } }))
        );
        expect(await Promise.all(members.map((member) => getInbox(member)))).toMatchObject(
            members.map(({ email }) => ({ notifications: [{ title: email }] }))
        );
    });

    test('pages from newest to oldest', async () => {
        for (let index = 0; index < 32; index += 1) await notifyParent({ body: String(index) });
        const lastPage = await getInbox(team.parent, `?cursor=${(await getInbox()).nextCursor}`);
        expect(lastPage).toMatchObject({ notifications: [{ body: '1' }, { body: '0' }], nextCursor: null });
    });

    test.each([
        [{ id: 'first' }, 1],
        [{}, 0],
    ])('marking %j as read leaves %i unread', async (body, expectedCount) => {
        for (const id of ['first', 'second']) await notifyParent({ id });
        expect((await team.parent.post('/me/notifications/read', body)).body.unreadCount).toBe(expectedCount);
    });

    test('one user cannot mark another’s notification', async () => {
        await notifyParent({ id: 'first' });
        await team.coach.post('/me/notifications/read', { id: 'first' }).expect(200);
        expect((await getInbox()).unreadCount).toBe(1);
    });

    test('a removed member keeps none of the team’s notifications and gets no more', async () => {
        await notifyParent();
        await team.parent.delete(`${team.path}/membership`).expect(204);
        await notifyParent();
        expect((await getInbox()).notifications).toEqual([]);
    });
});

describe('alerts', () => {
    test('are the unread notifications, oldest first', async () => {
        for (const id of ['first', 'second', 'third']) await notifyParent({ id });
        await team.parent.post('/me/notifications/read', { id: 'second' });
        expect((await listAlerts()).map(({ id }) => id)).toEqual(['first', 'third']);
    });

    test('omit what was sent before the device signed in', async () => {
        await notifyParent();
        expect(await listAlerts(createTestClient(context, await createSession(context.database, team.parent.userId)))).toEqual([]);
    });
});

describe('preferences', () => {
    test.each(['reminders', 'changes', 'media'])('a muted %s notification is in the inbox without an alert', async (category) => {
        await registerDevice({ ...ALL_PREFERENCES, [category]: false });
        await notifyParent({ category });
        expect(await getInbox()).toMatchObject({ unreadCount: 0, notifications: [{ category }] });
        expect(await listAlerts()).toEqual([]);
    });

    test('a new device takes over the preferences', async () => {
        await registerDevice({ ...ALL_PREFERENCES, media: false });
        await registerDevice();
        const devices = await context.database
            .selectFrom('deviceTokens')
            .select('prefs')
            .where('userId', '=', team.parent.userId)
            .execute();
        expect(devices.map(({ prefs }) => prefs.media)).toEqual([false, false]);
    });
});

describe('urgent mail', () => {
    test('goes to the account’s e-mail address', async () => {
        await notifyParent({ isUrgent: true });
        expect(await listMailAfterJobs()).toMatchObject([
            { subject: 'Hawks: Cancelled: vs Otters', text: expect.stringContaining('Rain') },
        ]);
    });

    test('goes to a phone account as a text', async () => {
        await context.database
            .updateTable('users')
            .set({ email: null, phone: '+13125550142' })
            .where('id', '=', team.parent.userId)
            .execute();
        await notifyParent({ isUrgent: true });
        expect(await listMailAfterJobs('3125550142@sms.homestand.test')).toMatchObject([
            { text: 'Hawks: Cancelled: vs Otters\nRain' },
        ]);
    });

    test('is not sent for an ordinary notification', async () => {
        await notifyParent();
        expect(await listMailAfterJobs()).toEqual([]);
    });

    test('is not sent for a muted category', async () => {
        await registerDevice({ ...ALL_PREFERENCES, changes: false });
        await notifyParent({ isUrgent: true });
        expect(await listMailAfterJobs()).toEqual([]);
    });
});

describe('announcements', () => {
    function announce() {
        return team.assistant.post(`${team.path}/announcements`, { message: 'Running 15 minutes late' }).expect(204);
    }

    test('reach a member who muted every category', async () => {
        await registerDevice({ reminders: false, changes: false, media: false });
        await announce();
        expect(await listAlerts()).toMatchObject([{ title: 'Message from Test assistant', body: 'Running 15 minutes late' }]);
    });

    test('do not reach their author', async () => {
        await announce();
        expect((await getInbox(team.assistant)).notifications).toEqual([]);
    });
});
