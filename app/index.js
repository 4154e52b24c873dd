import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { phonePlatform } from './src/platform/phone';
import { crashReporter } from './src/platform/phone/crashReporter';
import { parseReleaseApiUrl } from './src/platform/phone/releaseApiUrl';

const apiUrl = parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createApp({ ...phonePlatform, apiUrl, crashReporter }));
