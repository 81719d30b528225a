import { ownRsvpSchema, rsvpInputSchema, rsvpSchema } from '@homestand/shared/schemas/rsvp';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { listOwnRsvps, listRsvps, saveRsvp, sendRsvpReminders } from '../../services/schedule/rsvp.service';

export const rsvpRoutes = [
    defineRoute({
        operationId: 'listOwnRsvps',
        summary: 'List the answers of the caller and their linked players in a season, by default the current one',
        method: 'get',
        path: '/teams/{teamId}/rsvps',
        access: 'member',
        query: z.object({ seasonId: z.uuid().optional() }),
        response: z.array(ownRsvpSchema),
        handler: ({ dependencies, actor, query }) => listOwnRsvps(dependencies, actor, query.seasonId),
    }),
    defineRoute({
        operationId: 'listRsvps',
        summary: 'List an event’s attendees with their answers; a parent gets only their own',
        method: 'get',
        path: '/teams/{teamId}/events/{eventId}/rsvps',
        access: 'member',
        response: z.array(rsvpSchema),
        handler: ({ dependencies, actor, params }) => listRsvps(dependencies, actor, params.eventId),
    }),
    defineRoute({
        operationId: 'saveRsvp',
        summary: 'Answer for a player or for oneself',
        method: 'put',
        path: '/teams/{teamId}/events/{eventId}/rsvps',
        access: 'member',
        body: rsvpInputSchema,
        handler: ({ dependencies, actor, params, body }) => saveRsvp(dependencies, actor, params.eventId, body),
    }),
    defineRoute({
        operationId: 'sendRsvpReminders',
        summary: 'Remind the members who have not answered',
        method: 'post',
        path: '/teams/{teamId}/events/{eventId}/rsvp-reminders',
        access: 'staff',
        emitsTeamChange: false,
        response: z.object({ recipientCount: z.number() }).meta({ id: 'RsvpReminderResult' }),
        handler: ({ dependencies, actor, params }) => sendRsvpReminders(dependencies, actor, params.eventId),
    }),
];
