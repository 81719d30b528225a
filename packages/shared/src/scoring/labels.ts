// Text that users see.
import type { GameState } from './gameState';
import type { AdvanceReason, EndReason, Half, PitchType, ResultType } from './playTypes';

export const PITCH_LABELS: Record<PitchType, string> = {
    ball: 'Ball',
    calledStrike: 'Called strike',
    swingingStrike: 'Swinging strike',
    foul: 'Foul',
    foulTip: 'Foul tip',
    foulBunt: 'Foul bunt',
    hitByPitch: 'Hit by pitch',
    inPlay: 'In play',
    automaticBall: 'Automatic ball',
    automaticStrike: 'Automatic strike',
};

export const RESULT_LABELS: Record<ResultType, string> = {
    single: 'Single',
    double: 'Double',
    triple: 'Triple',
    homeRun: 'Home run',
    groundout: 'Groundout',
    flyout: 'Flyout',
    lineout: 'Lineout',
    popout: 'Popout',
    error: 'Error',
    fieldersChoice: 'Fielder’s choice',
    sacrificeBunt: 'Sac bunt',
    sacrificeFly: 'Sac fly',
    walk: 'Walk',
    intentionalWalk: 'Intentional walk',
    hitByPitch: 'Hit by pitch',
    strikeout: 'Strikeout',
    catcherInterference: 'Catcher’s interference',
};

export const REASON_LABELS: Record<AdvanceReason, string> = {
    stolenBase: 'Stolen base',
    caughtStealing: 'Caught stealing',
    pickoff: 'Picked off',
    wildPitch: 'Wild pitch',
    passedBall: 'Passed ball',
    balk: 'Balk',
    defensiveIndifference: 'Defensive indifference',
    error: 'Error',
    other: 'Runner advance',
};

export const END_REASON_LABELS: Record<EndReason, string> = {
    innings: 'Final',
    walkOff: 'Walk-off',
    runRule: 'Run rule',
    timeLimit: 'Time limit',
    called: 'Game called',
    forfeit: 'Forfeit',
    finalScore: 'Final score only',
};

/** Returns "first", "second", "third" or "home" for bases 1 to 4. */
export function formatBase(base: number): string {
    return ['first', 'second', 'third'][base - 1] ?? 'home';
}

export function formatOrdinal(number: number): string {
    const isTeen = number % 100 >= 11 && number % 100 <= 13;
    return `${number}${(isTeen ? undefined : ['st', 'nd', 'rd'][(number % 10) - 1]) ?? 'th'}`;
}

/** Returns "Bottom 4th". */
export function formatHalfInning({ inning, half }: { inning: number; half: Half }): string {
    return `${half === 'top' ? 'Top' : 'Bottom'} ${formatOrdinal(inning)}`;
}

/** Returns "1 for 2". */
export function formatBatterLine({ h, ab }: { h: number; ab: number }): string {
    return `${h} for ${ab}`;
}

/** Returns "Otters 3, Hawks 5", the away team first. */
export function formatScoreLine({ teams: { away, home } }: GameState): string {
    return `${away.name} ${away.runs}, ${home.name} ${home.runs}`;
}
