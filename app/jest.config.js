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

const createProject = (platform, testMatch, setupFiles = []) => ({
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro resolves this package's "react-native" entry. The worklets of its "main" build do not run.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeMocks.js', ...setupFiles],
    transform: { '\\.[jt]sx?$': ['<rootDir>/test/support/babelTransformer.js', { platform }] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
});

/** Renders the real screens against a real server. */
const createPhoneProject = (platform) => ({
    ...createProject(platform, ['<rootDir>/test/phone/*.test.js'], ['<rootDir>/test/support/phoneSetup.js']),
    globalSetup: '<rootDir>/test/support/globalSetup.js',
    globalTeardown: '<rootDir>/test/support/globalTeardown.js',
});

const unitProject = { ...createProject('ios', ['<rootDir>/test/unit/**/*.test.js']), displayName: 'unit' };

/** Runs the chat engine against a real server. */
const syncProject = { ...createProject('ios', ['<rootDir>/test/sync/*.test.js']), displayName: 'sync' };

module.exports = {
    testTimeout: 60_000,
    // One for each platform's scenes. The default leaves a core idle, and more workers compile the same files.
    maxWorkers: 2,
    projects: [unitProject, syncProject, createPhoneProject('ios'), createPhoneProject('android')],
};
