import { OTHER_USER_ID, THREAD_ID } from '@sevenish/test/standIns/ChatServerStandIn';
import { CACHE_SAVE_DELAY_MS } from '../../../src/services/chat/ChatEngine';
import {
    MAX_THREAD_CHARACTERS,
    MAX_TIMELINE_CHARACTERS,
    saveOfflineCache,
} from '../../../src/services/chat/offlineCache';
import { TYPING_TIMEOUT_MS } from '../../../src/services/chat/Typing';
import { MIN_BACKOFF_MS, PING_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from '../../../src/services/live/LiveSocket';
import { deliverPendingEvents, getBodies, reconnectDevice, startStandInChat } from '../../support/standInChat';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const createRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const getSeqs = (device) => device.sync.timeline.messages.map((message) => message.seq);

/** Holds back the next response of `api[methodName]`, which is computed at once. Returns its release function. */
function delayNextResponse(api, methodName) {
    const request = api[methodName];
    let releaseResponse;
    const released = new Promise((resolve) => {
        releaseResponse = resolve;
    });
    jest.spyOn(api, methodName).mockImplementationOnce(async (...args) => {
        const [response] = await Promise.all([request(...args), released]);
        return response;
    });
    return releaseResponse;
}

test('a client at 10 that misses 120 messages shows 11 to 130, once each and in order', async () => {
    const { server, device } = await startStandInChat({ messageCount: 10 });
    server.goOffline();
    server.addMessages(120);

    await reconnectDevice(server, device);

    expect(getSeqs(device)).toEqual(createRange(1, 130));
});

test('a client that is far behind loads the latest page instead', async () => {
    const { server, device } = await startStandInChat({ messageCount: 10 });
    server.goOffline();
    server.addMessages(990);

    await reconnectDevice(server, device);

    expect(getSeqs(device)).toEqual(createRange(951, 1000));
});

test('the ping finds a silent socket, reconnects and catches up', async () => {
    const { server, device } = await startStandInChat();
    server.socket.isSilent = true;
    server.addMessages(2);

    await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS + MIN_BACKOFF_MS);

    expect(getSeqs(device)).toEqual([1, 2]);
});

test('a return to the foreground catches up without waiting for a silent socket', async () => {
    const { server, device } = await startStandInChat();
    server.socket.isSilent = true;
    server.addMessages(2);

    await device.engine.catchUp();
    await deliverPendingEvents();

    expect(getSeqs(device)).toEqual([1, 2]);
});

test('a gap in the change numbers fetches the missed edit', async () => {
    const { server, device } = await startStandInChat({ messageCount: 1 });
    server.socket.isSilent = true;
    server.changeMessage(1, { body: 'Edited' });
    server.socket.isSilent = false;

    server.addMessages(1);
    await deliverPendingEvents();

    expect(getBodies(device.sync.timeline.messages)).toEqual(['Edited', '2']);
});

test('an edit made while its older page is in flight is not lost', async () => {
    const { server, device } = await startStandInChat({ messageCount: 60 });
    const releasePage = delayNextResponse(server.api, 'listMessages');
    device.sync.loadOlder();
    await deliverPendingEvents();

    server.changeMessage(1, { body: 'Edited' });
    await deliverPendingEvents();
    releasePage();
    await deliverPendingEvents();

    expect(device.sync.timeline.messages[0].body).toBe('Edited');
});

test('a message that arrives while the thread list is in flight stays unread', async () => {
    const { server, device } = await startStandInChat();
    const releaseList = delayNextResponse(server.api, 'listThreads');
    device.engine.catchUp();
    await deliverPendingEvents();

    server.addMessages(1);
    await deliverPendingEvents();
    releaseList();
    await deliverPendingEvents();

    expect(device.thread.unreadCount).toBe(1);
});

test('paging forward from an old message reaches those that arrived meanwhile', async () => {
    const { server, device } = await startStandInChat({ messageCount: 100 });
    await device.sync.loadAround(10);
    server.addMessages(5);
    await deliverPendingEvents();

    await device.sync.loadNewer();
    await device.sync.loadNewer();

    expect(getSeqs(device)).toEqual(createRange(1, 105));
});

test('cached messages get a new sender name when the audience version changes', async () => {
    const { server, device } = await startStandInChat({ messageCount: 1 });
    server.goOffline();
    server.messages[0].sender = { displayName: 'Deleted user' };
    server.audienceVersion += 1;

    await reconnectDevice(server, device);

    expect(device.sync.timeline.messages[0].sender.displayName).toBe('Deleted user');
});

test('deleting the newest of three unread messages leaves two unread', async () => {
    const { server, device } = await startStandInChat({ messageCount: 3 });

    server.changeMessage(3, { deletedAt: new Date() });
    await deliverPendingEvents();

    expect(device.thread.unreadCount).toBe(2);
});

test('a thread read offline is reported as read after a restart', async () => {
    const { server, device } = await startStandInChat({ messageCount: 3 });
    server.goOffline();
    device.engine.threadList.markRead(THREAD_ID, 3);
    await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);

    await device.restartApp();
    await reconnectDevice(server, device);

    expect([server.lastReadSeq, device.thread.unreadCount]).toEqual([3, 0]);
});

test("a thread's last page can be read offline after a restart", async () => {
    const { server, device } = await startStandInChat({ messageCount: 120 });
    await device.sync.loadOlder();
    await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);
    server.goOffline();

    await device.restartApp();

    expect(getSeqs(device)).toEqual(createRange(71, 120));
});

test('the offline cache stays within its size limit', async () => {
    const storage = { save: jest.fn() };
    const messages = createRange(1, 50).map((seq) => ({ seq, body: 'x'.repeat(2000) }));
    const threads = createRange(1, 300).map((id) => ({ id, lastMessage: messages[0] }));
    const timelines = threads.map(({ id }) => ({ threadId: id, timeline: { messages, lastSeq: null } }));

    await saveOfflineCache(storage, { threads, timelines });

    const [, cache] = storage.save.mock.lastCall;
    expect(cache.timelines[0].threadId).toBe(1);
    expect(JSON.stringify(cache).length).toBeLessThan(MAX_THREAD_CHARACTERS + MAX_TIMELINE_CHARACTERS);
});

test('a draft survives a restart', async () => {
    const { device } = await startStandInChat();
    device.engine.drafts.updateDraft(THREAD_ID, { text: 'See you at' });

    await device.restartApp();

    expect(device.engine.drafts.getDraft(THREAD_ID).text).toBe('See you at');
});

test('a typist is shown until the timeout', async () => {
    const { server, device } = await startStandInChat();
    server.socket.emitEvent({ type: 'thread.typing', threadId: THREAD_ID, person: { id: OTHER_USER_ID } });
    await deliverPendingEvents();
    expect(device.engine.typing.state).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(TYPING_TIMEOUT_MS);

    expect(device.engine.typing.state).toEqual([]);
});
