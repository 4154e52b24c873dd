import os from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './browser/chromium.js';

export default defineConfig({
    globalSetup: './browser/webBuild.js',
    outputDir: '../test-results',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: Math.min(3, os.availableParallelism()),
    timeout: 180_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        contextOptions: { reducedMotion: 'reduce' },
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromium(),
            // No host name resolves, so neither a page nor Chromium itself reaches beyond loopback.
            args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost', '--disable-gpu'],
        },
    },
    projects: [
        { name: 'journeys', testDir: 'journeys', testMatch: '*.journey.js' },
        { name: 'screenshots', testDir: 'screenshots', testMatch: 'capture.js' },
    ],
});
