import { darkColors, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { darkTheme } from '../../styles/theme';
import { Skeleton } from '../common/LoadingState';
import { MINIMUM_PITCH_BUTTON_HEIGHT } from './PitchPad';

function SkeletonButtons({ flexValues }: { flexValues: number[] }): ReactNode {
    return (
        <View style={styles.row}>
            {flexValues.map((flex, index) => (
                <Skeleton key={index} flex={flex} height={MINIMUM_PITCH_BUTTON_HEIGHT} />
            ))}
        </View>
    );
}

/** Dark in both colour schemes, like the scoring screen. */
export function ScoringSkeleton(): ReactNode {
    return (
        <ThemeProvider theme={darkTheme}>
            <View style={styles.container}>
                <Skeleton height={68} />
                <SkeletonButtons flexValues={[1, 1]} />
                <View style={styles.field} />
                <SkeletonButtons flexValues={[1]} />
                <SkeletonButtons flexValues={[1, 1, 1]} />
                <SkeletonButtons flexValues={[1, 2]} />
                <SkeletonButtons flexValues={[1, 1, 1]} />
            </View>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, gap: spacing.sm, margin: -spacing.lg, padding: spacing.lg, backgroundColor: darkColors.background },
    row: { flexDirection: 'row', gap: spacing.sm },
    field: { flex: 1 },
});
