import type { Logger } from 'pino';
import { createImportParser, type ImportParser } from '../src/gateways/importParser';

/** Longer than in production, because a thread first compiles its source while tests compete for the CPU. */
const SOURCE_TIMEOUT_MS = 50_000;

/** Runs the import worker from its TypeScript source, so that development and tests need no build. */
export function createSourceImportParser(logger: Logger, timeoutMs: number = SOURCE_TIMEOUT_MS): ImportParser {
    const execArgv = ['--require', require.resolve('tsx/cjs')];
    return createImportParser({ logger, workerPath: require.resolve('../src/importWorker'), execArgv, timeoutMs });
}
