import { formatDate, formatDateTime, formatTime } from '@homestand/shared/format/dateTime';
import { EVENT_TYPE_NAMES, formatEventTitle } from '@homestand/shared/format/eventTitle';
import { formatArrival } from '@homestand/shared/schedule/eventText';
import { formatLocation } from '@homestand/shared/schedule/location';
import type { TeamEvent } from '@homestand/shared/schemas/event';

/** One edit of one event. */
export interface EventEdit {
    previous: TeamEvent;
    current: TeamEvent;
}

function describeTimeChange({ previous, current }: EventEdit, timeZone: string): string | null {
    const isSameDay = formatDate(previous.start, timeZone) === formatDate(current.start, timeZone);
    if (previous.start !== current.start) {
        const format = isSameDay ? formatTime : formatDateTime;
        return `Now starts ${format(current.start, timeZone)} (was ${format(previous.start, timeZone)})`;
    }
    return previous.end === current.end ? null : `Now ends ${formatDateTime(current.end, timeZone)}`;
}

function describeArrivalChange({ previous, current }: EventEdit, timeZone: string): string | null {
    const arrival = formatArrival(current, timeZone);
    return arrival === formatArrival(previous, timeZone) ? null : (arrival ?? 'No need to arrive early');
}

function describeLocationChange({ previous: { location: previous }, current: { location } }: EventEdit): string | null {
    if (!location) return previous && `No longer at ${previous.name}`;
    if (!previous) return `Location: ${formatLocation(location)}`;
    if (location.name !== previous.name) return `Now at ${location.name} (was ${previous.name})`;
    if (location.address !== previous.address) return `Now at ${formatLocation(location)}`;
    return location.lat === previous.lat && location.lng === previous.lng ? null : `The map pin for ${location.name} moved`;
}

/** Sentences about when and where to be. */
export function describeLogisticsChanges(edit: EventEdit, timeZone: string): string[] {
    const sentences = [describeTimeChange(edit, timeZone), describeArrivalChange(edit, timeZone), describeLocationChange(edit)];
    return sentences.filter((sentence) => sentence !== null);
}

/** Sentences about everything else that members see. A change of season is bookkeeping and has none. */
export function describeDetailChanges({ previous, current }: EventEdit): string[] {
    const sentences = {
        type: `Type: ${EVENT_TYPE_NAMES[current.type]} (was ${EVENT_TYPE_NAMES[previous.type]})`,
        title: `Now called “${formatEventTitle(current)}”`,
        opponent: current.opponent && `Opponent: ${current.opponent}`,
        homeAway: current.homeAway && `We’re the ${current.homeAway} team`,
        competitionName: current.competitionName
            ? `Part of ${current.competitionName}`
            : `No longer in ${previous.competitionName}`,
        notes: current.notes ? 'The notes were updated' : 'The notes were removed',
    };
    return (Object.keys(sentences) as (keyof typeof sentences)[])
        .filter((fieldName) => previous[fieldName] !== current[fieldName])
        .flatMap((fieldName) => sentences[fieldName] ?? []);
}
