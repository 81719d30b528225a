/** Replaces the browser's notifications, which the preview shows in place of the phone's. Call it before opening the app. */
export function recordNotifications(page, permission = 'granted') {
    return page.addInitScript((initialPermission) => {
        window.recordedNotifications = [];
        window.Notification = function recordNotification(title, { body }) {
            window.recordedNotifications.push(Object.assign(this, { title, body }));
        };
        window.Notification.permission = initialPermission;
        window.Notification.requestPermission = async () => (window.Notification.permission = 'granted');
    }, permission);
}

/** Lists `{ title, body }` of each notification shown since the page loaded. Use it with `expect.poll`. */
export function listNotifications(page) {
    return page.evaluate(() => window.recordedNotifications.map(({ title, body }) => ({ title, body })));
}

export function tapNotification(page, index) {
    return page.evaluate((notificationIndex) => window.recordedNotifications.at(notificationIndex).onclick(), index);
}
