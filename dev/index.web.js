import { createApp } from '@sevenish/app/App';
import { browserPlatform } from '@sevenish/app/src/platform/browser';
import { registerRootComponent } from 'expo';
import { devParts } from './app/devParts';

registerRootComponent(createApp({ ...browserPlatform, ...devParts }));
