import { isInfieldPosition } from '@homestand/shared/lineup/positionGroups';
import { FIELD_POSITIONS } from '@homestand/shared/roster/positions';
import type { PlayingTime } from '@homestand/shared/schemas/lineup';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { computeStatLines, type StatLine } from '../scoring/statLines';
import { getGameLog } from '../scoring/storedGames';

type FieldingStatLine = Pick<StatLine, 'playerId' | 'fielding' | 'inningsByPosition'>;

async function listSeasonLines(database: Database, teamId: string, seasonId: string): Promise<FieldingStatLine[]> {
    const seasonGames = database
        .selectFrom('games')
        .innerJoin('events', 'events.id', 'games.gameId')
        .where('games.teamId', '=', teamId)
        .where('seasonId', '=', seasonId);
    const storedLines = await seasonGames
        .innerJoin('statLines', 'statLines.gameId', 'games.gameId')
        .select(['playerId', sql<StatLine['fielding']>`fielding`.as('fielding')])
        .select(sql<StatLine['inningsByPosition']>`innings_by_position`.as('inningsByPosition'))
        .execute();
    const liveGames = await seasonGames.select('games.gameId').where('games.status', '=', 'live').execute();
    const liveLogs = await Promise.all(liveGames.map(({ gameId }) => getGameLog(database, teamId, gameId)));
    return [...storedLines, ...liveLogs.flatMap(({ state }) => computeStatLines(state))];
}

/** Sums each roster player's innings over the season's games and scrimmages as they were played. */
export async function listPlayingTime(database: Database, teamId: string, seasonId: string): Promise<PlayingTime[]> {
    const players = await database.selectFrom('players').select('id').where('teamId', '=', teamId).orderBy('jersey').execute();
    const totals = new Map(
        players.map(({ id }) => [id, { playerId: id, gameCount: 0, infieldInnings: 0, outfieldInnings: 0, benchInnings: 0 }])
    );
    for (const { playerId, fielding, inningsByPosition } of await listSeasonLines(database, teamId, seasonId)) {
        const total = totals.get(playerId);
        if (!total || !fielding) continue;
        total.gameCount += 1;
        total.benchInnings += fielding.benchInnings;
        for (const position of FIELD_POSITIONS) {
            total[isInfieldPosition(position) ? 'infieldInnings' : 'outfieldInnings'] += inningsByPosition[position] ?? 0;
        }
    }
    return [...totals.values()];
}
