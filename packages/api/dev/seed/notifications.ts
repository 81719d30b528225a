import { sendAnnouncement } from '../../src/services/notifications/announcement.service';
import { markNotificationsRead } from '../../src/services/notifications/inbox.service';
import type { DemoTeam } from './team';

/** Leaves each demo login with one or two unread announcements above a history that is read. */
export async function seedNotifications({ dependencies, coach, assistant, parent }: DemoTeam): Promise<void> {
    for (const { userId } of [coach, assistant, parent]) await markNotificationsRead(dependencies, userId);
    await sendAnnouncement(dependencies, assistant, {
        message: 'Found a blue glove in the dugout. I’ll bring it to practice.',
        isUrgent: false,
    });
    await sendAnnouncement(dependencies, coach, {
        message: 'Navy jerseys for the next game, and bring extra water.',
        isUrgent: false,
    });
}
