import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { createTemporaryDatabase, dropDatabase } from '../../packages/api/dev/databases';
import { findFreePort, ServerProcess } from '../../packages/api/dev/ServerProcess';
import { startSmtpServer } from '../../packages/api/tests/support/smtpServer';
import { API_PORT, PREVIEW_URL } from './addresses';
import { LAUNCH_OPTIONS } from './chromium';
import { servePreview } from './servePreview';

export interface StartedServer {
    server: ServerProcess;
    databaseUrl: string;
    /** A temporary directory, which also holds the media. */
    directory: string;
}

export interface StartedProduct extends StartedServer {
    /** The mail that the server has sent. */
    deliveries: { recipients: string[]; source: string }[];
}

interface ServerOptions {
    port?: number;
    env?: Record<string, string>;
    /** A database to copy. */
    templateUrl?: string;
}

/** The processes, databases and browser of a script that runs outside Playwright's test runner. */
export class Environment {
    private readonly cleanupFunctions: (() => unknown)[] = [];
    private browser: Browser | undefined;

    /** Runs `runAction` in a new environment, and then stops all that it has started. */
    static async run<Result>(runAction: (environment: Environment) => Promise<Result>): Promise<Result> {
        const environment = new Environment();
        try {
            return await runAction(environment);
        } finally {
            for (const cleanUp of environment.cleanupFunctions) await cleanUp();
        }
    }

    /** The production build. On the default port, the browser tests' helpers reach it. */
    async startProduct({ port = API_PORT, env, templateUrl }: ServerOptions = {}): Promise<StartedProduct> {
        const { address, deliveries, stop } = await startSmtpServer();
        this.addCleanup(stop);
        const options = { port, templateUrl, env: { SMTP_URL: `smtp://${address}`, ...env } };
        return { ...(await this.startServer(['dist/server.js'], options)), deliveries };
    }

    async startBaseline(): Promise<StartedServer> {
        return this.startServer(['--import', 'tsx', 'dev/baselineServer.ts'], { port: await findFreePort() });
    }

    /** Opens a page in a browser context of its own. Relative URLs lead to the preview. */
    async createPage(options: BrowserContextOptions = {}): Promise<Page> {
        this.browser ??= await this.startBrowser();
        const page = await this.browser.newPage({ baseURL: PREVIEW_URL, viewport: { width: 390, height: 844 }, ...options });
        // tsx wraps named functions in `__name`, also those that run in the page.
        await page.addInitScript('window.__name = (value) => value');
        return page;
    }

    addCleanup(cleanUp: () => unknown): void {
        this.cleanupFunctions.unshift(cleanUp);
    }

    private async startBrowser(): Promise<Browser> {
        const previewServer = servePreview();
        this.addCleanup(() => previewServer.close());
        const browser = await chromium.launch(LAUNCH_OPTIONS);
        this.addCleanup(() => browser.close());
        return browser;
    }

    private async startServer(nodeArguments: string[], { port, env, templateUrl }: ServerOptions): Promise<StartedServer> {
        const databaseUrl = await createTemporaryDatabase(templateUrl);
        const directory = mkdtempSync(path.join(tmpdir(), 'homestand-environment-'));
        const server = new ServerProcess(
            port,
            { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: path.join(directory, 'media'), ...env },
            nodeArguments
        );
        this.addCleanup(async () => {
            await server.stop();
            await dropDatabase(databaseUrl);
            rmSync(directory, { recursive: true, force: true });
        });
        await server.start();
        return { server, databaseUrl, directory };
    }
}
