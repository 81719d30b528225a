import { randomInt } from 'node:crypto';
import { isStaffRole } from '@homestand/shared/roster/roles';
import { JOIN_CODE_LENGTH, type Team, type TeamInput, type TeamSettings } from '@homestand/shared/schemas/team';
import { DateTime } from 'luxon';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import { getUser } from '../accounts/account.service';
import { notifyStaff } from '../notifications/notifyTeam';
import { addMembership } from './addMembership';

/** Omits 0, O, 1, I and L, which are confused when read aloud or typed. */
const JOIN_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const FIRST_SEASON_MONTHS = 6;

async function generateUnusedJoinCode(database: Database): Promise<string> {
    const characters = Array.from({ length: JOIN_CODE_LENGTH }, () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)]);
    const joinCode = characters.join('');
    const holder = await database.selectFrom('teams').select('id').where('joinCode', '=', joinCode).executeTakeFirst();
    return holder ? generateUnusedJoinCode(database) : joinCode;
}

export async function listTeams({ database }: Dependencies, userId: string): Promise<Team[]> {
    const teams = await database
        .selectFrom('memberships')
        .innerJoin('teams', 'teams.id', 'memberships.teamId')
        .innerJoin('seasons', (join) => join.onRef('seasons.teamId', '=', 'teams.id').on('seasons.isCurrent', '=', true))
        .select(['teams.id', 'teams.name', 'ageGroup', 'timeZone', 'ownerId', 'joinCode'])
        .select(['seasons.id as seasonId', 'seasons.name as seasonName', 'role', 'canStream', 'linkedPlayerIds'])
        .where('userId', '=', userId)
        .orderBy('teams.name')
        .execute();
    return teams.map((team) => ({ ...team, joinCode: isStaffRole(team.role) ? team.joinCode : null }));
}

export async function getTeam(dependencies: Dependencies, userId: string, teamId: string): Promise<Team> {
    const team = (await listTeams(dependencies, userId)).find(({ id }) => id === teamId);
    if (!team) throw createNotFoundError('teamId', teamId);
    return team;
}

export async function createTeam(dependencies: Dependencies, userId: string, { seasonName, ...fields }: TeamInput): Promise<Team> {
    const today = DateTime.fromJSDate(dependencies.clock.now(), { zone: fields.timeZone });
    const startDate = today.toFormat('yyyy-MM-dd');
    const endDate = today.plus({ months: FIRST_SEASON_MONTHS }).toFormat('yyyy-MM-dd');

    const teamId = await dependencies.database.transaction().execute(async (transaction) => {
        const { id } = await transaction
            .insertInto('teams')
            .values({ ...fields, ownerId: userId, joinCode: await generateUnusedJoinCode(transaction) })
            .returning('id')
            .executeTakeFirstOrThrow();
        await addMembership(transaction, { teamId: id, userId, role: 'coach' });
        await transaction
            .insertInto('seasons')
            .values({ teamId: id, name: seasonName, startDate, endDate, isCurrent: true })
            .execute();
        return id;
    });
    // Sockets join their team rooms when they connect.
    dependencies.realtime.disconnectRoom(`user:${userId}`);
    return getTeam(dependencies, userId, teamId);
}

/** Adds the user as a parent. Joining again keeps the existing role. */
export async function joinTeam(dependencies: Dependencies, userId: string, joinCode: string): Promise<Team> {
    const { database, realtime } = dependencies;
    const { id: teamId } = await database
        .selectFrom('teams')
        .select('id')
        .where('joinCode', '=', joinCode)
        .executeTakeFirstOrThrow(() => new ApiError(404, 'UNKNOWN_JOIN_CODE', 'joinCode matches no team'));
    const isNewMember = await database
        .transaction()
        .execute((transaction) => addMembership(transaction, { teamId, userId, role: 'parent' }));
    if (isNewMember) {
        realtime.disconnectRoom(`user:${userId}`);
        realtime.emit(`team:${teamId}`, 'team:changed', { teamId });
        const { displayName } = await getUser(dependencies, userId);
        const text = { title: `${displayName} joined the team`, body: 'Link them to their player.' };
        await notifyStaff(dependencies, { ...text, teamId, category: 'team', path: `/members/${userId}` }, userId);
    }
    return getTeam(dependencies, userId, teamId);
}

export async function updateTeam({ database }: Dependencies, teamId: string, settings: TeamSettings): Promise<void> {
    await database.updateTable('teams').set(settings).where('id', '=', teamId).execute();
}

export async function replaceJoinCode({ database }: Dependencies, teamId: string): Promise<void> {
    const joinCode = await generateUnusedJoinCode(database);
    await database.updateTable('teams').set({ joinCode }).where('id', '=', teamId).execute();
}
