import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/connection';

/** Declared beside the service that enqueues the job. The handler is bound in `jobs/` with `defineJob`. */
export interface JobType<Payload> {
    name: string;
    payloadSchema: z.ZodType<Payload>;
}

interface JobOptions {
    runAt?: Date;
    /** Replaces the pending job with the same key. */
    jobKey?: string;
    /** Jobs in one named queue run one at a time. */
    queueName?: string;
    maxAttempts?: number;
}

/** Enqueues one job for each payload, in one statement. Pass a transaction to commit them with the change that causes them. */
export async function enqueueJobs<Payload>(
    database: Database,
    jobType: JobType<Payload>,
    payloads: Payload[],
    { runAt, jobKey, queueName, maxAttempts }: JobOptions = {}
): Promise<void> {
    await sql`SELECT 1 FROM json_array_elements(${JSON.stringify(payloads)}::json) AS element, graphile_worker.add_job(
        ${jobType.name}, element, run_at => ${runAt ?? null}, job_key => ${jobKey ?? null},
        queue_name => ${queueName ?? null}, max_attempts => ${maxAttempts ?? null})`.execute(database);
}

export function enqueueJob<Payload>(
    database: Database,
    jobType: JobType<Payload>,
    payload: Payload,
    options?: JobOptions
): Promise<void> {
    return enqueueJobs(database, jobType, [payload], options);
}

export async function removeJob(database: Database, jobKey: string): Promise<void> {
    await sql`SELECT 1 FROM graphile_worker.remove_job(${jobKey})`.execute(database);
}
