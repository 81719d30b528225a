import { defineConfig } from '@playwright/test';
import { API_URL, PREVIEW_URL } from './e2e/support/addresses';
import { LAUNCH_OPTIONS } from './e2e/support/chromium';

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.ts',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    forbidOnly: Boolean(process.env.CI),
    // The report names a test that needed a retry as flaky.
    retries: process.env.CI ? 2 : 0,
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        timezoneId: 'America/Chicago',
        locale: 'en-US',
        permissions: ['clipboard-read', 'clipboard-write'],
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: LAUNCH_OPTIONS,
    },
    webServer: {
        command: 'node --import tsx e2e/support/startServers.ts',
        url: `${API_URL}/health`,
        timeout: 240_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 40_000 },
    },
});
