import type { AnnouncementInput } from '@homestand/shared/schemas/notification';
import type { Dependencies } from '../../dependencies';
import { getUser } from '../accounts/account.service';
import type { MemberActor } from '../actors';
import { notifyTeam } from './notifyTeam';

export async function sendAnnouncement(
    dependencies: Dependencies,
    { teamId, userId }: MemberActor,
    { message, isUrgent }: AnnouncementInput
): Promise<void> {
    const { displayName } = await getUser(dependencies, userId);
    const title = `Message from ${displayName}`;
    await notifyTeam(dependencies, { teamId, category: 'team', title, body: message, path: '/inbox', isUrgent }, userId);
}
