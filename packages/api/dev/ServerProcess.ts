import { spawn, type ChildProcess } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { PACKAGE_DIRECTORY } from '../src/packageDirectory';
import { DEVELOPMENT_ENV } from './developmentEnv';

const SOURCE_ENTRY = ['--import', 'tsx', 'src/server.ts'];

/** Picks a port below the ephemeral range, so that no outgoing connection takes it while its server restarts. */
export async function findFreePort(): Promise<number> {
    const port = randomInt(20_000, 30_000);
    const server = createServer().listen(port, '127.0.0.1');
    try {
        await once(server, 'listening');
    } catch {
        return findFreePort();
    }
    await once(server.close(), 'close');
    return port;
}

/** The production entry as a child process on loopback, for fault tests and benchmarks. */
export class ServerProcess {
    readonly url: string;
    readonly logLines: string[] = [];
    private child: ChildProcess | undefined;

    constructor(
        private readonly port: number,
        private readonly env: Record<string, string>,
        private readonly nodeArguments: string[] = SOURCE_ENTRY
    ) {
        this.url = `http://127.0.0.1:${port}`;
    }

    get pid(): number | undefined {
        return this.child?.pid;
    }

    /** Resolves once the server logs that it is listening. */
    start(): Promise<void> {
        const settings = {
            HOST: '127.0.0.1',
            PORT: String(this.port),
            PUBLIC_URL: this.url,
            LOG_LEVEL: 'info',
            STREAMING_MODE: 'off',
        };
        const child = spawn(process.execPath, this.nodeArguments, {
            cwd: PACKAGE_DIRECTORY,
            env: { ...process.env, ...DEVELOPMENT_ENV, ...settings, ...this.env },
            stdio: ['ignore', 'pipe', 'inherit'],
        });
        this.child = child;
        return new Promise((resolve, reject) => {
            child.once('exit', (exitCode) => reject(new Error(`server exited with exitCode=${exitCode} before listening`)));
            createInterface(child.stdout).on('line', (line) => {
                this.logLines.push(line);
                if (line.includes('"listening"')) resolve();
            });
        });
    }

    /** Resolves to the exit code, which is null after SIGKILL. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
        if (this.child?.kill(signal)) await once(this.child, 'exit');
        return this.child?.exitCode ?? null;
    }
}
