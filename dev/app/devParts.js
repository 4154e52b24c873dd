import { consoleCrashReporter } from '@sevenish/app/src/platform/consoleCrashReporter';
import { DemoAccountPicker } from './DemoAccountPicker';
import { fireTestNotification, localPushService } from './localPushService';

// Exposed for the debugger's console.
globalThis.fireTestNotification = fireTestNotification;

export const devParts = {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    crashReporter: consoleCrashReporter,
    pushService: localPushService,
    SignInFooter: DemoAccountPicker,
};
