import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './browser/chromium.js';

export default defineConfig({
    globalSetup: './browser/webBuild.js',
    outputDir: '../test-results',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 3,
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
        launchOptions: getLaunchOptions(),
    },
    projects: [
        { name: 'journeys', testDir: 'journeys', testMatch: '*.journey.js' },
        { name: 'screenshots', testDir: 'screenshots', testMatch: 'capture.js' },
    ],
});
