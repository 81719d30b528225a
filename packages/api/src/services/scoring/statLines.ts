import type { BattedBall, GameState } from '@homestand/shared/scoring/gameState';
import { computeBoxScore } from '@homestand/shared/stats/boxScore';
import type { BattingLine, FieldingLine, PitchingLine, PositionCounts } from '@homestand/shared/stats/statLines';
import type { Database } from '../../database/connection';

/** One player's game. A line is null if the player is not in that table of the box score. */
export interface StatLine {
    playerId: string;
    batting: BattingLine | null;
    pitching: (PitchingLine & { lastBatterFirstPitchNumber: number }) | null;
    fielding: FieldingLine | null;
    inningsByPosition: PositionCounts;
    outsByPosition: PositionCounts;
    battedBalls: readonly BattedBall[];
}

/** Returns the lines of our side's players who appear in the box score, including guests and placeholders. */
export function computeStatLines(state: GameState): StatLine[] {
    const boxScore = computeBoxScore(state)[state.ourSide];
    return state.teams[state.ourSide].players.flatMap((player) => {
        const isListed = (rows: { player: { id: string } }[]): boolean => rows.some((row) => row.player.id === player.id);
        const { id: playerId, lastBatterFirstPitchNumber, inningsByPosition, outsByPosition, battedBalls } = player;
        const batting = isListed(boxScore.batting) ? player.batting : null;
        const pitching = isListed(boxScore.pitching) ? { ...player.pitching, lastBatterFirstPitchNumber } : null;
        const fielding = isListed(boxScore.fielding) ? player.fielding : null;
        if (!batting && !pitching && !fielding) return [];
        return { playerId, batting, pitching, fielding, inningsByPosition, outsByPosition, battedBalls };
    });
}

/** A live game has no rows, so that a pitch never has to rewrite them. Neither has a game with only a final score. */
export async function replaceStatLines(transaction: Database, teamId: string, gameId: string, state: GameState): Promise<void> {
    await transaction.deleteFrom('statLines').where('gameId', '=', gameId).execute();
    if (state.status === 'live' || state.firstPitchAt === null) return;

    const roster = await transaction.selectFrom('players').select('id').where('teamId', '=', teamId).execute();
    const rows = computeStatLines(state)
        .filter(({ playerId }) => roster.some(({ id }) => id === playerId))
        // pg would send an array as a PostgreSQL array instead of JSON.
        .map((line) => ({ ...line, teamId, gameId, battedBalls: JSON.stringify(line.battedBalls) }));
    if (rows.length > 0) await transaction.insertInto('statLines').values(rows).execute();
}
