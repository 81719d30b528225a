import { formatEventTitle, isGameType } from '@homestand/shared/format/eventTitle';
import { formatArrival } from '@homestand/shared/schedule/eventText';
import { formatLocation, hasExactPin } from '@homestand/shared/schedule/location';
import type { Location } from '@homestand/shared/schemas/location';
import ical, { ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { Selectable } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Events } from '../../database/schema.generated';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { MemberActor } from '../actors';
import { generateToken, hashToken } from '../tokens';

const TOKEN_BYTE_COUNT = 24;
const REFRESH_INTERVAL_SECONDS = 3600;
const HISTORY_MS = 365 * 86_400_000;
const MAXIMUM_FEED_EVENT_COUNT = 2000;
const MAXIMUM_CACHED_CHARACTER_COUNT = 10_000_000;

/** ical-generator is slow, and a team's subscribers all get the same text. Keyed by its content, an entry is never stale. */
const feedsByContentHash = new LRUCache<string, string>({
    maxSize: MAXIMUM_CACHED_CHARACTER_COUNT,
    sizeCalculation: (text) => text.length,
});

type FeedTeam = { name: string; timeZone: string };
type FeedEvent = Omit<Selectable<Events>, 'location'> & { location: Location | null };

/** `url` is null while the member has no feed. */
export async function getCalendarFeed({ database, config }: Dependencies, actor: MemberActor): Promise<{ url: string | null }> {
    const feed = await database
        .selectFrom('calendarFeeds')
        .select('token')
        .where('teamId', '=', actor.teamId)
        .where('userId', '=', actor.userId)
        .executeTakeFirst();
    return { url: feed ? `${config.PUBLIC_URL}/calendars/${feed.token}/schedule.ics` : null };
}

/** Keeps an existing feed, so that a repeated request does not break a subscription. */
export async function createCalendarFeed(dependencies: Dependencies, actor: MemberActor): Promise<{ url: string | null }> {
    await dependencies.database
        .insertInto('calendarFeeds')
        .values({ teamId: actor.teamId, userId: actor.userId, token: generateToken(TOKEN_BYTE_COUNT) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return getCalendarFeed(dependencies, actor);
}

export async function revokeCalendarFeed({ database }: Dependencies, { teamId, userId }: MemberActor): Promise<void> {
    await database.deleteFrom('calendarFeeds').where('teamId', '=', teamId).where('userId', '=', userId).execute();
}

function convertToCalendarEvent(event: FeedEvent, team: FeedTeam): ICalEventData {
    const { location } = event;
    const isCancelled = event.status === 'cancelled';
    const separator = isGameType(event.type) && !event.title ? ' ' : ': ';
    const lines = [event.cancellationReason, formatArrival(event, team.timeZone), event.notes];
    return {
        id: `${event.id}@homestand`,
        sequence: event.calendarSequence,
        stamp: new Date(event.calendarStamp),
        lastModified: new Date(event.calendarStamp),
        start: new Date(event.start),
        end: new Date(event.end),
        // Some calendars ignore STATUS in a subscription, so the summary says it too.
        summary: `${isCancelled ? 'Cancelled: ' : ''}${team.name}${separator}${formatEventTitle(event)}`,
        status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
        description: lines.filter(Boolean).join('\n') || null,
        location: location && {
            title: formatLocation(location),
            geo: hasExactPin(location) ? { lat: location.lat, lon: location.lng } : undefined,
        },
    };
}

function formatCalendar(team: FeedTeam, events: FeedEvent[]): string {
    return ical({
        // ical-generator does not escape the calendar's name, in which a line break would start a property.
        name: team.name.replace(/\s+/g, ' '),
        prodId: { company: 'Homestand', product: 'Schedule' },
        ttl: REFRESH_INTERVAL_SECONDS,
        events: events.map((event) => convertToCalendarEvent(event, team)),
    }).toString();
}

/** Renders the team's events from a year ago onward as iCalendar text, with times in UTC. */
export async function renderCalendarFeed({ database, clock }: Dependencies, feedToken: string): Promise<string> {
    const team = await database
        .selectFrom('calendarFeeds')
        .innerJoin('teams', 'teams.id', 'calendarFeeds.teamId')
        .select(['teams.id', 'teams.name', 'teams.timeZone'])
        .where('token', '=', feedToken)
        .executeTakeFirstOrThrow(() => new ApiError(404, 'NOT_FOUND', 'feedToken is unknown or revoked'));
    const events = await database
        .selectFrom('events')
        .selectAll()
        .where('teamId', '=', team.id)
        .where('start', '>', new Date(clock.now().getTime() - HISTORY_MS).toISOString())
        .orderBy('start', 'desc')
        .orderBy('id')
        .limit(MAXIMUM_FEED_EVENT_COUNT)
        .$narrowType<{ location: Location | null }>()
        .execute();
    const contentHash = hashToken(JSON.stringify([team, events]));
    const text = feedsByContentHash.get(contentHash) ?? formatCalendar(team, events);
    feedsByContentHash.set(contentHash, text);
    return text;
}
