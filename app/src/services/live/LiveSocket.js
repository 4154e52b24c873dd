import { SECOND_MS } from '@sevenish/core/common/durations';

export const PING_INTERVAL_MS = 30 * SECOND_MS;
export const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;
export const MIN_BACKOFF_MS = SECOND_MS;
export const MAX_BACKOFF_MS = 30 * SECOND_MS;

/**
 * Keeps one WebSocket open. `state` is "stopped", "connecting", "open" or "backoff".
 * Besides the server's events, subscribers get "sync.required" on every connect and "socket.closed" on every loss.
 */
export class LiveSocket {
    state = 'stopped';

    #openSocket;
    #socket = null;
    #attemptId = 0;
    #backoffMs = MIN_BACKOFF_MS;
    #timer = null;
    #isAwaitingPong = false;
    #listenersByType = new Map();
    #watches = new Set();

    /** `openSocket` resolves to a WebSocket that is still connecting. */
    constructor(openSocket) {
        this.#openSocket = openSocket;
    }

    start() {
        this.#connect();
    }

    stop() {
        this.#discardSocket();
        this.state = 'stopped';
    }

    /** Skips the backoff, or pings an open socket, which may have died while the app was suspended. */
    checkConnection() {
        if (this.state === 'backoff') {
            this.#connect();
        } else if (this.state === 'open' && !this.#isAwaitingPong) {
            this.#sendPing();
        }
    }

    /** Returns whether `event` was written. Nothing is queued while disconnected. */
    send(event) {
        if (this.state !== 'open') {
            return false;
        }
        this.#socket.send(JSON.stringify(event));
        return true;
    }

    /** Returns a function that removes the listener. */
    subscribe(type, listener) {
        const listeners = this.#listenersByType.get(type) ?? new Set();
        this.#listenersByType.set(type, listeners.add(listener));
        return () => listeners.delete(listener);
    }

    /** Requests change events for a record, across reconnects. Returns a function that ends the watch. */
    watchResource(resource, id) {
        const watch = { resource, id };
        const isWatched = () => [...this.#watches].some((other) => other.resource === resource && other.id === id);
        if (!isWatched()) {
            this.send({ type: 'resource.watch', ...watch });
        }
        this.#watches.add(watch);
        return () => {
            this.#watches.delete(watch);
            if (!isWatched()) {
                this.send({ type: 'resource.unwatch', ...watch });
            }
        };
    }

    async #connect() {
        this.#discardSocket();
        this.state = 'connecting';
        const attemptId = this.#attemptId;
        const socket = await this.#openSocket().catch(() => null);
        if (attemptId !== this.#attemptId) {
            socket?.close();
        } else if (socket) {
            this.#attachSocket(socket);
        } else {
            this.#handleLoss();
        }
    }

    #attachSocket(socket) {
        this.#socket = socket;
        socket.onopen = () => this.#handleOpen();
        socket.onmessage = ({ data }) => this.#handleEvent(JSON.parse(data));
        socket.onclose = () => this.#handleLoss();
        this.#setTimer(() => this.#handleLoss(), RESPONSE_TIMEOUT_MS);
    }

    #handleOpen() {
        this.state = 'open';
        this.#backoffMs = MIN_BACKOFF_MS;
        this.#watches.forEach((watch) => this.send({ type: 'resource.watch', ...watch }));
        this.#handleEvent({ type: 'sync.required' });
    }

    #handleEvent(event) {
        this.#isAwaitingPong = false;
        this.#setTimer(() => this.#sendPing(), PING_INTERVAL_MS);
        this.#emitEvent(event);
    }

    #handleLoss() {
        this.#discardSocket();
        this.state = 'backoff';
        this.#setTimer(() => this.#connect(), this.#backoffMs);
        this.#backoffMs = Math.min(this.#backoffMs * 2, MAX_BACKOFF_MS);
        this.#emitEvent({ type: 'socket.closed' });
    }

    #sendPing() {
        this.#isAwaitingPong = true;
        this.#setTimer(() => this.#handleLoss(), RESPONSE_TIMEOUT_MS);
        this.send({ type: 'ping' });
    }

    #discardSocket() {
        this.#attemptId += 1;
        clearTimeout(this.#timer);
        if (this.#socket) {
            Object.assign(this.#socket, { onopen: null, onmessage: null, onclose: null });
            this.#socket.close();
            this.#socket = null;
        }
    }

    /** Each state has at most one deadline, so one timer serves them all. */
    #setTimer(callback, delayMs) {
        clearTimeout(this.#timer);
        this.#timer = setTimeout(callback, delayMs);
    }

    #emitEvent(event) {
        this.#listenersByType.get(event.type)?.forEach((listener) => listener(event));
    }
}
