import { formatDateTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { formatList } from '@homestand/shared/format/list';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { isStaffRole } from '@homestand/shared/roster/roles';
import type { TeamEvent } from '@homestand/shared/schemas/event';
import type { OwnRsvp, Rsvp, RsvpInput } from '@homestand/shared/schemas/rsvp';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { Delivery } from '../../gateways/pushGateway';
import type { MemberActor } from '../actors';
import { getPlayer } from '../roster/player.service';
import { lockTeam } from '../teams/lockTeam';
import { getEvent } from './event.service';
import { resolveSeasonId } from './season';

const RSVP_REMINDER_INTERVAL_MS = 10 * 60_000;

/** `responderIds` are the members whom the event asks for this answer. */
type Attendee = Rsvp & { responderIds: string[] };

/** Active players by jersey number, then the members who have no active linked player. */
async function listAttendees(database: Database, teamId: string, eventId: string): Promise<Attendee[]> {
    const players = await database
        .selectFrom('players')
        .leftJoin('rsvps', (join) => join.onRef('rsvps.playerId', '=', 'players.id').on('rsvps.eventId', '=', eventId))
        .select(['players.id', 'firstName', 'lastInitial', 'jersey', 'answer'])
        .where('players.teamId', '=', teamId)
        .where('archived', '=', false)
        .orderBy('jersey')
        .execute();
    const members = await database
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .leftJoin('rsvps', (join) => join.onRef('rsvps.userId', '=', 'users.id').on('rsvps.eventId', '=', eventId))
        .select(['users.id', 'displayName', 'linkedPlayerIds', 'answer'])
        .where('memberships.teamId', '=', teamId)
        .orderBy('displayName')
        .execute();

    const playerAttendees = players.map(({ id, jersey, answer, ...player }) => {
        const responderIds = members.filter(({ linkedPlayerIds }) => linkedPlayerIds.includes(id)).map((member) => member.id);
        return { playerId: id, userId: null, name: formatPlayerName(player), jersey, answer, responderIds };
    });
    const memberAttendees = members
        .filter(({ id }) => !playerAttendees.some(({ responderIds }) => responderIds.includes(id)))
        .map(({ id, displayName, answer }) => ({
            playerId: null,
            userId: id,
            name: displayName,
            jersey: null,
            answer,
            responderIds: [id],
        }));
    return [...playerAttendees, ...memberAttendees];
}

function assertNotCancelled(event: TeamEvent): void {
    if (event.status === 'cancelled') throw new ApiError(409, 'EVENT_CANCELLED', `eventId=${event.id} is cancelled`);
}

/** Staff get every attendee. A parent gets only those they answer for. */
export async function listRsvps({ database }: Dependencies, actor: MemberActor, eventId: string): Promise<Rsvp[]> {
    await getEvent(database, actor.teamId, eventId);
    const attendees = await listAttendees(database, actor.teamId, eventId);
    return isStaffRole(actor.role) ? attendees : attendees.filter(({ responderIds }) => responderIds.includes(actor.userId));
}

/** The answers of the member and of their linked players, for a whole season. */
export async function listOwnRsvps({ database }: Dependencies, actor: MemberActor, seasonId?: string): Promise<OwnRsvp[]> {
    return database
        .selectFrom('rsvps')
        .innerJoin('events', 'events.id', 'rsvps.eventId')
        .select(['eventId', 'playerId', 'answer'])
        .where('rsvps.teamId', '=', actor.teamId)
        .where('events.seasonId', '=', await resolveSeasonId(database, actor.teamId, seasonId))
        .where((expression) =>
            expression('userId', '=', actor.userId).or('playerId', '=', sql<string>`ANY(${actor.linkedPlayerIds})`)
        )
        .execute();
}

export async function saveRsvp({ database }: Dependencies, actor: MemberActor, eventId: string, input: RsvpInput): Promise<void> {
    const { teamId, userId, role, linkedPlayerIds } = actor;
    const { playerId, answer } = input;
    assertNotCancelled(await getEvent(database, teamId, eventId));
    if (playerId) {
        await getPlayer(database, teamId, playerId);
        if (!isStaffRole(role) && !linkedPlayerIds.includes(playerId)) {
            throw new ApiError(403, 'FORBIDDEN', `playerId=${playerId} is not linked to userId=${userId}`);
        }
    }
    await database
        .insertInto('rsvps')
        .values({ teamId, eventId, playerId, userId: playerId ? null : userId, answer })
        .onConflict((conflict) => conflict.columns(['eventId', playerId ? 'playerId' : 'userId']).doUpdateSet({ answer }))
        .execute();
}

/** Records the reminder's time, or throws if the last one is too recent. Returns the team's time zone. */
function claimRsvpReminder({ database, clock }: Dependencies, teamId: string, eventId: string): Promise<{ timeZone: string }> {
    const cutoff = new Date(clock.now().getTime() - RSVP_REMINDER_INTERVAL_MS).toISOString();
    return database.transaction().execute(async (transaction) => {
        const team = await lockTeam(transaction, teamId);
        await transaction
            .updateTable('events')
            .set({ rsvpRemindedAt: clock.now().toISOString() })
            .where('id', '=', eventId)
            .where((expression) => expression('rsvpRemindedAt', 'is', null).or('rsvpRemindedAt', '<=', cutoff))
            .returning('id')
            .executeTakeFirstOrThrow(
                () => new ApiError(409, 'RECENTLY_REMINDED', `eventId=${eventId} had a reminder after ${cutoff}`)
            );
        return team;
    });
}

/** Sends one notification to each other member who still owes an answer. */
export async function sendRsvpReminders(
    dependencies: Dependencies,
    { teamId, userId: authorId }: MemberActor,
    eventId: string
): Promise<{ recipientCount: number }> {
    const event = await getEvent(dependencies.database, teamId, eventId);
    assertNotCancelled(event);
    const unanswered = (await listAttendees(dependencies.database, teamId, eventId)).filter(({ answer }) => answer === null);
    const recipientIds = [...new Set(unanswered.flatMap(({ responderIds }) => responderIds))].filter((id) => id !== authorId);
    if (recipientIds.length === 0) return { recipientCount: 0 };

    const { timeZone } = await claimRsvpReminder(dependencies, teamId, eventId);
    const body = `${formatEventTitle(event)}, ${formatDateTime(event.start, timeZone)}. Your coach is waiting for a reply.`;
    const deliveries = recipientIds.map((userId): Delivery => {
        const players = unanswered.filter(({ playerId, responderIds }) => playerId && responderIds.includes(userId));
        const subject = formatList(players.map(({ name }) => name)) || 'you';
        const title = `${players.length === 1 ? 'Is' : 'Are'} ${subject} going?`;
        return { userId, payload: { teamId, category: 'team', title, body, path: `/event/${eventId}` } };
    });
    await dependencies.pushGateway.sendBatch(deliveries);
    return { recipientCount: recipientIds.length };
}
