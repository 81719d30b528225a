import { addDays, getCalendarDate, HISTORY_DAY_COUNT } from '@homestand/shared/pitching/calendarDates';
import { getDefaultLeagueAge, getPitchLimits, PITCH_PRESETS } from '@homestand/shared/pitching/presets';
import { isStaffRole } from '@homestand/shared/roster/roles';
import { pitchRulesSchema, type PitchingHistory, type PitchRules } from '@homestand/shared/schemas/pitching';
import type { Dependencies } from '../../dependencies';
import type { MemberActor } from '../actors';
import { getPlayer } from '../roster/player.service';
import { listOutings } from './outings';

/** Returns the limits and the outings within `HISTORY_DAY_COUNT` days of `date`, which defaults to today. */
export async function getPitchingHistory(
    { database, clock }: Dependencies,
    { teamId, role }: MemberActor,
    date?: string
): Promise<PitchingHistory> {
    const { ageGroup, timeZone, ...team } = await database
        .selectFrom('teams')
        .leftJoin('pitchRules', 'pitchRules.teamId', 'teams.id')
        .select(['ageGroup', 'timeZone', 'rules'])
        .where('teams.id', '=', teamId)
        .executeTakeFirstOrThrow();
    const rules = team.rules === null ? PITCH_PRESETS.pitchSmart : pitchRulesSchema.parse(team.rules);
    const today = getCalendarDate(clock.now().toISOString(), timeZone);

    const playerRows = await database
        .selectFrom('players')
        .leftJoin('leagueAges', 'leagueAges.playerId', 'players.id')
        .select(['players.id', 'birthYear', 'leagueAge'])
        .where('teamId', '=', teamId)
        .execute();
    const players = playerRows.map((row) => {
        // Always the current year: varying `date` would otherwise reveal the birth year through the limits.
        const leagueAge = row.leagueAge ?? getDefaultLeagueAge(row.birthYear, ageGroup, Number(today.slice(0, 4)));
        const age = isStaffRole(role)
            ? { leagueAge, isLeagueAgeSet: row.leagueAge !== null }
            : { leagueAge: null, isLeagueAgeSet: false };
        return { playerId: row.id, limits: getPitchLimits(rules, leagueAge), ...age };
    });

    const range = {
        startDate: addDays(date ?? today, -HISTORY_DAY_COUNT),
        endDate: addDays(date ?? today, HISTORY_DAY_COUNT),
        timeZone,
    };
    return { rules, players, outings: await listOutings(database, teamId, range) };
}

export async function savePitchRules({ database }: Dependencies, teamId: string, rules: PitchRules): Promise<PitchRules> {
    await database
        .insertInto('pitchRules')
        .values({ teamId, rules })
        .onConflict((conflict) => conflict.column('teamId').doUpdateSet({ rules }))
        .execute();
    return rules;
}

/** Null restores the age that follows from the birth year. */
export async function setLeagueAge(
    { database }: Dependencies,
    teamId: string,
    playerId: string,
    leagueAge: number | null
): Promise<void> {
    await getPlayer(database, teamId, playerId);
    if (leagueAge === null) {
        await database.deleteFrom('leagueAges').where('playerId', '=', playerId).execute();
        return;
    }
    await database
        .insertInto('leagueAges')
        .values({ playerId, leagueAge })
        .onConflict((conflict) => conflict.column('playerId').doUpdateSet({ leagueAge }))
        .execute();
}
