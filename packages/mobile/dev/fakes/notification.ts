import type { Schemas } from '@homestand/shared/api/types';
import type { NotificationServices, NotificationTarget } from '../../src/services/device/notification';

const PERMISSIONS = { granted: 'granted', default: 'requestable', denied: 'denied' } as const;
/** A longer delay overflows `setTimeout` and fires at once. */
const MAXIMUM_TIMER_DELAY_MS = 2 ** 31 - 1;

const tapListeners = new Set<(target: NotificationTarget) => void>();
const reminderTimers = new Map<string, ReturnType<typeof setTimeout>>();

async function showNotification(notification: Schemas['Notification']): Promise<void> {
    const browserNotification = new Notification(notification.title, { body: notification.body, tag: notification.id });
    browserNotification.onclick = () => tapListeners.forEach((listener) => listener(notification));
}

async function cancelReminder(id: string): Promise<void> {
    clearTimeout(reminderTimers.get(id));
}

/** Uses the browser's own notifications. A reminder fires only while the page that scheduled it is open. */
export const fakeNotificationServices: NotificationServices = {
    notifier: {
        getPermission: async () => PERMISSIONS[Notification.permission],
        requestPermission: async () => void (await Notification.requestPermission()),
        enableDelivery: async () => {},
        showNotification,
        async scheduleReminder(reminder) {
            await cancelReminder(reminder.id);
            const delayMs = Date.parse(reminder.time) - Date.now();
            if (delayMs < MAXIMUM_TIMER_DELAY_MS) reminderTimers.set(reminder.id, setTimeout(showNotification, delayMs, reminder));
        },
        cancelReminder,
        setBadgeCount: async () => {},
        clearNotifications: async () => reminderTimers.forEach((timer) => clearTimeout(timer)),
        subscribeToTaps(listener) {
            tapListeners.add(listener);
            return () => tapListeners.delete(listener);
        },
    },
};
