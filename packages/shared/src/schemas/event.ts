import { z } from 'zod';
import { EVENT_TYPES, isGameType } from '../format/eventTitle';
import { createRequiredTextSchema, createTextSchema } from './text';

export const locationSchema = z
    .object({
        name: createRequiredTextSchema(200, 'Name the location.'),
        address: createTextSchema(300).default(''),
        lat: z.number().min(-90).max(90).nullable().default(null),
        lng: z.number().min(-180).max(180).nullable().default(null),
        placeId: createTextSchema(64).nullable().default(null),
    })
    .meta({ id: 'Location' });
export type Location = z.output<typeof locationSchema>;

export const eventInputSchema = z
    .object({
        type: z.enum(EVENT_TYPES),
        title: createTextSchema(80).default(''),
        start: z.iso.datetime({ offset: true }),
        end: z.iso.datetime({ offset: true }),
        location: locationSchema.nullable().default(null),
        opponent: createTextSchema(40).nullable().default(null),
        competitionId: z.uuid().nullable().default(null),
        homeAway: z.enum(['home', 'away']).nullable().default(null),
        notes: createTextSchema(2000).default(''),
    })
    .refine((event) => Date.parse(event.end) > Date.parse(event.start), { path: ['end'], error: 'End after the start.' })
    .refine((event) => !isGameType(event.type) || Boolean(event.opponent), { path: ['opponent'], error: 'Enter the opponent.' })
    .meta({ id: 'EventInput' });
export type EventInput = z.output<typeof eventInputSchema>;

export const eventSchema = z
    .object({
        id: z.uuid(),
        seasonId: z.uuid(),
        type: z.enum(EVENT_TYPES),
        title: z.string(),
        start: z.string(),
        end: z.string(),
        location: locationSchema.nullable(),
        opponent: z.string().nullable(),
        competitionId: z.uuid().nullable(),
        competitionName: z.string().nullable(),
        homeAway: z.enum(['home', 'away']).nullable(),
        status: z.enum(['scheduled', 'live', 'final', 'cancelled']),
        notes: z.string(),
    })
    .meta({ id: 'TeamEvent' });
export type TeamEvent = z.output<typeof eventSchema>;
