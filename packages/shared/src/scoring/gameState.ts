import type { Defense } from '../roster/positions';
import type { GameRules } from '../schemas/gameRules';
import type { Advance, HitLocation, Participant, PlayEntry } from '../schemas/playEvent';
import type { BattingLine, FieldingLine, PitchingLine, PositionCounts } from '../stats/statLines';
import type { EndReason, GameStatus, Half, ResultType, Side } from './playTypes';
import { getPresetRules } from './rulePresets';

export interface BattedBall extends HitLocation {
    result: ResultType;
}

export interface GamePlayer extends Participant {
    hasLeft: boolean;
    batting: BattingLine;
    pitching: PitchingLine;
    /** The number, within this pitcher's pitch count, of the first pitch to the last batter faced. */
    lastBatterFirstPitchNumber: number;
    fielding: FieldingLine;
    outsByPosition: PositionCounts;
    /** One pitch at a position counts as an inning there. */
    inningsByPosition: PositionCounts;
    battedBalls: readonly BattedBall[];
}

export interface BattingSlot {
    playerId: string;
    /** Everyone who has held the slot, the starter first. */
    playerIds: readonly string[];
    /** The last two apply after the player has left the game. */
    status: 'active' | 'skipped' | 'automaticOut';
}

export interface TeamState {
    name: string;
    isOurs: boolean;
    players: readonly GamePlayer[];
    battingOrder: readonly BattingSlot[];
    /** The slot at bat, or due up while the team is in the field. */
    battingIndex: number;
    isOrderOpen: boolean;
    defense: Defense & { P: string };
    defensePlan: readonly Defense[];
    /** The plan's new pitcher for this inning, until a `changePitcher` entry confirms or declines the change. */
    proposedPitcherId: string | null;
    /** Those who have pitched, in order of first appearance. */
    pitcherIds: readonly string[];
    runs: number;
    /** One item for each half-inning in which the team has batted. */
    runsByInning: readonly number[];
    errors: number;
    leftOnBase: number;
}

export interface Runner {
    base: number;
    playerId: string;
    /** The pitcher charged with this runner; null in coach pitch. */
    pitcherId: string | null;
    /** The base in the inning as rebuilt without errors and passed balls; null if the runner would not be on base. */
    errorFreeBase: number | null;
    /** True if the rebuilt inning has already counted this runner as out. */
    isErrorFreeOut: boolean;
}

/** A run that has scored, but whose runner is still on base in the rebuilt inning. It can still become earned. */
export interface PendingRun {
    pitcherId: string | null;
    errorFreeBase: number;
}

interface HalfInningState {
    /** True from the first pitch or play. */
    hasStarted: boolean;
    /** True only in a final game whose last half-inning was played out. */
    isComplete: boolean;
    /** For each pitcher of this half-inning, the outs that errors have prevented since that pitcher entered. */
    preventedOuts: readonly { pitcherId: string; count: number }[];
    pendingRuns: readonly PendingRun[];
    /** The defenses already credited with this inning, the current one last. */
    creditedDefenses: readonly Defense[];
    benchedPlayerIds: readonly string[];
}

interface PlateAppearanceState {
    pitchCount: number;
    lastPitcherId: string | null;
    /** The replaced pitcher who is charged if the batter walks (Rule 9.16(h)). */
    walkPitcherId: string | null;
    /** The replaced batter who is charged if the substitute strikes out (Rule 9.15(b)). */
    strikeoutBatterId: string | null;
    isProlongedByError: boolean;
}

export interface RunnerMovement extends Advance {
    playerId: string;
    /** False for an advance to home that a third out, the run cap or the winning run cancelled. */
    isRun: boolean;
}

/** An entry of the log after undos and corrections are resolved. */
export interface Play {
    id: string;
    ts: string;
    entry: PlayEntry;
}

/** A play with what the engine derived from it. The situation fields describe the moment before the play. */
export interface PlayRecord extends Play {
    inning: number;
    half: Half;
    balls: number;
    strikes: number;
    batterId: string;
    /** Null in coach pitch. */
    pitcherId: string | null;
    isCoachPitch: boolean;
    movements: readonly RunnerMovement[];
    rbi: number;
    outsAfter: number;
    scoreAfter: Record<Side, number>;
    /** The player whom a substitution, courtesy runner or change of pitcher replaced. */
    replacedPlayerId: string | null;
    halfEndReason: 'outs' | 'runCap' | 'manual' | null;
    gameEndReason: EndReason | null;
}

/** Plain JSON whose size does not depend on the number of pitches. Treat it as immutable. */
export interface GameState {
    status: GameStatus;
    rules: GameRules;
    ourSide: Side;
    teams: Record<Side, TeamState>;
    inning: number;
    half: Half;
    balls: number;
    strikes: number;
    outs: number;
    /** Lead runner first. */
    runners: readonly Runner[];
    halfInning: HalfInningState;
    plateAppearance: PlateAppearanceState;
    firstPitchAt: string | null;
    ending: { reason: EndReason; ts: string; forfeitingSide: Side | null } | null;
    lastPlay: PlayRecord | null;
}

export const NEW_HALF_INNING: HalfInningState = {
    hasStarted: false,
    isComplete: false,
    preventedOuts: [],
    pendingRuns: [],
    creditedDefenses: [],
    benchedPlayerIds: [],
};

export const NEW_PLATE_APPEARANCE: PlateAppearanceState = {
    pitchCount: 0,
    lastPitcherId: null,
    walkPitcherId: null,
    strikeoutBatterId: null,
    isProlongedByError: false,
};

export const EMPTY_TEAM: TeamState = {
    name: '',
    isOurs: false,
    players: [],
    battingOrder: [],
    battingIndex: 0,
    isOrderOpen: false,
    defense: { P: '' },
    defensePlan: [],
    proposedPitcherId: null,
    pitcherIds: [],
    runs: 0,
    runsByInning: [],
    errors: 0,
    leftOnBase: 0,
};

/** The state of an empty log. It accepts only a `start` entry. */
export const INITIAL_GAME_STATE: GameState = {
    status: 'notStarted',
    rules: getPresetRules('12U'),
    ourSide: 'home',
    teams: { away: EMPTY_TEAM, home: EMPTY_TEAM },
    inning: 1,
    half: 'top',
    balls: 0,
    strikes: 0,
    outs: 0,
    runners: [],
    halfInning: NEW_HALF_INNING,
    plateAppearance: NEW_PLATE_APPEARANCE,
    firstPitchAt: null,
    ending: null,
    lastPlay: null,
};
