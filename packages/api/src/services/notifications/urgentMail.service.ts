import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { JobType } from '../../jobs/queue';
import { formatSmsAddress } from '../accounts/phone';

const payloadSchema = z.object({ userId: z.uuid(), notificationId: z.string() });
type UrgentMailPayload = z.output<typeof payloadSchema>;

export const urgentMailJobType: JobType<UrgentMailPayload> = { name: 'sendUrgentMail', payloadSchema };

/** Sends a stored notification as e-mail, or as a text to a phone account. A removed member's notification no longer exists. */
export async function sendUrgentMail(
    { database, config, mailer }: Dependencies,
    { userId, notificationId }: UrgentMailPayload
): Promise<void> {
    const notification = await database
        .selectFrom('notifications')
        .innerJoin('users', 'users.id', 'notifications.userId')
        .innerJoin('teams', 'teams.id', 'notifications.teamId')
        .select(['title', 'body', 'email', 'phone', 'teams.name as teamName'])
        .where('userId', '=', userId)
        .where('notifications.id', '=', notificationId)
        .executeTakeFirst();
    if (!notification) return;

    const { title, body, email, phone, teamName } = notification;
    const subject = `${teamName}: ${title}`;
    if (email) {
        await mailer.sendMail({ to: email, subject, text: `${title}\n\n${body}\n\nSent to the ${teamName} by Homestand.` });
    } else if (phone && config.SMS_GATEWAY_DOMAIN) {
        // Many gateways drop the subject.
        await mailer.sendMail({
            to: formatSmsAddress(phone, config.SMS_GATEWAY_DOMAIN),
            subject: 'Homestand',
            text: `${subject}\n${body}`,
        });
    }
}
