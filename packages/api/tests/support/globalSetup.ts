import { execFileSync } from 'node:child_process';
import { createTemporaryDatabase } from '../../dev/databases';
import { PACKAGE_DIRECTORY } from '../../src/packageDirectory';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase() {
    const templateUrl = await createTemporaryDatabase();
    process.env.TEMPLATE_DATABASE_URL = templateUrl;
    const env = { ...process.env, DATABASE_URL: templateUrl };
    execFileSync(process.execPath, ['--import', 'tsx', 'dev/migrate.ts'], { cwd: PACKAGE_DIRECTORY, env, stdio: 'inherit' });
}
