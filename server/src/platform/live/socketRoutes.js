import { MINUTE_MS } from '@sevenish/core/common/durations';
import { Connection } from './Connection.js';
import { handleSocketFrame } from './socketFrames.js';

// Kept apart from the route handler so that the listeners' closures do not retain the HTTP request.
function acceptConnection(context, connection) {
    // TCP keep-alive detects phones that left the network without closing.
    connection.tcpSocket.setKeepAlive(true, MINUTE_MS);
    // The plugin's error listener would keep the handshake's request and reply in memory for the socket's lifetime.
    connection.webSocket.removeAllListeners('error');
    connection.webSocket.on('error', () => connection.webSocket.terminate());
    context.connections.add(connection);
    connection.webSocket.on('message', (frame) => handleSocketFrame(context, connection, frame));
    connection.webSocket.on('close', () => context.connections.remove(connection));
}

/** The handshake's response is never sent, so the socket would otherwise keep it and its request in memory. */
async function detachHandshakeResponse(request, reply) {
    if (request.ws) {
        reply.raw.detachSocket(request.raw.socket);
    }
}

export function registerSocketRoutes(app) {
    app.get(
        '/socket',
        {
            websocket: true,
            preHandler: detachHandshakeResponse,
            config: { acceptsTicket: true },
            schema: { summary: 'Open the WebSocket' },
        },
        (webSocket, { context, raw, user, sessionId }) => {
            acceptConnection(context, new Connection({ webSocket, tcpSocket: raw.socket, userId: user.id, sessionId }));
        },
    );
}
