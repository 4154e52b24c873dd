import Constants from 'expo-constants';

// Importing Crashlytics throws in a build without the Firebase configuration, so it is loaded conditionally.
const crashlytics = Constants.expoConfig.extra.hasFirebase ? require('@react-native-firebase/crashlytics') : null;

// Getting the instance installs Crashlytics' handler for uncaught JavaScript errors.
const instance = crashlytics?.getCrashlytics();

export const crashReporter = {
    reportError: (error) => crashlytics?.recordError(instance, error),
};
