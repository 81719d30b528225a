import { z } from 'zod';

/** `reminders`, `changes` and `media` follow the user's preferences. `team` is always delivered. */
export const NOTIFICATION_CATEGORIES = ['reminders', 'changes', 'media', 'team'] as const;

export const notificationPayloadSchema = z.object({
    teamId: z.uuid(),
    category: z.enum(NOTIFICATION_CATEGORIES),
    title: z.string(),
    body: z.string(),
    /** The app route that the notification opens, such as `/event/<id>`. */
    path: z.string(),
});
export type NotificationPayload = z.output<typeof notificationPayloadSchema>;
