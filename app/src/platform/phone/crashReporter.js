import { formatStackFrames } from '@sevenish/core/common/stackFrames';
import Constants from 'expo-constants';

// Importing Crashlytics throws in a build without the Firebase configuration, so it is loaded conditionally.
const crashlytics = Constants.expoConfig.extra.hasFirebase ? require('@react-native-firebase/crashlytics') : null;

// Getting the instance installs Crashlytics' handler for uncaught JavaScript errors.
const instance = crashlytics?.getCrashlytics();

/** Keeps only the type and the stack frames of `thrownValue`, because its message can quote a member's text. */
function redactError(thrownValue) {
    if (!(thrownValue instanceof Error)) {
        return new Error(`Thrown value of type ${typeof thrownValue}`);
    }
    const redactedError = new Error(thrownValue.name);
    redactedError.stack = `${thrownValue.name}\n${formatStackFrames(thrownValue)}`;
    return redactedError;
}

if (crashlytics) {
    const handleUncaughtError = global.ErrorUtils.getGlobalHandler();
    global.ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
}

export const crashReporter = {
    reportError: (error) => crashlytics?.recordError(instance, redactError(error)),
};
