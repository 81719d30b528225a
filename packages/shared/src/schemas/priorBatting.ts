import { z } from 'zod';

/** The season's batting before one game. A client adds that game from its own log, so a live game needs no refetch. */
export const priorBattingSchema = z
    .object({
        /** False for a scrimmage or a cancelled game, whose at-bats never enter the season. */
        isGameCounted: z.boolean(),
        /** Every player of the roster, including those who have not batted. */
        players: z.array(z.object({ playerId: z.uuid(), ab: z.number(), h: z.number() })),
    })
    .meta({ id: 'PriorBatting' });
export type PriorBatting = z.output<typeof priorBattingSchema>;
