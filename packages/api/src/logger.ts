import pino, { type DestinationStream, type Logger } from 'pino';
import type { Config } from './config/env';

/** Keeps only the fields that cannot hold request data: pg errors carry row values in `detail`. */
function serializeError(error: unknown): object {
    if (!(error instanceof Error)) return { message: String(error) };
    return { type: error.name, message: error.message, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
    return pino({ level, serializers: { err: serializeError } }, destination);
}
