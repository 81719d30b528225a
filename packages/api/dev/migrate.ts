import { migrateDatabase } from '../src/database/migrate';
import { DEVELOPMENT_DATABASE_URL } from './databases';

// Jest cannot load the ESM-only node-pg-migrate, so the tests run this file as a child process.
void migrateDatabase(DEVELOPMENT_DATABASE_URL);
