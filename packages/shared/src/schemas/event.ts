import { z } from 'zod';
import { countDaysBetween } from '../pitching/calendarDates';
import { EVENT_TYPES, isGameType } from '../format/eventTitle';
import { locationSchema } from './location';
import { createTextSchema } from './text';

const MAXIMUM_DURATION_DAYS = 31;
const MAXIMUM_REPEAT_DAYS = 365;

const instantSchema = z.iso
    .datetime({ offset: true, error: 'Pick a date and a time.' })
    .refine((instant) => /^20\d\d-/.test(instant), 'Pick a year from 2000 to 2099.');

// With `.nullable()`, the OpenAPI generator would make the Location component itself nullable.
const nullableLocationSchema = z.union([locationSchema, z.null()]);

export const eventInputSchema = z
    .object({
        type: z.enum(EVENT_TYPES),
        title: createTextSchema(80).default(''),
        start: instantSchema,
        end: instantSchema,
        location: nullableLocationSchema.default(null),
        opponent: createTextSchema(40).nullable().default(null),
        competitionId: z.uuid().lowercase().nullable().default(null),
        homeAway: z.enum(['home', 'away']).nullable().default(null),
        notes: createTextSchema(2000).default(''),
        /** Defaults to the current season for a new event, and to the event's own season for an edit. */
        seasonId: z.uuid().lowercase().optional(),
        /** How long before the start the players should arrive. */
        arrivalMinutes: z.int().min(1).max(240).nullish(),
        /** Repeats a new event weekly through this date of the team's calendar. An edit ignores it. */
        repeatUntil: z.iso.date('Pick a date.').nullish(),
    })
    .refine(({ start, end }) => countDaysBetween(start, end) > 0, { path: ['end'], error: 'End after the start.' })
    .refine(({ start, end }) => countDaysBetween(start, end) <= MAXIMUM_DURATION_DAYS, {
        path: ['end'],
        error: `An event can last up to ${MAXIMUM_DURATION_DAYS} days.`,
    })
    .refine(({ start, repeatUntil }) => !repeatUntil || countDaysBetween(start, repeatUntil) > 0, {
        path: ['repeatUntil'],
        error: 'Pick a date after the first one.',
    })
    .refine(({ start, repeatUntil }) => !repeatUntil || countDaysBetween(start, repeatUntil) <= MAXIMUM_REPEAT_DAYS, {
        path: ['repeatUntil'],
        error: 'Repeat for up to a year.',
    })
    .refine((event) => !isGameType(event.type) || Boolean(event.opponent), { path: ['opponent'], error: 'Enter the opponent.' })
    .meta({ id: 'EventInput' });
export type EventInput = z.output<typeof eventInputSchema>;

/** `following` also covers the later events of the weekly series that have not been played. */
export const seriesScopeSchema = z.enum(['single', 'following']).meta({ id: 'SeriesScope' });
export type SeriesScope = z.output<typeof seriesScopeSchema>;

export const cancellationSchema = z
    .object({ isCancelled: z.boolean(), reason: createTextSchema(80).default(''), scope: seriesScopeSchema.default('single') })
    .meta({ id: 'CancellationInput' });
export type CancellationInput = z.output<typeof cancellationSchema>;

export const eventSchema = z
    .object({
        id: z.uuid(),
        seasonId: z.uuid(),
        type: z.enum(EVENT_TYPES),
        title: z.string(),
        start: z.string(),
        end: z.string(),
        arrivalMinutes: z.number().nullable(),
        seriesId: z.uuid().nullable(),
        location: nullableLocationSchema,
        opponent: z.string().nullable(),
        competitionId: z.uuid().nullable(),
        competitionName: z.string().nullable(),
        homeAway: z.enum(['home', 'away']).nullable(),
        status: z.enum(['scheduled', 'live', 'final', 'cancelled']),
        cancellationReason: z.string(),
        notes: z.string(),
    })
    .meta({ id: 'TeamEvent' });
export type TeamEvent = z.output<typeof eventSchema>;
