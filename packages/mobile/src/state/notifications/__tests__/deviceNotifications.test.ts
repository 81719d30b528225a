import { RequestError } from '@homestand/shared/api/client';
import { clearDeviceNotifications, syncDeviceNotifications } from '../deviceNotifications';

const NOW_MS = Date.parse('2030-04-17T12:00:00Z');
const HOUR_MS = 3_600_000;
const reminder = { id: 'reminder-1', title: 'Coming up: vs Otters', time: new Date(NOW_MS + HOUR_MS).toISOString() };
const alert = { id: 'alert-1', title: 'Cancelled: Practice' };
let notifier;

beforeEach(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
    const methodNames = ['showNotification', 'scheduleReminder', 'cancelReminder', 'setBadgeCount', 'clearNotifications'];
    notifier = { ...Object.fromEntries(methodNames.map((name) => [name, jest.fn()])), getPermission: async () => 'granted' };
    await clearDeviceNotifications({ clearNotifications: jest.fn() });
});

function syncWith(response) {
    const data = { alerts: [], reminders: [], unreadCount: 0, ...response };
    return syncDeviceNotifications({ GET: async () => ({ data }) }, notifier);
}

test('shows an alert once when two syncs overlap', async () => {
    await Promise.all([syncWith({ alerts: [alert] }), syncWith({ alerts: [alert] })]);
    expect(notifier.showNotification.mock.calls).toEqual([[alert]]);
});

test('defers an alert until permission is granted', async () => {
    notifier.getPermission = jest.fn().mockResolvedValueOnce('denied').mockResolvedValue('granted');
    await syncWith({ alerts: [alert] });
    expect(notifier.showNotification).not.toHaveBeenCalled();
    await syncWith({ alerts: [alert] });
    expect(notifier.showNotification).toHaveBeenCalledTimes(1);
});

test('schedules an unchanged reminder once', async () => {
    await syncWith({ reminders: [reminder] });
    await syncWith({ reminders: [reminder] });
    expect(notifier.scheduleReminder.mock.calls).toEqual([[reminder]]);
});

test('replaces a reminder whose text changed', async () => {
    await syncWith({ reminders: [reminder] });
    await syncWith({ reminders: [{ ...reminder, body: 'Field 2' }] });
    expect(notifier.scheduleReminder).toHaveBeenLastCalledWith({ ...reminder, body: 'Field 2' });
});

test('cancels a reminder that the server no longer lists', async () => {
    await syncWith({ reminders: [reminder] });
    await syncWith({ reminders: [] });
    expect(notifier.cancelReminder.mock.calls).toEqual([[reminder.id]]);
});

test('does not show the server’s reminder after the local reminder fired', async () => {
    await syncWith({ reminders: [reminder] });
    Date.now.mockReturnValue(NOW_MS + HOUR_MS);
    await syncWith({ alerts: [reminder] });
    expect(notifier.showNotification).not.toHaveBeenCalled();
});

test('shows the server’s reminder instead of the local one when the device clock is behind', async () => {
    await syncWith({ reminders: [reminder] });
    await syncWith({ alerts: [reminder] });
    expect(notifier.cancelReminder).toHaveBeenCalledWith(reminder.id);
    expect(notifier.showNotification).toHaveBeenCalledWith(reminder);
});

test('keeps the reminders while the server is unreachable', async () => {
    await syncWith({ reminders: [reminder] });
    const GET = jest.fn().mockRejectedValue(new RequestError(0, { code: 'SERVER_UNREACHABLE', message: 'timeout' }));
    await expect(syncDeviceNotifications({ GET }, notifier)).rejects.toThrow('timeout');
    expect(notifier.cancelReminder).not.toHaveBeenCalled();
});

test('clears the device notifications when the session was revoked', async () => {
    const GET = jest.fn().mockRejectedValue(new RequestError(401, { code: 'UNAUTHENTICATED', message: 'revoked' }));
    await syncDeviceNotifications({ GET }, notifier);
    expect(notifier.clearNotifications).toHaveBeenCalled();
});
