import type { Schemas } from '@homestand/shared/api/types';

/** `requestable`: the system dialog can still be shown. `denied`: only the phone's settings can change it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export type NotificationTarget = Pick<Schemas['Notification'], 'id' | 'teamId' | 'path'>;

/** The phone's local notifications. */
export interface Notifier {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<void>;
    /** Creates the Android channels and registers the background task. */
    enableDelivery(): Promise<void>;
    showNotification(notification: Schemas['Notification']): Promise<void>;
    /** Shows the reminder at its `time`, also with the app closed. Replaces a scheduled one with the same `id`. */
    scheduleReminder(reminder: Schemas['Notification']): Promise<void>;
    cancelReminder(id: string): Promise<void>;
    setBadgeCount(count: number): Promise<void>;
    /** Removes every scheduled and shown notification, and the badge. */
    clearNotifications(): Promise<void>;
    /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
    subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

export interface NotificationServices {
    notifier: Notifier;
}
