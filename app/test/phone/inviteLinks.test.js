import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { apiUrl, renderApp, scenes } from '../support/renderApp';

const invitationScene = scenes.find((scene) => scene.name === 'groups-invitation');
const landingPageUrl = apiUrl + invitationScene.path.replace('/invites/', '/i/');

async function emitUrlEvent(url) {
    const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(async () => listeners.forEach((listener) => listener({ url })));
}

beforeEach(() => Linking.addEventListener.mockClear());

test('a universal link opens the invitation for a member', async () => {
    await renderApp({ token: invitationScene.token, path: '/groups' });
    await screen.findByText('My groups');

    await emitUrlEvent(landingPageUrl);

    expect(await screen.findByText('Accept invite')).toBeTruthy();
});

test('a universal link is kept on Welcome for someone who is signed out', async () => {
    await renderApp({ token: null, path: '/welcome' });
    await screen.findByText('Send me a code');

    await emitUrlEvent(landingPageUrl);

    expect(await screen.findByText(/invited you to/)).toBeTruthy();
});
