import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEVELOPMENT_ENV } from '../../dev/developmentEnv';
import { parseConfig } from '../../src/config/env';
import { createMediaMtxConfig } from '../../src/streaming/mediaMtxConfig';
import { superviseMediaMtx } from '../../src/streaming/superviseMediaMtx';
import { waitUntil } from '../support/waitUntil';

const directory = mkdtempSync(path.join(tmpdir(), 'homestand-supervisor-'));
const programPath = path.join(directory, 'mediamtx');
const processListPath = path.join(directory, 'processIds');
const logger = { warn: jest.fn() };

beforeEach(() => {
    writeFileSync(processListPath, '');
    writeFileSync(programPath, `#!/bin/sh\necho $$ >> '${processListPath}'\nexec sleep 60\n`, { mode: 0o755 });
});
afterAll(() => rmSync(directory, { recursive: true }));

/** Returns a function that stops the supervisor and waits for it. */
function startSupervisor() {
    const abortController = new AbortController();
    const config = parseConfig({ ...DEVELOPMENT_ENV, MEDIAMTX_PATH: programPath });
    const supervision = superviseMediaMtx({ config, logger }, abortController.signal);
    return () => {
        abortController.abort();
        return supervision;
    };
}

async function waitForProcessId(startIndex) {
    return Number(await waitUntil(() => readFileSync(processListPath, 'utf8').split('\n')[startIndex]));
}

test('MediaMTX is restarted after it dies', async () => {
    const stopSupervisor = startSupervisor();
    const firstProcessId = await waitForProcessId(0);
    process.kill(firstProcessId, 'SIGKILL');
    expect(await waitForProcessId(1)).not.toBe(firstProcessId);
    await stopSupervisor();
});

test('MediaMTX is stopped with the server', async () => {
    const stopSupervisor = startSupervisor();
    const processId = await waitForProcessId(0);
    await stopSupervisor();
    expect(() => process.kill(processId, 0)).toThrow('ESRCH');
});

test('a missing program is logged by name and does not fail the server', async () => {
    const config = parseConfig({ ...DEVELOPMENT_ENV, MEDIAMTX_PATH: path.join(directory, 'absent') });
    await superviseMediaMtx({ config, logger }, new AbortController().signal);
    expect(logger.warn).toHaveBeenLastCalledWith(expect.stringContaining(`MEDIAMTX_PATH=${config.MEDIAMTX_PATH}`));
});

test('only the WebRTC port listens beyond loopback', () => {
    const settings = Object.entries(createMediaMtxConfig(parseConfig(DEVELOPMENT_ENV)));
    const publicListeners = settings.filter(
        ([name, value]) => name.endsWith('Address') && value && !value.startsWith('127.0.0.1:')
    );
    expect(publicListeners).toEqual([['webrtcLocalTCPAddress', ':8189']]);
});
