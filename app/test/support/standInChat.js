import { ChatServerStandIn, OWN_USER_ID, THREAD_ID } from '@sevenish/test/standIns/ChatServerStandIn';
import { ChatDevice } from './ChatDevice';

const EVENT_DELIVERY_MS = 100;

/** Advances Jest's fake timers far enough for pending frames and requests, but short of any timeout. */
export const deliverPendingEvents = () => jest.advanceTimersByTimeAsync(EVENT_DELIVERY_MS);

export const getBodies = (messages) => messages.map((message) => message.body);

/** Returns a stand-in `server` whose thread has `messageCount` messages, and a connected `device` that shows it. */
export async function startStandInChat({ messageCount = 0, uploadFile } = {}) {
    const server = new ChatServerStandIn();
    server.addMessages(messageCount);
    const { api, openSocket } = server;
    const device = new ChatDevice({ userId: OWN_USER_ID, threadId: THREAD_ID, api, openSocket, uploadFile });
    await device.launchApp();
    await deliverPendingEvents();
    return { server, device };
}

export async function reconnectDevice(server, device) {
    server.isOnline = true;
    device.socket.checkConnection();
    await deliverPendingEvents();
}
