import {
    announcementSchema,
    deviceInputSchema,
    deviceNotificationsSchema,
    inboxPageSchema,
    notificationPreferencesSchema,
} from '@homestand/shared/schemas/notification';
import { createTextSchema } from '@homestand/shared/schemas/text';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { sendAnnouncement } from '../../services/notifications/announcement.service';
import { getPreferences, registerDevice } from '../../services/notifications/device.service';
import { getDeviceNotifications, getInboxPage, markNotificationsRead } from '../../services/notifications/inbox.service';
import { createMessageLimiters } from '../accounts/accountLimits';

export const notificationRoutes = [
    defineRoute({
        operationId: 'listNotifications',
        summary: 'List one page of the inbox, newest first',
        method: 'get',
        path: '/me/notifications',
        access: 'user',
        query: z.object({ cursor: z.coerce.number().int().positive().optional() }),
        response: inboxPageSchema,
        handler: ({ dependencies, actor, query }) => getInboxPage(dependencies, actor.userId, query.cursor),
    }),
    defineRoute({
        operationId: 'markNotificationsRead',
        summary: 'Mark one notification as read, or all without an id',
        method: 'post',
        path: '/me/notifications/read',
        access: 'user',
        body: z.object({ id: createTextSchema(200).min(1).optional() }),
        response: z.object({ unreadCount: z.int() }),
        handler: ({ dependencies, actor, body }) => markNotificationsRead(dependencies, actor.userId, body.id),
    }),
    defineRoute({
        operationId: 'getNotificationPreferences',
        summary: 'Get the user’s notification preferences',
        method: 'get',
        path: '/me/notifications/preferences',
        access: 'user',
        response: notificationPreferencesSchema,
        handler: ({ dependencies, actor }) => getPreferences(dependencies.database, actor.userId),
    }),
    defineRoute({
        operationId: 'registerDevice',
        summary: 'Register a device token, and set the preferences if given',
        method: 'put',
        path: '/me/device',
        access: 'user',
        body: deviceInputSchema,
        handler: ({ dependencies, actor, body }) => registerDevice(dependencies, actor.userId, body),
    }),
    defineRoute({
        operationId: 'getDeviceNotifications',
        summary: 'List the alerts to show and the reminders to schedule',
        method: 'get',
        path: '/me/device/notifications',
        access: 'user',
        response: deviceNotificationsSchema,
        handler: ({ dependencies, actor }) => getDeviceNotifications(dependencies, actor),
    }),
    defineRoute({
        operationId: 'sendAnnouncement',
        summary: 'Send a message to the whole team',
        method: 'post',
        path: '/teams/{teamId}/announcements',
        access: 'staff',
        emitsTeamChange: false,
        createMiddleware: createMessageLimiters,
        body: announcementSchema,
        handler: ({ dependencies, actor, body }) => sendAnnouncement(dependencies, actor, body),
    }),
];
