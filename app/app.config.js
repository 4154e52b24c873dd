const path = require('node:path');

const API_URL = process.env.EXPO_PUBLIC_API_URL;
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

const APP_ID = 'app.sevenish';
const BRAND_COLOR = '#E91E63';

// Absolute, because the project in dev/ reuses this configuration.
const getAssetPath = (name) => path.join(__dirname, 'src/assets', name);

// Firebase's config plugins fail without the Google services files.
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);
const firebasePlugins = hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : [];

// The server's /.well-known files name the same identifier and paths.
const linkHosts = API_URL?.startsWith('https://') ? [new URL(API_URL).hostname] : [];
const createIntentFilter = (host) => ({
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: ['/app/', '/i/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
});

module.exports = {
    name: 'Sevenish',
    slug: 'sevenish',
    scheme: 'sevenish',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
        bundleIdentifier: APP_ID,
        googleServicesFile: GOOGLE_SERVICES_PLIST,
        associatedDomains: linkHosts.map((host) => `applinks:${host}`),
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APP_ID,
        googleServicesFile: GOOGLE_SERVICES_JSON,
        intentFilters: linkHosts.map(createIntentFilter),
        // The cache holds messages, which must not be copied to a cloud backup.
        allowBackup: false,
        adaptiveIcon: { foregroundImage: getAssetPath('mark.png'), backgroundColor: BRAND_COLOR },
        blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
    },
    web: { favicon: getAssetPath('icon.png'), themeColor: BRAND_COLOR, output: 'single' },
    extra: { hasFirebase, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
    plugins: [
        ['expo-splash-screen', { image: getAssetPath('mark.png'), imageWidth: 220, backgroundColor: BRAND_COLOR }],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Sevenish uses your location to find people and events nearby, and to show it to a coach during an event if you switch that on.',
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-image-picker',
            {
                photosPermission: 'Sevenish uses the photos you choose for your profile, groups and chats.',
                cameraPermission: 'Sevenish uses the camera when you take a photo to share.',
                microphonePermission: false,
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-notifications', { icon: getAssetPath('mark.png'), color: BRAND_COLOR }],
        ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
        ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
        '@react-native-community/datetimepicker',
        ...firebasePlugins,
    ],
};
