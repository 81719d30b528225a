import type { GameLog } from '@homestand/shared/scoring/gameLog';
import type { PlayRecord } from '@homestand/shared/scoring/gameState';

/** Counts the at-bats of `log` that `correctedPlays` credits to another batter. Batters follow the order, not the entry. */
export function countShiftedAtBats(log: GameLog, correctedPlays: PlayRecord[]): number {
    const batterIdsByPlayId = new Map(log.plays.map(({ id, batterId }) => [id, batterId]));
    return correctedPlays.filter(
        ({ id, entry, batterId }) => entry.kind === 'result' && batterIdsByPlayId.has(id) && batterIdsByPlayId.get(id) !== batterId
    ).length;
}
