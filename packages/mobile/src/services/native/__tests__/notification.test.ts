import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { syncDeviceNotifications } from '../../../state/notifications/deviceNotifications';
import { loadSession } from '../../../state/session/sessionStorage';
import { nativeNotificationServices } from '../notification';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setBadgeCountAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 }, registerTaskAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../apiUrl', () => ({ getApiUrl: () => 'http://127.0.0.1:4000' }));
jest.mock('../../../state/notifications/deviceNotifications');
jest.mock('../../../state/session/sessionStorage');

const { notifier } = nativeNotificationServices;
const [[taskName, runTask]] = TaskManager.defineTask.mock.calls;
const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const target = { id: 'reminder-1', teamId: 'team-1', path: '/event/event-1' };
const notification = {
    ...target,
    category: 'reminders',
    title: 'Coming up',
    body: '5:30 PM',
    teamName: 'Hawks',
    time: '2030-04-17T20:30:00.000Z',
};
const tapResponse = { notification: { request: { content: { data: target } } } };

beforeEach(() => jest.clearAllMocks());

test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true, status: 'denied' }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await notifier.getPermission()).toBe(expectedPermission);
});

test('creates a channel for each category', async () => {
    await notifier.enableDelivery();
    expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual([
        'reminders',
        'changes',
        'media',
        'team',
    ]);
});

test('shows a notification at once on its category’s channel', async () => {
    await notifier.showNotification(notification);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'reminder-1',
        content: { title: 'Coming up', body: '5:30 PM', subtitle: 'Hawks', sound: true, data: target },
        trigger: { channelId: 'reminders' },
    });
});

test('schedules a reminder for its time', async () => {
    await notifier.scheduleReminder(notification);
    const [[{ trigger }]] = Notifications.scheduleNotificationAsync.mock.calls;
    expect(trigger).toEqual({ type: 'date', date: new Date(notification.time), channelId: 'reminders' });
});

test('shows banners in the foreground', async () => {
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('clears scheduled notifications, shown ones and the badge', async () => {
    await notifier.clearNotifications();
    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.setBadgeCountAsync).toHaveBeenCalledWith(0);
});

test('reports and then forgets the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[target]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app runs', () => {
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);
    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tapResponse);
    expect(listener.mock.calls).toEqual([[target]]);
});

describe('background task', () => {
    test('is registered under the name that was defined at import', async () => {
        await notifier.enableDelivery();
        expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
    });

    test('syncs with the stored session', async () => {
        loadSession.mockResolvedValue({ token: 'session-token' });
        expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
        expect(syncDeviceNotifications).toHaveBeenCalledWith(expect.anything(), notifier);
    });

    test('does nothing while signed out', async () => {
        loadSession.mockResolvedValue(null);
        await runTask();
        expect(syncDeviceNotifications).not.toHaveBeenCalled();
    });

    test('reports a failed sync to the system', async () => {
        loadSession.mockResolvedValue({ token: 'session-token' });
        syncDeviceNotifications.mockRejectedValueOnce(new Error('timeout'));
        expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
    });
});
