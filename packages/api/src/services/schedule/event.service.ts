import type { EventInput, Location, TeamEvent } from '@homestand/shared/schemas/event';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../errors';

interface EventFilter {
    id?: string;
    seasonId?: string;
}

export function listEvents(database: Database, teamId: string, { id, seasonId }: EventFilter = {}): Promise<TeamEvent[]> {
    let query = database
        .selectFrom('events')
        .leftJoin('competitions', 'competitions.id', 'events.competitionId')
        .selectAll('events')
        .select('competitions.name as competitionName')
        .where('events.teamId', '=', teamId);
    if (id) query = query.where('events.id', '=', id);
    if (seasonId) query = query.where('events.seasonId', '=', seasonId);
    return query.orderBy('start').$narrowType<{ location: Location | null }>().execute();
}

export async function getEvent(database: Database, teamId: string, eventId: string): Promise<TeamEvent> {
    const [event] = await listEvents(database, teamId, { id: eventId });
    if (!event) throw createNotFoundError('eventId', eventId);
    return event;
}

export async function createEvent(
    { database }: Dependencies,
    { teamId }: { teamId: string; userId: string },
    input: EventInput
): Promise<TeamEvent> {
    const seasonId = database.selectFrom('seasons').select('id').where('teamId', '=', teamId).where('isCurrent', '=', true);
    const { id } = await database
        .insertInto('events')
        .values({ ...input, teamId, seasonId })
        .returning('id')
        .executeTakeFirstOrThrow();
    return getEvent(database, teamId, id);
}
