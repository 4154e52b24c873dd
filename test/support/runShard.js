import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { ROOT_DIRECTORY } from '@sevenish/dev/environment/loadEnvironment';

const TEST_DIRECTORIES = ['core/test', 'server/test', 'dev/test'];

async function listTestFiles(directory) {
    const fileNames = await readdir(path.join(ROOT_DIRECTORY, directory), { recursive: true });
    return fileNames.filter((name) => name.endsWith('.test.js')).map((name) => path.join(directory, name));
}

/** Imports `filePath` inside a suite, which scopes its top-level hooks. Resolves when its tests have finished. */
const runTestFile = (filePath) =>
    new Promise((resolve) => {
        describe(filePath, async () => {
            after(() => resolve());
            try {
                await import(pathToFileURL(path.join(ROOT_DIRECTORY, filePath)));
            } catch (error) {
                // Node 22 exits with code 0 when a suite fails without a failing test.
                test('the file loads', () => Promise.reject(error));
            }
        });
    });

/**
 * Runs every `shardCount`th node:test file in this process, one after another. A process for each file
 * would spend longer loading the server than testing it, and Node 20 has no `--test-isolation=none`.
 */
export async function runShard({ shardIndex, shardCount }) {
    const filePaths = (await Promise.all(TEST_DIRECTORIES.map(listTestFiles))).flat().sort();
    for (const filePath of filePaths.filter((_, index) => index % shardCount === shardIndex)) {
        await runTestFile(filePath);
    }
}
