import { createTemporaryDatabase, dropDatabase } from '@sevenish/dev/environment/databases';
import { exitWithError } from '@sevenish/dev/environment/SetupError';
import { findChromium } from '../browser/chromium.js';

// Runs before the suites, so that a machine's problem is reported once, with its fix.
try {
    await dropDatabase(await createTemporaryDatabase());
    findChromium();
} catch (error) {
    exitWithError(error);
}
