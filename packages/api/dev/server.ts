import { parseConfig } from '../src/config/env';
import { migrateDatabase } from '../src/database/migrate';
import { systemClock } from '../src/gateways/clock';
import { createLogger } from '../src/logger';
import { runProcess } from '../src/runProcess';
import { startServer } from '../src/startServer';
import { createDatabaseIfAbsent } from './databases';
import { DEVELOPMENT_ENV } from './developmentEnv';
import { loggingMailer } from './fakes/loggingMailer';
import { DEMO_LOGINS, DEMO_PASSWORD } from './seed/logins';
import { seedDemo } from './seed/seedDemo';
import { createSourceImportParser } from './sourceImportParser';

void runProcess(async () => {
    const config = parseConfig({ ...DEVELOPMENT_ENV, ...process.env });
    await createDatabaseIfAbsent(config.DATABASE_URL);
    await migrateDatabase(config.DATABASE_URL);
    const logger = createLogger(config.LOG_LEVEL);
    const importParser = createSourceImportParser(logger);
    const server = await startServer({
        config,
        logger,
        clock: systemClock,
        importParser,
        mailer: loggingMailer,
        beforeListen: seedDemo,
    });

    const emails = Object.values(DEMO_LOGINS).map(({ email }) => email);
    console.log(`API ready at ${config.PUBLIC_URL}\nDemo logins: ${emails.join(', ')}\nPassword: ${DEMO_PASSWORD}`);
    return server;
});
