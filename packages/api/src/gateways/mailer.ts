import { createTransport } from 'nodemailer';
import type { Config } from '../config/env';

export interface MailMessage {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
    const transport = createTransport(config.SMTP_URL);
    return {
        async sendMail(message) {
            await transport.sendMail({ ...message, from: config.MAIL_FROM });
        },
    };
}
