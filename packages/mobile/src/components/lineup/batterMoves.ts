import type { PlayerGroup } from '@homestand/shared/lineup/battingOrder';
import type { Lineup } from '@homestand/shared/schemas/lineup';
import type { IconName } from '../common/Icon';

interface BatterMove {
    label: string;
    icon: IconName;
    group: PlayerGroup;
    /** Defaults to the end of `group`. */
    index?: number;
}

/** The alternatives to dragging that apply to a player, for the row's sheet and its screen-reader actions. */
export function listBatterMoves({ battingOrder, bench, absent }: Lineup, playerId: string): BatterMove[] {
    const index = battingOrder.indexOf(playerId);
    const isBatting = index !== -1;
    const moves: (BatterMove | false)[] = [
        index > 0 && { label: 'Move up', icon: 'arrow-up', group: 'battingOrder', index: index - 1 },
        isBatting &&
            index < battingOrder.length - 1 && { label: 'Move down', icon: 'arrow-down', group: 'battingOrder', index: index + 1 },
        !isBatting && { label: 'Add to batting order', icon: 'baseball-bat', group: 'battingOrder' },
        !bench.includes(playerId) && { label: 'Move to bench', icon: 'seat-outline', group: 'bench' },
        !absent.includes(playerId) && { label: 'Not playing this game', icon: 'account-off-outline', group: 'absent' },
    ];
    return moves.filter((move) => move !== false);
}
