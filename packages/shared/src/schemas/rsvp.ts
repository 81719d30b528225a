import { z } from 'zod';

const answerSchema = z.enum(['yes', 'no', 'maybe']).meta({ id: 'RsvpAnswer' });

/** A null `playerId` answers for the caller. */
export const rsvpInputSchema = z
    .object({ playerId: z.uuid().lowercase().nullable().default(null), answer: answerSchema })
    .meta({ id: 'RsvpInput' });
export type RsvpInput = z.output<typeof rsvpInputSchema>;

export const ownRsvpSchema = z
    .object({ eventId: z.uuid(), playerId: z.uuid().nullable(), answer: answerSchema })
    .meta({ id: 'OwnRsvp' });
export type OwnRsvp = z.output<typeof ownRsvpSchema>;

/** An active player, or a member without one. `answer` is null until they reply. */
export const rsvpSchema = z
    .object({
        playerId: z.uuid().nullable(),
        userId: z.uuid().nullable(),
        name: z.string(),
        jersey: z.number().nullable(),
        answer: z.union([answerSchema, z.null()]),
    })
    .meta({ id: 'Rsvp' });
export type Rsvp = z.output<typeof rsvpSchema>;
