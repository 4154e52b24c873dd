import { consoleCrashReporter } from '@sevenish/app/src/platform/consoleCrashReporter';
import { DemoAccountPicker } from './DemoAccountPicker';

export const devParts = {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    crashReporter: consoleCrashReporter,
    SignInFooter: DemoAccountPicker,
};
