import { formatPlayerName } from '@homestand/shared/format/playerName';
import { computeTeamTotals } from '@homestand/shared/stats/playerTotals';
import { createCategoryColumns, hasCategoryStats, type StatCategory } from '@homestand/shared/stats/statCategories';
import type { ReactNode } from 'react';
import { EmptyState } from '../common/EmptyState';
import { EraNote } from './EraNote';
import { StatTable } from './StatTable';
import type { StatsViewProps } from './TeamOverview';

export function PlayersTable({ stats, category, onOpenPlayer }: StatsViewProps & { category: StatCategory }): ReactNode {
    const { games, players, inningsPerGame } = stats;
    const rows = players
        .filter((player) => hasCategoryStats(player, category))
        .map((player) => ({
            id: player.playerId,
            label: formatPlayerName(player),
            line: player,
            onPress: () => onOpenPlayer(player.playerId),
        }));
    if (rows.length === 0) {
        const message = 'Player stats come from games that were scored play by play, with a lineup and positions.';
        return <EmptyState icon="table-account" title={`No ${category} stats yet`} message={message} />;
    }
    const teamRow = { id: 'team', label: 'Team', line: computeTeamTotals(players, games.length), isTotal: true };
    return (
        <>
            <StatTable
                key={category}
                isSortable
                title="Player"
                columns={createCategoryColumns(category, inningsPerGame)}
                rows={[...rows, teamRow]}
            />
            {category === 'pitching' && <EraNote inningsPerGame={inningsPerGame} />}
        </>
    );
}
