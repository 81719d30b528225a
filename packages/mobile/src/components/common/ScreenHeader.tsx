import { palette, spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A longer title is set smaller, on up to two lines. */
const MAXIMUM_LARGE_TITLE_LENGTH = 16;

/** A screen opened by a link or a notification has no history, so it returns to Home. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

export function HeaderButton(props: { icon: IconName; label: string; onPress: () => void }): ReactNode {
    return <IconButton {...props} color={palette.white} />;
}

export interface ScreenHeaderProps {
    title: string;
    subtitle?: string;
    hasBackButton?: boolean;
    /** Makes the title a menu button. */
    titleAction?: { label: string; onPress: () => void };
    headerRight?: ReactNode;
}

export function ScreenHeader({ title, subtitle, hasBackButton, titleAction, headerRight }: ScreenHeaderProps): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const padding = {
        paddingTop: insets.top + spacing.md,
        paddingLeft: insets.left + spacing.lg,
        paddingRight: insets.right + (headerRight ? spacing.sm : spacing.lg),
    };
    const isLongTitle = title.length > MAXIMUM_LARGE_TITLE_LENGTH;
    const titles = (
        <>
            <View style={styles.titleRow}>
                <Text
                    variant={isLongTitle ? 'heading' : 'title'}
                    role="heading"
                    color={palette.white}
                    numberOfLines={isLongTitle ? 2 : 1}
                    maxFontSizeMultiplier={1.3}
                    style={styles.title}
                >
                    {title}
                </Text>
                {titleAction && <Icon name="chevron-down" color={palette.white} />}
            </View>
            {subtitle ? (
                <Text variant="caption" color={palette.mutedOnNavy} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                    {subtitle}
                </Text>
            ) : null}
        </>
    );
    return (
        <View style={[styles.header, padding, { backgroundColor: colors.header }]}>
            {hasBackButton && (
                <IconButton icon="arrow-left" label="Back" color={palette.white} style={styles.back} onPress={navigateBack} />
            )}
            {titleAction ? (
                <Touchable aria-label={titleAction.label} style={styles.titles} onPress={titleAction.onPress}>
                    {titles}
                </Touchable>
            ) : (
                <View style={styles.titles}>{titles}</View>
            )}
            {headerRight}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingBottom: spacing.md,
    },
    back: { marginLeft: -spacing.md },
    titles: { flex: 1, minHeight: 56, justifyContent: 'center' },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flexShrink: 1, textTransform: 'uppercase' },
});
