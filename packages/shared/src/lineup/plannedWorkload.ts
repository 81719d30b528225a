import { computeAvailability, createEmptyWorkload, OUTS_PER_INNING, type Workload } from '../pitching/availability';
import type { Defense } from '../roster/positions';
import type { PitchingHistory } from '../schemas/pitching';
import { getBatteryLimits, PITCHES_PER_INNING, type Rotation } from './rotation';

interface PlannedGame {
    date: string;
    defense: readonly Defense[];
}

function estimateWorkload({ date, defense }: PlannedGame, playerId: string): Workload {
    const pitchingInnings = defense.filter(({ P }) => P === playerId).length;
    return {
        ...createEmptyWorkload(date),
        pitchCount: pitchingInnings * PITCHES_PER_INNING,
        outs: pitchingInnings * OUTS_PER_INNING,
        catcherInnings: defense.filter(({ C }) => C === playerId).length,
    };
}

/** Returns `rotation` with the limits on `date` as if `plannedGames`, which come earlier, went as planned. */
export function applyPlannedGames(
    rotation: Rotation,
    history: PitchingHistory,
    date: string,
    plannedGames: readonly PlannedGame[]
): Rotation {
    if (rotation.isCoachPitch) return rotation;
    const players = rotation.players.map((player) => {
        const limits = history.players.find(({ playerId }) => playerId === player.id)?.limits;
        const outings = [
            ...history.outings.filter(({ playerId }) => playerId === player.id),
            ...plannedGames.map((game) => estimateWorkload(game, player.id)),
        ];
        return { ...player, ...getBatteryLimits(limits && computeAvailability(limits, outings, date)) };
    });
    return { ...rotation, players };
}
