import { z } from 'zod';

/** The part of a stream that spectators also receive. */
export const streamStateSchema = z
    .object({
        gameId: z.uuid(),
        status: z.enum(['idle', 'connecting', 'live', 'reconnecting', 'ended']),
        /** Changes when the broadcaster reconnects, which is when viewers have to reconnect too. */
        sourceId: z.string().nullable(),
    })
    .meta({ id: 'StreamState' });

export const streamDetailsSchema = streamStateSchema
    .extend({
        isServerReady: z.boolean(),
        /** Null unless the stream is active in a session other than the caller's. */
        otherBroadcasterName: z.string().nullable(),
        /** The signed directory of `live.m3u8` and `replay.m3u8`. It is valid while the session and the membership are. */
        playbackPath: z.string(),
        retentionDays: z.int(),
        recording: z.object({ durationSec: z.int(), expiresAt: z.iso.datetime() }).nullable(),
    })
    .meta({ id: 'StreamDetails' });

export const clipSchema = z
    .object({ mediaId: z.uuid(), playId: z.uuid().nullable(), caption: z.string(), startedAt: z.iso.datetime() })
    .meta({ id: 'Clip' });

export type StreamState = z.infer<typeof streamStateSchema>;
export type StreamDetails = z.infer<typeof streamDetailsSchema>;
export type Clip = z.infer<typeof clipSchema>;
