import { POSITION_INTERVAL_MS } from '@sevenish/core/business/positionSchemas';

/**
 * Sends `live.position` for each of `eventIds` now, every minute and after a reconnect.
 * `getPoint` resolves to the device's `{ lat, lng }`. Returns a function that stops the updates.
 */
export function startPositionUpdates({ liveSocket, eventIds, getPoint }) {
    let isStopped = false;

    async function sendPosition() {
        // Without a fix this update is skipped, and staff see the previous position's age grow.
        const point = await getPoint().catch(() => null);
        if (point && !isStopped) {
            eventIds.forEach((eventId) => liveSocket.send({ type: 'live.position', eventId, ...point }));
        }
    }

    sendPosition();
    const timer = setInterval(sendPosition, POSITION_INTERVAL_MS);
    const unsubscribe = liveSocket.subscribe('sync.required', sendPosition);

    return () => {
        isStopped = true;
        clearInterval(timer);
        unsubscribe();
    };
}
