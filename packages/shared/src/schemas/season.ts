import { z } from 'zod';
import { seasonNameSchema } from './team';

const MAXIMUM_RETURNING_PLAYER_COUNT = 100;

const seasonDateSchema = z.iso.date('Pick a date.').regex(/^20/, 'Pick a year from 2000 to 2099.');

export const seasonInputSchema = z
    .object({ name: seasonNameSchema, startDate: seasonDateSchema, endDate: seasonDateSchema })
    .refine(({ startDate, endDate }) => endDate >= startDate, { path: ['endDate'], error: 'End after the start.' })
    .meta({ id: 'SeasonInput' });
export type SeasonInput = z.output<typeof seasonInputSchema>;

/** `returningPlayerIds` becomes the active roster, and every other player is archived. */
export const newSeasonInputSchema = seasonInputSchema
    .safeExtend({ returningPlayerIds: z.array(z.uuid().lowercase()).max(MAXIMUM_RETURNING_PLAYER_COUNT) })
    .meta({ id: 'NewSeasonInput' });
export type NewSeasonInput = z.output<typeof newSeasonInputSchema>;

export const seasonSchema = z
    .object({ id: z.uuid(), name: z.string(), startDate: z.string(), endDate: z.string(), isCurrent: z.boolean() })
    .meta({ id: 'Season' });
export type Season = z.output<typeof seasonSchema>;
