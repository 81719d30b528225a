import type { NotificationPayload } from '@homestand/shared/schemas/notification';

export interface DeviceRegistration {
    userId: string;
    token: string;
    platform: string;
}

export interface PushMessage extends NotificationPayload {
    /** Also sends the message over SMTP, because a closed app may not receive it for hours. */
    isUrgent?: boolean;
}

export interface Delivery {
    userId: string;
    payload: PushMessage;
}

export interface Reminder {
    eventId: string;
    at: Date | null;
}

/** Each `…Batch` method does for a list what its namesake does for one item, in a fixed number of queries. */
export interface PushGateway {
    register(token: DeviceRegistration): Promise<void>;
    send(userId: string, payload: PushMessage): Promise<void>;
    sendBatch(deliveries: Delivery[]): Promise<void>;
    /** Sets, moves or (with null) removes the event's reminder. */
    schedule(eventId: string, at: Date | null): Promise<void>;
    scheduleBatch(reminders: Reminder[]): Promise<void>;
}
