import type { Dependencies } from '../../dependencies';
import type { PushMessage } from '../../gateways/pushGateway';

/** Sends `message` to every member of its team except the author of the change. */
export async function notifyTeam(
    { database, pushGateway }: Dependencies,
    message: PushMessage,
    authorId: string | null
): Promise<void> {
    const members = await database.selectFrom('memberships').select('userId').where('teamId', '=', message.teamId).execute();
    const recipients = members.filter(({ userId }) => userId !== authorId);
    await Promise.all(recipients.map(({ userId }) => pushGateway.send(userId, message)));
}
