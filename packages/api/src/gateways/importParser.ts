import type { RosterPreview, SchedulePreview } from '@homestand/shared/schemas/import';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import { ApiError } from '../errors';

const THREAD_COUNT = 2;
/** Includes the wait for a thread. The app's request timeout is 20 seconds. */
const PARSE_TIMEOUT_MS = 10_000;

export interface RosterTask {
    file: Uint8Array;
    teamName: string;
}

export interface ScheduleTask extends RosterTask {
    now: Date;
    timeZone: string;
}

export type ParseOutcome<Preview> = { preview: Preview } | { refusal: Pick<ApiError, 'status' | 'code' | 'message' | 'details'> };

export interface ImportParser {
    parseRoster(task: RosterTask): Promise<RosterPreview>;
    parseSchedule(task: ScheduleTask): Promise<SchedulePreview>;
}

interface ImportParserOptions {
    logger: Logger;
    /** The path of `importWorker`, and the Node.js options that load it. */
    workerPath: string;
    execArgv?: string[];
    timeoutMs?: number;
}

function createThreadPool({ logger, execArgv }: ImportParserOptions): Piscina {
    // Piscina replaces a terminated thread only below `minThreads`. With a lower one, queued tasks would wait for no thread.
    const threadPool = new Piscina({ execArgv, minThreads: THREAD_COUNT, maxThreads: THREAD_COUNT });
    // Without this listener, an error in an idle thread would stop the process.
    return threadPool.on('error', (error) => logger.error({ err: error }, 'import thread failed'));
}

/** Parses in worker threads, so that no file delays other requests. The threads start with the first file. */
export function createImportParser(options: ImportParserOptions): ImportParser {
    const { workerPath, timeoutMs = PARSE_TIMEOUT_MS } = options;
    let threadPool: Piscina | undefined;

    async function runTask<Preview>(name: string, task: RosterTask | ScheduleTask): Promise<Preview> {
        threadPool ??= createThreadPool(options);
        // Aborting terminates the task's thread.
        const signal = AbortSignal.timeout(timeoutMs);
        const outcome: ParseOutcome<Preview> = await threadPool
            .run(task, { filename: workerPath, name, signal })
            .catch((error: unknown) => {
                throw signal.aborted
                    ? new ApiError(422, 'IMPORT_TIMEOUT', `file was not parsed within timeoutMs=${timeoutMs}`)
                    : error;
            });
        if ('preview' in outcome) return outcome.preview;
        const { status, code, message, details } = outcome.refusal;
        throw new ApiError(status, code, message, details);
    }

    return {
        parseRoster: (task) => runTask('runRosterTask', task),
        parseSchedule: (task) => runTask('runScheduleTask', task),
    };
}
