import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { enqueueJob, removeJob } from '../jobs/queue';
import { getPreferences } from '../services/notifications/device.service';
import { reminderJobType } from '../services/notifications/reminder.service';
import { urgentMailJobType } from '../services/notifications/urgentMail.service';
import type { DeviceRegistration, PushGateway, PushMessage } from './pushGateway';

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

/** A notification of a muted category is stored as read: it is in the inbox, with no alert, badge or mail. */
async function deliverNotification(
    { database, realtime }: GatewayDependencies,
    userId: string,
    message: PushMessage
): Promise<void> {
    const { id = randomUUID(), teamId, category, title, body, path, isUrgent } = message;
    const payload = { id, teamId, category, title, body, path };
    const isMuted = category !== 'team' && !(await getPreferences(database, userId))[category];

    const isNew = await database.transaction().execute(async (transaction) => {
        // The lock stops a concurrent removal of the member from failing the insert's foreign key.
        const membership = await transaction
            .selectFrom('memberships')
            .select('userId')
            .where((expression) => expression.and({ teamId, userId }))
            .forKeyShare()
            .executeTakeFirst();
        if (!membership) return false;
        const { numInsertedOrUpdatedRows } = await transaction
            .insertInto('notifications')
            .values({ ...payload, userId, isRead: isMuted })
            .onConflict((conflict) => conflict.doNothing())
            .executeTakeFirstOrThrow();
        if (!numInsertedOrUpdatedRows) return false;
        if (isUrgent && !isMuted) {
            await enqueueJob(
                transaction,
                urgentMailJobType,
                { userId, notificationId: id },
                { maxAttempts: URGENT_MAIL_ATTEMPT_COUNT }
            );
        }
        return true;
    });
    if (isNew && !isMuted) realtime.emit(`user:${userId}`, 'notification:new', payload);
}

/** A time in the past sets no reminder, because the notification of the save itself has just gone out. */
async function scheduleReminder({ database, clock }: GatewayDependencies, eventId: string, runAt: Date | null): Promise<void> {
    const jobKey = `reminder:${eventId}`;
    if (runAt && runAt > clock.now()) await enqueueJob(database, reminderJobType, { eventId }, { runAt, jobKey });
    else await removeJob(database, jobKey);
}

/** Push without a vendor: notifications are stored in PostgreSQL and emitted to the user's sockets. */
export function createDatabasePushGateway(dependencies: GatewayDependencies): PushGateway {
    return {
        register: (registration) => storeDeviceToken(dependencies.database, registration),
        send: (userId, message) => deliverNotification(dependencies, userId, message),
        schedule: (eventId, at) => scheduleReminder(dependencies, eventId, at),
    };
}
