import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../packages/api/dev/databases';
import { API_PORT, API_URL, SERVER_LOG_PATH } from './addresses';
import { servePreview } from './servePreview';
import { STREAMING_ENV } from './streamingEnv';

/** Serves the exported preview, and runs the API's dev entry on a temporary database until a signal arrives. */
async function startServers() {
    servePreview();
    const databaseUrl = await createTemporaryDatabase();
    const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'homestand-e2e-'));
    mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
    const settings = {
        DATABASE_URL: databaseUrl,
        MEDIA_DIRECTORY: mediaDirectory,
        HOST: '127.0.0.1',
        PORT: API_PORT,
        PUBLIC_URL: API_URL,
    };
    const api = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
        cwd: 'packages/api',
        env: { ...process.env, ...settings, ...STREAMING_ENV },
        stdio: ['ignore', openSync(SERVER_LOG_PATH, 'w'), 'inherit'],
    });
    process.on('SIGTERM', () => api.kill()).on('SIGINT', () => api.kill());

    const [exitCode] = await once(api, 'exit');
    await dropDatabase(databaseUrl);
    rmSync(mediaDirectory, { recursive: true, force: true });
    process.exit(exitCode ?? 1);
}

void startServers();
