import { z } from 'zod';
import { MAXIMUM_BATCH_EVENT_COUNT, MAXIMUM_VERSION_EVENT_COUNT } from '../sync/limits';
import { playEventSchema } from './playEvent';
import { scoreboardSummarySchema } from './scoreboardSummary';

const deviceId = z.uuid().lowercase();
/** The device's clock at sending. It lets the server align `ts` with its own recordings. */
const sentAt = z.iso.datetime().optional();
/** PostgreSQL has no year 0. */
const newEvents = z
    .array(playEventSchema)
    .min(1)
    .refine((events) => events.every(({ ts }) => !ts.startsWith('0000')));

export const gameSchema = z
    .object({
        /** The id of the game's event. */
        gameId: z.uuid(),
        lastSeq: z.int(),
        updatedAt: z.string(),
        ourScore: z.int(),
        theirScore: z.int(),
        result: z.enum(['W', 'L', 'T']).nullable(),
        summary: scoreboardSummarySchema,
    })
    .meta({ id: 'Game' });

export const playBatchSchema = z
    .object({
        deviceId,
        /** The id of the event before the batch, or null for a batch that opens the log. */
        previousId: z.uuid().nullable(),
        events: newEvents.max(MAXIMUM_BATCH_EVENT_COUNT),
        sentAt,
    })
    .meta({ id: 'PlayBatch' });

/** `events` follow the caller's first `afterSeq` events. `afterSeq` is 0 if the caller's log does not match. */
export const logSuffixSchema = z.object({ afterSeq: z.int(), events: z.array(playEventSchema) }).meta({ id: 'LogSuffix' });

export const deviceInputSchema = z.object({ deviceId }).meta({ id: 'ScorerDevice' });

export const versionInputSchema = z.object({ events: newEvents.max(MAXIMUM_VERSION_EVENT_COUNT) }).meta({ id: 'GameVersionInput' });

export const logReplacementSchema = versionInputSchema.extend({ deviceId, sentAt }).meta({ id: 'LogReplacement' });

export const gameVersionSchema = z
    .object({ id: z.uuid(), summary: scoreboardSummarySchema, playCount: z.int(), createdAt: z.string() })
    .meta({ id: 'GameVersion' });

export type Game = z.output<typeof gameSchema>;
export type PlayBatch = z.output<typeof playBatchSchema>;
export type LogSuffix = z.output<typeof logSuffixSchema>;
export type LogReplacement = z.output<typeof logReplacementSchema>;
export type GameVersion = z.output<typeof gameVersionSchema>;
