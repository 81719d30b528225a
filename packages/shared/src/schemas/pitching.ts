import { z } from 'zod';
import { PITCH_PRESET_IDS } from '../pitching/presets';
import { createRangeSchema } from './numbers';
import { createTextSchema } from './text';

const INNINGS_MESSAGE = 'Enter innings like 2 or 2.1.';

const pitchCountLimit = createRangeSchema(1, 150);

const ageLimitsShape = {
    dailyPitchLimit: pitchCountLimit.nullable(),
    /** Item n is the most pitches that need only n rest days. */
    restThresholds: z
        .array(pitchCountLimit)
        .max(4)
        .refine(
            (thresholds) => thresholds.every((threshold, index) => threshold > (thresholds[index - 1] ?? 0)),
            'Each number must be higher than the one before.'
        ),
};

const teamLimitsShape = {
    maximumConsecutiveDays: createRangeSchema(1, 6),
    /** Rest follows the first pitch to the last batter instead of the last pitch. */
    mayFinishBatter: z.boolean(),
    /** A player who has thrown this many pitches cannot catch that day. */
    noCatchingPitchCount: pitchCountLimit.nullable(),
    /** A player who has caught in this many innings cannot pitch that day. */
    noPitchingCatcherInnings: createRangeSchema(1, 9).nullable(),
    inningLimits: z
        .object({ withoutRest: createRangeSchema(1, 9), daily: createRangeSchema(1, 12), threeDay: createRangeSchema(1, 27) })
        .nullable(),
};

export const pitchRulesSchema = z
    .object({
        ...teamLimitsShape,
        preset: z.enum(PITCH_PRESET_IDS),
        /** By ascending `maximumAge`. The last band also covers older players. */
        ageBands: z
            .array(z.object({ ...ageLimitsShape, maximumAge: createRangeSchema(4, 19) }))
            .max(8)
            .refine(
                (bands) => bands.every((band, index) => band.maximumAge > (bands[index - 1]?.maximumAge ?? 0)),
                'Order by age.'
            ),
        /** Up to this league age, a removed pitcher cannot pitch again in the game. */
        noReturnMaximumAge: createRangeSchema(4, 19).nullable(),
        /** Every player present gets six defensive outs and one at-bat. */
        hasMandatoryPlay: z.boolean(),
    })
    .meta({ id: 'PitchRules' });
export type PitchRules = z.output<typeof pitchRulesSchema>;

/** The team's rules resolved for one player's age, so that a client needs no birth year. */
const pitchLimitsSchema = z
    .object({ ...teamLimitsShape, ...ageLimitsShape, mayReturnToPitch: z.boolean() })
    .meta({ id: 'PitchLimits' });
export type PitchLimits = z.output<typeof pitchLimitsSchema>;

export const outsideOutingInputSchema = z
    .object({
        date: z.iso.date('Pick a date.'),
        pitchCount: createRangeSchema(1, 200),
        outs: z.int(INNINGS_MESSAGE).min(0, INNINGS_MESSAGE).max(36, INNINGS_MESSAGE).default(0),
        teamName: createTextSchema(40).default(''),
    })
    .meta({ id: 'OutsideOutingInput' });
export type OutsideOutingInput = z.output<typeof outsideOutingInputSchema>;

export const leagueAgeInputSchema = z.object({ leagueAge: createRangeSchema(4, 19).nullable() }).meta({ id: 'LeagueAgeInput' });

/** One player's pitching and catching in one game on one calendar day of the team. */
const outingSchema = z
    .object({
        /** The event's id, or the id of a record for another team. */
        sourceId: z.uuid(),
        isOutside: z.boolean(),
        /** The opponent, or the other team that the player pitched for. */
        teamName: z.string(),
        playerId: z.uuid(),
        date: z.string(),
        pitchCount: z.int(),
        /** The pitches to the last batter after the first one. */
        finishingPitchCount: z.int(),
        outs: z.int(),
        catcherInnings: z.int(),
    })
    .meta({ id: 'Outing' });
export type Outing = z.output<typeof outingSchema>;

export const pitchingHistorySchema = z
    .object({
        rules: pitchRulesSchema,
        /** Parents receive `leagueAge` as null and `isLeagueAgeSet` as false. */
        players: z.array(
            z.object({ playerId: z.uuid(), limits: pitchLimitsSchema, leagueAge: z.int().nullable(), isLeagueAgeSet: z.boolean() })
        ),
        /** Within a day: pitches for other teams first, then games by start. */
        outings: z.array(outingSchema),
    })
    .meta({ id: 'PitchingHistory' });
export type PitchingHistory = z.output<typeof pitchingHistorySchema>;
