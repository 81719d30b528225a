import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { findLeaders, type Leader } from '@homestand/shared/stats/leaders';
import { computeTeamTotals } from '@homestand/shared/stats/playerTotals';
import { groupRecords } from '@homestand/shared/stats/record';
import { bindColumn } from '@homestand/shared/stats/statCategories';
import { BATTING_COLUMNS, createEraColumn, RECORD_COLUMNS } from '@homestand/shared/stats/statColumns';
import type { ReactNode } from 'react';
import { RowCard } from '../common/Card';
import { JerseyBadge } from '../common/JerseyBadge';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { EraNote } from './EraNote';
import { RunMarginChart } from './RunMarginChart';
import { StatTable } from './StatTable';
import { StatTiles } from './StatTiles';

export interface StatsViewProps {
    stats: Schemas['TeamStats'];
    onOpenPlayer: (playerId: string) => void;
}

function describeLead({ column, tiedPlayers }: Leader<Schemas['PlayerTotals']>): string {
    if (tiedPlayers.length === 0) return column.name;
    const names =
        tiedPlayers.length > 2 ? formatCount(tiedPlayers.length, 'teammate') : tiedPlayers.map(formatPlayerName).join(' and ');
    return `${column.name} · tied with ${names}`;
}

interface TeamOverviewProps extends StatsViewProps {
    /** The record then has no season total, because `stats` lacks the season's other games. */
    isOneCompetition: boolean;
}

export function TeamOverview({
    stats: { games, players, inningsPerGame },
    isOneCompetition,
    onOpenPlayer,
}: TeamOverviewProps): ReactNode {
    const { avg, obp, slg } = BATTING_COLUMNS;
    const battingColumns = [avg, obp, slg].map((column) => bindColumn('batting', column));
    const columns = [...battingColumns, bindColumn('pitching', createEraColumn(inningsPerGame))];
    const recordRows = groupRecords(games).filter(({ isTotal }) => !(isOneCompetition && isTotal));
    const leaders = findLeaders(players, inningsPerGame);
    return (
        <>
            <StatTiles columns={columns} line={computeTeamTotals(players, games.length)} />
            <EraNote inningsPerGame={inningsPerGame} />
            <RunMarginChart games={games} />
            <StatTable title="Record" columns={RECORD_COLUMNS} rows={recordRows} />
            {leaders.length > 0 && (
                <>
                    <SectionHeader title="Leaders" />
                    <RowCard>
                        {leaders.map((leader) => (
                            <ListRow
                                key={leader.column.name}
                                leading={<JerseyBadge jersey={leader.player.jersey} />}
                                title={formatPlayerName(leader.player)}
                                subtitle={describeLead(leader)}
                                trailing={<Text variant="heading">{leader.column.formatValue(leader.player)}</Text>}
                                onPress={() => onOpenPlayer(leader.player.playerId)}
                            />
                        ))}
                    </RowCard>
                </>
            )}
        </>
    );
}
