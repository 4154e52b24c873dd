import { POSITION_INTERVAL_MS } from '@sevenish/core/business/positionSchemas';
import { startPositionUpdates } from '../../../src/services/live/positionUpdates';

const POINT = { lat: 51.45, lng: -2.59 };

function startUpdates(getPoint = async () => POINT) {
    const liveSocket = { send: jest.fn(), subscribe: jest.fn(() => () => {}) };
    return { liveSocket, stopUpdates: startPositionUpdates({ liveSocket, eventIds: ['lesson'], getPoint }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a position is sent at once and then every minute', async () => {
    const { liveSocket } = startUpdates();
    await jest.advanceTimersByTimeAsync(3 * POSITION_INTERVAL_MS - 1);
    expect(liveSocket.send.mock.calls).toEqual(Array(3).fill([{ type: 'live.position', eventId: 'lesson', ...POINT }]));
});

test('a position that arrives after Stop is not sent', async () => {
    const { liveSocket, stopUpdates } = startUpdates();
    stopUpdates();
    await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS);
    expect(liveSocket.send).not.toHaveBeenCalled();
});

test('updates continue after the device fails to find its position', async () => {
    const getPoint = jest.fn().mockRejectedValueOnce(new Error('Location unavailable')).mockResolvedValue(POINT);
    const { liveSocket } = startUpdates(getPoint);
    await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS);
    expect(liveSocket.send).toHaveBeenCalledTimes(1);
});
