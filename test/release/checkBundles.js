import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { spawnExpo } from '@sevenish/dev/environment/expoCli';
import { ROOT_DIRECTORY } from '@sevenish/dev/environment/loadEnvironment';

// Exports the production bundles and checks, from their source maps, which modules they contain.

const PLATFORMS = ['ios', 'android', 'web'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/dist/release');
const NON_PRODUCTION_SOURCE = /^\/(dev|test|bench|server|app\/test)\//;

async function exportBundles() {
    const args = ['export', '--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
    // Hermes ships no bytecode compiler for Linux on Arm.
    if (process.platform === 'linux' && process.arch === 'arm64') {
        args.push('--no-bytecode');
    }
    const expo = spawnExpo(args, {
        projectDirectory: path.join(ROOT_DIRECTORY, 'app'),
        variables: { EXPO_PUBLIC_API_URL: 'https://sevenish.example' },
    });
    const [exitCode] = await once(expo, 'exit');
    assert.equal(exitCode, 0, 'expo export failed');
}

async function listBundledSources(platform) {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
    const mapTexts = await Promise.all(mapNames.map((name) => readFile(path.join(directory, name), 'utf8')));
    return mapTexts.flatMap((text) => JSON.parse(text).sources);
}

await exportBundles();
for (const platform of PLATFORMS) {
    const sources = await listBundledSources(platform);
    assert.ok(sources.includes('/app/App.js'), `The ${platform} source map does not list /app/App.js`);
    assert.deepEqual(
        sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
        [],
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}
