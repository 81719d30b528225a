import { spacing } from '@homestand/shared/theme/tokens';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MAXIMUM_CONTENT_WIDTH, useAppTheme } from '../../styles/theme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends PropsWithChildren<ScreenHeaderProps> {
    /** Stays above the keyboard and the home bar. */
    footer?: ReactNode;
}

/** The frame of a screen: header, offline banner, keyboard avoidance and safe areas. A tab's bottom inset is the tab bar's. */
export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactNode {
    const { colors } = useAppTheme();
    const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
            <ScreenHeader {...headerProps} />
            <OfflineBanner />
            <SafeAreaView edges={isInTab ? ['left', 'right'] : ['left', 'right', 'bottom']} style={styles.fill}>
                <View style={styles.fill}>{children}</View>
                {footer ? <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View> : null}
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    footer: {
        width: '100%',
        maxWidth: MAXIMUM_CONTENT_WIDTH,
        alignSelf: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderTopWidth: 1,
    },
});
