import { FIELD_POSITIONS, type Defense } from '../roster/positions';
import type { Lineup } from '../schemas/lineup';
import { PLAYER_GROUPS } from './battingOrder';

/** The batting order with its bench, or an inning's index. */
export type LineupPart = 'batting' | number;

interface MergeResult {
    /** Holds the local version of each conflicting part. */
    lineup: Lineup;
    conflicts: LineupPart[];
}

function isSameBatting(first: Lineup, second: Lineup): boolean {
    return PLAYER_GROUPS.every((group) => first[group].join() === second[group].join());
}

function countDuplicates(defense: Defense): number {
    const playerIds = Object.values(defense);
    return playerIds.length - new Set(playerIds).size;
}

/** Returns null if both sides changed one slot differently, or put one player in two slots. */
function mergeInning(base: Defense, local: Defense, remote: Defense): Defense | null {
    const merged: Defense = {};
    for (const position of FIELD_POSITIONS) {
        const isLocalChange = local[position] !== base[position];
        if (isLocalChange && remote[position] !== base[position] && remote[position] !== local[position]) return null;
        const playerId = isLocalChange ? local[position] : remote[position];
        if (playerId) merged[position] = playerId;
    }
    return countDuplicates(merged) > Math.max(countDuplicates(local), countDuplicates(remote)) ? null : merged;
}

/** A three-way merge of two lineups that were both edited from `base`. */
export function mergeLineups(base: Lineup, local: Lineup, remote: Lineup): MergeResult {
    const isLocalBattingChange = !isSameBatting(base, local);
    const hasBattingConflict = isLocalBattingChange && !isSameBatting(base, remote) && !isSameBatting(local, remote);
    const conflicts: LineupPart[] = hasBattingConflict ? ['batting'] : [];
    const defense = Array.from({ length: Math.max(local.defense.length, remote.defense.length) }, (_, inningIndex) => {
        const localDefense = local.defense[inningIndex] ?? {};
        const merged = mergeInning(base.defense[inningIndex] ?? {}, localDefense, remote.defense[inningIndex] ?? {});
        if (!merged) conflicts.push(inningIndex);
        return merged ?? localDefense;
    });
    const { battingOrder, bench, absent } = isLocalBattingChange ? local : remote;
    return { lineup: { battingOrder, bench, absent, defense }, conflicts };
}

/** Returns `lineup` with `part` taken from `source`. */
export function replacePart(lineup: Lineup, source: Lineup, part: LineupPart): Lineup {
    if (part === 'batting') return { ...lineup, battingOrder: source.battingOrder, bench: source.bench, absent: source.absent };
    return {
        ...lineup,
        defense: lineup.defense.map((defense, index) => (index === part ? (source.defense[index] ?? {}) : defense)),
    };
}
