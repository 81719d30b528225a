import { parseConfig } from './config/env';
import { migrateDatabase } from './database/migrate';
import { systemClock } from './gateways/clock';
import { createSmtpMailer } from './gateways/mailer';
import { createLogger } from './logger';
import { runProcess } from './runProcess';
import { startServer } from './startServer';

void runProcess(async () => {
    const config = parseConfig(process.env);
    const logger = createLogger(config.LOG_LEVEL);
    await migrateDatabase(config.DATABASE_URL);
    const server = await startServer({ config, logger, clock: systemClock, mailer: createSmtpMailer(config) });
    logger.info({ port: server.port }, 'listening');
    return server;
});
