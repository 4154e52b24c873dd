import { SECOND_MS } from '@sevenish/core/common/durations';
import { Store } from './Store';

const TYPING_INTERVAL_MS = 4 * SECOND_MS;
export const TYPING_TIMEOUT_MS = 6 * SECOND_MS;

/** Who is typing. Its state is a list of `{ threadId, person, timer }`. */
export class Typing extends Store {
    #parts;
    #lastAnnouncement = null;

    /** `parts` is `{ userId, socket, clock }`. */
    constructor(parts) {
        super([]);
        this.#parts = parts;
    }

    /** Tells the thread that the member is typing, at most once in TYPING_INTERVAL_MS. */
    announceTyping(threadId) {
        const now = this.#parts.clock.getNow();
        const last = this.#lastAnnouncement;
        if (last?.threadId !== threadId || now - last.sentAt >= TYPING_INTERVAL_MS) {
            this.#lastAnnouncement = { threadId, sentAt: now };
            this.#parts.socket.send({ type: 'thread.typing', threadId });
        }
    }

    receiveTypingEvent({ threadId, person }) {
        const timer = setTimeout(() => this.#removeTypist(threadId, person.id), TYPING_TIMEOUT_MS);
        this.#removeTypist(threadId, person.id);
        this.setState([...this.state, { threadId, person, timer }]);
    }

    receiveNewMessage({ threadId, senderId }) {
        this.#removeTypist(threadId, senderId);
        if (senderId === this.#parts.userId) {
            this.#lastAnnouncement = null;
        }
    }

    clearTypists() {
        this.state.forEach(({ timer }) => clearTimeout(timer));
        this.setState([]);
    }

    #removeTypist(threadId, userId) {
        const typist = this.state.find((other) => other.threadId === threadId && other.person.id === userId);
        if (typist) {
            clearTimeout(typist.timer);
            this.setState(this.state.filter((other) => other !== typist));
        }
    }
}
