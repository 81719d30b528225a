import { isGameType } from '@homestand/shared/format/eventTitle';
import type { EventInput, TeamEvent } from '@homestand/shared/schemas/event';
import type { Location } from '@homestand/shared/schemas/location';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { ApiError, createNotFoundError } from '../../errors';
import { resolveSeasonId } from './season';

const MAXIMUM_SEASON_EVENT_COUNT = 2000;

/** The columns that a coach edits. */
export type EventFields = Omit<TeamEvent, 'id' | 'seriesId' | 'competitionName' | 'status' | 'cancellationReason'>;

interface EventFilter {
    ids?: string[];
    seasonId?: string;
    seriesId?: string;
}

export function listEvents(database: Database, teamId: string, { ids, seasonId, seriesId }: EventFilter): Promise<TeamEvent[]> {
    let query = database
        .selectFrom('events')
        .leftJoin('competitions', 'competitions.id', 'events.competitionId')
        .selectAll('events')
        .select('competitions.name as competitionName')
        .where('events.teamId', '=', teamId);
    if (ids) query = query.where('events.id', '=', sql<string>`ANY(${ids})`);
    if (seasonId) query = query.where('events.seasonId', '=', seasonId);
    if (seriesId) query = query.where('events.seriesId', '=', seriesId);
    return query.orderBy('start').orderBy('events.id').$narrowType<{ location: Location | null }>().execute();
}

/** Converts instants to UTC, and drops the opponent of an event that is not a game. */
export function normalizeEventFields(input: EventInput, defaultSeasonId: string): EventFields {
    const { type, title, location, competitionId, notes } = input;
    return {
        type,
        title,
        location,
        competitionId,
        notes,
        seasonId: input.seasonId ?? defaultSeasonId,
        start: new Date(input.start).toISOString(),
        end: new Date(input.end).toISOString(),
        arrivalMinutes: input.arrivalMinutes ?? null,
        opponent: isGameType(type) ? input.opponent : null,
        homeAway: isGameType(type) ? input.homeAway : null,
    };
}

/** Checks that each event's season and competition are the team's, and belong together. */
async function assertValidReferences(database: Database, teamId: string, events: EventFields[]): Promise<void> {
    const seasons = await database.selectFrom('seasons').select('id').where('teamId', '=', teamId).execute();
    const competitions = await database.selectFrom('competitions').selectAll().where('teamId', '=', teamId).execute();
    for (const { seasonId, competitionId } of events) {
        if (!seasons.some(({ id }) => id === seasonId)) throw createNotFoundError('seasonId', seasonId);
        if (!competitionId) continue;
        const competition = competitions.find(({ id }) => id === competitionId);
        if (!competition) throw createNotFoundError('competitionId', competitionId);
        if (competition.seasonId !== seasonId) {
            throw new ApiError(409, 'COMPETITION_SEASON_MISMATCH', `competitionId=${competitionId} is not in seasonId=${seasonId}`);
        }
    }
}

function assertEventCount(eventCount: number): void {
    if (eventCount > MAXIMUM_SEASON_EVENT_COUNT) {
        throw new ApiError(409, 'TOO_MANY_EVENTS', `eventCount=${eventCount} exceeds ${MAXIMUM_SEASON_EVENT_COUNT} in one season`);
    }
}

async function assertSeasonSizes(database: Database, teamId: string): Promise<void> {
    const seasons = await database
        .selectFrom('events')
        .select(({ fn }) => fn.countAll<number>().as('eventCount'))
        .where('teamId', '=', teamId)
        .groupBy('seasonId')
        .execute();
    for (const { eventCount } of seasons) assertEventCount(eventCount);
}

/** Inserts one event for each input and returns them by start. Notifications and reminders are left to the caller. */
export async function insertEvents(
    transaction: Database,
    teamId: string,
    inputs: EventInput[],
    seriesId: string | null = null
): Promise<TeamEvent[]> {
    if (inputs.length === 0) return [];
    // A larger statement could exceed PostgreSQL's limit of 65,535 parameters.
    assertEventCount(inputs.length);
    const currentSeasonId = await resolveSeasonId(transaction, teamId, undefined);
    const events = inputs.map((input) => normalizeEventFields(input, currentSeasonId));
    await assertValidReferences(transaction, teamId, events);
    const rows = await transaction
        .insertInto('events')
        .values(events.map((event) => ({ ...event, teamId, seriesId })))
        .returning('id')
        .execute();
    await assertSeasonSizes(transaction, teamId);
    return listEvents(transaction, teamId, { ids: rows.map(({ id }) => id) });
}

/** Rewrites existing events in one statement, as an upsert in which every row conflicts. */
export async function rewriteEvents(
    transaction: Database,
    teamId: string,
    events: (EventFields & { id: string })[]
): Promise<TeamEvent[]> {
    await assertValidReferences(transaction, teamId, events);
    await transaction
        .insertInto('events')
        .values(events.map((event) => ({ ...event, teamId })))
        .onConflict((conflict) =>
            conflict.column('id').doUpdateSet((expression) => ({
                type: expression.ref('excluded.type'),
                title: expression.ref('excluded.title'),
                start: expression.ref('excluded.start'),
                end: expression.ref('excluded.end'),
                arrivalMinutes: expression.ref('excluded.arrivalMinutes'),
                location: expression.ref('excluded.location'),
                opponent: expression.ref('excluded.opponent'),
                homeAway: expression.ref('excluded.homeAway'),
                seasonId: expression.ref('excluded.seasonId'),
                competitionId: expression.ref('excluded.competitionId'),
                notes: expression.ref('excluded.notes'),
                calendarStamp: expression.ref('excluded.calendarStamp'),
                calendarSequence: expression('events.calendarSequence', '+', 1),
            }))
        )
        .execute();
    await assertSeasonSizes(transaction, teamId);
    return listEvents(transaction, teamId, { ids: events.map(({ id }) => id) });
}
