import { createApiClient } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { syncDeviceNotifications } from '../../state/notifications/deviceNotifications';
import { loadSession } from '../../state/session/sessionStorage';
import type { NotificationServices, NotificationTarget, Notifier } from '../device/notification';
import { getApiUrl } from './apiUrl';
import { nativeSecureStorage } from './secureStorage';

const BACKGROUND_TASK_NAME = 'sync-notifications';
/** The shortest interval that Android accepts. The system decides when the task really runs. */
const BACKGROUND_INTERVAL_MINUTES = 15;

const { HIGH, DEFAULT } = Notifications.AndroidImportance;
const CHANNELS: Record<Schemas['Notification']['category'], Notifications.NotificationChannelInput> = {
    reminders: { name: 'Event reminders', importance: HIGH },
    changes: { name: 'Schedule changes', importance: HIGH },
    media: { name: 'Photos and videos', importance: DEFAULT },
    team: { name: 'Team messages', importance: HIGH },
};

async function postNotification(
    notification: Schemas['Notification'],
    trigger: Notifications.NotificationTriggerInput
): Promise<void> {
    const { id, teamId, path, title, body, teamName } = notification;
    const content = { title, body, subtitle: teamName, sound: true, data: { id, teamId, path } };
    await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

const notifier: Notifier = {
    async getPermission() {
        // Android reports the status `denied` before the first request, so `canAskAgain` decides.
        const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
        if (granted) return 'granted';
        return canAskAgain ? 'requestable' : 'denied';
    },
    async requestPermission() {
        await Notifications.requestPermissionsAsync();
    },
    async enableDelivery() {
        for (const [id, channel] of Object.entries(CHANNELS)) await Notifications.setNotificationChannelAsync(id, channel);
        await BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES });
    },
    showNotification: (notification) => postNotification(notification, { channelId: notification.category }),
    scheduleReminder: (reminder) =>
        postNotification(reminder, {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: new Date(reminder.time),
            channelId: reminder.category,
        }),
    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async setBadgeCount(count) {
        await Notifications.setBadgeCountAsync(count);
    },
    async clearNotifications() {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
        await Notifications.setBadgeCountAsync(0);
    },
    subscribeToTaps(listener) {
        function reportTap(response: Notifications.NotificationResponse | null): void {
            if (!response) return;
            Notifications.clearLastNotificationResponse();
            listener(response.notification.request.content.data as NotificationTarget);
        }
        reportTap(Notifications.getLastNotificationResponse());
        const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
        return () => subscription.remove();
    },
};

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

// The system starts the bundle without rendering, so the task is defined at import and reads the session from storage.
TaskManager.defineTask(BACKGROUND_TASK_NAME, async () => {
    try {
        const session = await loadSession(nativeSecureStorage);
        if (session) await syncDeviceNotifications(createApiClient({ baseUrl: getApiUrl(), token: session.token }), notifier);
        return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
        return BackgroundTask.BackgroundTaskResult.Failed;
    }
});

export const nativeNotificationServices: NotificationServices = { notifier };
