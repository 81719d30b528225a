import type { Mailer } from '../../src/gateways/mailer';

/** Prints each message, including sign-in codes, instead of sending it. */
export const loggingMailer: Mailer = {
    async sendMail({ to, subject, text }) {
        console.log(`Mail to ${to}: ${subject} | ${text.replace(/\s+/g, ' ')}`);
    },
};
