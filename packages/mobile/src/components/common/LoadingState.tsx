import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { RowCard } from './Card';

export function Skeleton(size: Pick<ViewStyle, 'width' | 'height' | 'flex' | 'aspectRatio'>): ReactNode {
    const { colors } = useAppTheme();
    return <View style={[styles.skeleton, size, { backgroundColor: colors.neutralBackground }]} />;
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactNode {
    return (
        <RowCard>
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} style={styles.row}>
                    <Skeleton width={40} height={40} />
                    <View style={styles.lines}>
                        <Skeleton width="45%" height={14} />
                        <Skeleton width="70%" height={10} />
                    </View>
                </View>
            ))}
        </RowCard>
    );
}

export function SkeletonForm({ fieldCount = 4 }: { fieldCount?: number }): ReactNode {
    return Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} style={styles.field}>
            <Skeleton width="30%" height={14} />
            <Skeleton height={48} />
        </View>
    ));
}

/** The children are skeletons in the final layout. The default is a list. */
export function LoadingState({ children = <SkeletonRows /> }: PropsWithChildren): ReactNode {
    return (
        <View role="progressbar" aria-label="Loading" style={styles.container}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, overflow: 'hidden', padding: spacing.lg, gap: spacing.md },
    field: { gap: spacing.sm, marginBottom: spacing.sm },
    skeleton: { borderRadius: radius.control },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
    lines: { flex: 1, gap: spacing.sm },
});
