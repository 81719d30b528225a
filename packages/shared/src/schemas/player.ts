import { z } from 'zod';
import { ROSTER_POSITIONS } from '../roster/positions';
import { createRequiredTextSchema, createTextSchema } from './text';

const JERSEY_MESSAGE = 'Enter a number from 0 to 99.';
const BIRTH_YEAR_MESSAGE = 'Enter a year like 2017.';

export const playerInputSchema = z
    .object({
        firstName: createRequiredTextSchema(30, 'Enter a first name.'),
        lastInitial: z
            .string()
            .overwrite((lastInitial) => lastInitial.trim().replace(/\.$/, '').normalize().toUpperCase())
            .refine((lastInitial) => /^\p{L}$/u.test(lastInitial), 'Enter one letter.'),
        jersey: z.int(JERSEY_MESSAGE).min(0, JERSEY_MESSAGE).max(99, JERSEY_MESSAGE),
        primaryPos: z.enum(ROSTER_POSITIONS, 'Pick a position.'),
        secondaryPos: z.enum(ROSTER_POSITIONS).nullable().default(null),
        bats: z.enum(['L', 'R', 'S']).default('R'),
        throws: z.enum(['L', 'R']).default('R'),
        birthYear: z.int(BIRTH_YEAR_MESSAGE).min(1990, BIRTH_YEAR_MESSAGE).max(2100, BIRTH_YEAR_MESSAGE).nullable().default(null),
        notes: createTextSchema(1000).default(''),
    })
    .meta({ id: 'PlayerInput' });
export type PlayerInput = z.output<typeof playerInputSchema>;

/** Parents receive `birthYear` as null and `notes` as empty. */
export const playerSchema = z
    .object({
        id: z.uuid(),
        firstName: z.string(),
        lastInitial: z.string(),
        jersey: z.int(),
        primaryPos: z.enum(ROSTER_POSITIONS),
        secondaryPos: z.enum(ROSTER_POSITIONS).nullable(),
        bats: z.enum(['L', 'R', 'S']),
        throws: z.enum(['L', 'R']),
        birthYear: z.int().nullable(),
        notes: z.string(),
        archived: z.boolean(),
    })
    .meta({ id: 'Player' });
export type Player = z.output<typeof playerSchema>;
