import type { Request, RequestHandler, Response } from 'express';
import { rateLimit, type Store } from 'express-rate-limit';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { hashToken } from '../services/tokens';

interface RateLimitOptions {
    /** Limiters with the same name share their counters. */
    name: string;
    limit: number;
    windowMs: number;
    /** Defaults to the client's address, which everyone on one ballpark's Wi-Fi shares. */
    getKey?: (request: Request, response: Response) => string;
    countsOnlyFailures?: boolean;
}

/** Counts hits in fixed windows. Keys are stored hashed because they hold e-mail addresses and phone numbers. */
function createDatabaseStore({ database, clock, logger }: Dependencies, { name, windowMs }: RateLimitOptions): Store {
    const getKeyHash = (key: string): string => hashToken(`${name}:${key}`);
    return {
        prefix: name,
        async increment(key) {
            const now = clock.now();
            const expiresAt = new Date(now.getTime() + windowMs).toISOString();
            const isExpired = sql`rate_limits.expires_at <= ${now}`;
            const counter = await database
                .insertInto('rateLimits')
                .values({ keyHash: getKeyHash(key), hitCount: 1, expiresAt })
                .onConflict((conflict) =>
                    conflict.column('keyHash').doUpdateSet({
                        hitCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.hit_count + 1 END`,
                        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
                    })
                )
                .returningAll()
                .executeTakeFirstOrThrow();
            return { totalHits: counter.hitCount, resetTime: new Date(counter.expiresAt) };
        },
        async decrement(key) {
            // This runs after the response, where no error handler would receive a rejection.
            await database
                .updateTable('rateLimits')
                .set({ hitCount: sql`greatest(hit_count - 1, 0)` })
                .where('keyHash', '=', getKeyHash(key))
                .execute()
                .catch((error: unknown) => logger.warn({ err: error, limiter: name }, 'rate limit decrement failed'));
        },
        async resetKey(key) {
            await database.deleteFrom('rateLimits').where('keyHash', '=', getKeyHash(key)).execute();
        },
    };
}

/** Refuses with 429 `RATE_LIMITED`. The counters are in PostgreSQL, so every server process shares them. */
export function createRateLimiter(dependencies: Dependencies, options: RateLimitOptions): RequestHandler {
    const { name, limit, windowMs, getKey, countsOnlyFailures = false } = options;
    return rateLimit({
        limit,
        windowMs,
        keyGenerator: getKey,
        skipSuccessfulRequests: countsOnlyFailures,
        store: createDatabaseStore(dependencies, options),
        handler: (_request, _response, next) =>
            next(new ApiError(429, 'RATE_LIMITED', `limiter=${name} allows limit=${limit} requests in windowMs=${windowMs}`)),
    });
}
