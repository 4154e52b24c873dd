import { createHmac, randomBytes } from 'node:crypto';

export const generateToken = () => randomBytes(32).toString('base64url');

/** Returns an HMAC of `parts` under SECRET_KEY, so a database dump alone cannot confirm a guess. */
export const hashSecret = (context, ...parts) =>
    createHmac('sha256', context.settings.secretKey).update(JSON.stringify(parts)).digest('base64url');
