import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { createTemporaryDatabase, dropDatabase } from '../../packages/api/dev/databases';
import { API_PORT, API_URL, PREVIEW_PORT, SERVER_LOG_PATH } from './addresses';
import { STREAMING_ENV } from './streamingEnv';

const PREVIEW_DIRECTORY = 'packages/mobile/dev/preview/dist';

function servePreview() {
    const apiUrlScript = `<script>window.HOMESTAND_API_URL = '${API_URL}';</script>`;
    const html = readFileSync(`${PREVIEW_DIRECTORY}/index.html`, 'utf8').replace('</head>', `${apiUrlScript}</head>`);
    express()
        .use(express.static(PREVIEW_DIRECTORY, { index: false, dotfiles: 'allow' }))
        .use((_request, response) => response.send(html))
        .listen(PREVIEW_PORT, '127.0.0.1');
}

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
