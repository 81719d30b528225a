import { z } from 'zod';
import {
    ADVANCE_REASONS,
    MANUAL_END_REASONS,
    MAXIMUM_BATTER_COUNT,
    MAXIMUM_CORRECTION_CHANGE_COUNT,
    MAXIMUM_PLANNED_INNING_COUNT,
    MAXIMUM_PLAYER_COUNT,
    PITCH_TYPES,
    RESULT_TYPES,
    SIDES,
} from '../scoring/playTypes';
import { gameRulesSchema } from './gameRules';
import { createRequiredTextSchema, createTextSchema } from './text';

export const MAXIMUM_FIELDER_SEQUENCE_LENGTH = 12;
export const MAXIMUM_ERROR_COUNT = 6;

const side = z.enum(SIDES);
/** A roster player's UUID, or a generated id such as "opponent-batter-3". */
const playerId = z
    .string()
    .max(64)
    .regex(/^[\w-]+$/);
const occupiedBase = z.int().min(1).max(3);
const battingIndex = z
    .int()
    .min(0)
    .max(MAXIMUM_BATTER_COUNT - 1);
const runCount = z.int('Enter the runs.').min(0).max(199);
/** 1 is the pitcher and 10 the tenth fielder; see FIELD_POSITIONS. */
const positionNumber = z.int().min(1).max(10);
/** The fielders who handled the ball, in order: [6, 3]. */
const fielders = z.array(positionNumber).max(MAXIMUM_FIELDER_SEQUENCE_LENGTH);
/** One item per error: the fielder's position number, or null if unknown. */
const errors = z.array(positionNumber.nullable()).max(MAXIMUM_ERROR_COUNT);

/** Spectators receive the log, so a participant has no other field. */
export const participantSchema = z
    .object({
        id: playerId,
        firstName: createRequiredTextSchema(60, 'Enter a first name.'),
        lastInitial: createTextSchema(2),
        jersey: z.int('Enter a number from 0 to 99.').min(0).max(99).nullable(),
    })
    .meta({ id: 'Participant' });

const defense = z
    .object({
        P: playerId,
        C: playerId,
        '1B': playerId,
        '2B': playerId,
        '3B': playerId,
        SS: playerId,
        LF: playerId,
        CF: playerId,
        RF: playerId,
        SF: playerId,
    })
    .partial()
    .meta({ id: 'GameDefense' });
/** Index 0 is the first inning. An empty or missing inning keeps the previous defense. */
const defensePlan = z.array(defense).max(MAXIMUM_PLANNED_INNING_COUNT);

const teamSnapshotSchema = z
    .object({
        name: createRequiredTextSchema(120, 'Enter a team name.'),
        /** Everyone present. Those not in `battingOrder` are the bench. */
        players: z.array(participantSchema).max(MAXIMUM_PLAYER_COUNT),
        battingOrder: z.array(playerId).max(MAXIMUM_BATTER_COUNT),
        /** An open order gains a placeholder batter instead of returning to the top. */
        isOrderOpen: z.boolean(),
        defensePlan,
    })
    .meta({ id: 'TeamSnapshot' });

const advanceSchema = z
    .object({
        /** 0 is the batter. */
        from: z.int().min(0).max(3),
        /** 4 is home. With `out`, the base of the putout. */
        to: z.int().min(1).max(4),
        out: z.boolean(),
        /** Omitted if the batter's result caused the advance. */
        reason: z.enum(ADVANCE_REASONS).optional(),
        /** An error gave at least the last base. */
        isErrorAdvance: z.boolean().optional(),
        /** An error prevented this runner's putout. */
        isPutoutPrevented: z.boolean().optional(),
        /** The force was removed before this out, so a run that scored earlier counts. */
        isTagOut: z.boolean().optional(),
        /** Overrides the derived earned-run decision for this runner's run. */
        isEarned: z.boolean().optional(),
    })
    .meta({ id: 'Advance' });
const advances = z.array(advanceSchema).min(1).max(4);

/** Home plate is (0, 0), positive x is toward right field, and the fence is at distance 1. */
const hitLocationSchema = z
    .object({ x: z.number().min(-1.2).max(1.2), y: z.number().min(-0.3).max(1.2) })
    .meta({ id: 'HitLocation' });

const startEntrySchema = z
    .object({
        kind: z.literal('start'),
        rules: gameRulesSchema,
        ourSide: side,
        teams: z.object({ away: teamSnapshotSchema, home: teamSnapshotSchema }),
    })
    .meta({ id: 'StartEntry' });

/** A pitch that does not end the plate appearance. `errors` records a dropped foul fly. */
const pitchEntrySchema = z
    .object({ kind: z.literal('pitch'), pitch: z.enum(PITCH_TYPES), errors: errors.optional() })
    .meta({ id: 'PitchEntry' });

/** Ends a plate appearance. It includes the last pitch, so one undo removes both. */
const resultEntrySchema = z
    .object({
        kind: z.literal('result'),
        result: z.enum(RESULT_TYPES),
        /** Null if no pitch was thrown or recorded. */
        pitch: z.enum(PITCH_TYPES).nullable(),
        advances,
        fielders: fielders.optional(),
        errors: errors.optional(),
        hitLocation: hitLocationSchema.optional(),
        /** Overrides the derived RBI count. */
        rbi: z.int().min(0).max(4).optional(),
    })
    .meta({ id: 'ResultEntry' });

