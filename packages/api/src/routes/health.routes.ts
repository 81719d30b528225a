import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../errors';
import { defineRoute } from '../routing/defineRoute';

export const healthRoutes = [
    defineRoute({
        operationId: 'getHealth',
        summary: 'Check that the server and its database answer',
        method: 'get',
        path: '/health',
        access: 'public',
        response: z.object({ status: z.literal('ok') }),
        handler: async ({ dependencies }) => {
            try {
                await sql`SELECT 1`.execute(dependencies.database);
            } catch {
                throw new ApiError(503, 'DATABASE_UNAVAILABLE', 'the database at DATABASE_URL does not answer');
            }
            return { status: 'ok' as const };
        },
    }),
];
