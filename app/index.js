import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { phonePlatform } from './src/platform/phone';
import { crashReporter } from './src/platform/phone/crashReporter';

registerRootComponent(createApp({ ...phonePlatform, apiUrl: process.env.EXPO_PUBLIC_API_URL, crashReporter }));
