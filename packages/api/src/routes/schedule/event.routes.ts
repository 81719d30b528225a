import { eventInputSchema, eventSchema } from '@homestand/shared/schemas/event';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { createEvent, getEvent, listEvents } from '../../services/schedule/event.service';

export const eventRoutes = [
    defineRoute({
        operationId: 'listEvents',
        summary: 'List events by start',
        method: 'get',
        path: '/teams/{teamId}/events',
        access: 'member',
        query: z.object({ seasonId: z.uuid().optional() }),
        response: z.array(eventSchema),
        handler: ({ dependencies, actor, query }) => listEvents(dependencies.database, actor.teamId, query),
    }),
    defineRoute({
        operationId: 'getEvent',
        summary: 'Get an event',
        method: 'get',
        path: '/teams/{teamId}/events/{eventId}',
        access: 'member',
        response: eventSchema,
        handler: ({ dependencies, actor, params }) => getEvent(dependencies.database, actor.teamId, params.eventId),
    }),
    defineRoute({
        operationId: 'createEvent',
        summary: 'Create an event',
        method: 'post',
        path: '/teams/{teamId}/events',
        access: 'staff',
        body: eventInputSchema,
        status: 201,
        response: eventSchema,
        handler: ({ dependencies, actor, body }) => createEvent(dependencies, actor, body),
    }),
];
