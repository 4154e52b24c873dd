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

    /** Resolves to the first event from now on that satisfies `predicate`. */
    waitForNextMatch(predicate) {
        return new Promise((resolve, reject) => {
            const timer = setTimeout(() => {
                this.webSocket.off('message', checkLatestEvent);
                const latestEvents = JSON.stringify(this.events.slice(-3));
                reject(new Error(`No matching event within ${EVENT_TIMEOUT_MS} ms. Latest events: ${latestEvents}`));
            }, EVENT_TIMEOUT_MS);
            const checkLatestEvent = () => {
                if (predicate(this.events.at(-1))) {
                    clearTimeout(timer);
                    this.webSocket.off('message', checkLatestEvent);
                    resolve(this.events.at(-1));
                }
            };
            this.webSocket.on('message', checkLatestEvent);
        });
    }

    /** Resolves to the first event, already received or still to come, that satisfies `predicate`. */
    async waitForMatch(predicate) {
        return this.events.find(predicate) ?? this.waitForNextMatch(predicate);
    }

    /** Resolves once the server has handled this socket's earlier events, except messages, which it pipelines. */
    async waitForRoundTrip() {
        this.send({ type: 'ping' });
        await this.waitForNextMatch((event) => event.type === 'pong');
    }

    waitForEvent(type, predicate = () => true) {
        return this.waitForMatch((event) => event.type === type && predicate(event));
    }

    close() {
        this.webSocket.close();
        return this.closed;
    }
}
