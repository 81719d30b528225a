import type { CorrectionChange } from '../schemas/playEvent';
import { setAdvance } from './editEntries';
import { getStateBefore, type GameLog } from './gameLog';
import { findRunner } from './gameQueries';
import { isBattedBall } from './playTypes';
import { validateEntry } from './validateEntry';

/**
 * Returns the change by which the runner now on `base` tried for one more base on the last play, so that a run
 * counts as the batter's RBI. Null unless the last play is a batted ball on which that is legal.
 */
export function createExtraBaseChange(log: GameLog, base: number, { out }: { out: boolean }): CorrectionChange | null {
    const { lastPlay } = log.state;
    if (lastPlay?.entry.kind !== 'result' || !isBattedBall(lastPlay.entry.result) || lastPlay.halfEndReason) return null;
    const stateBefore = getStateBefore(log, lastPlay.id);
    if (!stateBefore || !findRunner(log.state, base)) return null;

    const recordedAdvance = lastPlay.entry.advances.find((advance) => advance.to === base && !advance.out);
    const entry = setAdvance(stateBefore, lastPlay.entry, { from: base, ...recordedAdvance, to: base + 1, out });
    return validateEntry(stateBefore, entry) === null ? { type: 'replace', targetId: lastPlay.id, entry } : null;
}
