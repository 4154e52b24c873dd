const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');

const BABEL_CONFIG_PATH = require.resolve('../../babel.config.js');
const TOOLCHAIN_PATHS = [BABEL_CONFIG_PATH, require.resolve('../../../package-lock.json'), module.filename];

const hashParts = (parts) => createHash('sha256').update(parts.join('\0')).digest('hex');

const toolchainHash = hashParts(TOOLCHAIN_PATHS.map((filePath) => readFileSync(filePath, 'utf8')));

function writeFileAtomically(filePath, text) {
    const temporaryPath = `${filePath}.${process.pid}`;
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(temporaryPath, text);
    renameSync(temporaryPath, filePath);
}

/** babel-jest with a cache that all projects share. Jest's own cache is per project, so each would compile the app. */
exports.createTransformer = ({ platform }) => {
    const babelTransformer = babelJest.createTransformer({
        configFile: BABEL_CONFIG_PATH,
        caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        overrides: [{ test: /node_modules/, sourceMaps: false }],
    });

    function getCacheKey(source, filePath, { instrument }) {
        // Outside production builds, babel-preset-expo uses the platform only to inline process.env.EXPO_OS.
        const inlinedPlatform = source.includes('EXPO_OS') ? platform : '';
        return hashParts([toolchainHash, source, filePath, instrument, inlinedPlatform]);
    }

    function transformSource(source, filePath, options) {
        const cachePath = path.join(options.config.cacheDirectory, 'babel', getCacheKey(source, filePath, options));
        if (!existsSync(cachePath)) {
            writeFileAtomically(cachePath, JSON.stringify(babelTransformer.process(source, filePath, options)));
        }
        return JSON.parse(readFileSync(cachePath, 'utf8'));
    }

    return { canInstrument: true, getCacheKey, process: transformSource };
};
