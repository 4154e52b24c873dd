import { encodeEvents } from './encodeEvents.js';
import { FloodGuard } from './FloodGuard.js';
import { corkSocket, flushSocket } from './flushQueue.js';

const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** One authenticated WebSocket. `tcpSocket` is its transport. */
export class Connection {
    watchedPaths = new Set();
    floodGuard = new FloodGuard();

    #lastTask = Promise.resolve();

    constructor({ webSocket, tcpSocket, userId, sessionId }) {
        this.webSocket = webSocket;
        this.tcpSocket = tcpSocket;
        this.userId = userId;
        this.sessionId = sessionId;
    }

    get isOpen() {
        return this.webSocket.readyState === this.webSocket.OPEN;
    }

    /** Sends `event` ahead of other sockets' queued output, because the client is waiting for it. */
    sendEvent(event) {
        this.sendFrames(encodeEvents([event]));
        flushSocket(this.tcpSocket);
    }

    /**
     * Queues `frames` from encodeEvents. A client that has stopped reading is dropped. Without compression, `ws`
     * writes each of its own control frames whole and at once, so the two cannot interleave on the transport.
     */
    sendFrames(frames) {
        if (!this.isOpen) {
            return;
        }
        if (!this.tcpSocket.writableCorked && this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) {
            this.webSocket.terminate();
            return;
        }
        corkSocket(this.tcpSocket);
        this.tcpSocket.write(frames);
    }

    /** Runs `task` after this connection's earlier tasks, and returns its result. */
    runInOrder(task) {
        this.#lastTask = this.#lastTask.then(task, task);
        return this.#lastTask;
    }
}
