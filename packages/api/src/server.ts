import path from 'node:path';
import { parseConfig } from './config/env';
import { migrateDatabase } from './database/migrate';
import { systemClock } from './gateways/clock';
import { createImportParser } from './gateways/importParser';
import { createSmtpMailer } from './gateways/mailer';
import { createLogger } from './logger';
import { PACKAGE_DIRECTORY } from './packageDirectory';
import { runProcess } from './runProcess';
import { startServer } from './startServer';

void runProcess(async () => {
    const config = parseConfig(process.env);
    const logger = createLogger(config.LOG_LEVEL);
    await migrateDatabase(config.DATABASE_URL);
    const importParser = createImportParser({ logger, workerPath: path.join(PACKAGE_DIRECTORY, 'dist/importWorker.js') });
    const server = await startServer({ config, logger, clock: systemClock, importParser, mailer: createSmtpMailer(config) });
    logger.info({ port: server.port }, 'listening');
    return server;
});
