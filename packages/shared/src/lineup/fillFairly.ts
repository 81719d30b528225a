import type { Defense, FieldPosition } from '../roster/positions';
import { resizeDefense } from './editDefense';
import { optimizeRotation, type RotationRow } from './optimizeRotation';
import { getFieldPositions } from './positionGroups';
import { countAssignments, listAssignments, type Rotation } from './rotation';
import { countPitchLimitViolations } from './rotationCost';

const MAXIMUM_ATTEMPT_COUNT = 3;

interface Slot {
    inningIndex: number;
    position: FieldPosition;
}

/** Assigns each inning's open positions in scorekeeping order, so a short-handed team leaves the last outfield slots empty. */
function createRows(rotation: Rotation, defense: readonly Defense[], closedSlots: readonly Slot[]): RotationRow[] {
    const seasonTotals = [...new Set(rotation.players.map((player) => player.seasonBenchInnings))].sort(
        (first, second) => first - second
    );
    const highestRank = Math.max(1, seasonTotals.length - 1);
    const openPositions = defense.map((inningDefense, inningIndex) =>
        getFieldPositions(rotation.fielderCount).filter(
            (position) =>
                !inningDefense[position] &&
                !closedSlots.some((slot) => slot.inningIndex === inningIndex && slot.position === position)
        )
    );
    return rotation.players.map((player) => {
        const setAssignments = listAssignments(defense, player.id);
        return {
            player: { ...player, seasonBenchRank: seasonTotals.indexOf(player.seasonBenchInnings) / highestRank },
            isLocked: setAssignments.map((assignment) => assignment !== 'bench'),
            assignments: setAssignments.map((assignment, inningIndex) =>
                assignment === 'bench' ? (openPositions[inningIndex]?.shift() ?? 'bench') : assignment
            ),
        };
    });
}

/** Benches the player wherever that removes a violation of the pitch limits, and returns those slots. */
function removeBarredAssignments({ player, assignments, isLocked }: RotationRow, isCoachPitch: boolean): Slot[] {
    const countViolations = (): number => countPitchLimitViolations(countAssignments(player, assignments, isCoachPitch));
    const slots: Slot[] = [];
    for (const [inningIndex, position] of [...assignments.entries()].reverse()) {
        if (position === 'bench' || isLocked[inningIndex]) continue;
        const violationCount = countViolations();
        assignments[inningIndex] = 'bench';
        if (countViolations() < violationCount) slots.push({ inningIndex, position });
        else assignments[inningIndex] = position;
    }
    return slots;
}

function isFairRotation(rows: readonly RotationRow[], isCoachPitch: boolean): boolean {
    const counts = rows.map(({ player, assignments }) => countAssignments(player, assignments, isCoachPitch));
    const benchCounts = counts.map(({ benchInnings }) => benchInnings);
    const isBenchEven = Math.max(...benchCounts) - Math.min(...benchCounts) <= 1;
    return (
        isBenchEven && counts.every(({ repeatedBenchInnings, infieldInnings }) => repeatedBenchInnings === 0 && infieldInnings > 0)
    );
}

/** With most slots set, a search can end in a local minimum. An unfair result is retried with other seeds, and the best is kept. */
function searchRotation(rotation: Rotation, defense: readonly Defense[], closedSlots: readonly Slot[]): RotationRow[] {
    let best = { rows: [] as RotationRow[], cost: Infinity };
    for (let seed = 1; seed <= MAXIMUM_ATTEMPT_COUNT; seed += 1) {
        const rows = createRows(rotation, defense, closedSlots);
        const cost = optimizeRotation(rows, rotation, seed);
        if (cost < best.cost) best = { rows, cost };
        if (isFairRotation(best.rows, rotation.isCoachPitch)) break;
    }
    return best.rows;
}

function solveRotation(rotation: Rotation, defense: readonly Defense[], closedSlots: readonly Slot[]): RotationRow[] {
    const rows = searchRotation(rotation, defense, closedSlots);
    // A slot that nobody may take stays empty. That adds a bench inning, so the rest is solved again.
    const barredSlots = rows.flatMap((row) => removeBarredAssignments(row, rotation.isCoachPitch));
    return barredSlots.length === 0 ? rows : solveRotation(rotation, defense, [...closedSlots, ...barredSlots]);
}

/** Completes `setDefense` and keeps every slot that it has. `findRotationWarnings` reports the rules that remain unmet. */
export function fillFairly(rotation: Rotation, setDefense: readonly Defense[]): Defense[] {
    const defense = resizeDefense(setDefense, rotation);
    const rows = solveRotation(rotation, defense, []);
    return defense.map((inningDefense, inningIndex) => {
        const filledDefense = { ...inningDefense };
        for (const { player, assignments } of rows) {
            const assignment = assignments[inningIndex];
            if (assignment && assignment !== 'bench') filledDefense[assignment] = player.id;
        }
        return filledDefense;
    });
}
