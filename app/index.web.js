import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { browserPlatform } from './src/platform/browser';
import { consoleCrashReporter } from './src/platform/consoleCrashReporter';

// The server that hosts the browser build is also its API.
registerRootComponent(
    createApp({ ...browserPlatform, apiUrl: window.location.origin, crashReporter: consoleCrashReporter }),
);
