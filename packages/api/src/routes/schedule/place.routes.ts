import { locationSchema, MAXIMUM_SEARCH_LENGTH, placeSchema } from '@homestand/shared/schemas/location';
import { createTextSchema } from '@homestand/shared/schemas/text';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { searchPlaces } from '../../services/places/placeSearch.service';
import { deleteSavedLocation, saveLocation } from '../../services/places/savedLocation.service';

export const placeRoutes = [
    defineRoute({
        operationId: 'searchPlaces',
        summary: 'Search saved locations, parks, schools, towns and ZIP codes, nearest to lat and lng first',
        method: 'get',
        path: '/teams/{teamId}/places',
        access: 'staff',
        query: z.object({
            text: createTextSchema(MAXIMUM_SEARCH_LENGTH).default(''),
            lat: z.coerce.number().min(-90).max(90).optional(),
            lng: z.coerce.number().min(-180).max(180).optional(),
        }),
        response: z.array(placeSchema),
        handler: ({ dependencies, actor, query: { text, lat, lng } }) =>
            searchPlaces(
                dependencies.database,
                actor.teamId,
                text,
                lat === undefined || lng === undefined ? undefined : { lat, lng }
            ),
    }),
    defineRoute({
        operationId: 'saveLocation',
        summary: 'Save a location for the team, replacing the one of the same name',
        method: 'post',
        path: '/teams/{teamId}/locations',
        access: 'staff',
        body: locationSchema,
        status: 201,
        response: placeSchema,
        handler: ({ dependencies, actor, body }) => saveLocation(dependencies.database, actor.teamId, body),
    }),
    defineRoute({
        operationId: 'deleteSavedLocation',
        summary: 'Remove a saved location',
        method: 'delete',
        path: '/teams/{teamId}/locations/{locationId}',
        access: 'staff',
        handler: ({ dependencies, actor, params }) => deleteSavedLocation(dependencies.database, actor.teamId, params.locationId),
    }),
];
