import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { hashSecret } from '../../platform/secrets.js';

// A position holds the unrounded distance to another member, so the client must not be able to read or forge it.

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
// Padding keeps the cursor's length from revealing the number of digits in the distance.
const PLAINTEXT_LENGTH = 96;

const deriveKey = (context, viewerId) => Buffer.from(hashSecret(context, 'discoverCursor', viewerId), 'base64url');

export function encryptCursor(context, viewerId, position) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, deriveKey(context, viewerId), iv);
    const plaintext = JSON.stringify(position).padEnd(PLAINTEXT_LENGTH);
    return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]).toString('base64url');
}

export function decryptCursor(context, viewerId, cursor) {
    const bytes = Buffer.from(cursor, 'base64url');
    try {
        const iv = bytes.subarray(0, IV_BYTES);
        const decipher = createDecipheriv(ALGORITHM, deriveKey(context, viewerId), iv, { authTagLength: TAG_BYTES });
        decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
        return JSON.parse(Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]));
    } catch {
        throw commonRefusals.invalidCursor();
    }
}
