import type { Dependencies } from '../dependencies';
import { deleteIdleSessions } from '../services/accounts/session.service';
import type { Job } from './defineJob';

async function deleteExpiredCodesAndRateLimits({ database, clock }: Dependencies): Promise<void> {
    const now = clock.now().toISOString();
    await database.deleteFrom('verificationCodes').where('expiresAt', '<', now).execute();
    await database.deleteFrom('rateLimits').where('expiresAt', '<', now).execute();
}

export const accountJobs: Job[] = [
    { name: 'deleteExpiredCodesAndRateLimits', cronPattern: '10 * * * *', run: deleteExpiredCodesAndRateLimits },
    { name: 'deleteIdleSessions', cronPattern: '15 * * * *', run: deleteIdleSessions },
];
