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

export interface PushGateway {
    register(token: DeviceRegistration): Promise<void>;
    /** Several ids send the same message to each user, at the cost of one. */
    send(userId: string | string[], payload: PushMessage): Promise<void>;
    /** Sets, moves or (with null) removes the event's reminder. */
    schedule(eventId: string, at: Date | null): Promise<void>;
}
