import { deviceStorage } from '@sevenish/app/src/services/storage';
import { randomUUID } from 'expo-crypto';

const TOKEN_STORAGE_KEY = 'localPushToken';

const TEST_NOTIFICATION = { category: 'messages', title: 'Sevenish', body: 'This is a test.', path: 'notices' };

const handlers = new Set();

/** A PushService without a vendor. Its only source of notifications is fireTestNotification. */
export const localPushService = {
    async register() {
        const token = (await deviceStorage.load(TOKEN_STORAGE_KEY)) ?? `local-${randomUUID()}`;
        await deviceStorage.save(TOKEN_STORAGE_KEY, token);
        return token;
    },

    onNotification(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
    },
};

/** Delivers a notification as a push vendor would. `overrides` may set `category`, `title`, `body` and `path`. */
export function fireTestNotification(overrides) {
    const noticeId = randomUUID();
    handlers.forEach((handler) => handler({ ...TEST_NOTIFICATION, noticeId, tag: noticeId, ...overrides }));
}
