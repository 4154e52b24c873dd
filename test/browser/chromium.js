import { existsSync } from 'node:fs';
import path from 'node:path';
import { loadEnvironment } from '@sevenish/dev/environment/loadEnvironment';
import { SetupError } from '@sevenish/dev/environment/SetupError';

// The headless shell comes first, because it opens a browser context with a fraction of the CPU time.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
    const { CHROMIUM_PATH, PATH } = loadEnvironment();
    const candidates = CHROMIUM_PATH
        ? [CHROMIUM_PATH]
        : PATH.split(path.delimiter).flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
    const executablePath = candidates.find((candidate) => existsSync(candidate));
    if (!executablePath) {
        throw new SetupError(
            'Chromium was not found. Add it to PATH, or put this in .env:\n  CHROMIUM_PATH=/path/to/chromium',
        );
    }
    return executablePath;
}

export const getLaunchOptions = () => ({
    executablePath: findChromium(),
    // No host name resolves, so neither a page nor Chromium itself reaches beyond loopback.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost', '--disable-gpu'],
});
