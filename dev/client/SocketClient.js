import { once } from 'node:events';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 15_000;

/** A WebSocket client that records every event it receives in `events`. */
export class SocketClient {
    events = [];

    static async open(url, token) {
        const client = new SocketClient(
            new WebSocket(url, { headers: token ? { authorization: `Bearer ${token}` } : {} }),
        );
        await once(client.webSocket, 'open');
        return client;
    }

    constructor(webSocket) {
        this.webSocket = webSocket;
        this.closed = new Promise((resolve) => webSocket.once('close', resolve));
        webSocket.setMaxListeners(0);
        webSocket.on('message', (frame) => this.events.push(JSON.parse(frame)));
    }

    send(event) {
        this.webSocket.send(JSON.stringify(event));
    }

    listEvents(type) {
        return this.events.filter((event) => event.type === type);
    }

    /** Resolves to the first event, already received or still to come, that satisfies `predicate`. */
    async waitForMatch(predicate) {
        const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
        while (!this.events.some(predicate)) {
            await once(this.webSocket, 'message', { signal }).catch(() => {
                const latestEvents = JSON.stringify(this.events.slice(-3));
                throw new Error(`No matching event within ${EVENT_TIMEOUT_MS} ms. Latest events: ${latestEvents}`);
            });
        }
        return this.events.find(predicate);
    }

    waitForEvent(type, predicate = () => true) {
        return this.waitForMatch((event) => event.type === type && predicate(event));
    }

    close() {
        this.webSocket.close();
        return this.closed;
    }
}
