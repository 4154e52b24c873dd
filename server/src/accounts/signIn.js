import { redeemOneTimeCode, sendOneTimeCode } from './oneTimeCodes.js';
import { presentOwnUser } from './profile.js';
import { createSession } from './sessions.js';
import { findOrCreateUser } from './users.js';

const PURPOSE = 'signIn';

export const sendSignInCode = (context, { email, ip }) => sendOneTimeCode(context, { purpose: PURPOSE, email, ip });

/** Starts a session for an address whose ownership the caller has verified. */
export async function signInVerifiedEmail(context, email, deviceName) {
    const user = await findOrCreateUser(context, email);
    const token = await createSession(context, user.id, deviceName);
    return { token, user: await presentOwnUser(context, user) };
}

export async function signInWithCode(context, { email, code, deviceName, ip }) {
    await redeemOneTimeCode(context, { purpose: PURPOSE, email, ip, code });
    return signInVerifiedEmail(context, email, deviceName);
}
