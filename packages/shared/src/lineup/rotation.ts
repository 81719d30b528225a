import { OUTS_PER_INNING, type PitchAvailability } from '../pitching/availability';
import type { Defense, FieldPosition, RosterPosition } from '../roster/positions';
import { findPosition } from '../scoring/gameQueries';
import { isInfieldPosition } from './positionGroups';

export const PITCHES_PER_INNING = 20;

/** What a player does in one inning. */
export type Assignment = FieldPosition | 'bench';

/** A player's pitch limits for one game, in innings. Infinity means no limit. */
interface BatteryLimits {
    maximumPitchingInnings: number;
    /** After pitching this many innings, the player cannot catch. */
    noCatchingAfterInnings: number;
    /** After catching this many innings, the player cannot pitch. */
    noPitchingAfterInnings: number;
}

export interface RotationPlayer extends BatteryLimits {
    id: string;
    primaryPos: RosterPosition;
    secondaryPos: RosterPosition | null;
    seasonBenchInnings: number;
}

export interface Rotation {
    /** Only the available players. */
    players: readonly RotationPlayer[];
    inningCount: number;
    fielderCount: number;
    /** In coach pitch, the pitcher is a fielder like any other. */
    isCoachPitch: boolean;
}

/** Counts over one player's assignments. Every rotation rule is a condition on them. */
export interface AssignmentCounts {
    benchInnings: number;
    /** Bench innings that directly follow another. */
    repeatedBenchInnings: number;
    infieldInnings: number;
    pitchingInnings: number;
    /** Runs of consecutive innings. */
    pitchingStints: number;
    catchingInnings: number;
    catchingStints: number;
    /** Innings that the pitch limits forbid. */
    barredPitchingInnings: number;
    barredCatchingInnings: number;
}

export function getBatteryLimits(availability: PitchAvailability | undefined): BatteryLimits {
    if (!availability)
        return { maximumPitchingInnings: Infinity, noCatchingAfterInnings: Infinity, noPitchingAfterInnings: Infinity };
    const { canPitch, remainingPitchCount, remainingOutCount, limits, dayTotal } = availability;
    const remainingInnings = Math.min(
        (remainingPitchCount ?? Infinity) / PITCHES_PER_INNING,
        (remainingOutCount ?? Infinity) / OUTS_PER_INNING
    );
    return {
        maximumPitchingInnings: canPitch ? Math.floor(remainingInnings) : 0,
        noCatchingAfterInnings: Math.ceil(((limits.noCatchingPitchCount ?? Infinity) - dayTotal.pitchCount) / PITCHES_PER_INNING),
        noPitchingAfterInnings: (limits.noPitchingCatcherInnings ?? Infinity) - dayTotal.catcherInnings,
    };
}

export function listAssignments(defense: readonly Defense[], playerId: string): Assignment[] {
    return defense.map((inningDefense) => findPosition(inningDefense, playerId) ?? 'bench');
}

export function playsPosition(player: Pick<RotationPlayer, 'primaryPos' | 'secondaryPos'>, position: Assignment): boolean {
    return player.primaryPos === position || player.secondaryPos === position;
}

export function countAssignments(
    limits: BatteryLimits,
    assignments: readonly Assignment[],
    isCoachPitch: boolean
): AssignmentCounts {
    const counts: AssignmentCounts = {
        benchInnings: 0,
        repeatedBenchInnings: 0,
        infieldInnings: 0,
        pitchingInnings: 0,
        pitchingStints: 0,
        catchingInnings: 0,
        catchingStints: 0,
        barredPitchingInnings: 0,
        barredCatchingInnings: 0,
    };
    let previousAssignment: Assignment | null = null;
    for (const assignment of assignments) {
        const isRepeated = assignment === previousAssignment;
        previousAssignment = assignment;
        if (assignment === 'bench') {
            counts.benchInnings += 1;
            if (isRepeated) counts.repeatedBenchInnings += 1;
            continue;
        }
        if (isInfieldPosition(assignment)) counts.infieldInnings += 1;
        if (assignment === 'P' && !isCoachPitch) {
            counts.pitchingInnings += 1;
            if (!isRepeated) counts.pitchingStints += 1;
            if (counts.pitchingInnings > limits.maximumPitchingInnings || counts.catchingInnings >= limits.noPitchingAfterInnings) {
                counts.barredPitchingInnings += 1;
            }
        } else if (assignment === 'C') {
            counts.catchingInnings += 1;
            if (!isRepeated) counts.catchingStints += 1;
            if (counts.pitchingInnings >= limits.noCatchingAfterInnings) counts.barredCatchingInnings += 1;
        }
    }
    return counts;
}
