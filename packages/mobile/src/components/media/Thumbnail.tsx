import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { formatDuration } from './mediaText';

interface ThumbnailProps extends PropsWithChildren {
    /** Shows until the picture among the children covers it. */
    icon: IconName;
    label?: string;
    durationSec?: number | null;
    style?: StyleProp<ViewStyle>;
}

/** A square frame for a picture. */
export function Thumbnail({ icon, label, durationSec, style, children }: ThumbnailProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.frame, { backgroundColor: colors.neutralBackground }, style]}>
            <Icon name={icon} size={28} color={colors.neutralText} />
            {label && (
                <Text variant="badge" color={colors.neutralText} maxFontSizeMultiplier={1.3}>
                    {label}
                </Text>
            )}
            {children}
            {durationSec ? (
                <View style={styles.duration}>
                    <Icon name="play" size={14} color={palette.white} />
                    <Text variant="badge" color={palette.white} maxFontSizeMultiplier={1.3}>
                        {formatDuration(durationSec)}
                    </Text>
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        overflow: 'hidden',
        borderRadius: radius.control,
    },
    duration: {
        position: 'absolute',
        left: 6,
        bottom: 6,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 3,
        paddingRight: 6,
        paddingVertical: 2,
        borderRadius: radius.pill,
        backgroundColor: palette.navy,
    },
});
