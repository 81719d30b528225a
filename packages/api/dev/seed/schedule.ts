import { eventInputSchema, type TeamEvent } from '@homestand/shared/schemas/event';
import { locationSchema } from '@homestand/shared/schemas/location';
import type { RsvpInput } from '@homestand/shared/schemas/rsvp';
import type { z } from 'zod';
import { saveLocation } from '../../src/services/places/savedLocation.service';
import { createCompetition } from '../../src/services/schedule/competition.service';
import { createEvent, setCancellation } from '../../src/services/schedule/event.service';
import { saveRsvp } from '../../src/services/schedule/rsvp.service';
import { DEMO_LOCATIONS } from './locations';
import type { DemoTeam } from './team';

const PRACTICE_WEEK_COUNT = 6;
/** By roster order. The other players have not replied. */
const ANSWERS: RsvpInput['answer'][] = ['yes', 'yes', 'yes', 'yes', 'maybe', 'yes', 'yes', 'yes', 'no', 'yes'];

type DemoEvent = Omit<z.input<typeof eventInputSchema>, 'start' | 'end'>;

function seedEvent({ dependencies, coach, today }: DemoTeam, days: number, time: string, fields: DemoEvent): Promise<TeamEvent> {
    const [hour, minute] = time.split(':').map(Number);
    const start = today.plus({ days }).set({ hour, minute });
    const end = start.plus({ minutes: fields.opponent ? 120 : 90 });
    return createEvent(dependencies, coach, eventInputSchema.parse({ ...fields, start: start.toISO(), end: end.toISO() }));
}

async function seedAnswers({ dependencies, coach, players }: DemoTeam, event: TeamEvent): Promise<void> {
    for (const [index, { id: playerId }] of players.entries()) {
        const answer = ANSWERS[index];
        if (answer) await saveRsvp(dependencies, coach, event.id, { playerId, answer });
    }
}

export async function seedSchedule(demo: DemoTeam): Promise<void> {
    const { dependencies, team, coach, today } = demo;
    const { database } = dependencies;
    const { riverside, lincoln, complex } = DEMO_LOCATIONS;
    for (const location of Object.values(DEMO_LOCATIONS)) await saveLocation(database, team.id, locationSchema.parse(location));
    const league = await createCompetition(database, team.id, { name: 'City League', kind: 'league' });
    const tournament = await createCompetition(database, team.id, { name: 'Spring Classic', kind: 'tournament' });
    const leagueGame = { type: 'game', competitionId: league.id, arrivalMinutes: 30 } as const;
    const tournamentGame = { type: 'game', competitionId: tournament.id, arrivalMinutes: 45, location: complex } as const;

    const repeatUntil = today.plus({ weeks: PRACTICE_WEEK_COUNT }).toISODate();
    await seedAnswers(demo, await seedEvent(demo, 2, '17:30', { type: 'practice', location: riverside, repeatUntil }));

    const notes = 'White jerseys. The Ramans are bringing snacks. Park in the north lot.';
    await seedAnswers(
        demo,
        await seedEvent(demo, 3, '18:00', { ...leagueGame, opponent: 'Foxes', homeAway: 'home', location: riverside, notes })
    );

    const rainout = await seedEvent(demo, 4, '18:00', { ...leagueGame, opponent: 'Pirates', homeAway: 'away', location: lincoln });
    await setCancellation(dependencies, coach, rainout.id, {
        isCancelled: true,
        reason: 'Field flooded, to be rescheduled',
        scope: 'single',
    });

    await seedEvent(demo, 7, '09:00', { ...tournamentGame, opponent: 'Bulldogs', homeAway: 'away' });
    await seedEvent(demo, 7, '13:30', { ...tournamentGame, opponent: 'Comets', homeAway: 'home' });
    await seedEvent(demo, 10, '17:00', { type: 'other', title: 'Team photos', location: lincoln, notes: 'Full uniform and caps.' });
    await seedEvent(demo, 14, '10:00', { type: 'scrimmage', opponent: 'Pioneers', homeAway: 'home', location: riverside });
}
