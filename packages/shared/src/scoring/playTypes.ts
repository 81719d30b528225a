export const SIDES = ['away', 'home'] as const;
export type Side = (typeof SIDES)[number];
export type Half = 'top' | 'bottom';

/** The two automatic calls change the count but not the pitch count. */
export const PITCH_TYPES = [
    'ball',
    'calledStrike',
    'swingingStrike',
    'foul',
    'foulTip',
    'foulBunt',
    'hitByPitch',
    'inPlay',
    'automaticBall',
    'automaticStrike',
] as const;
export type PitchType = (typeof PITCH_TYPES)[number];

export const RESULT_TYPES = [
    'single',
    'double',
    'triple',
    'homeRun',
    'groundout',
    'flyout',
    'lineout',
    'popout',
    'error',
    'fieldersChoice',
    'sacrificeBunt',
    'sacrificeFly',
    'walk',
    'intentionalWalk',
    'hitByPitch',
    'strikeout',
    'catcherInterference',
] as const;
export type ResultType = (typeof RESULT_TYPES)[number];

export const ADVANCE_REASONS = [
    'stolenBase',
    'caughtStealing',
    'pickoff',
    'wildPitch',
    'passedBall',
    'balk',
    'defensiveIndifference',
    'error',
    'other',
] as const;
export type AdvanceReason = (typeof ADVANCE_REASONS)[number];

export const MANUAL_END_REASONS = ['runRule', 'timeLimit', 'called', 'forfeit'] as const;
export const END_REASONS = [...MANUAL_END_REASONS, 'innings', 'walkOff', 'finalScore'] as const;
export type EndReason = (typeof END_REASONS)[number];

export const GAME_STATUSES = ['notStarted', 'live', 'suspended', 'final'] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

export const BATTER_BASE = 0;
export const HOME_BASE = 4;
export const OUTS_PER_HALF = 3;
export const CATCHER_POSITION_NUMBER = 2;

export const MAXIMUM_PLAYER_COUNT = 60;
export const MAXIMUM_BATTER_COUNT = 30;
export const MAXIMUM_PLANNED_INNING_COUNT = 20;
export const MAXIMUM_CORRECTION_CHANGE_COUNT = 200;

const HIT_BASE_COUNTS: Partial<Record<ResultType, number>> = { single: 1, double: 2, triple: 3, homeRun: 4 };

/** Returns 1 to 4 for a hit and 0 for any other `result`. */
export function getHitBaseCount(result: ResultType): number {
    return HIT_BASE_COUNTS[result] ?? 0;
}

export function isHit(result: ResultType): boolean {
    return getHitBaseCount(result) > 0;
}

export function isWalk(result: ResultType): boolean {
    return result === 'walk' || result === 'intentionalWalk';
}

/** True if the batter is awarded first base, which advances only forced runners. */
export function isBaseAward(result: ResultType): boolean {
    return isWalk(result) || result === 'hitByPitch' || result === 'catcherInterference';
}

export function isFlyBall(result: ResultType): boolean {
    return result === 'flyout' || result === 'lineout' || result === 'popout' || result === 'sacrificeFly';
}

export function isBattedBall(result: ResultType): boolean {
    return result !== 'strikeout' && !isBaseAward(result);
}

export function getOppositeSide(side: Side): Side {
    return side === 'away' ? 'home' : 'away';
}
