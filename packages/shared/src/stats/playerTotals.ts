import { FIELD_POSITIONS } from '../roster/positions';
import {
    EMPTY_BATTING_LINE,
    EMPTY_FIELDING_LINE,
    EMPTY_PITCHING_LINE,
    sumLines,
    type BattingLine,
    type FieldingLine,
    type PitchingLine,
    type PositionCounts,
} from './statLines';

type WithGameCount<Line> = Line & { gameCount: number };
export type DefenseLine = FieldingLine & { inningsByPosition: PositionCounts };

/** One player's game. A line is null if the player did not bat, pitch or field. */
export interface GameLines {
    batting: BattingLine | null;
    pitching: PitchingLine | null;
    fielding: FieldingLine | null;
    inningsByPosition: PositionCounts;
}

/** `batting.gameCount` counts every game played, and `pitching.gameCount` the games pitched. */
export interface PlayerTotals {
    batting: WithGameCount<BattingLine>;
    pitching: WithGameCount<PitchingLine>;
    fielding: DefenseLine;
}

/** A player who only sat on the bench has a fielding line but did not play. */
export function hasPlayed({ batting, pitching, inningsByPosition }: GameLines): boolean {
    return batting !== null || pitching !== null || Object.keys(inningsByPosition).length > 0;
}

export function computePlayerTotals(games: readonly GameLines[]): PlayerTotals {
    const battingLines = games.flatMap(({ batting }) => batting ?? []);
    const pitchingLines = games.flatMap(({ pitching }) => pitching ?? []);
    const fieldingLines = games.flatMap(({ fielding }) => fielding ?? []);
    const inningsByPosition: PositionCounts = {};
    for (const position of FIELD_POSITIONS) {
        const inningCount = games.reduce((sum, game) => sum + (game.inningsByPosition[position] ?? 0), 0);
        if (inningCount > 0) inningsByPosition[position] = inningCount;
    }
    return {
        batting: { ...sumLines(EMPTY_BATTING_LINE, battingLines), gameCount: games.filter(hasPlayed).length },
        pitching: { ...sumLines(EMPTY_PITCHING_LINE, pitchingLines), gameCount: pitchingLines.length },
        fielding: { ...sumLines(EMPTY_FIELDING_LINE, fieldingLines), inningsByPosition },
    };
}

/** The team's games are counted once, and not once for each player. */
export function computeTeamTotals(players: readonly PlayerTotals[], gameCount: number): PlayerTotals {
    const lines = players.map((player) => ({ ...player, inningsByPosition: player.fielding.inningsByPosition }));
    const { batting, pitching, fielding } = computePlayerTotals(lines);
    return { batting: { ...batting, gameCount }, pitching: { ...pitching, gameCount }, fielding };
}
