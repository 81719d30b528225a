import type { Mailer, MailMessage } from '../../src/gateways/mailer';

export class RecordingMailer implements Mailer {
    readonly messages: MailMessage[] = [];

    async sendMail(message: MailMessage): Promise<void> {
        this.messages.push(message);
    }
}
