import { randomUUID } from 'node:crypto';
import { jobs } from '../../src/features';
import { enqueueJob } from '../../src/jobs/queue';
import { createWorkerOptions } from '../../src/jobs/worker';
import { createTestClient, createTestTeam, createTestUser } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const context = setUpTestApp();

async function runJob(name) {
    await enqueueJob(context.database, { name }, {});
    await context.runJobs();
}

function getPastInstant(ageMs) {
    return new Date(context.clock.now().getTime() - ageMs).toISOString();
}

async function countRows(table) {
    return (await context.database.selectFrom(table).selectAll().execute()).length;
}

test('the worker schedules every clean-up job', () => {
    const { parsedCronItems } = createWorkerOptions(context.dependencies, context.pool, jobs);
    expect(parsedCronItems.map(({ task }) => task)).toEqual(
        expect.arrayContaining([
            'deleteExpiredCodesAndRateLimits',
            'deleteIdleSessions',
            'deleteOldNotifications',
            'deleteExpiredRecordings',
            'recoverInterruptedMedia',
        ])
    );
});

test.each([
    ['verificationCodes', 9, 1],
    ['verificationCodes', 11, 0],
    ['rateLimits', 59, 1],
    ['rateLimits', 61, 0],
])('%s, %i minutes after a code request, has rowCount=%i', async (table, elapsedMinutes, expectedRowCount) => {
    await context.database.deleteFrom(table).execute();
    await createTestClient(context).post('/auth/code/request', { phone: '3125550142' }).expect(204);
    context.clock.advanceTime(elapsedMinutes * MINUTE_MS);
    await runJob('deleteExpiredCodesAndRateLimits');
    expect(await countRows(table)).toBe(expectedRowCount);
});

test.each([
    [179, 200],
    [181, 401],
])('a session last used %i days ago gives status %i', async (dayCount, expectedStatus) => {
    const user = await createTestUser(context);
    await context.database
        .updateTable('sessions')
        .set({ createdAt: getPastInstant(400 * DAY_MS), lastUsedAt: getPastInstant(dayCount * DAY_MS) })
        .where('userId', '=', user.userId)
        .execute();
    await runJob('deleteIdleSessions');
    expect((await user.get('/me')).status).toBe(expectedStatus);
});

test('the inbox keeps 90 days of notifications', async () => {
    const { id: teamId, parent } = await createTestTeam(context);
    const fields = { teamId, userId: parent.userId, category: 'team', body: '', path: '/inbox', isRead: false };
    const rows = [89, 91].map((dayCount) => ({
        ...fields,
        id: randomUUID(),
        title: `${dayCount} days old`,
        createdAt: getPastInstant(dayCount * DAY_MS),
    }));
    await context.database.insertInto('notifications').values(rows).execute();
    await runJob('deleteOldNotifications');
    expect((await parent.get('/me/notifications')).body.notifications).toMatchObject([{ title: '89 days old' }]);
});
