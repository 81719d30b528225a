import { countDaysBetween, getCalendarDate, HISTORY_DAY_COUNT } from '@homestand/shared/pitching/calendarDates';
import { isStaffRole } from '@homestand/shared/roster/roles';
import type { OutsideOutingInput } from '@homestand/shared/schemas/pitching';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import type { MemberActor } from '../actors';
import { getPlayer } from '../roster/player.service';

const MAXIMUM_DAILY_OUTING_COUNT = 4;

async function assertCanRecord({ database }: Dependencies, actor: MemberActor, playerId: string): Promise<void> {
    await getPlayer(database, actor.teamId, playerId);
    if (!isStaffRole(actor.role) && !actor.linkedPlayerIds.includes(playerId)) {
        throw new ApiError(403, 'FORBIDDEN', `userId=${actor.userId} is not linked to playerId=${playerId}`);
    }
}

export async function createOutsideOuting(
    dependencies: Dependencies,
    actor: MemberActor,
    playerId: string,
    input: OutsideOutingInput
): Promise<{ id: string }> {
    const { database, clock } = dependencies;
    const { teamId } = actor;
    await assertCanRecord(dependencies, actor, playerId);

    const { timeZone } = await database.selectFrom('teams').select('timeZone').where('id', '=', teamId).executeTakeFirstOrThrow();
    const daysAgo = countDaysBetween(input.date, getCalendarDate(clock.now().toISOString(), timeZone));
    if (daysAgo < 0 || daysAgo > HISTORY_DAY_COUNT) {
        throw new ApiError(400, 'DATE_OUT_OF_RANGE', `date=${input.date} is not within the last ${HISTORY_DAY_COUNT} days`);
    }

    const sameDayOutings = await database
        .selectFrom('outsideOutings')
        .select('id')
        .where((expression) => expression.and({ teamId, playerId, date: input.date }))
        .execute();
    if (sameDayOutings.length >= MAXIMUM_DAILY_OUTING_COUNT) {
        throw new ApiError(
            409,
            'TOO_MANY_OUTINGS',
            `playerId=${playerId} has ${sameDayOutings.length} outings on date=${input.date}`
        );
    }
    return database
        .insertInto('outsideOutings')
        .values({ ...input, teamId, playerId })
        .returning('id')
        .executeTakeFirstOrThrow();
}

export async function deleteOutsideOuting(
    dependencies: Dependencies,
    actor: MemberActor,
    playerId: string,
    outingId: string
): Promise<void> {
    await assertCanRecord(dependencies, actor, playerId);
    await dependencies.database
        .deleteFrom('outsideOutings')
        .where((expression) => expression.and({ playerId, id: outingId }))
        .returning('id')
        .executeTakeFirstOrThrow(() => createNotFoundError('outingId', outingId));
}
