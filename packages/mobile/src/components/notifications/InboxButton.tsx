import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../state/notifications/useInbox';
import { HeaderButton } from '../common/ScreenHeader';
import { Text } from '../common/Text';

const MAXIMUM_BADGE_COUNT = 9;

/** The header's bell, with the number of unread notifications. */
export function InboxButton(): ReactNode {
    const unreadCount = useUnreadCount();
    return (
        <View>
            <HeaderButton
                icon="bell-outline"
                label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
                onPress={() => router.push('/inbox')}
            />
            {unreadCount > 0 && (
                <View aria-hidden style={styles.badge}>
                    <Text variant="badge" color={palette.white} allowFontScaling={false}>
                        {unreadCount > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : unreadCount}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        top: 3,
        left: 22,
        minWidth: 18,
        height: 18,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderRadius: radius.round,
        backgroundColor: palette.live,
        pointerEvents: 'none',
    },
});
