import { formatDateTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import type { Location } from '@homestand/shared/schemas/location';
import { REMINDER_LEAD_MS, type Notification } from '@homestand/shared/schemas/notification';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { JobType } from '../../jobs/queue';
import { notifyTeam } from './notifyTeam';

/** iOS keeps at most 64 scheduled notifications for an app. */
const MAXIMUM_DEVICE_REMINDER_COUNT = 48;

export const reminderJobType: JobType<{ eventId: string }> = {
    name: 'sendReminder',
    payloadSchema: z.object({ eventId: z.uuid() }),
};

/** A reminder has the same `id` on the server and on each device, and a new one when its event moves. */
async function listReminders(
    database: Database,
    startsAfter: Date,
    filter: { eventId: string } | { userId: string }
): Promise<Notification[]> {
    const query = database
        .selectFrom('events')
        .innerJoin('teams', 'teams.id', 'events.teamId')
        .select(['events.id', 'teamId', 'type', 'title', 'opponent', 'homeAway', 'start', 'location'])
        .select(['teams.name as teamName', 'teams.timeZone'])
        .where('status', '=', 'scheduled')
        .where('start', '>', startsAfter.toISOString())
        .orderBy('start')
        .limit(MAXIMUM_DEVICE_REMINDER_COUNT)
        .$narrowType<{ location: Location | null }>();
    const filteredQuery =
        'eventId' in filter
            ? query.where('events.id', '=', filter.eventId)
            : query.where('teamId', 'in', database.selectFrom('memberships').select('teamId').where('userId', '=', filter.userId));

    return (await filteredQuery.execute()).map((event) => ({
        id: `reminder-${event.id}-${Date.parse(event.start)}`,
        teamId: event.teamId,
        teamName: event.teamName,
        category: 'reminders',
        title: `Coming up: ${formatEventTitle(event)}`,
        body: [formatDateTime(event.start, event.timeZone), event.location?.name].filter(Boolean).join(' · '),
        path: `/event/${event.id}`,
        time: new Date(Date.parse(event.start) - REMINDER_LEAD_MS).toISOString(),
        isRead: false,
    }));
}

/** Lists the nearest reminders that are not yet due, across the user's teams. */
export function listUpcomingReminders({ database, clock }: Dependencies, userId: string): Promise<Notification[]> {
    return listReminders(database, new Date(clock.now().getTime() + REMINDER_LEAD_MS), { userId });
}

/** Sends nothing if the event was cancelled, deleted or has started, as after a long outage. */
export async function sendReminder(dependencies: Dependencies, { eventId }: { eventId: string }): Promise<void> {
    const [reminder] = await listReminders(dependencies.database, dependencies.clock.now(), { eventId });
    if (reminder) await notifyTeam(dependencies, reminder, null);
}
