import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies } from '../dependencies';
import { createMediaMtxConfig } from './mediaMtxConfig';

const RESTART_DELAY_MS = 2_000;

/** Resolves when the process has exited. Rejects if it cannot be started. */
async function runMediaMtx({ config, logger }: Dependencies, configPath: string, signal: AbortSignal): Promise<void> {
    // The environment is reduced to PATH because MTX_* variables would override the generated settings.
    const child = spawn(config.MEDIAMTX_PATH, [configPath], { env: { PATH: process.env.PATH }, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', (line) => logger.warn({ line }, 'MediaMTX output'));
    }
    const killChild = (): void => void child.kill('SIGKILL');
    signal.addEventListener('abort', killChild);
    process.on('exit', killChild);
    try {
        const [exitCode, exitSignal] = await once(child, 'close');
        if (!signal.aborted) logger.warn({ exitCode, exitSignal }, `MediaMTX exited; restarting in ${RESTART_DELAY_MS} ms`);
    } finally {
        signal.removeEventListener('abort', killChild);
        process.off('exit', killChild);
    }
}

/** Keeps MediaMTX running until `signal` aborts, and resolves once it has exited. */
export async function superviseMediaMtx(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
    const { config, logger } = dependencies;
    const directory = await mkdtemp(path.join(tmpdir(), 'homestand-mediamtx-'));
    const configPath = path.join(directory, 'mediamtx.yml');
    await writeFile(configPath, JSON.stringify(createMediaMtxConfig(config)));
    try {
        while (!signal.aborted) {
            await runMediaMtx(dependencies, configPath, signal);
            await sleep(RESTART_DELAY_MS, null, { signal }).catch(() => null);
        }
    } catch (error) {
        logger.warn(`live video is off: cannot run MEDIAMTX_PATH=${config.MEDIAMTX_PATH} (${(error as Error).message})`);
    } finally {
        await rm(directory, { recursive: true, force: true });
    }
}
