import { randomUUID } from 'node:crypto';
import { fillFairly } from '@homestand/shared/lineup/fillFairly';
import { getBatteryLimits } from '@homestand/shared/lineup/rotation';
import { getCalendarDate } from '@homestand/shared/pitching/calendarDates';
import { PITCH_PRESETS } from '@homestand/shared/pitching/presets';
import { computeTeamAvailability } from '@homestand/shared/pitching/teamAvailability';
import { getLineup, saveLineup } from '../../src/services/lineups/lineup.service';
import { createOutsideOuting } from '../../src/services/lineups/outsideOuting.service';
import { getPitchingHistory, savePitchRules } from '../../src/services/lineups/pitching.service';
import { listPlayingTime } from '../../src/services/lineups/playingTime.service';
import { getTeamRules } from '../../src/services/rules/teamRules.service';
import { listEvents } from '../../src/services/schedule/eventStore';
import type { DemoTeam } from './team';

/** Fills the next game's defense as the app would. Later games stay empty, so that Fill fairly can be tried. */
async function seedNextLineup({ dependencies, team, coach, players }: DemoTeam): Promise<void> {
    const events = await listEvents(dependencies.database, team.id, { seasonId: team.seasonId });
    const game = events.find(({ type, status }) => type === 'game' && status === 'scheduled');
    if (!game) return;

    const availabilities = computeTeamAvailability(
        await getPitchingHistory(dependencies, coach),
        getCalendarDate(game.start, team.timeZone)
    );
    const playingTimes = await listPlayingTime(dependencies.database, team.id, team.seasonId);
    const { innings: inningCount, fielderCount, isCoachPitch } = await getTeamRules(dependencies, team.id);
    const declinedRsvps = await dependencies.database
        .selectFrom('rsvps')
        .select('playerId')
        .where('eventId', '=', game.id)
        .where('answer', '=', 'no')
        .execute();
    const rotationPlayers = players
        .filter(({ id }) => !declinedRsvps.some(({ playerId }) => playerId === id))
        .map((player) => ({
            ...player,
            ...getBatteryLimits(availabilities.get(player.id)),
            seasonBenchInnings: playingTimes.find(({ playerId }) => playerId === player.id)?.benchInnings ?? 0,
        }));
    const defense = fillFairly({ players: rotationPlayers, inningCount, fielderCount, isCoachPitch }, []);
    const { battingOrder, bench, absent, version } = await getLineup(dependencies, team.id, game.id);
    await saveLineup(dependencies, coach, game.id, {
        battingOrder,
        bench,
        absent,
        defense,
        baseVersion: version,
        draftId: randomUUID(),
    });
}

export async function seedLineups(demo: DemoTeam): Promise<void> {
    const { dependencies, team, parent, today } = demo;
    await savePitchRules(dependencies, team.id, PITCH_PRESETS.littleLeague);
    const outing = { date: today.minus({ days: 4 }).toFormat('yyyy-MM-dd'), pitchCount: 32, outs: 6, teamName: 'Capital Travel' };
    for (const playerId of parent.linkedPlayerIds) await createOutsideOuting(dependencies, parent, playerId, outing);
    await seedNextLineup(demo);
}
