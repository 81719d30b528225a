import type { NotificationServices } from '../device/notification';

export const nativeNotificationServices: NotificationServices = {};
