import { StartupError } from './config/env';
import type { RunningServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Runs a server as this process: reports a failed start, and stops cleanly on SIGINT and SIGTERM. */
export async function runProcess(start: () => Promise<RunningServer>): Promise<void> {
    const server = await start().catch((error: Error) => {
        process.stderr.write(`${error instanceof StartupError ? error.message : error.stack}\n`);
        process.exit(1);
    });
    const { logger } = server.dependencies;
    process.on('unhandledRejection', (error) => logger.error({ err: error }, 'unhandled rejection'));

    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    setTimeout(() => {
        logger.error(`shutdown exceeded SHUTDOWN_TIMEOUT_MS=${SHUTDOWN_TIMEOUT_MS}`);
        process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await server.stop();
    process.exit(0);
}
