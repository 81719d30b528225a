import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { darkTheme, useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';
import { Skeleton } from '../common/LoadingState';

const TABLE_ROW_COUNT = 10;

/** The score and the line score continue the navy header. The view switch and a table follow. */
export function GameSkeleton(): ReactNode {
    const { colors } = useAppTheme();
    return (
        <>
            <ThemeProvider theme={darkTheme}>
                <View style={[styles.header, { backgroundColor: colors.header }]}>
                    <View style={styles.score}>
                        <Skeleton width="60%" height={40} />
                    </View>
                    <Skeleton height={16} />
                    <Skeleton height={16} />
                </View>
            </ThemeProvider>
            <Skeleton height={44} />
            <Card>
                {Array.from({ length: TABLE_ROW_COUNT }, (_, index) => (
                    <View key={index} style={styles.row}>
                        <Skeleton width="24%" height={14} />
                        <Skeleton width="64%" height={14} />
                    </View>
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, margin: -spacing.lg, marginBottom: spacing.xs, padding: spacing.lg, paddingTop: 0 },
    score: { alignItems: 'center' },
    row: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: spacing.xs },
});
