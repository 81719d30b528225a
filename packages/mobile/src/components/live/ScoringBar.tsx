import { palette, spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { darkTheme } from '../../styles/theme';
import { HeaderButton, navigateBack } from '../common/ScreenHeader';
import { SyncBadge } from '../sync/SyncBadge';

/** Stays navy in sunlight mode, like the status bar above it. */
export const ScoringBar = memo(function ScoringBar({ gameId, onOpenMenu }: { gameId: string; onOpenMenu: () => void }): ReactNode {
    return (
        <ThemeProvider theme={darkTheme}>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
                <HeaderButton icon="chevron-down" label="Leave scoring" onPress={navigateBack} />
                <View style={styles.badge}>
                    <SyncBadge gameId={gameId} />
                </View>
                <HeaderButton icon="format-list-bulleted" label="Plays" onPress={() => router.push(`/game/${gameId}/correct`)} />
                <HeaderButton icon="table" label="Box score" onPress={() => router.push(`/game/${gameId}`)} />
                <HeaderButton icon="dots-vertical" label="Game menu" onPress={onOpenMenu} />
            </SafeAreaView>
        </ThemeProvider>
    );
});

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs, backgroundColor: palette.scoreboardPanel },
    badge: { flex: 1, alignItems: 'center' },
});
