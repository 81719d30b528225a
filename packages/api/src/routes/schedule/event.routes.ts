import { cancellationSchema, eventInputSchema, eventSchema, seriesScopeSchema } from '@homestand/shared/schemas/event';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { createEvent, deleteEvent, getEvent, setCancellation, updateEvent } from '../../services/schedule/event.service';
import { listEvents } from '../../services/schedule/eventStore';

const scopeQuerySchema = z.object({ scope: seriesScopeSchema.default('single') });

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
        summary: 'Create an event or a weekly series, and return the first event',
        method: 'post',
        path: '/teams/{teamId}/events',
        access: 'staff',
        body: eventInputSchema,
        status: 201,
        response: eventSchema,
        handler: ({ dependencies, actor, body }) => createEvent(dependencies, actor, body),
    }),
    defineRoute({
        operationId: 'updateEvent',
        summary: 'Edit an event, or also the following events of its series',
        method: 'put',
        path: '/teams/{teamId}/events/{eventId}',
        access: 'staff',
        query: scopeQuerySchema,
        body: eventInputSchema,
        response: eventSchema,
        handler: ({ dependencies, actor, params, query, body }) =>
            updateEvent(dependencies, actor, params.eventId, body, query.scope),
    }),
    defineRoute({
        operationId: 'setEventCancellation',
        summary: 'Cancel or restore an event',
        method: 'put',
        path: '/teams/{teamId}/events/{eventId}/cancellation',
        access: 'staff',
        body: cancellationSchema,
        response: eventSchema,
        handler: ({ dependencies, actor, params, body }) => setCancellation(dependencies, actor, params.eventId, body),
    }),
    defineRoute({
        operationId: 'deleteEvent',
        summary: 'Delete a cancelled event that has no plays',
        method: 'delete',
        path: '/teams/{teamId}/events/{eventId}',
        access: 'staff',
        query: scopeQuerySchema,
        handler: ({ dependencies, actor, params, query }) => deleteEvent(dependencies, actor.teamId, params.eventId, query.scope),
    }),
];
