import { DateTime } from 'luxon';
import type { Schemas } from '../api/types';
import type { TimeRange } from './recurrence';

interface AgendaSection<Event> {
    title: string;
    data: Event[];
}

/** Whether the event ended before today began in `timeZone`. */
export function isBeforeToday({ end }: TimeRange, nowMs: number, timeZone: string): boolean {
    return Date.parse(end) <= DateTime.fromMillis(nowMs, { zone: timeZone }).startOf('day').toMillis();
}

/** Whether the event is scheduled and has not ended. */
export function isUpcomingEvent({ status, end }: Pick<Schemas['TeamEvent'], 'status' | 'end'>, nowMs: number): boolean {
    return status === 'scheduled' && Date.parse(end) > nowMs;
}

function getSectionTitle(start: DateTime, today: DateTime): string {
    if (start.hasSame(today, 'day')) return 'Today';
    if (start > today && start < today.plus({ weeks: 1 })) return 'This week';
    if (start > today && start < today.plus({ weeks: 2 })) return 'Next week';
    if (start.hasSame(today, 'month')) return `${start < today ? 'Earlier' : 'Later'} in ${start.toFormat('MMMM')}`;
    return start.toFormat(start.hasSame(today, 'year') ? 'MMMM' : 'MMMM yyyy');
}

/** Groups events that are sorted by start: in two 7-day periods from today, and by month elsewhere. */
export function groupAgenda<Event extends TimeRange>(events: Event[], nowMs: number, timeZone: string): AgendaSection<Event>[] {
    const options = { zone: timeZone, locale: 'en-US' };
    const today = DateTime.fromMillis(nowMs, options).startOf('day');
    const sections: AgendaSection<Event>[] = [];
    for (const event of events) {
        const title = getSectionTitle(DateTime.fromISO(event.start, options), today);
        const lastSection = sections.at(-1);
        if (lastSection?.title === title) lastSection.data.push(event);
        else sections.push({ title, data: [event] });
    }
    return sections;
}
