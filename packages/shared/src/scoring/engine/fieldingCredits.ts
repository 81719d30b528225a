import { FIELD_POSITIONS, type FieldPosition } from '../../roster/positions';
import type { ResultEntry, RunnerEntry } from '../../schemas/playEvent';
import { addCounts, type PositionCounts } from '../../stats/statLines';
import { findPosition, getFieldingTeam, getPitcherId } from '../gameQueries';
import type { TeamState } from '../gameState';
import { BATTER_BASE, CATCHER_POSITION_NUMBER, isFlyBall } from '../playTypes';
import { creditFielding, creditPitching, updatePlayer, type Draft } from './draft';

/** With fewer positions assigned, the defense is incomplete and nobody is known to be on the bench. */
const MINIMUM_TRACKED_FIELDER_COUNT = 7;

function addPositionCount(counts: PositionCounts, position: FieldPosition, increment: number): PositionCounts {
    return { ...counts, [position]: (counts[position] ?? 0) + increment };
}

function findFielderId(team: TeamState, positionNumber: number | null | undefined): string | undefined {
    const position = FIELD_POSITIONS[(positionNumber ?? 0) - 1];
    return position && team.defense[position];
}

/** A bench inning is one in which a player who was present at its first pitch never took the field. */
function creditBenchInnings(draft: Draft): void {
    const team = getFieldingTeam(draft);
    const { halfInning } = draft;
    if (halfInning.creditedDefenses.length === 0 && Object.keys(team.defense).length >= MINIMUM_TRACKED_FIELDER_COUNT) {
        halfInning.benchedPlayerIds = team.players
            .filter(({ id, hasLeft }) => !hasLeft && !findPosition(team.defense, id))
            .map(({ id }) => id);
        for (const playerId of halfInning.benchedPlayerIds) creditFielding(team, playerId, { benchInnings: 1 });
    }
    const enteredIds = halfInning.benchedPlayerIds.filter((playerId) => findPosition(team.defense, playerId));
    for (const playerId of enteredIds) creditFielding(team, playerId, { benchInnings: -1 });
    halfInning.benchedPlayerIds = halfInning.benchedPlayerIds.filter((playerId) => !enteredIds.includes(playerId));
}

/** Credits each fielder with this inning at the current position, once. */
export function creditDefensiveInning(draft: Draft): void {
    const team = getFieldingTeam(draft);
    const { creditedDefenses } = draft.halfInning;
    const lastDefense = creditedDefenses[creditedDefenses.length - 1];
    if (lastDefense && FIELD_POSITIONS.every((position) => lastDefense[position] === team.defense[position])) return;

    creditBenchInnings(draft);
    for (const position of FIELD_POSITIONS) {
        const playerId = team.defense[position];
        if (!playerId || creditedDefenses.some((defense) => defense[position] === playerId)) continue;
        updatePlayer(team, playerId, (player) => ({ inningsByPosition: addPositionCount(player.inningsByPosition, position, 1) }));
    }
    draft.halfInning.creditedDefenses = [...creditedDefenses, team.defense];
}

export function recordOuts(draft: Draft, outCount: number): void {
    if (outCount === 0) return;
    const team = getFieldingTeam(draft);
    draft.outs += outCount;
    draft.lastPlay.outsAfter = draft.outs;
    creditPitching(team, getPitcherId(draft), { outs: outCount });
    team.players = team.players.map((player) => {
        const position = findPosition(team.defense, player.id);
        if (!position) return player;
        return {
            ...player,
            fielding: addCounts(player.fielding, { defensiveOuts: outCount }),
            outsByPosition: addPositionCount(player.outsByPosition, position, outCount),
        };
    });
}

export function creditErrors(draft: Draft, errors: readonly (number | null)[] = []): void {
    const team = getFieldingTeam(draft);
    team.errors += errors.length;
    for (const positionNumber of errors) creditFielding(team, findFielderId(team, positionNumber), { e: 1 });
}

/** Returns the position number that made each out. */
function getPutoutFielders(entry: ResultEntry | RunnerEntry, outCount: number): (number | undefined)[] {
    const fielders = entry.fielders ?? [];
    const isBatterOut = entry.advances.some(({ from, out }) => from === BATTER_BASE && out);
    const result = entry.kind === 'result' && isBatterOut ? entry.result : null;
    const getLastFielders = (count: number): (number | undefined)[] =>
        Array.from({ length: count }, (_, index) => fielders[Math.max(0, fielders.length - 1 - index)]);
    // The catcher has the putout of a strikeout, unless the batter alone was thrown out.
    if (result === 'strikeout' && (fielders.length === 0 || outCount > 1))
        return [CATCHER_POSITION_NUMBER, ...getLastFielders(outCount - 1)];
    if (result && isFlyBall(result)) return [fielders[0], ...getLastFielders(outCount - 1)];
    return getLastFielders(outCount);
}

/** The last fielders of the sequence make the putouts, and everyone who threw the ball gets one assist. */
export function creditPutouts(draft: Draft, entry: ResultEntry | RunnerEntry, outCount: number): void {
    const team = getFieldingTeam(draft);
    for (const positionNumber of getPutoutFielders(entry, outCount))
        creditFielding(team, findFielderId(team, positionNumber), { po: 1 });
    // Rule 9.10(a)(1): a throw is also an assist if the receiver's error prevented the out.
    const fielders = entry.fielders ?? [];
    const isThrowDropped =
        entry.advances.some((advance) => advance.isPutoutPrevented) && entry.errors?.includes(fielders[fielders.length - 1] ?? 0);
    if (outCount === 0 && !isThrowDropped) return;
    for (const positionNumber of new Set(fielders.slice(0, -1)))
        creditFielding(team, findFielderId(team, positionNumber), { a: 1 });
}
