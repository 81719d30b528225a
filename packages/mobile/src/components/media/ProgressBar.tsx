import { palette, radius } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';

/** Decorative: the text beside it states the progress. */
export function ProgressBar({ percent }: { percent: number }): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.track, { backgroundColor: colors.neutralBackground }]}>
            <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, overflow: 'hidden', borderRadius: radius.round },
    fill: { height: '100%', backgroundColor: palette.amber },
});
