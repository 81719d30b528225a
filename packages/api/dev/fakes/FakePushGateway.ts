import type { Delivery, DeviceRegistration, PushGateway, PushMessage, Reminder } from '../../src/gateways/pushGateway';

export class FakePushGateway implements PushGateway {
    readonly registrations: DeviceRegistration[] = [];
    readonly messages: (PushMessage & { userId: string })[] = [];
    readonly reminderTimes = new Map<string, Date>();

    async register(token: DeviceRegistration): Promise<void> {
        this.registrations.push(token);
    }

    send(userId: string, payload: PushMessage): Promise<void> {
        return this.sendBatch([{ userId, payload }]);
    }

    async sendBatch(deliveries: Delivery[]): Promise<void> {
        for (const { userId, payload } of deliveries) this.messages.push({ ...payload, userId });
    }

    schedule(eventId: string, at: Date | null): Promise<void> {
        return this.scheduleBatch([{ eventId, at }]);
    }

    async scheduleBatch(reminders: Reminder[]): Promise<void> {
        for (const { eventId, at } of reminders) {
            if (at) this.reminderTimes.set(eventId, at);
            else this.reminderTimes.delete(eventId);
        }
    }
}
