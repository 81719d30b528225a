import { movePlayer } from '@homestand/shared/lineup/battingOrder';
import type { Lineup } from '@homestand/shared/schemas/lineup';
import type { IconName } from '../common/Icon';

export interface BatterMove {
    label: string;
    icon: IconName;
    createLineup: () => Lineup;
}

/** The alternatives to dragging that apply to a player, for the row's sheet and its screen-reader actions. */
export function listBatterMoves(lineup: Lineup, playerId: string): BatterMove[] {
    const index = lineup.battingOrder.indexOf(playerId);
    const isBatting = index !== -1;
    const moves: (BatterMove | false)[] = [
        index > 0 && {
            label: 'Move up',
            icon: 'arrow-up',
            createLineup: () => movePlayer(lineup, playerId, 'battingOrder', index - 1),
        },
        isBatting &&
            index < lineup.battingOrder.length - 1 && {
                label: 'Move down',
                icon: 'arrow-down',
                createLineup: () => movePlayer(lineup, playerId, 'battingOrder', index + 1),
            },
        !isBatting && {
            label: 'Add to batting order',
            icon: 'baseball-bat',
            createLineup: () => movePlayer(lineup, playerId, 'battingOrder'),
        },
        !lineup.bench.includes(playerId) && {
            label: 'Move to bench',
            icon: 'seat-outline',
            createLineup: () => movePlayer(lineup, playerId, 'bench'),
        },
        !lineup.absent.includes(playerId) && {
            label: 'Not playing this game',
            icon: 'account-off-outline',
            createLineup: () => movePlayer(lineup, playerId, 'absent'),
        },
    ];
    return moves.filter((move) => move !== false);
}
