import { MINUTE_MS } from '@sevenish/core/common/durations';
import { Connection } from './Connection.js';
import { handleSocketFrame } from './socketFrames.js';

function acceptConnection(context, connection) {
    // TCP keep-alive detects phones that left the network without closing.
    connection.tcpSocket.setKeepAlive(true, MINUTE_MS);
    context.connections.add(connection);
    connection.webSocket.on('message', (frame) => handleSocketFrame(context, connection, frame));
    connection.webSocket.on('close', () => context.connections.remove(connection));
}

/**
 * The plugin retains the handshake's request and reply for the socket's lifetime. To keep them small, the route
 * sets no response headers, which an upgrade never sends, and the request drops its user row.
 */
export function registerSocketRoutes(app) {
    app.get(
        '/socket',
        {
            websocket: true,
            helmet: false,
            config: { acceptsTicket: true, cors: false },
            schema: { summary: 'Open the WebSocket' },
        },
        (webSocket, request) => {
            const { context, raw, user, sessionId } = request;
            acceptConnection(context, new Connection({ webSocket, tcpSocket: raw.socket, userId: user.id, sessionId }));
            request.user = null;
        },
    );
}
