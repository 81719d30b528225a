import { formatCount } from '@homestand/shared/format/count';
import { formatDate, formatDateTime } from '@homestand/shared/format/dateTime';
import { EVENT_TYPE_NAMES, formatEventTitle } from '@homestand/shared/format/eventTitle';
import { formatArrival } from '@homestand/shared/schedule/eventText';
import type { TeamEvent } from '@homestand/shared/schemas/event';
import { REMINDER_LEAD_MS } from '@homestand/shared/schemas/notification';
import type { Dependencies } from '../../dependencies';
import { notifyTeam } from '../notifications/notifyTeam';
import { describeDetailChanges, describeLogisticsChanges, type EventEdit } from './eventChanges';

const URGENT_WINDOW_MS = 48 * 3_600_000;

/** Who saved the change, and the time zone in which the notification names times. */
interface NotificationContext {
    teamId: string;
    userId: string;
    timeZone: string;
}

interface EventMessage {
    eventId: string;
    title: string;
    sentences: (string | null | undefined | false)[];
    isUrgent: boolean;
}

function hasEnded({ clock }: Dependencies, event: TeamEvent): boolean {
    return Date.parse(event.end) <= clock.now().getTime();
}

function isImminent(dependencies: Dependencies, event: TeamEvent): boolean {
    return !hasEnded(dependencies, event) && Date.parse(event.start) - dependencies.clock.now().getTime() <= URGENT_WINDOW_MS;
}

function sendMessage(dependencies: Dependencies, { teamId, userId }: NotificationContext, message: EventMessage): Promise<void> {
    const { eventId, title, sentences, isUrgent } = message;
    const body = sentences.flatMap((sentence) => (sentence ? sentence.replace(/[^.!?]$/, '$&.') : [])).join(' ');
    return notifyTeam(dependencies, { teamId, category: 'changes', title, body, path: `/event/${eventId}`, isUrgent }, userId);
}

function describeLaterEvents(eventCount: number): string | false {
    return eventCount > 1 && `Also applies to ${formatCount(eventCount - 1, 'later date')}`;
}

/**
 * Sets each event's reminder, or removes it if the event is not scheduled. A time that has passed also removes it, because
 * the notification of the save itself is about to go out.
 */
export async function scheduleReminders({ pushGateway, clock }: Dependencies, events: TeamEvent[]): Promise<void> {
    const reminders = events.map(({ id, start, status }) => {
        const reminderTime = new Date(Date.parse(start) - REMINDER_LEAD_MS);
        return { eventId: id, at: status === 'scheduled' && reminderTime > clock.now() ? reminderTime : null };
    });
    await pushGateway.scheduleBatch(reminders);
}

// Each of the following sends one notification for a save. It describes the first event that has not ended, if there is one.

export async function notifyCreation(dependencies: Dependencies, context: NotificationContext, events: TeamEvent[]): Promise<void> {
    const [event, ...laterEvents] = events.filter((candidate) => !hasEnded(dependencies, candidate));
    if (!event) return;
    const { timeZone } = context;
    const lastEvent = laterEvents.at(-1);
    const typeName = event.type === 'other' ? 'event' : EVENT_TYPE_NAMES[event.type].toLowerCase();
    await sendMessage(dependencies, context, {
        eventId: event.id,
        title: event.title || event.opponent ? `New ${typeName}: ${formatEventTitle(event)}` : `New ${typeName}`,
        sentences: [
            [formatDateTime(event.start, timeZone), event.location?.name].filter(Boolean).join(', '),
            formatArrival(event, timeZone),
            lastEvent && `Repeats weekly through ${formatDate(lastEvent.start, timeZone)}`,
        ],
        isUrgent: false,
    });
}

export async function notifyEdits(dependencies: Dependencies, context: NotificationContext, edits: EventEdit[]): Promise<void> {
    const { timeZone } = context;
    const changes = edits
        .filter(({ current }) => current.status !== 'cancelled')
        .filter(({ previous, current }) => !hasEnded(dependencies, previous) || !hasEnded(dependencies, current))
        .map((edit) => ({ ...edit, logistics: describeLogisticsChanges(edit, timeZone), details: describeDetailChanges(edit) }))
        .filter(({ logistics, details }) => logistics.length + details.length > 0);
    const [change] = changes;
    if (!change) return;
    await sendMessage(dependencies, context, {
        eventId: change.current.id,
        title: `Changed: ${formatEventTitle(change.previous)}, ${formatDate(change.previous.start, timeZone)}`,
        sentences: [...change.logistics, ...change.details, describeLaterEvents(changes.length)],
        isUrgent: changes.some(
            ({ previous, current, logistics }) =>
                logistics.length > 0 && (isImminent(dependencies, previous) || isImminent(dependencies, current))
        ),
    });
}

/** A restoration is as urgent as a cancellation, because members who heard only of the cancellation would stay home. */
export async function notifyCancellationChange(
    dependencies: Dependencies,
    context: NotificationContext,
    events: TeamEvent[]
): Promise<void> {
    const upcomingEvents = events.filter((candidate) => !hasEnded(dependencies, candidate));
    const [event] = upcomingEvents;
    if (!event) return;
    await sendMessage(dependencies, context, {
        eventId: event.id,
        title: `${event.status === 'cancelled' ? 'Cancelled' : 'Back on'}: ${formatEventTitle(event)}`,
        sentences: [
            formatDateTime(event.start, context.timeZone),
            event.cancellationReason,
            describeLaterEvents(upcomingEvents.length),
        ],
        isUrgent: isImminent(dependencies, event),
    });
}
