import { formatCount } from '@homestand/shared/format/count';
import { formatHalfInning } from '@homestand/shared/scoring/labels';
import type { ScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { palette, spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Scoreboard } from '../live/Scoreboard';

interface VersionCardProps extends PropsWithChildren {
    title: string;
    summary: ScoreboardSummary;
    playCount: number;
    detail?: string | null;
}

function describeProgress(summary: ScoreboardSummary, playCount: number): string {
    if (summary.status === 'notStarted') return 'Not started';
    return `${summary.status === 'final' ? 'Final' : formatHalfInning(summary)} · ${formatCount(playCount, 'play')}`;
}

/** One version of a game's log. The children are its buttons. */
export function VersionCard({ title, summary, playCount, detail, children }: VersionCardProps): ReactNode {
    return (
        <Card role="group" aria-label={title} style={styles.card}>
            <View style={styles.header}>
                <Text variant="bodyStrong" role="heading">
                    {title}
                </Text>
                <Text variant="caption" isMuted>
                    {describeProgress(summary, playCount)}
                </Text>
            </View>
            {summary.status !== 'notStarted' && (
                <View style={styles.scoreboard}>
                    <Scoreboard summary={summary} />
                </View>
            )}
            {detail ? (
                <Text variant="caption" isMuted>
                    {detail}
                </Text>
            ) : null}
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.md, gap: spacing.sm },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    scoreboard: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        marginHorizontal: -spacing.md,
        backgroundColor: palette.scoreboardPanel,
    },
});
