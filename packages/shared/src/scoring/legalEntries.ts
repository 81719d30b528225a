import type { EntryOfKind, PlayEntry } from '../schemas/playEvent';
import { getForcedResult } from './countRules';
import {
    createDroppedThirdStrikeEntry,
    createMultipleOutEntry,
    createPitchEntry,
    createResultEntry,
    createRunnerEntry,
} from './createEntries';
import { findRunner, getBattingSide, getBattingTeam } from './gameQueries';
import type { GameState } from './gameState';
import { ADVANCE_REASONS, PITCH_TYPES, RESULT_TYPES, type AdvanceReason, type PitchType, type ResultType } from './playTypes';
import { validateEntry } from './validateEntry';

const MINIMUM_BATTER_COUNT = 8;

export interface LegalEntries {
    /** Arguments for `createPitchEntry`. */
    pitches: Exclude<PitchType, 'inPlay'>[];
    /** Arguments for `createResultEntry`. Walks and strikeouts are listed only at the count that allows them. */
    results: ResultType[];
    /** Arguments for `createRunnerEntry`. */
    runnerReasons: AdvanceReason[];
    canDoublePlay: boolean;
    canTriplePlay: boolean;
    canDropThirdStrike: boolean;
}

export function getLegalEntries(state: GameState): LegalEntries {
    const isLegal = (entry: PlayEntry): boolean => validateEntry(state, entry) === null;
    const runnerCount = state.runners.length;
    const isResultOffered = (result: ResultType): boolean => {
        const entry = createResultEntry(state, result);
        if (result === 'sacrificeFly' && !findRunner(state, 3)) return false;
        return (entry.pitch !== null || result === 'intentionalWalk') && isLegal(entry);
    };
    return {
        pitches: PITCH_TYPES.filter((pitch) => pitch !== 'inPlay').filter((pitch) => isLegal(createPitchEntry(state, pitch))),
        results: RESULT_TYPES.filter(isResultOffered),
        runnerReasons:
            runnerCount === 0
                ? []
                : ADVANCE_REASONS.filter((reason) => {
                      const needsPitcher = reason === 'wildPitch' || reason === 'balk' || reason === 'pickoff';
                      return !(needsPitcher && state.rules.isCoachPitch) && isLegal(createRunnerEntry(state, reason));
                  }),
        canDoublePlay: runnerCount >= 1 && isLegal(createMultipleOutEntry(state, 2)),
        canTriplePlay: runnerCount >= 2 && isLegal(createMultipleOutEntry(state, 3)),
        canDropThirdStrike:
            getForcedResult(state, 'swingingStrike') === 'strikeout' && isLegal(createDroppedThirdStrikeEntry(state)),
    };
}

/** Returns the entry for "back to the top of the order" while an open order is at its newest batter, the ninth or later. */
export function getCloseOrderOffer(state: GameState): EntryOfKind<'closeOrder'> | null {
    const { isOrderOpen, battingIndex, battingOrder } = getBattingTeam(state);
    const isOffered =
        state.status === 'live' && isOrderOpen && battingIndex >= MINIMUM_BATTER_COUNT && battingIndex === battingOrder.length - 1;
    return isOffered ? { kind: 'closeOrder', side: getBattingSide(state), batterCount: battingIndex } : null;
}
