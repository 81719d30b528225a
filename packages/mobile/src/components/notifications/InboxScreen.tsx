import type { Schemas } from '@homestand/shared/api/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useToast';
import { useInbox, useMarkRead, useUnreadCount } from '../../state/notifications/useInbox';
import { useOpenNotification } from '../../state/notifications/useOpenNotification';
import { useIsStaff } from '../../state/teams/TeamContext';
import { CardList, type CardSection } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { NotificationRow } from './NotificationRow';

function groupNotifications(pages: Schemas['InboxPage'][]): CardSection<Schemas['Notification']>[] {
    const notifications = pages.flatMap((page) => page.notifications);
    return [
        { title: 'New', data: notifications.filter(({ isRead }) => !isRead) },
        { title: 'Earlier', data: notifications.filter(({ isRead }) => isRead) },
    ];
}

export function InboxScreen(): ReactNode {
    const inboxQuery = useInbox();
    const unreadCount = useUnreadCount();
    const { mutate: markRead } = useMarkRead();
    const openNotification = useOpenNotification();
    const isStaff = useIsStaff();
    const onError = useErrorToast();
    const headerButtons = (
        <>
            {unreadCount > 0 && (
                <HeaderButton icon="check-all" label="Mark all as read" onPress={() => markRead({}, { onError })} />
            )}
            <HeaderButton icon="cog-outline" label="Notification settings" onPress={() => router.push('/settings/notifications')} />
        </>
    );
    return (
        <Screen
            title="Inbox"
            subtitle={inboxQuery.data && (unreadCount > 0 ? `${unreadCount} unread` : 'Nothing unread')}
            hasBackButton
            headerRight={headerButtons}
        >
            <QueryBoundary query={inboxQuery}>
                {({ pages }) => (
                    <CardList
                        sections={groupNotifications(pages)}
                        renderRow={(notification) => (
                            <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
                        )}
                        hasFloatingButton={isStaff}
                        onEndReached={() => inboxQuery.hasNextPage && inboxQuery.fetchNextPage({ cancelRefetch: false })}
                        ListEmptyComponent={
                            <EmptyState
                                icon="bell-outline"
                                title="Nothing here yet"
                                message="Schedule changes, reminders, new photos and coaches’ messages land here."
                            />
                        }
                    />
                )}
            </QueryBoundary>
            {isStaff && (
                <FloatingButton icon="bullhorn-outline" label="Message team" onPress={() => router.push('/announcement')} />
            )}
        </Screen>
    );
}
