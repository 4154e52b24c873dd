import { randomUUID } from 'node:crypto';
import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { renderApp, scenes } from '../support/renderApp';

// TanStack Query notifies its observers from a timer, outside the test's own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));

const inboxScene = scenes.find((scene) => scene.name === 'notices-inbox');
const settingsScene = scenes.find((scene) => scene.name === 'notices-settings');

function buildNotification(overrides) {
    const noticeId = randomUUID();
    const content = { category: 'events', title: 'Events', body: 'Doubles is cancelled', path: 'settings/notices' };
    return { noticeId, tag: noticeId, ...content, ...overrides };
}

const buildTapResponse = (path) => ({
    notification: { request: { content: { data: { noticeId: randomUUID(), path } } } },
});

const listDisplayedBodies = () =>
    Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.content.body);

/** Renders the inbox with a PushService, and returns it with a function that delivers notifications through it. */
async function renderInboxWithPush() {
    const pushService = { register: jest.fn(async () => randomUUID()), onNotification: jest.fn(() => () => {}) };
    await renderApp(inboxScene, { pushService });
    await screen.findByText('All');
    const [handler] = pushService.onNotification.mock.lastCall;
    return { pushService, deliverPush: (notification) => act(async () => handler(notification)) };
}

beforeEach(() => {
    AppState.currentState = 'active';
    Notifications.scheduleNotificationAsync.mockClear();
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('the app registers with the PushService once', async () => {
    const { pushService } = await renderInboxWithPush();

    expect(pushService.register).toHaveBeenCalledTimes(1);
});

test('a notice that arrives twice is displayed once', async () => {
    const { deliverPush } = await renderInboxWithPush();
    const notification = buildNotification();

    await deliverPush(notification);
    await deliverPush(notification);

    await waitFor(() => expect(listDisplayedBodies()).toEqual(['Doubles is cancelled']));
});

test('a notice for the focused screen is not displayed', async () => {
    const { deliverPush } = await renderInboxWithPush();

    await deliverPush(buildNotification({ body: 'Focused screen', path: 'notices' }));
    await deliverPush(buildNotification({ body: 'Other screen' }));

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
