import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { enqueueJobs, removeJobs } from '../jobs/queue';
import { getPreferences } from '../services/notifications/device.service';
import { reminderJobType } from '../services/notifications/reminder.service';
import { urgentMailJobType } from '../services/notifications/urgentMail.service';
import { listReminders, type DeviceRegistration, type PushGateway, type PushMessage, type Reminder } from './pushGateway';

const MAXIMUM_DEVICE_COUNT = 10;
/** The worker's exponential backoff spreads these over about three and a half hours. */
const URGENT_MAIL_ATTEMPT_COUNT = 10;

type GatewayDependencies = Pick<Dependencies, 'database' | 'clock' | 'realtime'>;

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

/** Returns the members among `userIds`. The lock stops a concurrent removal from failing the notification's foreign key. */
function lockRecipients(
    transaction: Database,
    userIds: string[],
    { teamId, category }: PushMessage
): Promise<{ userId: string; isMuted: boolean }[]> {
    const isMuted = sql<boolean>`EXISTS (
        SELECT FROM device_tokens WHERE device_tokens.user_id = memberships.user_id AND prefs ->> ${category} = 'false')`;
    return transaction
        .selectFrom('memberships')
        .select(['userId', isMuted.as('isMuted')])
        .where('teamId', '=', teamId)
        .where('userId', 'in', userIds)
        .forKeyShare()
        .execute();
}

/** A notification of a muted category is stored as read: it is in the inbox, with no alert, badge or mail. */
async function deliverNotification(
    { database, realtime }: GatewayDependencies,
    userIds: string[],
    message: PushMessage
): Promise<void> {
    if (userIds.length === 0) return;
    const { id = randomUUID(), teamId, category, title, body, path, isUrgent } = message;
    const payload = { id, teamId, category, title, body, path };

    const alertedUserIds = await database.transaction().execute(async (transaction) => {
        const recipients = await lockRecipients(transaction, userIds, message);
        if (recipients.length === 0) return [];
        const newRows = await transaction
            .insertInto('notifications')
            .values(recipients.map(({ userId, isMuted }) => ({ ...payload, userId, isRead: isMuted })))
            .onConflict((conflict) => conflict.doNothing())
            .returning(['userId', 'isRead'])
            .execute();
        const unreadUserIds = newRows.filter(({ isRead }) => !isRead).map(({ userId }) => userId);
        if (isUrgent) {
            const mails = unreadUserIds.map((userId) => ({
                payload: { userId, notificationId: id },
                maxAttempts: URGENT_MAIL_ATTEMPT_COUNT,
            }));
            await enqueueJobs(transaction, urgentMailJobType, mails);
        }
        return unreadUserIds;
    });
    for (const userId of alertedUserIds) realtime.emit(`user:${userId}`, 'notification:new', payload);
}

/** A time in the past sets no reminder, because the notification of the save itself has just gone out. */
async function scheduleReminders({ database, clock }: GatewayDependencies, reminders: Reminder[]): Promise<void> {
    const dueJobs = [];
    const staleJobKeys = [];
    for (const { eventId, at } of reminders) {
        const jobKey = `reminder:${eventId}`;
        if (at && at > clock.now()) dueJobs.push({ payload: { eventId }, runAt: at, jobKey });
        else staleJobKeys.push(jobKey);
    }
    await enqueueJobs(database, reminderJobType, dueJobs);
    await removeJobs(database, staleJobKeys);
}

/** Push without a vendor: notifications are stored in PostgreSQL and emitted to the user's sockets. */
export function createDatabasePushGateway(dependencies: GatewayDependencies): PushGateway {
    return {
        register: (registration) => storeDeviceToken(dependencies.database, registration),
        send: (userId, message) => deliverNotification(dependencies, [userId].flat(), message),
        schedule: (eventId, at) => scheduleReminders(dependencies, listReminders(eventId, at)),
    };
}
