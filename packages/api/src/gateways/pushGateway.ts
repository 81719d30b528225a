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

export interface Reminder {
    eventId: string;
    at: Date | null;
}

export interface PushGateway {
    register(token: DeviceRegistration): Promise<void>;
    /** Several ids send the same message to each user, at the cost of one. */
    send(userId: string | string[], payload: PushMessage): Promise<void>;
    /** Sets, moves or (with null) removes the event's reminder. A list does so for each event, at the cost of one. */
    schedule(eventId: string | Reminder[], at?: Date | null): Promise<void>;
}

export function listReminders(eventId: string | Reminder[], at: Date | null = null): Reminder[] {
    return typeof eventId === 'string' ? [{ eventId, at }] : eventId;
}
