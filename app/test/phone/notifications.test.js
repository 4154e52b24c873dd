import '../support/nodeNetwork';
import { randomUUID } from 'node:crypto';
import { fireTestNotification, localPushService } from '@sevenish/dev/app/localPushService';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { api } from '../../src/services/api';
import { renderApp, scenes } from '../support/renderApp';

const inboxScene = scenes.find((scene) => scene.name === 'notices-inbox');
const settingsScene = scenes.find((scene) => scene.name === 'notices-settings');

const deliverPush = (overrides) => act(async () => fireTestNotification({ path: 'settings/notices', ...overrides }));

const buildTapResponse = (path) => ({
    notification: { request: { content: { data: { noticeId: randomUUID(), path } } } },
});

const listDisplayedBodies = () =>
    Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.content.body);

async function renderInboxWithPush() {
    await renderApp(inboxScene, { pushService: localPushService });
    await screen.findByText('All');
}

beforeEach(() => {
    AppState.currentState = 'active';
    Notifications.scheduleNotificationAsync.mockClear();
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test("the app stores the PushService's token on the server", async () => {
    const postSpy = jest.spyOn(api, 'post');

    await renderInboxWithPush();

    const device = { token: await localPushService.register(), platform: Platform.OS };
    await waitFor(() => expect(postSpy).toHaveBeenCalledWith('/push-tokens', device));
});

test('a notice that arrives twice is displayed once', async () => {
    await renderInboxWithPush();
    const notification = { noticeId: randomUUID(), body: 'Doubles is cancelled' };

    await deliverPush(notification);
    await deliverPush(notification);

    await waitFor(() => expect(listDisplayedBodies()).toEqual(['Doubles is cancelled']));
});

test('a notice for the focused screen is not displayed', async () => {
    await renderInboxWithPush();

    await deliverPush({ body: 'Focused screen', path: 'notices' });
    await deliverPush({ body: 'Other screen' });

    await waitFor(() => expect(listDisplayedBodies()).toEqual(['Other screen']));
});

test('a tap on a notification opens its screen', async () => {
    await renderInboxWithPush();
    const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    await act(async () => handleResponse(buildTapResponse('settings/notices')));

    expect(await screen.findByText(settingsScene.expectedText)).toBeTruthy();
});

test('the tap that launches the app opens its screen', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildTapResponse('settings/notices'));

    await renderApp(inboxScene);

    expect(await screen.findByText(settingsScene.expectedText)).toBeTruthy();
});

test('permission is requested only after the member presses Turn on', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    await renderApp(inboxScene);
    const button = await screen.findByText('Turn on');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    await act(async () => fireEvent.press(button));

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
