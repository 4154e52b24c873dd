import { createApp } from '@sevenish/app/App';
import { phonePlatform } from '@sevenish/app/src/platform/phone';
import { registerRootComponent } from 'expo';
import { devParts } from './app/devParts';

registerRootComponent(createApp({ ...phonePlatform, ...devParts }));
