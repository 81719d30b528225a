import { reminderJobType, sendReminder } from '../services/notifications/reminder.service';
import { sendUrgentMail, urgentMailJobType } from '../services/notifications/urgentMail.service';
import { defineJob, type Job } from './defineJob';

const RETENTION_MS = 90 * 24 * 3_600_000;

export const notificationJobs: Job[] = [
    defineJob(reminderJobType, sendReminder),
    defineJob(urgentMailJobType, sendUrgentMail),
    {
        name: 'deleteOldNotifications',
        cronPattern: '20 9 * * *',
        async run({ database, clock }) {
            const cutoff = new Date(clock.now().getTime() - RETENTION_MS).toISOString();
            await database.deleteFrom('notifications').where('createdAt', '<', cutoff).execute();
        },
    },
];
