import { SocketStandIn } from '@sevenish/test/standIns/SocketStandIn';
import {
    LiveSocket,
    MAX_BACKOFF_MS,
    MIN_BACKOFF_MS,
    PING_INTERVAL_MS,
    RESPONSE_TIMEOUT_MS,
} from '../../../src/services/live/LiveSocket';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startLiveSocket() {
    const sockets = [];
    const liveSocket = new LiveSocket(async () => {
        sockets.push(new SocketStandIn());
        return sockets.at(-1);
    });
    liveSocket.start();
    await jest.advanceTimersByTimeAsync(1);
    return { liveSocket, sockets };
}

test('failed connections back off from 1 s to 30 s without giving up', async () => {
    const attemptTimesMs = [];
    new LiveSocket(async () => {
        attemptTimesMs.push(Date.now());
        throw new Error('Connection refused');
    }).start();

    await jest.advanceTimersByTimeAsync(121_000);

    const delaysSeconds = attemptTimesMs.slice(1).map((timeMs, index) => (timeMs - attemptTimesMs[index]) / 1000);
    expect(delaysSeconds).toEqual([1, 2, 4, 8, 16, 30, 30, 30]);
});

test('an idle socket is pinged every 30 s and stays open', async () => {
    const { sockets } = await startLiveSocket();

    await jest.advanceTimersByTimeAsync(3.5 * PING_INTERVAL_MS);

    expect(sockets.map((socket) => socket.sentEvents)).toEqual([Array(3).fill({ type: 'ping' })]);
});

test('repeated connection checks do not extend the timeout of a silent socket', async () => {
    const { liveSocket, sockets } = await startLiveSocket();
    sockets[0].isSilent = true;

    liveSocket.checkConnection();
    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS - 1);
    liveSocket.checkConnection();
    await jest.advanceTimersByTimeAsync(1);

    expect(liveSocket.state).toBe('backoff');
});

test('watches are registered again after a reconnection', async () => {
    const { liveSocket, sockets } = await startLiveSocket();
    liveSocket.watchResource('events', 'event-1');

    sockets[0].dropConnection();
    await jest.advanceTimersByTimeAsync(MIN_BACKOFF_MS + 10);

    expect(sockets[1].sentEvents).toEqual([{ type: 'resource.watch', resource: 'events', id: 'event-1' }]);
});

test('a stopped socket does not reconnect', async () => {
    const { liveSocket, sockets } = await startLiveSocket();
    sockets[0].dropConnection();

    liveSocket.stop();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(sockets).toHaveLength(1);
});
