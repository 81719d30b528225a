import type { DeviceNotifications, InboxPage, Notification } from '@homestand/shared/schemas/notification';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { UserActor } from '../actors';
import { getPreferences } from './device.service';
import { listUpcomingReminders } from './reminder.service';

const PAGE_SIZE = 30;
const MAXIMUM_ALERT_COUNT = 10;

interface NotificationFilter {
    limit: number;
    beforeSeq?: number;
    /** Selects the unread notifications that were sent after this session began. */
    sessionId?: string;
}

function listNotifications(
    database: Database,
    userId: string,
    { limit, beforeSeq, sessionId }: NotificationFilter
): Promise<(Notification & { seq: number })[]> {
    let query = database
        .selectFrom('notifications')
        .innerJoin('teams', 'teams.id', 'notifications.teamId')
        .select(['notifications.id', 'seq', 'teamId', 'category', 'title', 'body', 'path', 'isRead'])
        .select(['teams.name as teamName', 'notifications.createdAt as time'])
        .where('userId', '=', userId);
    if (beforeSeq) query = query.where('seq', '<', beforeSeq);
    if (sessionId) {
        const sessionStart = database.selectFrom('sessions').select('sessions.createdAt').where('sessions.id', '=', sessionId);
        query = query.where('isRead', '=', false).where('notifications.createdAt', '>', sessionStart);
    }
    return query.orderBy('seq', 'desc').limit(limit).execute();
}

async function countUnread(database: Database, userId: string): Promise<number> {
    const { unreadCount } = await database
        .selectFrom('notifications')
        .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
        .where('userId', '=', userId)
        .where('isRead', '=', false)
        .executeTakeFirstOrThrow();
    return unreadCount;
}

/** Lists the notifications of all the user's teams, newest first. */
export async function getInboxPage({ database }: Dependencies, userId: string, cursor?: number): Promise<InboxPage> {
    const notifications = await listNotifications(database, userId, { limit: PAGE_SIZE, beforeSeq: cursor });
    const nextCursor = notifications[PAGE_SIZE - 1]?.seq ?? null;
    return { notifications, nextCursor, unreadCount: await countUnread(database, userId) };
}

/** Marks one notification as read, or all of them without `id`. */
export async function markNotificationsRead(
    { database }: Dependencies,
    userId: string,
    id?: string
): Promise<{ unreadCount: number }> {
    const query = database
        .updateTable('notifications')
        .set({ isRead: true })
        .where('userId', '=', userId)
        .where('isRead', '=', false);
    await (id ? query.where('id', '=', id) : query).execute();
    return { unreadCount: await countUnread(database, userId) };
}

export async function getDeviceNotifications(
    dependencies: Dependencies,
    { userId, sessionId }: UserActor
): Promise<DeviceNotifications> {
    const { database } = dependencies;
    const [newestAlerts, preferences, unreadCount] = await Promise.all([
        listNotifications(database, userId, { limit: MAXIMUM_ALERT_COUNT, sessionId }),
        getPreferences(database, userId),
        countUnread(database, userId),
    ]);
    const reminders = preferences.reminders ? await listUpcomingReminders(dependencies, userId) : [];
    return { alerts: newestAlerts.reverse(), reminders, unreadCount };
}
