import { addDays, getCalendarDate } from '@homestand/shared/pitching/calendarDates';
import { computeGameOutings, createOuting, hasWorkload } from '@homestand/shared/pitching/gameOutings';
import type { Outing } from '@homestand/shared/schemas/pitching';
import { groupBy } from '@homestand/shared/stats/groupBy';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import type { StatLine } from '../scoring/statLines';
import { getGameLog } from '../scoring/storedGames';

/** Calendar dates in `timeZone`, both inclusive. */
interface DateRange {
    startDate: string;
    endDate: string;
    timeZone: string;
}

/** Stat lines do not exist for a live game, and do not split a resumed one by day. */
const NEEDS_REPLAY = sql<SqlBool>`games.status = 'live' OR EXISTS (
    SELECT FROM play_events WHERE play_events.game_id = games.game_id AND kind = 'resume')`;

const HAS_PITCHED_OR_CAUGHT = sql<SqlBool>`(pitching IS NOT NULL OR innings_by_position ? 'C')`;

async function listGameOutings(database: Database, teamId: string, { startDate, endDate, timeZone }: DateRange): Promise<Outing[]> {
    // The bounds are a day wider than any UTC offset. A game that started earlier can have been resumed since.
    const earliestInstant = `${addDays(startDate, -1)}T00:00:00Z`;
    const games = await database
        .selectFrom('games')
        .innerJoin('events', 'events.id', 'games.gameId')
        .select(['events.id', 'start', 'opponent', NEEDS_REPLAY.as('needsReplay')])
        .where('games.teamId', '=', teamId)
        .where('start', '<', `${addDays(endDate, 2)}T00:00:00Z`)
        .where((expression) => expression('start', '>=', earliestInstant).or('games.updatedAt', '>=', earliestInstant))
        .orderBy('start')
        .execute();
    if (games.length === 0) return [];

    const gameIds = games.map(({ id }) => id);
    const statLines = await database
        .selectFrom('statLines')
        .select(['gameId', 'playerId', sql<StatLine['pitching']>`pitching`.as('pitching')])
        .select(sql<number>`coalesce((innings_by_position ->> 'C')::integer, 0)`.as('catcherInnings'))
        .where('gameId', 'in', gameIds)
        .where(HAS_PITCHED_OR_CAUGHT)
        .execute();
    const linesByGameId = groupBy(statLines, ({ gameId }) => gameId);
    // A replayed log also holds guests and placeholders, whose ids are not those of roster players.
    const roster = await database.selectFrom('players').select('id').where('teamId', '=', teamId).execute();
    const rosterIds = new Set(roster.map(({ id }) => id));

    const outingsByGame = games.map(async (game) => {
        if (game.needsReplay) return computeGameOutings(game, timeZone, await getGameLog(database, teamId, game.id));
        const date = getCalendarDate(game.start, timeZone);
        return (linesByGameId.get(game.id) ?? []).map(({ playerId, pitching, catcherInnings }) =>
            createOuting(game, date, {
                pitchCount: 0,
                outs: 0,
                lastBatterFirstPitchNumber: 0,
                ...pitching,
                playerId,
                catcherInnings,
            })
        );
    });
    return (await Promise.all(outingsByGame))
        .flat()
        .filter(({ playerId }) => rosterIds.has(playerId))
        .filter((outing) => hasWorkload(outing) && outing.date >= startDate && outing.date <= endDate);
}

/** Lists pitches for other teams, then the team's own games and scrimmages by start. */
export async function listOutings(database: Database, teamId: string, range: DateRange): Promise<Outing[]> {
    const outsideRows = await database
        .selectFrom('outsideOutings')
        .select(['id as sourceId', 'playerId', 'date', 'pitchCount', 'outs', 'teamName'])
        .where('teamId', '=', teamId)
        .where((expression) => expression.between('date', range.startDate, range.endDate))
        .orderBy('date')
        .execute();
    const outsideOutings = outsideRows.map((row) => ({ ...row, isOutside: true, finishingPitchCount: 0, catcherInnings: 0 }));
    return [...outsideOutings, ...(await listGameOutings(database, teamId, range))];
}
