import { accountRefusals } from '@sevenish/core/accounts/refusals';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { findSessionByToken, redeemSocketTicket } from './sessions.js';

function findSession({ context, headers, query, routeOptions }) {
    const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) {
        return findSessionByToken(context, token);
    }
    if (routeOptions.config.acceptsTicket && query.ticket) {
        return redeemSocketTicket(context, query.ticket);
    }
    return null;
}

async function authenticateRequest(request) {
    const { access = 'member', allowsSuspended = false } = request.routeOptions.config;
    if (access === 'public') {
        return;
    }
    const session = await findSession(request);
    if (!session) {
        throw commonRefusals.signedOut();
    }
    if (session.user.suspendedAt && !allowsSuspended) {
        throw accountRefusals.suspended();
    }
    if (access === 'member' && !session.user.isActive) {
        throw accountRefusals.profileIncomplete();
    }
    request.user = session.user;
    request.sessionId = session.id;
}

/**
 * Sets `request.user` to the caller's row of `users`. A route's `config.access` is "member" (the default:
 * a session and an active profile), "session" (any session) or "public". A suspended user is refused
 * unless the route sets `config.allowsSuspended`.
 */
export function registerAuthentication(app) {
    app.decorateRequest('user', null);
    app.decorateRequest('sessionId', null);
    app.addHook('onRequest', authenticateRequest);
}
