import { filterLineup, isUpcomingGame } from '@homestand/shared/lineup/battingOrder';
import type { TeamEvent } from '@homestand/shared/schemas/event';
import type { Lineup } from '@homestand/shared/schemas/lineup';
import type { StartEntry } from '@homestand/shared/schemas/playEvent';
import { isPlaceholderId } from '@homestand/shared/scoring/participants';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';

/** A game or scrimmage with whatever records its lineup. */
export interface StoredLineup extends Pick<TeamEvent, 'start' | 'end' | 'status'> {
    eventId: string;
    /** This and the next three are null until the first save. */
    lineup: Lineup | null;
    version: number | null;
    draftId: string | null;
    editorName: string | null;
    /** Null until the game starts. */
    startEntry: StartEntry | null;
}

interface LineupFilter {
    eventId?: string;
    /** Selects games that are live or end after this instant, earliest first. */
    endsAfter?: Date;
    /** Selects games before this instant that have a batting order, latest first. */
    playedBefore?: string;
    limit: number;
}

/** A game that was started again after an undo has several start events, and only the last one applies. */
const START_EVENT = sql<{ event: StartEntry }>`(
    SELECT event FROM games JOIN play_events USING (game_id)
    WHERE game_id = events.id AND games.status <> 'notStarted' AND kind = 'start'
    ORDER BY seq DESC LIMIT 1)`.as('startEvent');

const HAS_BATTING_ORDER = sql<SqlBool>`
    jsonb_array_length(coalesce(lineup -> 'battingOrder', event -> 'teams' -> (event ->> 'ourSide') -> 'battingOrder')) > 0`;

export function listStoredLineups(database: Database, teamId: string, filter: LineupFilter): Promise<StoredLineup[]> {
    const { eventId, endsAfter, playedBefore, limit } = filter;
    let query = database
        .selectFrom('events')
        .leftJoin('lineups', 'lineups.eventId', 'events.id')
        .leftJoin('users', 'users.id', 'lineups.editorId')
        .leftJoinLateral(START_EVENT, (join) => join.onTrue())
        .select(['events.id as eventId', 'start', 'end', 'status', 'version', 'draftId', 'displayName as editorName'])
        .select([sql<Lineup | null>`lineup`.as('lineup'), sql<StartEntry | null>`event`.as('startEntry')])
        .where('events.teamId', '=', teamId)
        .where('type', 'in', ['game', 'scrimmage']);
    query = eventId ? query.where('events.id', '=', eventId) : query.where('status', '!=', 'cancelled');
    if (endsAfter) query = query.where((expression) => expression('end', '>', endsAfter.toISOString()).or('status', '=', 'live'));
    if (playedBefore) query = query.where('start', '<', playedBefore).where(HAS_BATTING_ORDER);
    return query
        .orderBy('start', playedBefore ? 'desc' : 'asc')
        .limit(limit)
        .execute();
}

/** Returns the saved lineup, or else the one that the game started with. */
export function getRecordedLineup({ lineup, startEntry }: StoredLineup): Lineup | null {
    const snapshot = startEntry?.teams[startEntry.ourSide];
    if (lineup || !snapshot?.battingOrder.length) return lineup;
    const { battingOrder, players, defensePlan } = snapshot;
    const bench = players.map(({ id }) => id).filter((playerId) => !battingOrder.includes(playerId));
    return filterLineup({ battingOrder, bench, absent: [], defense: defensePlan }, (playerId) => !isPlaceholderId(playerId));
}

/** Keeps each version, so that a coach who is editing gets no conflict; that coach's save drops the players too. */
export async function removePlayersFromUpcomingLineups(
    transaction: Database,
    teamId: string,
    playerIds: readonly string[],
    now: Date
): Promise<void> {
    const rows = await transaction
        .selectFrom('lineups')
        .innerJoin('events', 'events.id', 'lineups.eventId')
        .select(['eventId', 'lineup', 'status', 'end'])
        .where('lineups.teamId', '=', teamId)
        .where('end', '>', now.toISOString())
        .execute();
    const changes = rows
        .filter((row) => isUpcomingGame(row, now))
        .map(({ eventId, lineup }) => ({
            id: eventId,
            lineup: filterLineup(lineup as Lineup, (playerId) => !playerIds.includes(playerId)),
        }));
    await sql`
        UPDATE lineups SET lineup = changes.lineup
        FROM jsonb_to_recordset(${JSON.stringify(changes)}) AS changes (id uuid, lineup jsonb)
        WHERE event_id = changes.id`.execute(transaction);
}
