const path = require('node:path');

const BABEL_CONFIG_PATH = path.join(__dirname, 'babel.config.js');

// Packages that ship only ES modules, JSX or Flow, which Jest cannot run untransformed.
const UNCOMPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@gorhom',
    '@shopify',
    'standard-navigation',
    'supercluster',
    'kdbush',
];

const createProject = (platform, testMatch) => ({
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeMocks.js'],
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            { configFile: BABEL_CONFIG_PATH, caller: { name: 'metro', bundler: 'jest', platform } },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
});

/** Renders the real screens against a real server. */
const createPhoneProject = (platform) => ({
    ...createProject(platform, ['<rootDir>/test/phone/*.test.js']),
    globalSetup: '<rootDir>/test/support/globalSetup.js',
    globalTeardown: '<rootDir>/test/support/globalTeardown.js',
});

const unitProject = { ...createProject('ios', ['<rootDir>/test/unit/**/*.test.js']), displayName: 'unit' };

/** Runs the chat engine against a real server. */
const syncProject = { ...createProject('ios', ['<rootDir>/test/sync/*.test.js']), displayName: 'sync' };

module.exports = {
    testTimeout: 60_000,
    projects: [unitProject, syncProject, createPhoneProject('ios'), createPhoneProject('android')],
};
