import { z } from 'zod';
import { createRequiredTextSchema } from './text';

export const competitionKindSchema = z.enum(['league', 'tournament', 'friendly']);

export const competitionInputSchema = z
    .object({
        name: createRequiredTextSchema(60, 'Name the competition.'),
        kind: competitionKindSchema,
        /** Defaults to the current season. */
        seasonId: z.uuid().lowercase().optional(),
    })
    .meta({ id: 'CompetitionInput' });
export type CompetitionInput = z.output<typeof competitionInputSchema>;

export const competitionSchema = z
    .object({ id: z.uuid(), seasonId: z.uuid(), name: z.string(), kind: competitionKindSchema })
    .meta({ id: 'Competition' });
export type Competition = z.output<typeof competitionSchema>;
