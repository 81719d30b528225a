import { findRunner } from './gameQueries';
import type { GameState } from './gameState';
import type { PitchType } from './playTypes';

export function isBall(pitch: PitchType): boolean {
    return pitch === 'ball' || pitch === 'automaticBall';
}

export function isThrown(pitch: PitchType): boolean {
    return pitch !== 'automaticBall' && pitch !== 'automaticStrike';
}

/** Returns the result that `pitch` forces at the current count, or null if it forces none. */
export function getForcedResult(state: GameState, pitch: PitchType): 'walk' | 'strikeout' | 'hitByPitch' | null {
    if (pitch === 'hitByPitch') return 'hitByPitch';
    // A foul also extends a coach-pitch plate appearance beyond the pitch cap.
    if (pitch === 'foul' || pitch === 'inPlay') return null;
    const { isCoachPitch, coachPitchCap } = state.rules;
    if (isCoachPitch && state.plateAppearance.pitchCount + 1 >= coachPitchCap) return 'strikeout';
    if (isBall(pitch)) return state.balls === 3 && !isCoachPitch ? 'walk' : null;
    return state.strikes === 2 ? 'strikeout' : null;
}

/** Rule 5.05(a)(2): first base must be open, unless there are two outs. */
export function canRunOnThirdStrike(state: GameState): boolean {
    return state.rules.allowsDroppedThirdStrike && (state.outs === 2 || !findRunner(state, 1));
}
