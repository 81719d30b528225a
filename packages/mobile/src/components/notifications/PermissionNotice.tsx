import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useToast';
import { useNotificationPermission, useRequestNotificationPermission } from '../../state/notifications/useNotificationSettings';
import { Notice } from '../common/Notice';

/** Renders nothing while the phone allows notifications. */
export function PermissionNotice(): ReactNode {
    const permission = useNotificationPermission();
    const requestPermission = useRequestNotificationPermission();
    const onError = useErrorToast();
    if (!permission || permission === 'granted') return null;
    const action =
        permission === 'denied'
            ? { label: 'Open settings', onPress: () => openSettings().catch(onError) }
            : { label: 'Turn on', onPress: () => requestPermission().catch(onError) };
    return (
        <Notice
            icon="bell-off-outline"
            message="Notifications are off on this phone, so you won’t get reminders."
            action={action}
        />
    );
}
