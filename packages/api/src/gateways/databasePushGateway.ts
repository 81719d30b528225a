import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { enqueueJobs, removeJobs } from '../jobs/queue';
import { getPreferences } from '../services/notifications/device.service';
import { reminderJobType } from '../services/notifications/reminder.service';
import { urgentMailJobType } from '../services/notifications/urgentMail.service';
import type { Delivery, DeviceRegistration, PushGateway, PushMessage, Reminder } from './pushGateway';

const MAXIMUM_DEVICE_COUNT = 10;
/** The worker's exponential backoff spreads these over about three and a half hours. */
const URGENT_MAIL_ATTEMPT_COUNT = 10;

type GatewayDependencies = Pick<Dependencies, 'database' | 'realtime'>;
type NewNotification = Required<PushMessage> & { userId: string };

/** A new device takes over the user's preferences. Only the most recently registered devices are kept. */
async function storeDeviceToken(database: Database, registration: DeviceRegistration): Promise<void> {
    const { userId } = registration;
    await database
        .insertInto('deviceTokens')
        .values({ ...registration, prefs: await getPreferences(database, userId) })
        .onConflict((conflict) =>
            conflict.columns(['userId', 'token']).doUpdateSet(({ ref }) => ({ registeredAt: ref('excluded.registeredAt') }))
        )
        .execute();
    const staleTokens = database
        .selectFrom('deviceTokens')
        .select('token')
        .where('userId', '=', userId)
        .orderBy('registeredAt', 'desc')
        .offset(MAXIMUM_DEVICE_COUNT);
    await database.deleteFrom('deviceTokens').where('userId', '=', userId).where('token', 'in', staleTokens).execute();
}

/**
 * Returns the notifications that were stored as unread. One for a non-member, or with an id that the user already has, is not
 * stored. One of a muted category is stored as read: it is in the inbox, with no alert, badge or mail.
 */
async function storeNotifications(transaction: Database, notifications: NewNotification[]): Promise<NewNotification[]> {
    // The lock stops a concurrent removal of the member from failing the foreign key.
    const { rows } = await sql<{ userId: string; id: string; isRead: boolean }>`
        INSERT INTO notifications (user_id, id, team_id, category, title, body, path, is_read)
        SELECT user_id, id, team_id, category, title, body, path, EXISTS (
            SELECT FROM device_tokens WHERE device_tokens.user_id = memberships.user_id AND prefs ->> category::text = 'false')
        FROM json_to_recordset(${JSON.stringify(notifications)}::json)
            AS record ("userId" uuid, id text, "teamId" uuid, category notification_category, title text, body text, path text)
        JOIN memberships ON user_id = record."userId" AND team_id = record."teamId"
        FOR KEY SHARE OF memberships
        ON CONFLICT DO NOTHING
        RETURNING user_id, id, is_read`.execute(transaction);
    const unreadKeys = new Set(rows.filter(({ isRead }) => !isRead).map(({ userId, id }) => `${userId}:${id}`));
    return notifications.filter(({ userId, id }) => unreadKeys.has(`${userId}:${id}`));
}

async function deliverNotifications({ database, realtime }: GatewayDependencies, deliveries: Delivery[]): Promise<void> {
    if (deliveries.length === 0) return;
    const notifications = deliveries.map(({ userId, payload }): NewNotification => {
        const { id = randomUUID(), teamId, category, title, body, path, isUrgent = false } = payload;
        return { userId, id, teamId, category, title, body, path, isUrgent };
    });
    const alerts = await database.transaction().execute(async (transaction) => {
        const unreadNotifications = await storeNotifications(transaction, notifications);
        const mailJobs = unreadNotifications
            .filter(({ isUrgent }) => isUrgent)
            .map(({ userId, id }) => ({ payload: { userId, notificationId: id }, maxAttempts: URGENT_MAIL_ATTEMPT_COUNT }));
        await enqueueJobs(transaction, urgentMailJobType, mailJobs);
        return unreadNotifications;
    });
    for (const { userId, isUrgent, ...payload } of alerts) realtime.emit(`user:${userId}`, 'notification:new', payload);
}

async function replaceReminderJobs(database: Database, reminders: Reminder[]): Promise<void> {
    const newJobs = [];
    const removedJobKeys = [];
    for (const { eventId, at } of reminders) {
        const jobKey = `reminder:${eventId}`;
        if (at) newJobs.push({ payload: { eventId }, runAt: at, jobKey });
        else removedJobKeys.push(jobKey);
    }
    await enqueueJobs(database, reminderJobType, newJobs);
    await removeJobs(database, removedJobKeys);
}

/** Push without a vendor: notifications are stored in PostgreSQL and emitted to the user's sockets. */
export function createDatabasePushGateway(dependencies: GatewayDependencies): PushGateway {
    const { database } = dependencies;
    return {
        register: (registration) => storeDeviceToken(database, registration),
        send: (userId, payload) => deliverNotifications(dependencies, [{ userId, payload }]),
        sendBatch: (deliveries) => deliverNotifications(dependencies, deliveries),
        schedule: (eventId, at) => replaceReminderJobs(database, [{ eventId, at }]),
        scheduleBatch: (reminders) => replaceReminderJobs(database, reminders),
    };
}
