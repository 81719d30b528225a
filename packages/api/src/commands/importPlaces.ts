import { open } from 'node:fs/promises';
import path from 'node:path';
import { createDatabase, createPool } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { importGazetteer } from '../services/places/gazetteerImport';

async function importPlaces(fileArgument: string | undefined, databaseUrl: string | undefined): Promise<void> {
    if (!fileArgument || !databaseUrl) throw new Error('Usage: DATABASE_URL=postgres://… npm run import:places -- <GeoNames file>');
    // npm runs scripts in the package's directory, and records the caller's in INIT_CWD.
    const file = await open(path.resolve(process.env.INIT_CWD ?? '.', fileArgument));
    const { size: byteCount } = await file.stat();
    await migrateDatabase(databaseUrl);

    const database = createDatabase(createPool(databaseUrl, createLogger('warn')));
    try {
        const input = file.createReadStream();
        const counts = await importGazetteer(database, input, ({ lineCount, placeCount }) => {
            const percentage = byteCount === 0 ? 100 : Math.floor((100 * input.bytesRead) / byteCount);
            process.stdout.write(`${percentage}%: ${lineCount} lines read, ${placeCount} places imported\n`);
        });
        if (counts.placeCount === 0) throw new Error(`${fileArgument} has no park or school in the 19-column GeoNames format`);
        process.stdout.write(`Imported ${counts.placeCount} places. Skipped ${counts.malformedLineCount} malformed lines.\n`);
    } finally {
        await database.destroy();
    }
}

importPlaces(process.argv[2], process.env.DATABASE_URL).catch((error: Error) => {
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
});
