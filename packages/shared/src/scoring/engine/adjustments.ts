import type { EntryOfKind } from '../../schemas/playEvent';
import { getPitcherId } from '../gameQueries';
import type { Runner } from '../gameState';
import { creditPitching, updatePlayer, type Draft } from './draft';

function placeRunner(draft: Draft, base: number, playerId: string): Runner {
    const runner =
        draft.runners.find((candidate) => candidate.playerId === playerId) ??
        draft.runners.find((candidate) => candidate.base === base);
    if (!runner) return { base, playerId, pitcherId: getPitcherId(draft), errorFreeBase: base, isErrorFreeOut: false };
    const errorFreeBase = runner.errorFreeBase === null ? null : Math.max(1, runner.errorFreeBase + base - runner.base);
    return { ...runner, base, playerId, errorFreeBase };
}

/** Changes the situation without crediting any player. */
export function applyAdjustSituation(draft: Draft, { balls, strikes, outs, runners }: EntryOfKind<'adjustSituation'>): void {
    draft.balls = balls ?? draft.balls;
    draft.strikes = strikes ?? draft.strikes;
    draft.outs = outs ?? draft.outs;
    draft.lastPlay.outsAfter = draft.outs;
    if (runners)
        draft.runners = runners.map(({ base, playerId }) => placeRunner(draft, base, playerId)).sort((a, b) => b.base - a.base);
}

export function applyAdjustPitchCount(draft: Draft, { side, playerId, pitchCount }: EntryOfKind<'adjustPitchCount'>): void {
    const team = draft.teams[side];
    // Lists the player as a pitcher even if no pitch was recorded.
    creditPitching(team, playerId, {});
    updatePlayer(team, playerId, ({ pitching, lastBatterFirstPitchNumber }) => ({
        pitching: { ...pitching, pitchCount, strikeCount: Math.min(pitching.strikeCount, pitchCount) },
        // The difference is taken to precede the last batter, which never shortens the required rest.
        lastBatterFirstPitchNumber: Math.min(
            pitchCount,
            Math.max(1, lastBatterFirstPitchNumber + pitchCount - pitching.pitchCount)
        ),
    }));
}