const runnerEntrySchema = z
    .object({ kind: z.literal('runner'), advances, fielders: fielders.optional(), errors: errors.optional() })
    .meta({ id: 'RunnerEntry' });

export const finalScoreSchema = z.object({ away: runCount, home: runCount });

/** Everything that the engine applies directly. A `player` that the team does not have yet joins it. */
export const playEntrySchema = z
    .discriminatedUnion('kind', [
        startEntrySchema,
        pitchEntrySchema,
        resultEntrySchema,
        runnerEntrySchema,
        z.object({ kind: z.literal('automaticOut') }),
        z.object({ kind: z.literal('substitution'), side, player: participantSchema, battingIndex }),
        z.object({ kind: z.literal('courtesyRunner'), base: occupiedBase, player: participantSchema }),
        z.object({ kind: z.literal('addBatter'), side, player: participantSchema, battingIndex: battingIndex.optional() }),
        z.object({ kind: z.literal('removePlayer'), side, playerId, isAutomaticOut: z.boolean() }),
        z.object({ kind: z.literal('setBatter'), battingIndex }),
        z.object({ kind: z.literal('closeOrder'), side, batterCount: z.int().min(1).max(MAXIMUM_BATTER_COUNT) }),
        z.object({ kind: z.literal('editPlayer'), side, player: participantSchema }),
        z.object({ kind: z.literal('changePitcher'), side, player: participantSchema }),
        z.object({ kind: z.literal('changeDefense'), side, defense }),
        z.object({ kind: z.literal('changeDefensePlan'), side, defensePlan }),
        z.object({ kind: z.literal('changeRules'), rules: gameRulesSchema }),
        z.object({ kind: z.literal('swapSides') }),
        z.object({
            kind: z.literal('adjustSituation'),
            balls: z.int().min(0).max(3).optional(),
            strikes: z.int().min(0).max(2).optional(),
            outs: z.int().min(0).max(2).optional(),
            runners: z
                .array(z.object({ base: occupiedBase, playerId }))
                .max(3)
                .optional(),
        }),
        z.object({ kind: z.literal('adjustScore'), side, inning: z.int().min(1).max(999), runs: runCount }),
        z.object({ kind: z.literal('adjustPitchCount'), side, playerId, pitchCount: z.int().min(0).max(299) }),
        z.object({ kind: z.literal('endHalf') }),
        z.object({ kind: z.literal('endGame'), reason: z.enum(MANUAL_END_REASONS), forfeitingSide: side.optional() }),
        z.object({ kind: z.literal('finalScore'), ...finalScoreSchema.shape }),
        z.object({ kind: z.literal('suspend') }),
        z.object({ kind: z.literal('resume') }),
        z.object({ kind: z.literal('reopen') }),
    ])
    .meta({ id: 'PlayEntry' });

const correctionChangeSchema = z
    .discriminatedUnion('type', [
        z.object({ type: z.literal('replace'), targetId: z.uuid(), entry: playEntrySchema }),
        z.object({ type: z.literal('delete'), targetId: z.uuid() }),
        z.object({ type: z.literal('insertBefore'), targetId: z.uuid(), id: z.uuid(), entry: playEntrySchema }),
    ])
    .meta({ id: 'CorrectionChange' });

const logEntrySchema = z.discriminatedUnion('kind', [
    ...playEntrySchema.options,
    z.object({ kind: z.literal('undo'), targetId: z.uuid() }),
    z.object({
        kind: z.literal('correction'),
        changes: z.array(correctionChangeSchema).min(1).max(MAXIMUM_CORRECTION_CHANGE_COUNT),
    }),
]);

const eventHeaderSchema = z.object({
    id: z.uuid(),
    /** Starts at 1 and has no gaps. */
    seq: z.int().min(1).max(20_000),
    ts: z.iso.datetime().max(30),
});

export const playEventSchema = z.intersection(eventHeaderSchema, logEntrySchema).meta({ id: 'PlayEvent' });

export type Participant = z.infer<typeof participantSchema>;
export type TeamSnapshot = z.infer<typeof teamSnapshotSchema>;
export type Advance = z.infer<typeof advanceSchema>;
export type HitLocation = z.infer<typeof hitLocationSchema>;
export type PlayEntry = z.infer<typeof playEntrySchema>;
export type CorrectionChange = z.infer<typeof correctionChangeSchema>;
/** A `PlayEntry`, an undo or a correction: a `PlayEvent` without `id`, `seq` and `ts`. */
export type LogEntry = z.infer<typeof logEntrySchema>;
export type PlayEvent = z.infer<typeof playEventSchema>;

export type EntryOfKind<Kind extends LogEntry['kind']> = Extract<LogEntry, { kind: Kind }>;
export type StartEntry = EntryOfKind<'start'>;
export type PitchEntry = EntryOfKind<'pitch'>;
export type ResultEntry = EntryOfKind<'result'>;
export type RunnerEntry = EntryOfKind<'runner'>;
