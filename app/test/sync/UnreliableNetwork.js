import { setTimeout as sleep } from 'node:timers/promises';
import { create } from 'axios';
import { openSocket } from '../../src/platform/phone/socket';

/** One device's connection to the real server, with faults that a test switches on. */
export class UnreliableNetwork {
    isOnline = true;
    responseDelayMs = 0;
    /** How many of the next incoming frames are lost. */
    lostFrameCount = 0;

    #socketOptions;
    #webSocket = null;
    #hasLostFrame = false;

    constructor(apiUrl, token) {
        this.#socketOptions = { url: `${apiUrl.replace('http', 'ws')}/socket`, token };
        /** An axios instance that no fault affects. */
        this.directClient = create({ baseURL: apiUrl, headers: { Authorization: `Bearer ${token}` } });
    }

    /** The `get` of an HTTP client. The response is read at once and delivered late, so it can be stale. */
    async get(path, options) {
        this.#assertOnline();
        const { data } = await this.directClient.get(path, options);
        await sleep(this.responseDelayMs);
        this.#assertOnline();
        return data;
    }

    async openSocket() {
        this.#assertOnline();
        const webSocket = await openSocket(this.#socketOptions);
        const socket = { send: (json) => webSocket.send(json), close: () => webSocket.terminate() };
        webSocket.onopen = () => socket.onopen?.();
        webSocket.onclose = () => socket.onclose?.();
        // Without a listener, ws throws its errors. Each is followed by a close event.
        webSocket.onerror = () => {};
        webSocket.onmessage = (frame) => {
            if (this.lostFrameCount > 0) {
                this.lostFrameCount -= 1;
                this.#hasLostFrame = true;
            } else {
                socket.onmessage?.(frame);
            }
        };
        this.#webSocket = webSocket;
        this.#hasLostFrame = false;
        return socket;
    }

    goOffline() {
        this.isOnline = false;
        this.#webSocket?.terminate();
    }

    endFaults() {
        // TCP loses a frame only together with its connection.
        if (this.#hasLostFrame) {
            this.goOffline();
        }
        Object.assign(this, { isOnline: true, lostFrameCount: 0, responseDelayMs: 0 });
    }

    #assertOnline() {
        if (!this.isOnline) {
            throw new Error('The network is offline');
        }
    }
}
