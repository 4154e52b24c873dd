import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// Expo otherwise contacts its servers and expects a terminal.
const OFFLINE_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

export const spawnExpo = (args, { projectDirectory, variables }) =>
    spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
        cwd: projectDirectory,
        env: { ...process.env, ...OFFLINE_VARIABLES, ...variables },
        stdio: ['ignore', 'inherit', 'inherit'],
    });
