import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config/env';
import type { Database } from './database/connection';
import type { Clock } from './gateways/clock';
import type { ImportParser } from './gateways/importParser';
import type { Mailer } from './gateways/mailer';
import type { MediaStorage } from './gateways/mediaStorage';
import type { PushGateway } from './gateways/pushGateway';
import type { RealtimeEmitter } from './gateways/realtimeEmitter';

/** Everything that services reach outside the process. Entry points and tests supply it. */
export interface Dependencies {
    config: Config;
    database: Database;
    /** The pool under `database`, for the prepared statements that run with every pitch. Kysely has none. */
    pool: Pool;
    clock: Clock;
    importParser: ImportParser;
    logger: Logger;
    mailer: Mailer;
    mediaStorage: MediaStorage;
    pushGateway: PushGateway;
    realtime: RealtimeEmitter;
}
