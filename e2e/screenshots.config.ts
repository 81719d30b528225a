import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
    ...baseConfig,
    testDir: '.',
    testMatch: 'captureScreenshots.ts',
    outputDir: '../test-results',
    fullyParallel: true,
    webServer: { ...baseConfig.webServer, cwd: '..' },
});
