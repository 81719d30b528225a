import type { Assignment, Rotation } from './rotation';
import { computePlayerCost, COSTS, type RankedPlayer } from './rotationCost';

const STEP_COUNT = 16_000;
const START_TEMPERATURE = COSTS.benchBalance;
const END_TEMPERATURE = COSTS.secondaryPosition / 2;
const COOLING_FACTOR = (END_TEMPERATURE / START_TEMPERATURE) ** (1 / STEP_COUNT);

/** One player's game. The innings that the coach has set are locked. */
export interface RotationRow {
    player: RankedPlayer;
    assignments: Assignment[];
    isLocked: boolean[];
}

/** A linear congruential generator. Seeding it means that the same lineup always gets the same fill. */
function createRandomSource(seed: number): () => number {
    let state = seed;
    return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

/** Lists the sets of innings that two players may trade: any one, any two, and any longer consecutive run. */
function listInningSets(inningCount: number): number[][] {
    const indexes = Array.from({ length: inningCount }, (_, index) => index);
    return indexes.flatMap((start) => [
        ...indexes.slice(start).map((end) => indexes.slice(start, end + 1)),
        ...indexes.slice(start + 2).map((end) => [start, end]),
    ]);
}

/** Calling it twice with the same arguments restores both rows. */
function swapAssignments(first: RotationRow, second: RotationRow, inningIndexes: readonly number[]): void {
    for (const index of inningIndexes) {
        const firstAssignment = first.assignments[index];
        const secondAssignment = second.assignments[index];
        if (!firstAssignment || !secondAssignment) continue;
        first.assignments[index] = secondAssignment;
        second.assignments[index] = firstAssignment;
    }
}

/**
 * Lowers the total cost of `rows` in place by simulated annealing, and returns it. Each step lets two players trade some innings.
 * A trade that raises the cost is kept with a probability that falls with the temperature, so rules settle in order of priority.
 */
export function optimizeRotation(rows: readonly RotationRow[], { inningCount, isCoachPitch }: Rotation, seed: number): number {
    const getRandomNumber = createRandomSource(seed);
    const pickItem = <Item>(items: readonly Item[]): Item | undefined => items[Math.floor(getRandomNumber() * items.length)];
    const computeRowCost = (row: RotationRow): number => computePlayerCost(row.player, row.assignments, isCoachPitch);
    const scoredRows = rows.map((row) => ({ row, cost: computeRowCost(row) }));
    const trades = listInningSets(inningCount)
        .map((inningIndexes) => ({
            inningIndexes,
            candidates: scoredRows.filter(({ row }) => inningIndexes.every((index) => !row.isLocked[index])),
        }))
        .filter(({ candidates }) => candidates.length > 1);

    for (let temperature = START_TEMPERATURE; temperature > END_TEMPERATURE; temperature *= COOLING_FACTOR) {
        const trade = pickItem(trades);
        if (!trade) break;
        const { inningIndexes, candidates } = trade;
        const first = pickItem(candidates);
        const second = pickItem(candidates);
        if (!first || !second || first === second) continue;

        swapAssignments(first.row, second.row, inningIndexes);
        const firstCost = computeRowCost(first.row);
        const secondCost = computeRowCost(second.row);
        const costIncrease = firstCost + secondCost - first.cost - second.cost;
        if (getRandomNumber() < Math.exp(-costIncrease / temperature)) {
            first.cost = firstCost;
            second.cost = secondCost;
        } else {
            swapAssignments(first.row, second.row, inningIndexes);
        }
    }
    return scoredRows.reduce((total, { cost }) => total + cost, 0);
}
