import type { JobHelpers } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import type { JobType } from './queue';

export interface Job {
    name: string;
    /** A five-field cron pattern in UTC, for a recurring job. */
    cronPattern?: string;
    run(dependencies: Dependencies, payload: unknown, helpers: JobHelpers): Promise<void>;
}

export function defineJob<Payload>(
    jobType: JobType<Payload>,
    run: (dependencies: Dependencies, payload: Payload, helpers: JobHelpers) => Promise<void>
): Job {
    return {
        name: jobType.name,
        run: (dependencies, payload, helpers) => run(dependencies, jobType.payloadSchema.parse(payload), helpers),
    };
}
