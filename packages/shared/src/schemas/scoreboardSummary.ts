import { z } from 'zod';
import { END_REASONS, GAME_STATUSES, SIDES } from '../scoring/playTypes';
import type { ScoreboardSummary } from '../scoring/scoreboardSummary';
import { participantSchema } from './playEvent';

export const scoreboardSummarySchema = z
    .object({
        status: z.enum(GAME_STATUSES),
        ourSide: z.enum(SIDES),
        teamNames: z.object({ away: z.string(), home: z.string() }),
        runs: z.object({ away: z.int(), home: z.int() }),
        inning: z.int(),
        half: z.enum(['top', 'bottom']),
        balls: z.int(),
        strikes: z.int(),
        outs: z.int(),
        runners: z.array(z.object({ ...participantSchema.shape, base: z.int() })),
        batter: z.object({ ...participantSchema.shape, h: z.int(), ab: z.int() }).nullable(),
        pitcher: z.object({ ...participantSchema.shape, pitchCount: z.int() }).nullable(),
        result: z.enum(['W', 'L', 'T']).nullable(),
        endReason: z.enum(END_REASONS).nullable(),
    })
    .meta({ id: 'ScoreboardSummary' }) satisfies z.ZodType<ScoreboardSummary>;
