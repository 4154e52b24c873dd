import { SESSION_ENDED_CLOSE_CODE } from '@sevenish/core/accounts/socketCloseCodes';
import { SECOND_MS } from '@sevenish/core/common/durations';
import { isAnyOf } from '../platform/database/expressions.js';
import { publishToBus } from '../platform/live/bus.js';
import { generateToken, hashSecret } from '../platform/secrets.js';

const TICKET_LIFETIME_MS = 30 * SECOND_MS;

async function findSessionBy(context, column, value) {
    const row = await context.db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .selectAll('users')
        .select('sessions.id as sessionId')
        .where(column, '=', value)
        .executeTakeFirst();
    if (!row) {
        return null;
    }
    const { sessionId, ...user } = row;
    return { id: sessionId, user };
}

export const findSessionByToken = (context, token) =>
    findSessionBy(context, 'sessions.tokenHash', hashSecret(context, token));

/** Returns the new session's token, of which only the hash is stored. */
export async function createSession(context, userId, deviceName = null) {
    const token = generateToken();
    await context.db
        .insertInto('sessions')
        .values({ userId, deviceName, tokenHash: hashSecret(context, token), createdAt: context.clock.getNow() })
        .execute();
    return token;
}

export function listSessions(context, userId, currentSessionId) {
    return context.db
        .selectFrom('sessions')
        .select((eb) => ['id', 'deviceName', 'createdAt', eb('id', '=', currentSessionId).as('isCurrent')])
        .where('userId', '=', userId)
        .orderBy('isCurrent', 'desc')
        .orderBy('createdAt', 'desc')
        .execute();
}

/** Ends the user's session `sessionId`, or all their sessions without it, and closes their sockets. */
export async function endSessions(context, { userId, sessionId }) {
    await context.db
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .$if(sessionId !== undefined, (query) => query.where('id', '=', sessionId))
        .execute();
    await publishToBus(context, 'sessions.ended', { userId });
}

export async function closeEndedConnections(context, connections) {
    const sessionIds = connections.map((connection) => connection.sessionId);
    const sessions = await context.db.selectFrom('sessions').select('id').where(isAnyOf('id', sessionIds)).execute();
    const liveSessionIds = new Set(sessions.map((session) => session.id));
    for (const connection of connections.filter(({ sessionId }) => !liveSessionIds.has(sessionId))) {
        context.connections.remove(connection);
        // A client can delay the closing handshake, and must not be able to send in the meantime.
        connection.webSocket.removeAllListeners('message');
        connection.webSocket.close(SESSION_ENDED_CLOSE_CODE);
    }
}

/** Browsers cannot set headers on a WebSocket handshake, so they pass a single-use ticket in its URL. */
export async function createSocketTicket(context, sessionId) {
    const ticket = generateToken();
    await context.db
        .insertInto('socketTickets')
        .values({
            ticketHash: hashSecret(context, ticket),
            sessionId,
            expiresAt: context.clock.getNowPlus(TICKET_LIFETIME_MS),
        })
        .execute();
    return { ticket };
}

export async function redeemSocketTicket(context, ticket) {
    const row = await context.db
        .deleteFrom('socketTickets')
        .where('ticketHash', '=', hashSecret(context, ticket))
        .where('expiresAt', '>', context.clock.getNow())
        .returning('sessionId')
        .executeTakeFirst();
    return row ? findSessionBy(context, 'sessions.id', row.sessionId) : null;
}
