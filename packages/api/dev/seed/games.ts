import { randomUUID } from 'node:crypto';
import { eventInputSchema } from '@homestand/shared/schemas/event';
import type { GameState } from '@homestand/shared/scoring/gameState';
import type { DateTime } from 'luxon';
import { createPlayBatches } from '../../../shared/dev/createPlayBatches';
import { createSampleSetup } from '../../../shared/dev/sampleSetup';
import { simulateGame } from '../../../shared/dev/simulateGame';
import { createCompetition } from '../../src/services/schedule/competition.service';
import { createEvent } from '../../src/services/schedule/event.service';
import { appendPlays } from '../../src/services/scoring/append.service';
import { releaseScorerLock } from '../../src/services/scoring/scorerLock.service';
import { DEMO_LOCATIONS } from './locations';
import type { DemoTeam } from './team';

const COMPETITION_KINDS = { 'City League': 'league', 'Opening Cup': 'tournament' } as const;

/** A game without a competition is a scrimmage. `seed` fixes the plays, and so the score. */
type DemoGame = [daysAgo: number, opponent: string, competition: keyof typeof COMPETITION_KINDS | null, seed: number];

const PREVIOUS_SEASON_GAMES: DemoGame[] = [
    [150, 'Bears', 'City League', 1],
    [143, 'Otters', 'City League', 2],
    [136, 'Comets', 'City League', 3],
    [129, 'Foxes', 'City League', 4],
    [122, 'Rockets', 'City League', 5],
];
const CURRENT_SEASON_GAMES: DemoGame[] = [
    [49, 'Pioneers', null, 6],
    [43, 'Comets', 'Opening Cup', 7],
    [42, 'Storm', 'Opening Cup', 8],
    [36, 'Bears', 'Opening Cup', 9],
    [29, 'Foxes', 'City League', 10],
    [22, 'Rockets', 'City League', 11],
    [15, 'Otters', 'City League', 12],
    [8, 'Storm', 'City League', 13],
    [1, 'Bears', 'City League', 14],
];
const LIVE_GAME: DemoGame = [0, 'Otters', 'City League', 15];

function isInFourthInning({ inning, half, outs, balls, runners }: GameState): boolean {
    return inning > 4 || (inning === 4 && half === 'bottom' && outs > 0 && balls > 0 && runners.length > 0);
}

async function seedCompetition({ dependencies, team }: DemoTeam, seasonId: string, name: DemoGame[2]): Promise<string | null> {
    return name && (await createCompetition(dependencies.database, team.id, { seasonId, name, kind: COMPETITION_KINDS[name] })).id;
}

async function seedGame(demo: DemoTeam, seasonId: string, game: DemoGame, start: DateTime): Promise<void> {
    const { dependencies, coach, team, players } = demo;
    const [, opponent, competition, seed] = game;
    const homeAway = seed % 2 === 0 ? 'away' : 'home';
    const input = eventInputSchema.parse({
        type: competition ? 'game' : 'scrimmage',
        start: start.toISO(),
        end: start.plus({ hours: 2 }).toISO(),
        location: homeAway === 'home' ? DEMO_LOCATIONS.riverside : DEMO_LOCATIONS.lincoln,
        competitionId: await seedCompetition(demo, seasonId, competition),
        seasonId,
        opponent,
        homeAway,
    });
    const event = await createEvent(dependencies, coach, input);

    // The first three of the order pitch, so rotating it by three rests the previous game's pitchers.
    const offset = (seed * 3) % players.length;
    const battingOrder = [...players.slice(offset), ...players.slice(0, offset)];
    const { events } = simulateGame({
        seed,
        setup: createSampleSetup({ ourSide: homeAway, opponent: { name: opponent } }, battingOrder),
        startTime: start.toJSDate(),
        shouldStop: game === LIVE_GAME ? isInFourthInning : undefined,
    });
    const deviceId = randomUUID();
    for (const batch of createPlayBatches(deviceId, events)) await appendPlays(dependencies, coach, event.id, batch);
    await releaseScorerLock(dependencies, team.id, event.id, deviceId);
}

/** Dates the current season around today, and returns the id of a new season before it. */
async function seedSeasons({ dependencies: { database }, team, today }: DemoTeam): Promise<string> {
    const getDate = (days: number): string => today.plus({ days }).toFormat('yyyy-MM-dd');
    await database
        .updateTable('seasons')
        .set({ startDate: getDate(-60), endDate: getDate(120) })
        .where('id', '=', team.seasonId)
        .execute();
    const { id } = await database
        .insertInto('seasons')
        .values({
            teamId: team.id,
            name: `Fall ${today.year - 1}`,
            startDate: getDate(-160),
            endDate: getDate(-110),
            isCurrent: false,
        })
        .returning('id')
        .executeTakeFirstOrThrow();
    return id;
}

export async function seedGames(demo: DemoTeam): Promise<void> {
    const { dependencies, team, today } = demo;
    const getStart = ([daysAgo]: DemoGame): DateTime => today.minus({ days: daysAgo }).set({ hour: 17, minute: 30 });
    const previousSeasonId = await seedSeasons(demo);
    for (const game of PREVIOUS_SEASON_GAMES) await seedGame(demo, previousSeasonId, game, getStart(game));
    for (const game of CURRENT_SEASON_GAMES) await seedGame(demo, team.seasonId, game, getStart(game));

    const now = today.plus(dependencies.clock.now().getTime() - today.toMillis());
    await seedGame(demo, team.seasonId, LIVE_GAME, now.minus({ minutes: 75 + (now.minute % 15) }).startOf('minute'));
}
