import { z } from 'zod';
import { createRangeSchema } from './numbers';

export const MAXIMUM_RUN_RULE_COUNT = 5;

/** Presets are in `scoring/rulePresets`, which does not import zod. */
export const gameRulesSchema = z
    .object({
        innings: createRangeSchema(1, 9),
        fielderCount: createRangeSchema(9, 10),
        /** Maximum runs in a half-inning. */
        runCap: createRangeSchema(1, 30).nullable(),
        /** Also applies to extra innings. */
        isRunCapLiftedInLastInning: z.boolean(),
        /** Ending the game is offered at a lead of `lead` runs after `inning` innings. */
        runRules: z
            .array(z.object({ inning: createRangeSchema(1, 9), lead: createRangeSchema(1, 50) }))
            .max(MAXIMUM_RUN_RULE_COUNT),
        timeLimitMinutes: createRangeSchema(15, 360).nullable(),
        allowsExtraInnings: z.boolean(),
        extraInningRunnerBase: createRangeSchema(1, 3).nullable(),
        allowsStealing: z.boolean(),
        allowsDroppedThirdStrike: z.boolean(),
        isCoachPitch: z.boolean(),
        /** Maximum pitches to one batter while `isCoachPitch` is true. */
        coachPitchCap: createRangeSchema(1, 20),
    })
    .meta({ id: 'GameRules' });

export type GameRules = z.infer<typeof gameRulesSchema>;
