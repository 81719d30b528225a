import { countAssignments, playsPosition, type Assignment, type AssignmentCounts, type RotationPlayer } from './rotation';

const DEFAULT_PITCHING_INNINGS = 2;
const DEFAULT_CATCHING_INNINGS = 3;

/** The cost of one departure from each rule, in order of priority. */
export const COSTS = {
    pitchLimit: 200_000,
    longPitchingStint: 50_000,
    /** Multiplies the square of a player's bench innings, whose sum is lowest when they are even. */
    benchBalance: 6_000,
    repeatedBench: 5_000,
    noInfield: 2_000,
    unfamiliarBattery: 600,
    shortPitchingStint: 350,
    /** Multiplies a player's bench innings and `seasonBenchRank`. */
    seasonBench: 250,
    longCatchingStint: 6,
    pitchingAndCatching: 6,
    catchingStint: 3,
    unfamiliarPosition: 2,
    secondaryPosition: 1,
};

export interface RankedPlayer extends RotationPlayer {
    /** From 0 for those who have sat least this season to 1 for those who have sat most. */
    seasonBenchRank: number;
}

/** Counts the departures that are worse than an empty slot. */
export function countPitchLimitViolations(counts: AssignmentCounts): number {
    return counts.barredPitchingInnings + counts.barredCatchingInnings + Math.max(0, counts.pitchingStints - 1);
}

function computePositionCost(player: RotationPlayer, assignments: readonly Assignment[]): number {
    let cost = 0;
    for (const assignment of assignments) {
        if (assignment === 'bench' || assignment === player.primaryPos) continue;
        cost += assignment === player.secondaryPos ? COSTS.secondaryPosition : COSTS.unfamiliarPosition;
    }
    return cost;
}

/** The cost of a game's defense is the sum of this over its players. */
export function computePlayerCost(player: RankedPlayer, assignments: readonly Assignment[], isCoachPitch: boolean): number {
    const counts = countAssignments(player, assignments, isCoachPitch);
    const { benchInnings, pitchingInnings, catchingInnings } = counts;
    const unfamiliarBatteryInnings =
        (playsPosition(player, 'P') ? 0 : pitchingInnings) + (playsPosition(player, 'C') ? 0 : catchingInnings);
    const extraPitchingInnings = Math.max(0, pitchingInnings - DEFAULT_PITCHING_INNINGS);
    return (
        COSTS.pitchLimit * countPitchLimitViolations(counts) +
        COSTS.longPitchingStint * extraPitchingInnings +
        COSTS.benchBalance * benchInnings * benchInnings +
        COSTS.repeatedBench * counts.repeatedBenchInnings +
        (counts.infieldInnings === 0 ? COSTS.noInfield : 0) +
        COSTS.unfamiliarBattery * unfamiliarBatteryInnings +
        (pitchingInnings === 1 ? COSTS.shortPitchingStint : 0) +
        COSTS.seasonBench * player.seasonBenchRank * benchInnings +
        (pitchingInnings > 0 && catchingInnings > 0 ? COSTS.pitchingAndCatching : 0) +
        COSTS.longCatchingStint * Math.max(0, catchingInnings - DEFAULT_CATCHING_INNINGS) +
        COSTS.catchingStint * counts.catchingStints +
        computePositionCost(player, assignments)
    );
}
