import { z } from 'zod';
import { FIELD_POSITIONS } from '../roster/positions';
import { MAXIMUM_BATTER_COUNT, MAXIMUM_PLANNED_INNING_COUNT } from '../scoring/playTypes';

/** Jersey numbers run from 0 to 99, which bounds the active roster. */
const MAXIMUM_ROSTER_SIZE = 100;

const playerId = z.uuid().lowercase();

const lineupShape = {
    battingOrder: z.array(playerId).max(MAXIMUM_BATTER_COUNT),
    /** Present, but not in the batting order. */
    bench: z.array(playerId).max(MAXIMUM_ROSTER_SIZE),
    absent: z.array(playerId).max(MAXIMUM_ROSTER_SIZE),
    /** Index 0 is the first inning. Empty slots and duplicates are warnings, so they can be saved. */
    defense: z.array(z.partialRecord(z.enum(FIELD_POSITIONS), playerId)).max(MAXIMUM_PLANNED_INNING_COUNT),
};

export const lineupInputSchema = z
    .object({
        ...lineupShape,
        /** The version that the edits started from. */
        baseVersion: z.int32().min(0),
        /** Identifies one device's run of edits, so that a retry after a lost response is not a conflict. */
        draftId: z.uuid().lowercase(),
    })
    .refine(
        ({ battingOrder, bench, absent }) =>
            new Set([...battingOrder, ...bench, ...absent]).size === battingOrder.length + bench.length + absent.length,
        { path: ['battingOrder'], error: 'List each player once.' }
    )
    .meta({ id: 'LineupInput' });
export type LineupInput = z.output<typeof lineupInputSchema>;

/** `version` is 0 until the first save. */
export const gameLineupSchema = z
    .object({ ...lineupShape, eventId: z.uuid(), version: z.int(), editorName: z.string().nullable() })
    .meta({ id: 'GameLineup' });
export type GameLineup = z.output<typeof gameLineupSchema>;
export type Lineup = Pick<GameLineup, keyof typeof lineupShape>;

export const playingTimeSchema = z
    .object({ playerId: z.uuid(), gameCount: z.int(), infieldInnings: z.int(), outfieldInnings: z.int(), benchInnings: z.int() })
    .meta({ id: 'PlayingTime' });
export type PlayingTime = z.output<typeof playingTimeSchema>;
