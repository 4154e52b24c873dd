/** A local stand-in for a WebSocket. It answers pings, and passes other events to `handleEvent`. */
export class SocketStandIn {
    /** While true, frames are lost in both directions and the socket does not close. */
    isSilent = false;
    isOpen = false;
    sentEvents = [];

    #handleEvent;

    constructor(handleEvent = () => {}) {
        this.#handleEvent = handleEvent;
        setTimeout(() => {
            this.isOpen = true;
            this.onopen?.();
        }, 0);
    }

    send(json) {
        const event = JSON.parse(json);
        this.sentEvents.push(event);
        if (this.isSilent) {
            return;
        }
        if (event.type === 'ping') {
            this.emitEvent({ type: 'pong' });
        } else {
            this.#handleEvent(event);
        }
    }

    close() {
        this.isOpen = false;
    }

    emitEvent(event) {
        if (this.isOpen && !this.isSilent) {
            const data = JSON.stringify(event);
            setTimeout(() => this.onmessage?.({ data }), 0);
        }
    }

    dropConnection() {
        this.close();
        this.onclose?.();
    }
}
