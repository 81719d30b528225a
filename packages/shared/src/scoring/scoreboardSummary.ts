import type { Participant } from '../schemas/playEvent';
import { findPlayer, getBatterId, getGameResult, getPitcherId, type GameResult } from './gameQueries';
import type { GameState } from './gameState';
import { createParticipant } from './participants';
import type { EndReason, GameStatus, Half, Side } from './playTypes';

/** What a scoreboard or a list row shows. */
export interface ScoreboardSummary {
    status: GameStatus;
    ourSide: Side;
    teamNames: Record<Side, string>;
    runs: Record<Side, number>;
    inning: number;
    half: Half;
    balls: number;
    strikes: number;
    outs: number;
    runners: (Participant & { base: number })[];
    batter: (Participant & { h: number; ab: number }) | null;
    /** Null in coach pitch. */
    pitcher: (Participant & { pitchCount: number }) | null;
    result: GameResult | null;
    endReason: EndReason | null;
}

/** Returns the last half-inning played. A game can end by hand after the next one has nominally begun. */
function getDisplayedHalf(state: GameState): { inning: number; half: Half } {
    const { away, home } = state.teams;
    if (state.status !== 'final' || away.runsByInning.length === 0) return { inning: state.inning, half: state.half };
    return { inning: away.runsByInning.length, half: home.runsByInning.length < away.runsByInning.length ? 'top' : 'bottom' };
}

export function getScoreboardSummary(state: GameState): ScoreboardSummary {
    const { away, home } = state.teams;
    const isInProgress = state.status === 'live' || state.status === 'suspended';
    const batter = isInProgress ? findPlayer(state, getBatterId(state)) : undefined;
    const pitcher = isInProgress ? findPlayer(state, getPitcherId(state)) : undefined;
    const { balls, strikes, outs, runners } = isInProgress ? state : { balls: 0, strikes: 0, outs: 0, runners: [] };
    return {
        status: state.status,
        ourSide: state.ourSide,
        teamNames: { away: away.name, home: home.name },
        runs: { away: away.runs, home: home.runs },
        ...getDisplayedHalf(state),
        balls,
        strikes,
        outs,
        runners: runners.flatMap(({ base, playerId }) => {
            const player = findPlayer(state, playerId);
            return player ? [{ ...createParticipant(player), base }] : [];
        }),
        batter: batter ? { ...createParticipant(batter), h: batter.batting.h, ab: batter.batting.ab } : null,
        pitcher: pitcher ? { ...createParticipant(pitcher), pitchCount: pitcher.pitching.pitchCount } : null,
        result: getGameResult(state),
        endReason: state.ending?.reason ?? null,
    };
}
