const path = require('node:path');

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

module.exports = {
    name: 'Sevenish',
    slug: 'sevenish',
    scheme: 'sevenish',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: APP_ID, googleServicesFile: GOOGLE_SERVICES_PLIST },
    android: {
        package: APP_ID,
        googleServicesFile: GOOGLE_SERVICES_JSON,
        adaptiveIcon: { foregroundImage: getAssetPath('mark.png'), backgroundColor: BRAND_COLOR },
        blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
    },
    web: { favicon: getAssetPath('icon.png'), themeColor: BRAND_COLOR, output: 'single' },
    extra: { hasFirebase, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
    plugins: [
        ['expo-splash-screen', { image: getAssetPath('mark.png'), imageWidth: 220, backgroundColor: BRAND_COLOR }],
        [
            'expo-location',
            { locationWhenInUsePermission: 'Sevenish uses your location to find people, groups and events nearby.' },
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
