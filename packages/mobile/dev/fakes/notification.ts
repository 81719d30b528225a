import type { NotificationServices } from '../../src/services/device/notification';

export const fakeNotificationServices: NotificationServices = {};
