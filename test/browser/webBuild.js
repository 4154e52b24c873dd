import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { spawnExpo } from '@sevenish/dev/environment/expoCli';
import { ROOT_DIRECTORY } from '@sevenish/dev/environment/loadEnvironment';

const resolveFromRoot = (relativePath) => path.join(ROOT_DIRECTORY, relativePath);

export const WEB_DIRECTORY = resolveFromRoot('app/dist/web');

const HASH_FILE_PATH = path.join(WEB_DIRECTORY, '.source-hash');
const SOURCE_DIRECTORIES = ['app/src', 'core/src'].map(resolveFromRoot);
const SOURCE_FILES = [
    'app/App.js',
    'app/index.web.js',
    'app/app.config.js',
    'app/postcss.config.mjs',
    'package-lock.json',
].map(resolveFromRoot);

async function listFiles(directory) {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

async function hashSources() {
    const filePaths = [...SOURCE_FILES, ...(await Promise.all(SOURCE_DIRECTORIES.map(listFiles))).flat()];
    const hash = createHash('sha256');
    for (const filePath of filePaths.sort()) {
        hash.update(filePath).update(await readFile(filePath));
    }
    return hash.digest('hex');
}

/** Playwright's global setup. Exports the production browser build unless it matches the sources. */
export default async function buildWebAppIfStale() {
    const sourceHash = await hashSources();
    if (existsSync(HASH_FILE_PATH) && (await readFile(HASH_FILE_PATH, 'utf8')) === sourceHash) {
        return;
    }
    const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', WEB_DIRECTORY], {
        projectDirectory: resolveFromRoot('app'),
    });
    const [exitCode] = await once(expo, 'exit');
    if (exitCode !== 0) {
        throw new Error(`expo export exited with code ${exitCode}`);
    }
    execFileSync(process.execPath, [resolveFromRoot('app/scripts/compressWebBuild.mjs')]);
    await writeFile(HASH_FILE_PATH, sourceHash);
}
