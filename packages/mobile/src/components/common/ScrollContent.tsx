import { spacing } from '@homestand/shared/theme/tokens';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { MAXIMUM_CONTENT_WIDTH, useAppTheme } from '../../styles/theme';

export interface ScrollOptions {
    hasFloatingButton?: boolean;
    isRefreshable?: boolean;
}

/** Screen margins and pull to refresh, as props for a ScrollView, FlatList or SectionList. */
export function useScrollProps({ hasFloatingButton, isRefreshable = true }: ScrollOptions = {}): ScrollViewProps {
    const { colors } = useAppTheme();
    const queryClient = useQueryClient();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function refreshQueries(): Promise<void> {
        setIsRefreshing(true);
        await queryClient.invalidateQueries();
        setIsRefreshing(false);
    }

    const refreshControl = <RefreshControl refreshing={isRefreshing} onRefresh={refreshQueries} tintColor={colors.muted} />;
    return {
        contentContainerStyle: [styles.content, hasFloatingButton && styles.floatingButtonInset],
        keyboardShouldPersistTaps: 'handled',
        refreshControl: isRefreshable ? refreshControl : undefined,
    };
}

export function ScrollContent({ children, ...options }: PropsWithChildren<ScrollOptions>): ReactNode {
    const { contentContainerStyle, ...scrollProps } = useScrollProps(options);
    return (
        <ScrollView {...scrollProps} contentContainerStyle={[contentContainerStyle, styles.spaced]}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, width: '100%', maxWidth: MAXIMUM_CONTENT_WIDTH, alignSelf: 'center', padding: spacing.lg },
    spaced: { gap: spacing.md },
    floatingButtonInset: { paddingBottom: 88 },
});
