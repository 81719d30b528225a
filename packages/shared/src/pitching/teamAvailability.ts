import type { PitchingHistory } from '../schemas/pitching';
import type { GameState } from '../scoring/gameState';
import { computeAvailability, type PitchAvailability } from './availability';

export type TeamAvailability = ReadonlyMap<string, PitchAvailability>;

function listRemovedPitcherIds(state: GameState | undefined): readonly string[] {
    if (!state || state.status === 'final') return [];
    const { pitcherIds, defense } = state.teams[state.ourSide];
    return pitcherIds.filter((pitcherId) => pitcherId !== defense.P);
}

/** Returns each player's availability on `date`. With `state`, a pitcher removed from that game may be barred from returning. */
export function computeTeamAvailability({ players, outings }: PitchingHistory, date: string, state?: GameState): TeamAvailability {
    const removedPitcherIds = listRemovedPitcherIds(state);
    const availabilities = new Map<string, PitchAvailability>();
    for (const { playerId, limits } of players) {
        const playerOutings = outings.filter((outing) => outing.playerId === playerId);
        const availability = computeAvailability(limits, playerOutings, date);
        const isBarred = availability.canPitch && !limits.mayReturnToPitch && removedPitcherIds.includes(playerId);
        availabilities.set(playerId, isBarred ? { ...availability, canPitch: false, restriction: 'removed' } : availability);
    }
    return availabilities;
}
