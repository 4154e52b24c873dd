import { NOTICE_CATEGORY_LABELS } from '@sevenish/core/notices/categories';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

// Without a handler, nothing is displayed while the app is in the foreground.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

async function createAndroidChannels() {
    if (Platform.OS === 'android') {
        const importance = Notifications.AndroidImportance.HIGH;
        for (const [category, name] of Object.entries(NOTICE_CATEGORY_LABELS)) {
            await Notifications.setNotificationChannelAsync(category, { name, importance });
        }
    }
}

export const localNotifications = {
    /** Must run first: Android displays neither notifications nor the permission prompt until a channel exists. */
    initialize: createAndroidChannels,

    /** Resolves to "granted", "prompt" (the app may ask) or "denied". */
    async getPermission() {
        const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
        if (granted) {
            return 'granted';
        }
        return canAskAgain ? 'prompt' : 'denied';
    },

    requestPermission: () => Notifications.requestPermissionsAsync(),

    openSystemSettings: () => Linking.openSettings(),

    displayNotification: ({ noticeId, tag, category, title, body, path }) =>
        Notifications.scheduleNotificationAsync({
            identifier: tag,
            content: { title, body, sound: true, data: { noticeId, path } },
            trigger: Platform.OS === 'android' ? { channelId: category } : null,
        }),

    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

    /** Calls `listener({ noticeId, path })` for each tap, including the tap that launched the app. */
    subscribeToTaps(listener) {
        const handleResponse = (response) => {
            Notifications.clearLastNotificationResponse();
            listener(response.notification.request.content.data);
        };
        const launchResponse = Notifications.getLastNotificationResponse();
        if (launchResponse) {
            handleResponse(launchResponse);
        }
        const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
        return () => subscription.remove();
    },
};
