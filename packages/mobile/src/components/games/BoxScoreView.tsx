import { formatPlayerName } from '@homestand/shared/format/playerName';
import type { Participant } from '@homestand/shared/schemas/playEvent';
import type { BoxScore, TeamBoxScore } from '@homestand/shared/stats/boxScore';
import { BOX_BATTING_COLUMNS, BOX_PITCHING_COLUMNS } from '@homestand/shared/stats/boxScoreColumns';
import { spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePlayers } from '../../state/roster/usePlayers';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
import { BoxTable, type BoxRow } from './BoxTable';

function TeamTables({ team, children }: PropsWithChildren<{ team: TeamBoxScore }>): ReactNode {
    const players = usePlayers().data;

    function createRow<Line extends { player: Participant }>(line: Line): BoxRow<Line> {
        return { name: formatPlayerName(players?.find(({ id }) => id === line.player.id) ?? line.player), line };
    }

    const battingRows = [...team.batting.map(createRow), { name: 'Team', line: team.battingTotals, isTotal: true }];
    return (
        <>
            <SectionHeader title={team.name} />
            <Card style={styles.card}>
                <BoxTable label={`${team.name} batting`} heading="Batting" columns={BOX_BATTING_COLUMNS} rows={battingRows} />
            </Card>
            {team.pitching.length > 0 && (
                <Card style={styles.card}>
                    <BoxTable
                        label={`${team.name} pitching`}
                        heading="Pitching"
                        columns={BOX_PITCHING_COLUMNS}
                        rows={team.pitching.map(createRow)}
                    />
                </Card>
            )}
            {children}
        </>
    );
}

/** Our team first. `restNotice` follows our pitchers. */
export function BoxScoreView({ boxScore, restNotice }: { boxScore: BoxScore; restNotice: ReactNode }): ReactNode {
    if (boxScore.status === 'final' && !boxScore.hasPlays) {
        return (
            <EmptyState
                icon="scoreboard-outline"
                title="Final score only"
                message="It counts in the record. Plays weren’t scored."
            />
        );
    }
    return (
        <>
            <TeamTables team={boxScore[boxScore.ourSide]}>{restNotice}</TeamTables>
            <TeamTables team={boxScore[boxScore.ourSide === 'home' ? 'away' : 'home']} />
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.xs, paddingHorizontal: 14 },
});
