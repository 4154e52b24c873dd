import { HOUR_MS } from '@sevenish/core/common/durations';
import { randomUUID } from 'expo-crypto';

const KEY_LIFETIME_MS = HOUR_MS;

let unconfirmedWrites = [];

const getCollection = (url) => url.split('/')[1];

/** Returns the key of an identical request whose outcome is unknown, so that a retry repeats no write. */
export function getIdempotencyKey(url, data) {
    const body = JSON.stringify(data);
    unconfirmedWrites = unconfirmedWrites.filter((write) => write.expiresAtMs > Date.now());
    const earlierWrite = unconfirmedWrites.find((write) => write.url === url && write.body === body);
    if (earlierWrite) {
        return earlierWrite.key;
    }
    const key = randomUUID();
    unconfirmedWrites.push({ url, body, key, expiresAtMs: Date.now() + KEY_LIFETIME_MS });
    return key;
}

/**
 * Forgets the keys of a whole collection after a successful write to it. After "Going" (timed out) and
 * "Not going", a second "Going" is a new request and must not get the first one's stored response.
 */
export function releaseIdempotencyKeys(url) {
    unconfirmedWrites = unconfirmedWrites.filter((write) => getCollection(write.url) !== getCollection(url));
}
