import type { Defense } from '../roster/positions';
import type { TeamEvent } from '../schemas/event';
import type { Lineup } from '../schemas/lineup';
import { MAXIMUM_BATTER_COUNT } from '../scoring/playTypes';

export const PLAYER_GROUPS = ['battingOrder', 'bench', 'absent'] as const;
export type PlayerGroup = (typeof PLAYER_GROUPS)[number];

export const EMPTY_LINEUP: Lineup = { battingOrder: [], bench: [], absent: [], defense: [] };

export function listPlayerIds({ battingOrder, bench, absent }: Lineup): string[] {
    return [...battingOrder, ...bench, ...absent];
}

/** Keeps only the players who satisfy `isKept`, in the groups and in the defense. */
export function filterLineup(lineup: Lineup, isKept: (playerId: string) => boolean): Lineup {
    const filterDefense = (defense: Defense): Defense =>
        Object.fromEntries(Object.entries(defense).filter(([, playerId]) => isKept(playerId)));
    return {
        battingOrder: lineup.battingOrder.filter(isKept),
        bench: lineup.bench.filter(isKept),
        absent: lineup.absent.filter(isKept),
        defense: lineup.defense.map(filterDefense),
    };
}

/** Drops players who are not in `activePlayerIds`, and puts those whom `lineup` lacks on the bench. */
export function reconcileLineup(lineup: Lineup, activePlayerIds: readonly string[]): Lineup {
    const reconciled = filterLineup(lineup, (playerId) => activePlayerIds.includes(playerId));
    const listedIds = new Set(listPlayerIds(reconciled));
    return { ...reconciled, bench: [...reconciled.bench, ...activePlayerIds.filter((playerId) => !listedIds.has(playerId))] };
}

/** Starts from the order and bench of `previous`. Players who were absent or are new bat last. */
export function createDefaultLineup(previous: Lineup, activePlayerIds: readonly string[]): Lineup {
    const addedIds = activePlayerIds.filter((playerId) => ![...previous.battingOrder, ...previous.bench].includes(playerId));
    const battingOrder = [...previous.battingOrder, ...addedIds].filter((playerId) => activePlayerIds.includes(playerId));
    return reconcileLineup({ ...EMPTY_LINEUP, battingOrder: battingOrder.slice(0, MAXIMUM_BATTER_COUNT) }, activePlayerIds);
}

/** Moves a player to `index` of `group`, by default its end. An absent player also leaves the defense. */
export function movePlayer(lineup: Lineup, playerId: string, group: PlayerGroup, index: number = Infinity): Lineup {
    const remainder = filterLineup(lineup, (otherId) => otherId !== playerId);
    const playerIds = [...remainder[group].slice(0, index), playerId, ...remainder[group].slice(index)];
    if (group === 'battingOrder' && playerIds.length > MAXIMUM_BATTER_COUNT) return lineup;
    return { ...remainder, [group]: playerIds, defense: group === 'absent' ? remainder.defense : lineup.defense };
}

/** Roster changes apply only to the lineups of games that have neither started nor passed. */
export function isUpcomingGame({ status, end }: Pick<TeamEvent, 'status' | 'end'>, now: Date): boolean {
    return status !== 'live' && status !== 'final' && Date.parse(end) > now.getTime();
}
