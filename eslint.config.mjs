import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const APP_FILES = ['app/**/*.js', 'dev/app/**/*.js', 'dev/index*.js'];
const BROWSER_FILES = ['app/index.web.js', 'app/src/platform/browser/**'];

// The same order as server/src/features.js.
const SERVER_FEATURES = [
    'platform',
    'places',
    'accounts',
    'notices',
    'files',
    'chat',
    'people',
    'groups',
    'events',
    'map',
    'proposals',
    'tournaments',
    'business',
    'moderation',
    'dataRights',
];

const APP_FEATURES = [
    'common',
    'notices',
    'map',
    'invites',
    'accounts',
    'chat',
    'people',
    'settings',
    'groups',
    'events',
    'proposals',
    'tournaments',
    'business',
    'safety',
    'dataRights',
];

const forbidWorkspaces = (...names) => ({
    regex: `^(@sevenish/|(\\.\\./)+)(${[...names, 'dev', 'test', 'bench'].join('|')})(/|$)`,
    message: 'Production code imports only its own workspace and core.',
});

const restrictImports = (files, options) => ({ files, rules: { 'no-restricted-imports': ['error', options] } });

const HERMES_IMPORT_BANS = [
    { name: '@date-fns/tz', message: 'It needs Intl polyfills on Hermes. Use core/time/wallClock.' },
    { name: 'date-fns', message: 'Metro does not tree-shake. Import date-fns/<function>.' },
];

const MISSING_ON_HERMES = [
    ...[
        'RelativeTimeFormat',
        'ListFormat',
        'PluralRules',
        'Segmenter',
        'DisplayNames',
        'Locale',
        'supportedValuesOf',
    ].map((property) => ({ object: 'Intl', property })),
    { object: 'crypto', property: 'randomUUID' },
    { object: 'crypto', property: 'getRandomValues' },
    { object: 'Array', property: 'fromAsync' },
    ...['toSorted', 'groupBy', 'isWellFormed', 'toWellFormed', 'formatRange'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

// The browser globals that React Native or Expo also defines.
const PHONE_GLOBALS = [
    'AbortController',
    'Blob',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'fetch',
    'FormData',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
    'TextDecoder',
    'URL',
    'URLSearchParams',
    'WebSocket',
];

// Expo's config declares every browser global, which would hide a missing import of Text, Image or StyleSheet.
const BROWSER_ONLY_GLOBALS_OFF = Object.fromEntries(
    Object.keys(globals.browser)
        .filter((name) => !PHONE_GLOBALS.includes(name))
        .map((name) => [name, 'off']),
);

const serverFeatureRules = SERVER_FEATURES.slice(0, -1).map((feature, index) =>
    restrictImports([`server/src/${feature}/**`], {
        patterns: [
            forbidWorkspaces('app'),
            {
                regex: `^(\\.\\./)+(${SERVER_FEATURES.slice(index + 1).join('|')})/`,
                message: 'A server feature imports only earlier features. Use a hook.',
            },
        ],
    }),
);

const listAppDirectories = (feature) =>
    ['components', 'hooks', 'screens', 'utils'].map((layer) => `app/src/${layer}/${feature}`);

const appFeatureZones = APP_FEATURES.slice(0, -1).map((feature, index) => ({
    target: listAppDirectories(feature),
    from: APP_FEATURES.slice(index + 1).flatMap(listAppDirectories),
    message: 'An app feature imports only earlier features. Use a slot.',
}));

export default defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'app/ios', 'app/android', 'test-results', '.data']),
    js.configs.recommended,
    {
        ignores: APP_FILES,
        languageOptions: { globals: globals.node },
        plugins: { import: importPlugin },
    },
    {
        files: APP_FILES,
        extends: [expoConfig],
        plugins: { 'react-native': reactNative },
        rules: {
            // Phones throw on text outside <Text>, including the 0 or '' that `&&` can leak.
            'react-native/no-raw-text': ['error', { skip: ['AppText', 'SvgText'] }],
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
                    message: 'Render conditionally with `condition ? element : null`.',
                },
            ],
            'react/no-unescaped-entities': 'off',
            // These rules parse every dependency; the bundle exports catch the same faults.
            'import/no-unresolved': 'off',
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/named': 'error',
            'import/no-restricted-paths': ['error', { zones: appFeatureZones, basePath: import.meta.dirname }],
        },
        settings: { 'import/ignore': ['node_modules'] },
    },
    {
        // Tests use the dev and test workspaces, which a release must be able to install without.
        settings: { 'import/internal-regex': '^@sevenish/(dev|test)/' },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'prefer-const': 'error',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'max-lines': ['error', 300],
            'import/no-extraneous-dependencies': 'error',
            'import/order': [
                'error',
                {
                    alphabetize: { order: 'asc', caseInsensitive: true },
                    'newlines-between': 'never',
                    groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', ['sibling', 'index']],
                },
            ],
        },
    },
    { files: APP_FILES, ignores: BROWSER_FILES, languageOptions: { globals: BROWSER_ONLY_GLOBALS_OFF } },
    { files: ['app/test/**', 'app/*.config.js'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
    {
        files: ['app/src/**', 'core/src/**'],
        ignores: BROWSER_FILES,
        rules: {
            'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
            'no-restricted-globals': ['error', 'localStorage', 'Buffer', '__DEV__'],
        },
    },
    restrictImports(['core/src/**'], { paths: HERMES_IMPORT_BANS, patterns: [forbidWorkspaces('app', 'server')] }),
    restrictImports(['app/*.js', 'app/src/**'], {
        paths: [
            ...HERMES_IMPORT_BANS,
            {
                name: 'react-native',
                importNames: ['Alert'],
                message: 'Alert does nothing in browsers. Use useConfirm.',
            },
        ],
        patterns: [forbidWorkspaces('server')],
    }),
    restrictImports(['server/*.js', 'server/src/**'], { patterns: [forbidWorkspaces('app')] }),
    ...serverFeatureRules,
]);
