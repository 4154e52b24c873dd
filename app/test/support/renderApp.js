import './nodeNetwork';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Linking } from 'react-native';
import { createApp } from '../../App';
import { phonePlatform } from '../../src/platform/phone';
import { PERSIST_OPTIONS } from '../../src/services/queryCache';
import { reportStrayTexts } from './strayText';

export const { apiUrl, scenes } = JSON.parse(process.env.SCENE_SERVER);

/** Launches the phone app from a deep link to `path`, signed in with `token` unless it is null. */
export async function renderApp({ token, path }, platformOverrides) {
    // Drops the previous test's throttled save, which could otherwise restore its member into this app.
    await PERSIST_OPTIONS.persister.removeClient();
    await AsyncStorage.clear();
    Linking.getInitialURL.mockResolvedValue(`sevenish://app${path}`);
    const crashReporter = { reportError: jest.fn() };
    const tokenStore = { ...phonePlatform.tokenStore, load: async () => token };
    const App = createApp({ ...phonePlatform, apiUrl, crashReporter, tokenStore, ...platformOverrides });
    let view = null;
    view = render(
        <Profiler id="app" onRender={() => reportStrayTexts(view?.toJSON())}>
            <App />
        </Profiler>,
    );
    return { crashReporter };
}
