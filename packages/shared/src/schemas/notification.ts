import { z } from 'zod';
import { createRequiredTextSchema } from './text';

/** `reminders`, `changes` and `media` follow the user's preferences. `team` is always delivered. */
const NOTIFICATION_CATEGORIES = ['reminders', 'changes', 'media', 'team'] as const;
export const REMINDER_LEAD_MS = 2 * 3_600_000;
export const MAXIMUM_ANNOUNCEMENT_LENGTH = 300;

const notificationPayloadSchema = z.object({
    /** A user receives one notification for each `id`. The default is a random one. */
    id: z.string().optional(),
    teamId: z.uuid(),
    category: z.enum(NOTIFICATION_CATEGORIES),
    title: z.string(),
    body: z.string(),
    /** The app route that the notification opens, such as `/event/<id>`. */
    path: z.string(),
});
export type NotificationPayload = z.output<typeof notificationPayloadSchema>;

/** `time` is when the notification was sent, or when a reminder is due. */
const notificationSchema = notificationPayloadSchema
    .extend({ id: z.string(), teamName: z.string(), time: z.string(), isRead: z.boolean() })
    .meta({ id: 'Notification' });
export type Notification = z.output<typeof notificationSchema>;

export const inboxPageSchema = z
    .object({ notifications: z.array(notificationSchema), unreadCount: z.int(), nextCursor: z.int().nullable() })
    .meta({ id: 'InboxPage' });
export type InboxPage = z.output<typeof inboxPageSchema>;

/** What a device shows now (`alerts`) and what it schedules (`reminders`). */
export const deviceNotificationsSchema = z
    .object({ alerts: z.array(notificationSchema), reminders: z.array(notificationSchema), unreadCount: z.int() })
    .meta({ id: 'DeviceNotifications' });
export type DeviceNotifications = z.output<typeof deviceNotificationsSchema>;

export const notificationPreferencesSchema = z
    .object({ reminders: z.boolean(), changes: z.boolean(), media: z.boolean() })
    .meta({ id: 'NotificationPreferences' });
export type NotificationPreferences = z.output<typeof notificationPreferencesSchema>;

export const deviceInputSchema = z
    .object({
        token: z.string().regex(/^[\w-]{16,200}$/),
        platform: z.string().regex(/^[a-z]{1,16}$/),
        prefs: notificationPreferencesSchema.optional(),
    })
    .meta({ id: 'DeviceInput' });
export type DeviceInput = z.output<typeof deviceInputSchema>;

export const announcementSchema = z
    .object({
        message: createRequiredTextSchema(MAXIMUM_ANNOUNCEMENT_LENGTH, 'Write your message.'),
        isUrgent: z.boolean().default(false),
    })
    .meta({ id: 'AnnouncementInput' });
export type AnnouncementInput = z.output<typeof announcementSchema>;
