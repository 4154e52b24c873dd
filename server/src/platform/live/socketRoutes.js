import { MINUTE_MS } from '@sevenish/core/common/durations';
import { Connection } from './Connection.js';
import { handleSocketFrame } from './socketFrames.js';

// Kept apart from the route handler so that the listeners' closures do not retain the HTTP request.
function acceptConnection(context, connection) {
    // TCP keep-alive detects phones that left the network without closing.
    connection.tcpSocket.setKeepAlive(true, MINUTE_MS);
    context.connections.add(connection);
    connection.webSocket.on('message', (frame) => handleSocketFrame(context, connection, frame));
    connection.webSocket.on('close', () => context.connections.remove(connection));
}

export function registerSocketRoutes(app) {
    app.get(
        '/socket',
        { websocket: true, config: { acceptsTicket: true }, schema: { summary: 'Open the WebSocket' } },
        (webSocket, { context, raw, user, sessionId }) => {
            acceptConnection(context, new Connection({ webSocket, tcpSocket: raw.socket, userId: user.id, sessionId }));
        },
    );
}
