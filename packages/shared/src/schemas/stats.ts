import { z } from 'zod';
import { FIELD_POSITIONS } from '../roster/positions';
import { RESULT_TYPES } from '../scoring/playTypes';
import { EMPTY_BATTING_LINE, EMPTY_FIELDING_LINE, EMPTY_PITCHING_LINE } from '../stats/statLines';
import { playerSchema } from './player';

function createCountShape<Key extends string>(emptyLine: Record<Key, number>): Record<Key, z.ZodNumber> {
    return Object.fromEntries(Object.keys(emptyLine).map((key) => [key, z.number()])) as Record<Key, z.ZodNumber>;
}

const battingShape = createCountShape(EMPTY_BATTING_LINE);
const pitchingShape = createCountShape(EMPTY_PITCHING_LINE);
const fieldingShape = createCountShape(EMPTY_FIELDING_LINE);
const inningsByPosition = z.partialRecord(z.enum(FIELD_POSITIONS), z.number());

/** Without `seasonId`, all seasons count. */
export const statsFilterSchema = z.object({ seasonId: z.uuid().optional(), competitionId: z.uuid().optional() });
export type StatsFilter = z.output<typeof statsFilterSchema>;

const countedGameShape = {
    gameId: z.uuid(),
    start: z.string(),
    opponent: z.string().nullable(),
    homeAway: z.enum(['home', 'away']).nullable(),
    seasonId: z.uuid(),
    seasonName: z.string(),
    competitionId: z.uuid().nullable(),
    competitionName: z.string().nullable(),
    ourScore: z.number(),
    theirScore: z.number(),
    result: z.enum(['W', 'L', 'T']),
};
const countedGameSchema = z.object(countedGameShape).meta({ id: 'CountedGame' });
export type CountedGame = z.output<typeof countedGameSchema>;

const playerTotalsSchema = z
    .object({
        playerId: z.uuid(),
        ...playerSchema.pick({ firstName: true, lastInitial: true, jersey: true }).shape,
        batting: z.object({ ...battingShape, gameCount: z.number() }),
        pitching: z.object({ ...pitchingShape, gameCount: z.number() }),
        fielding: z.object({ ...fieldingShape, inningsByPosition }),
    })
    .meta({ id: 'PlayerTotals' });

/** `games` is by start and `players` by jersey number. `inningsPerGame` is the basis of ERA. */
export const teamStatsSchema = z
    .object({ inningsPerGame: z.number(), games: z.array(countedGameSchema), players: z.array(playerTotalsSchema) })
    .meta({ id: 'TeamStats' });
export type TeamStats = z.output<typeof teamStatsSchema>;

const playerGameSchema = z
    .object({
        ...countedGameShape,
        batting: z.object(battingShape).nullable(),
        pitching: z.object(pitchingShape).nullable(),
        fielding: z.object(fieldingShape).nullable(),
        inningsByPosition,
        battedBalls: z.array(z.object({ x: z.number(), y: z.number(), result: z.enum(RESULT_TYPES) })),
    })
    .meta({ id: 'PlayerGame' });

/** Every game that the player took part in, by start. */
export const playerStatsSchema = z
    .object({ inningsPerGame: z.number(), games: z.array(playerGameSchema) })
    .meta({ id: 'PlayerStats' });
export type PlayerStats = z.output<typeof playerStatsSchema>;
