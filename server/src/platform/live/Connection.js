const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;
const TEXT_FRAME = { binary: false };

/** One authenticated WebSocket. `tcpSocket` is its transport, exposed for corking batched writes. */
export class Connection {
    watchedPaths = new Set();

    constructor({ webSocket, tcpSocket, userId, sessionId }) {
        this.webSocket = webSocket;
        this.tcpSocket = tcpSocket;
        this.userId = userId;
        this.sessionId = sessionId;
    }

    sendEvent(event) {
        this.sendSerialized(JSON.stringify(event));
    }

    /** Sends JSON (a string or Buffer). A client that has stopped reading is dropped. */
    sendSerialized(json) {
        if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) {
            this.webSocket.terminate();
            return;
        }
        this.webSocket.send(json, TEXT_FRAME);
    }
}
