import type { Logger } from 'pino';
import { createImportParser, type ImportParser } from '../src/gateways/importParser';

/** Runs the import worker from its TypeScript source, so that development and tests need no build. */
export function createSourceImportParser(logger: Logger, timeoutMs?: number): ImportParser {
    const execArgv = ['--require', require.resolve('tsx/cjs')];
    return createImportParser({ logger, workerPath: require.resolve('../src/importWorker'), execArgv, timeoutMs });
}
