import { listReminders, type DeviceRegistration, type PushGateway, type PushMessage } from '../../src/gateways/pushGateway';

export class FakePushGateway implements PushGateway {
    readonly registrations: DeviceRegistration[] = [];
    readonly messages: (PushMessage & { userId: string })[] = [];
    readonly reminderTimes = new Map<string, Date>();

    async register(token: DeviceRegistration): Promise<void> {
        this.registrations.push(token);
    }

    async send(userId: string | string[], payload: PushMessage): Promise<void> {
        for (const recipientId of [userId].flat()) this.messages.push({ ...payload, userId: recipientId });
    }

    async schedule(...parameters: Parameters<PushGateway['schedule']>): Promise<void> {
        for (const { eventId, at } of listReminders(...parameters)) {
            if (at) this.reminderTimes.set(eventId, at);
            else this.reminderTimes.delete(eventId);
        }
    }
}
