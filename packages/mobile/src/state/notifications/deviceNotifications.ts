import { hasErrorCode, readData, type ApiClient } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Notifier } from '../../services/device/notification';

const STATE_KEY = 'notifications.delivery';
const MAXIMUM_SHOWN_ID_COUNT = 300;

type Notification = Schemas['Notification'];

interface DeliveryState {
    shownIds: string[];
    scheduledReminders: Notification[];
}

/** Empty at each start, so that every reminder is scheduled again: Android drops an app's alarms when it is force-stopped. */
let scheduledContents = new Set<string>();
let lastOperation: Promise<unknown> = Promise.resolve();

/** The socket, the foreground and the background task all start operations on one stored state. */
function runSerially(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
}

async function loadState(): Promise<DeliveryState> {
    const storedState = await AsyncStorage.getItem(STATE_KEY);
    return storedState ? JSON.parse(storedState) : { shownIds: [], scheduledReminders: [] };
}

function saveState({ shownIds, scheduledReminders }: DeliveryState): Promise<void> {
    return AsyncStorage.setItem(
        STATE_KEY,
        JSON.stringify({ shownIds: shownIds.slice(-MAXIMUM_SHOWN_ID_COUNT), scheduledReminders })
    );
}

async function resetDevice(notifier: Notifier): Promise<void> {
    scheduledContents.clear();
    await notifier.clearNotifications();
    await AsyncStorage.removeItem(STATE_KEY);
}

/** A reminder whose time has passed was shown by the phone, so the server's copy with the same `id` is not shown again. */
async function reconcileReminders(notifier: Notifier, state: DeliveryState, reminders: Notification[]): Promise<DeliveryState> {
    const now = Date.now();
    const isPending = ({ time }: Notification): boolean => Date.parse(time) > now;
    const firedIds = state.scheduledReminders.filter((reminder) => !isPending(reminder)).map(({ id }) => id);
    const previousReminders = state.scheduledReminders.filter(isPending);
    const scheduledReminders = reminders.filter(isPending);

    for (const { id } of previousReminders) {
        if (!scheduledReminders.some((reminder) => reminder.id === id)) await notifier.cancelReminder(id);
    }
    for (const reminder of scheduledReminders) {
        if (!scheduledContents.has(JSON.stringify(reminder))) await notifier.scheduleReminder(reminder);
    }
    scheduledContents = new Set(scheduledReminders.map((reminder) => JSON.stringify(reminder)));
    return { shownIds: [...state.shownIds, ...firedIds], scheduledReminders };
}

async function applyNotifications(
    notifier: Notifier,
    { alerts, reminders, unreadCount }: Schemas['DeviceNotifications']
): Promise<void> {
    const isPermitted = (await notifier.getPermission()) === 'granted';
    const state = await reconcileReminders(notifier, await loadState(), isPermitted ? reminders : []);
    const newAlerts = isPermitted ? alerts.filter(({ id }) => !state.shownIds.includes(id)) : [];
    // Saved first: an alert lost to an interruption is still in the inbox, but a repeated one cannot be taken back.
    await saveState({ ...state, shownIds: [...state.shownIds, ...newAlerts.map(({ id }) => id)] });
    for (const alert of newAlerts) await notifier.showNotification(alert);
    await notifier.setBadgeCount(unreadCount);
}

/** Shows the notifications that this device has not shown yet, and makes its scheduled reminders match the server's. */
export function syncDeviceNotifications(api: ApiClient, notifier: Notifier): Promise<void> {
    return runSerially(async () => {
        try {
            await applyNotifications(notifier, await readData(api.GET('/me/device/notifications')));
        } catch (error) {
            if (!hasErrorCode(error, 'UNAUTHENTICATED')) throw error;
            await resetDevice(notifier);
        }
    });
}

export function clearDeviceNotifications(notifier: Notifier): Promise<void> {
    return runSerially(() => resetDevice(notifier));
}
