import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Polls `getResult` until it returns a truthy value, and resolves to that value. */
export async function waitUntil(getResult) {
    const deadlineMs = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
        const result = await getResult();
        if (result) {
            return result;
        }
        await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`Still false after ${TIMEOUT_MS} ms: ${getResult}`);
}
