import { IANAZone } from 'luxon';
import { z } from 'zod';
import { AGE_GROUPS } from '../roster/ageGroups';
import { ROLES } from '../roster/roles';
import { createRequiredTextSchema } from './text';

export const JOIN_CODE_LENGTH = 6;

export const seasonNameSchema = createRequiredTextSchema(40, 'Name the season.');

export const teamInputSchema = z
    .object({
        name: createRequiredTextSchema(40, 'Enter the team’s name.'),
        ageGroup: z.enum(AGE_GROUPS, 'Pick an age group.'),
        seasonName: seasonNameSchema,
        timeZone: z
            .string()
            .max(64)
            .refine((timeZone) => IANAZone.isValidZone(timeZone), 'Pick a time zone.'),
    })
    .meta({ id: 'TeamInput' });
export type TeamInput = z.output<typeof teamInputSchema>;

export const teamSettingsSchema = teamInputSchema.omit({ seasonName: true }).meta({ id: 'TeamSettings' });
export type TeamSettings = z.output<typeof teamSettingsSchema>;

export const joinTeamSchema = z
    .object({
        joinCode: z
            .string()
            .overwrite((joinCode) => joinCode.replace(/[\s-]/g, '').toUpperCase())
            .regex(new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`), `The code has ${JOIN_CODE_LENGTH} letters and numbers.`),
    })
    .meta({ id: 'JoinTeamInput' });

/** A team as one member sees it. `joinCode` is null for parents. */
export const teamSchema = z
    .object({
        id: z.uuid(),
        name: z.string(),
        ageGroup: z.enum(AGE_GROUPS),
        timeZone: z.string(),
        ownerId: z.uuid(),
        joinCode: z.string().nullable(),
        seasonId: z.uuid(),
        seasonName: z.string(),
        role: z.enum(ROLES),
        canStream: z.boolean(),
        linkedPlayerIds: z.array(z.uuid()),
    })
    .meta({ id: 'Team' });
export type Team = z.output<typeof teamSchema>;

/** `id` is the user's. Contact details and link requests reach only staff and the member. */
export const memberSchema = z
    .object({
        id: z.uuid(),
        displayName: z.string(),
        email: z.string().nullable(),
        phone: z.string().nullable(),
        role: z.enum(ROLES),
        canStream: z.boolean(),
        linkedPlayerIds: z.array(z.uuid()),
        requestedPlayerIds: z.array(z.uuid()),
    })
    .meta({ id: 'Member' });
export type Member = z.output<typeof memberSchema>;
