import type { Job } from './defineJob';

export const accountJobs: Job[] = [
    {
        name: 'deleteExpiredCodesAndRateLimits',
        cronPattern: '10 * * * *',
        async run({ database, clock }) {
            const now = clock.now().toISOString();
            await database.deleteFrom('verificationCodes').where('expiresAt', '<', now).execute();
            await database.deleteFrom('rateLimits').where('expiresAt', '<', now).execute();
        },
    },
];
