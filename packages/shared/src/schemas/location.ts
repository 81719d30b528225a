import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from './text';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const MAXIMUM_SEARCH_LENGTH = 100;

export const locationSchema = z
    .object({
        name: createRequiredTextSchema(200, 'Name the location.'),
        address: createTextSchema(300).default(''),
        lat: latitudeSchema.nullable().default(null),
        lng: longitudeSchema.nullable().default(null),
        placeId: createTextSchema(64).nullable().default(null),
        /** The coordinates are the centroid of a town or ZIP code, so directions use the address instead. */
        isApproximate: z.boolean().optional(),
    })
    .refine(({ lat, lng }) => (lat === null) === (lng === null), 'Pin the location again.')
    .meta({ id: 'Location' });
export type Location = z.output<typeof locationSchema>;

export const placeSchema = z
    .object({ id: z.string(), kind: z.enum(['saved', 'park', 'school', 'town', 'zip']), location: locationSchema })
    .meta({ id: 'Place' });
export type Place = z.output<typeof placeSchema>;
