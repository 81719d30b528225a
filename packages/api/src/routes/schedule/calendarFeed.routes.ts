import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import {
    createCalendarFeed,
    getCalendarFeed,
    renderCalendarFeed,
    revokeCalendarFeed,
} from '../../services/schedule/calendarFeed.service';

const calendarFeedSchema = z.object({ url: z.string().nullable() }).meta({ id: 'CalendarFeed' });

export const calendarFeedRoutes = [
    defineRoute({
        operationId: 'getCalendarFeed',
        summary: 'Get the address of the caller’s calendar feed',
        method: 'get',
        path: '/teams/{teamId}/calendar-feed',
        access: 'member',
        response: calendarFeedSchema,
        handler: ({ dependencies, actor }) => getCalendarFeed(dependencies, actor),
    }),
    defineRoute({
        operationId: 'createCalendarFeed',
        summary: 'Create the caller’s calendar feed, or return the existing one',
        method: 'put',
        path: '/teams/{teamId}/calendar-feed',
        access: 'member',
        emitsTeamChange: false,
        response: calendarFeedSchema,
        handler: ({ dependencies, actor }) => createCalendarFeed(dependencies, actor),
    }),
    defineRoute({
        operationId: 'revokeCalendarFeed',
        summary: 'Revoke the caller’s calendar feed',
        method: 'delete',
        path: '/teams/{teamId}/calendar-feed',
        access: 'member',
        emitsTeamChange: false,
        handler: ({ dependencies, actor }) => revokeCalendarFeed(dependencies, actor),
    }),
    defineRoute({
        operationId: 'readCalendarFeed',
        summary: 'Read a team’s schedule as iCalendar; the token is the credential',
        method: 'get',
        path: '/calendars/{feedToken}/schedule.ics',
        access: 'public',
        responseContentType: 'text/calendar',
        async handler({ dependencies, params, response }) {
            response.type('text/calendar').send(await renderCalendarFeed(dependencies, params.feedToken));
        },
    }),
];
