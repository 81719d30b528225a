import { Logger, parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Dependencies } from '../dependencies';
import type { Job } from './defineJob';

const JOB_CONCURRENCY = 4;
/** The next job of a named queue is found only by polling, so the default of 2 s would slow a backlog of photos. */
const POLL_INTERVAL_MS = 500;

export function createWorkerOptions(dependencies: Dependencies, pool: Pool, jobs: Job[]): RunnerOptions {
    const taskEntries = jobs.map((job): [string, Task] => [
        job.name,
        (payload, helpers) => job.run(dependencies, payload, helpers),
    ]);
    const cronItems = jobs.flatMap(({ name, cronPattern }) => (cronPattern ? [{ task: name, match: cronPattern }] : []));
    return {
        pgPool: pool,
        concurrency: JOB_CONCURRENCY,
        pollInterval: POLL_INTERVAL_MS,
        noHandleSignals: true,
        taskList: Object.fromEntries(taskEntries),
        parsedCronItems: parseCronItems(cronItems),
        logger: new Logger(() => (level, message) => dependencies.logger[level === 'error' ? 'error' : 'debug'](message)),
    };
}
