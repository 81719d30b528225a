import type { NotificationPayload } from '../schemas/notification';

export interface NotificationServerEvents {
    'notification:new': (payload: NotificationPayload) => void;
}
