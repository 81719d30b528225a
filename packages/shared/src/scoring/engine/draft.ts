import type { Participant } from '../../schemas/playEvent';
import {
    addCounts,
    EMPTY_BATTING_LINE,
    EMPTY_FIELDING_LINE,
    EMPTY_PITCHING_LINE,
    type BattingLine,
    type FieldingLine,
    type PitchingLine,
} from '../../stats/statLines';
import { findTeamPlayer, getBatterId, getPitcherId } from '../gameQueries';
import type { GamePlayer, GameState, Play, PlayRecord, TeamState } from '../gameState';
import { createParticipant } from '../participants';

/**
 * The next state while one play is applied. The engine may assign properties of the objects that `createDraft`
 * copies. Arrays and deeper objects are shared with the previous state, so they are replaced and never mutated.
 */
export interface Draft extends GameState {
    lastPlay: PlayRecord;
}

export function createDraft(state: GameState, { id, ts, entry }: Play): Draft {
    const { away, home } = state.teams;
    return {
        ...state,
        teams: { away: { ...away }, home: { ...home } },
        halfInning: { ...state.halfInning },
        plateAppearance: { ...state.plateAppearance },
        lastPlay: {
            id,
            ts,
            entry,
            inning: state.inning,
            half: state.half,
            balls: state.balls,
            strikes: state.strikes,
            batterId: getBatterId(state),
            pitcherId: getPitcherId(state),
            isCoachPitch: state.rules.isCoachPitch,
            movements: [],
            rbi: 0,
            outsAfter: state.outs,
            scoreAfter: { away: away.runs, home: home.runs },
            replacedPlayerId: null,
            halfEndReason: null,
            gameEndReason: null,
        },
    };
}

export function updatePlayer(team: TeamState, playerId: string, getChanges: (player: GamePlayer) => Partial<GamePlayer>): void {
    team.players = team.players.map((player) => (player.id === playerId ? { ...player, ...getChanges(player) } : player));
}

/** Adds `participant` to `team`, or marks a known player as present. A known player's name is kept. */
export function admitPlayer(team: TeamState, participant: Participant): void {
    if (findTeamPlayer(team, participant.id)) {
        updatePlayer(team, participant.id, () => ({ hasLeft: false }));
        return;
    }
    const player: GamePlayer = {
        ...createParticipant(participant),
        hasLeft: false,
        batting: EMPTY_BATTING_LINE,
        pitching: EMPTY_PITCHING_LINE,
        lastBatterFirstPitchNumber: 0,
        fielding: EMPTY_FIELDING_LINE,
        outsByPosition: {},
        inningsByPosition: {},
        battedBalls: [],
    };
    team.players = [...team.players, player];
}

export function creditBatting(team: TeamState, playerId: string, increments: Partial<BattingLine>): void {
    updatePlayer(team, playerId, ({ batting }) => ({ batting: addCounts(batting, increments) }));
}

/** Does nothing if `pitcherId` is null, as in coach pitch. */
export function creditPitching(team: TeamState, pitcherId: string | null, increments: Partial<PitchingLine>): void {
    if (pitcherId === null) return;
    if (!team.pitcherIds.includes(pitcherId)) team.pitcherIds = [...team.pitcherIds, pitcherId];
    updatePlayer(team, pitcherId, ({ pitching }) => ({ pitching: addCounts(pitching, increments) }));
}

/** Does nothing if `playerId` is undefined, as for an unassigned position. */
export function creditFielding(team: TeamState, playerId: string | undefined, increments: Partial<FieldingLine>): void {
    if (playerId === undefined) return;
    updatePlayer(team, playerId, ({ fielding }) => ({ fielding: addCounts(fielding, increments) }));
}

export function setInningRuns(team: TeamState, inning: number, runs: number): void {
    const runsByInning = [...team.runsByInning];
    team.runs += runs - (runsByInning[inning - 1] ?? 0);
    runsByInning[inning - 1] = runs;
    team.runsByInning = runsByInning;
}
