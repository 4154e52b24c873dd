const tapListeners = new Set();
const notificationsByTag = new Map();

/** The Notifications API behind the interface of `phone/localNotifications.js`. A page cannot open its own settings. */
export const localNotifications = {
    async initialize() {},

    async getPermission() {
        // Safari on iOS has no Notifications API.
        if (!window.Notification) {
            return 'unsupported';
        }
        return Notification.permission === 'default' ? 'prompt' : Notification.permission;
    },

    requestPermission: () => Notification.requestPermission(),

    openSystemSettings: null,

    async displayNotification({ noticeId, tag, title, body, path }) {
        const notification = new Notification(title, { body, tag, renotify: true });
        notificationsByTag.set(tag, notification);
        notification.addEventListener('click', () => {
            window.focus();
            notification.close();
            tapListeners.forEach((listener) => listener({ noticeId, path }));
        });
    },

    async dismissNotifications() {
        notificationsByTag.forEach((notification) => notification.close());
        notificationsByTag.clear();
    },

    subscribeToTaps(listener) {
        tapListeners.add(listener);
        return () => tapListeners.delete(listener);
    },
};
