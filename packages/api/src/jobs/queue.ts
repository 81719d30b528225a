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

/** Enqueues the jobs, whose keys must differ, in one statement. Pass a transaction to commit them with the change that causes them. */
export async function enqueueJobs<Payload>(
    database: Database,
    jobType: JobType<Payload>,
    jobs: (JobOptions & { payload: Payload })[]
): Promise<void> {
    if (jobs.length === 0) return;
    // The row follows the fields of `job_spec`, of which the last two are the priority and the flags.
    await sql`SELECT 1 FROM graphile_worker.add_jobs(ARRAY(
        SELECT (${jobType.name}, payload, "queueName", "runAt", "maxAttempts", "jobKey", NULL, NULL)::graphile_worker.job_spec
        FROM json_to_recordset(${JSON.stringify(jobs)}::json)
            AS job (payload json, "queueName" text, "runAt" timestamptz, "maxAttempts" smallint, "jobKey" text)))`.execute(
        database
    );
}

export function enqueueJob<Payload>(
    database: Database,
    jobType: JobType<Payload>,
    payload: Payload,
    options?: JobOptions
): Promise<void> {
    return enqueueJobs(database, jobType, [{ ...options, payload }]);
}

export async function removeJobs(database: Database, jobKeys: string[]): Promise<void> {
    if (jobKeys.length === 0) return;
    await sql`SELECT 1 FROM unnest(${jobKeys}::text[]) AS job_key, graphile_worker.remove_job(job_key)`.execute(database);
}
