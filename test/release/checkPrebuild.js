import assert from 'node:assert/strict';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { spawnExpo } from '@sevenish/dev/environment/expoCli';
import { ROOT_DIRECTORY } from '@sevenish/dev/environment/loadEnvironment';

// Generates the native projects from a copy of the app, which needs no SDK, and checks their manifests.

const LINK_HOST = 'sevenish.example';
const MAPS_KEY = 'prebuild-check-maps-key';

const EXPECTED_ANDROID_PERMISSIONS = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_USAGES = ['Camera', 'LocationWhenInUse', 'PhotoLibrary'];

const listCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

async function runPrebuild(projectDirectory) {
    for (const name of ['package.json', 'app.config.js', 'src/assets']) {
        await cp(path.join(ROOT_DIRECTORY, 'app', name), path.join(projectDirectory, name), { recursive: true });
    }
    const expo = spawnExpo(['prebuild', '--no-install'], {
        projectDirectory,
        variables: {
            EXPO_PUBLIC_API_URL: `https://${LINK_HOST}`,
            GOOGLE_MAPS_API_KEY: MAPS_KEY,
            GOOGLE_SERVICES_JSON: path.join(import.meta.dirname, 'firebase/google-services.json'),
            GOOGLE_SERVICES_PLIST: path.join(import.meta.dirname, 'firebase/GoogleService-Info.plist'),
        },
    });
    const [exitCode] = await once(expo, 'exit');
    assert.equal(exitCode, 0, 'expo prebuild failed');
}

async function checkAndroidProject(readProjectFile) {
    const manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
    const permissions = listCaptures(
        manifest,
        /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
    );
    assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
    assert.ok(manifest.includes(`android:host="${LINK_HOST}"`), 'The manifest has no app link');
    assert.ok(manifest.includes(MAPS_KEY), 'The manifest has no maps key');
    assert.match(await readProjectFile('android/app/build.gradle'), /firebase\.crashlytics/);
}

async function checkIosProject(readProjectFile) {
    const infoPlist = await readProjectFile('ios/Sevenish/Info.plist');
    assert.deepEqual(listCaptures(infoPlist, /NS(\w+)UsageDescription/g), EXPECTED_IOS_USAGES);
    const entitlements = await readProjectFile('ios/Sevenish/Sevenish.entitlements');
    assert.ok(entitlements.includes(`applinks:${LINK_HOST}`), 'The entitlements have no universal link');
}

// The copy is inside the repository, so that it resolves the workspace's node_modules.
const scratchDirectory = path.join(ROOT_DIRECTORY, '.data');
await mkdir(scratchDirectory, { recursive: true });
const projectDirectory = await mkdtemp(path.join(scratchDirectory, 'prebuild-'));
try {
    await runPrebuild(projectDirectory);
    const readProjectFile = (relativePath) => readFile(path.join(projectDirectory, relativePath), 'utf8');
    await checkAndroidProject(readProjectFile);
    await checkIosProject(readProjectFile);
    console.log('The native projects have the expected permissions, links, maps key and Crashlytics plugin');
} finally {
    await rm(projectDirectory, { recursive: true });
}
