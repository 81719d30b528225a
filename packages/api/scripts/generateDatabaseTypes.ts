import { Cli } from 'kysely-codegen';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases';
import { migrateDatabase } from '../src/database/migrate';

async function generateDatabaseTypes(): Promise<void> {
    const url = await createTemporaryDatabase();
    try {
        await migrateDatabase(url);
        await new Cli().generate({
            url,
            dialect: 'postgres',
            camelCase: true,
            includePattern: 'public.*',
            excludePattern: 'public.(migrations|socket_io_attachments)',
            // Mirrors TYPE_PARSERS in src/database/connection.ts.
            typeMapping: { timestamptz: 'string', date: 'string', int8: 'number' },
            outFile: 'src/database/schema.generated.ts',
        });
    } finally {
        await dropDatabase(url);
    }
}

void generateDatabaseTypes();
