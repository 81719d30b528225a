import type { Participant } from '../schemas/playEvent';
import { findTeamPlayer, getBattingSide, getGameResult, type GameResult } from '../scoring/gameQueries';
import type { BattedBall, GamePlayer, GameState, TeamState } from '../scoring/gameState';
import { createParticipant } from '../scoring/participants';
import type { GameStatus, Side } from '../scoring/playTypes';
import {
    EMPTY_BATTING_LINE,
    EMPTY_PITCHING_LINE,
    sumLines,
    type BattingLine,
    type FieldingLine,
    type PitchingLine,
    type PositionCounts,
} from './statLines';

export interface BattingRow extends BattingLine {
    player: Participant;
    /** Null for a courtesy runner who never held a slot. */
    battingIndex: number | null;
    isSubstitute: boolean;
    battedBalls: readonly BattedBall[];
}

export interface PitchingRow extends PitchingLine {
    player: Participant;
    lastBatterFirstPitchNumber: number;
}

interface FieldingRow extends FieldingLine {
    player: Participant;
    outsByPosition: PositionCounts;
    inningsByPosition: PositionCounts;
}

/** Runs; "X" for a bottom half that the winning home team did not need; null for a half-inning not played. */
type LineScoreCell = number | 'X' | null;

export interface TeamBoxScore {
    name: string;
    /** `inningCount` cells. */
    lineScore: LineScoreCell[];
    runs: number;
    hits: number;
    /** Errors that this team committed. */
    errors: number;
    leftOnBase: number;
    /** In batting order, each substitute after the starter. */
    batting: BattingRow[];
    /** In order of appearance. */
    pitching: PitchingRow[];
    fielding: FieldingRow[];
    battingTotals: BattingLine;
    pitchingTotals: PitchingLine;
}

export interface BoxScore extends Record<Side, TeamBoxScore> {
    status: GameStatus;
    ourSide: Side;
    result: GameResult | null;
    /** False if only the final score was entered. */
    hasPlays: boolean;
    inningCount: number;
}

function computeLineScore(state: GameState, side: Side, inningCount: number): LineScoreCell[] {
    const { away, home } = state.teams;
    return Array.from({ length: inningCount }, (_, index) => {
        const runs = state.teams[side].runsByInning[index];
        if (runs !== undefined) return runs;
        if (state.status === 'live') return side === getBattingSide(state) && index === state.inning - 1 ? 0 : null;
        const isUnneeded = state.status === 'final' && state.ending?.reason !== 'finalScore' && home.runs > away.runs;
        return isUnneeded && index === away.runsByInning.length - 1 ? 'X' : null;
    });
}

function computeBattingRows(team: TeamState): BattingRow[] {
    const rows = new Map<string, BattingRow>();
    const addRow = (player: GamePlayer | undefined, battingIndex: number | null, isSubstitute: boolean): void => {
        if (!player || rows.has(player.id)) return;
        rows.set(player.id, {
            player: createParticipant(player),
            battingIndex,
            isSubstitute,
            battedBalls: player.battedBalls,
            ...player.batting,
        });
    };
    team.battingOrder.forEach((slot, battingIndex) => {
        slot.playerIds.forEach((playerId, index) => addRow(findTeamPlayer(team, playerId), battingIndex, index > 0));
    });
    for (const player of team.players) {
        if (Object.values(player.batting).some((count) => count > 0)) addRow(player, null, true);
    }
    return [...rows.values()];
}

function computePitchingRows(team: TeamState): PitchingRow[] {
    return team.pitcherIds
        .flatMap((pitcherId) => findTeamPlayer(team, pitcherId) ?? [])
        .map((player) => ({
            player: createParticipant(player),
            lastBatterFirstPitchNumber: player.lastBatterFirstPitchNumber,
            ...player.pitching,
        }));
}

function computeFieldingRows(team: TeamState): FieldingRow[] {
    return team.players
        .filter((player) => player.fielding.benchInnings > 0 || Object.keys(player.inningsByPosition).length > 0)
        .map((player) => ({
            player: createParticipant(player),
            outsByPosition: player.outsByPosition,
            inningsByPosition: player.inningsByPosition,
            ...player.fielding,
        }));
}

function computeTeamBoxScore(state: GameState, side: Side, inningCount: number): TeamBoxScore {
    const team = state.teams[side];
    const batting = computeBattingRows(team);
    const pitching = computePitchingRows(team);
    const battingTotals = sumLines(EMPTY_BATTING_LINE, batting);
    // Runners stay in the state of a game that ended mid-inning, because it can be reopened.
    const hasStrandedRunners = state.status === 'final' && state.halfInning.hasStarted && side === getBattingSide(state);
    return {
        name: team.name,
        lineScore: computeLineScore(state, side, inningCount),
        runs: team.runs,
        hits: battingTotals.h,
        errors: team.errors,
        leftOnBase: team.leftOnBase + (hasStrandedRunners ? state.runners.length : 0),
        batting,
        pitching,
        fielding: computeFieldingRows(team),
        battingTotals,
        pitchingTotals: sumLines(EMPTY_PITCHING_LINE, pitching),
    };
}

export function computeBoxScore(state: GameState): BoxScore {
    const playedInningCount = state.teams.away.runsByInning.length;
    const inningCount = Math.max(state.rules.innings, state.status === 'final' ? playedInningCount : state.inning);
    return {
        status: state.status,
        ourSide: state.ourSide,
        result: getGameResult(state),
        hasPlays: state.firstPitchAt !== null,
        inningCount,
        away: computeTeamBoxScore(state, 'away', inningCount),
        home: computeTeamBoxScore(state, 'home', inningCount),
    };
}
