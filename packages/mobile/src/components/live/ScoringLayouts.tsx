import { palette, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';

interface LayoutProps {
    bar: ReactNode;
    scoreboard: ReactNode;
    game: ReactNode;
    /** `lineScore` and `recentPlays` are shown only where there is room. */
    lineScore: ReactNode;
    recentPlays: ReactNode;
    controls: ReactNode;
}

export function PhoneLayout({ bar, scoreboard, game, controls }: LayoutProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.fill, { backgroundColor: colors.background }]}>
            {bar}
            <View style={[styles.phoneScoreboard, { backgroundColor: colors.card }]}>{scoreboard}</View>
            <SafeAreaView edges={['bottom']} style={styles.phoneBody}>
                {game}
                {controls}
            </SafeAreaView>
        </View>
    );
}

export function TabletLayout({ bar, scoreboard, game, lineScore, recentPlays, controls }: LayoutProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.fill, { backgroundColor: colors.background }]}>
            {bar}
            <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.columns}>
                <View style={styles.column}>
                    {scoreboard}
                    {game}
                    {lineScore && <Card style={styles.lineScore}>{lineScore}</Card>}
                </View>
                <View style={[styles.column, styles.controlColumn]}>
                    {recentPlays}
                    {controls}
                </View>
            </SafeAreaView>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    phoneScoreboard: { paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: 6 },
    phoneBody: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
    columns: { flex: 1, flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    column: { flex: 1, gap: spacing.sm },
    lineScore: {
        paddingTop: 0,
        paddingBottom: spacing.xs,
        backgroundColor: palette.scoreboardPanel,
        borderColor: palette.scoreboardBorder,
    },
    controlColumn: { maxWidth: 440, justifyContent: 'flex-end' },
});
