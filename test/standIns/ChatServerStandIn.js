import { MESSAGE_PAGE_SIZE } from '@sevenish/core/chat/schemas';
import { Refusal } from '@sevenish/core/common/Refusal';
import { SocketStandIn } from './SocketStandIn.js';

export const THREAD_ID = 'thread';
export const OWN_USER_ID = 'me';
export const OTHER_USER_ID = 'other';

/** One thread in memory, behind a socket that echoes acks and the reads that the chat engine makes. */
export class ChatServerStandIn {
    messages = [];
    lastReadSeq = 0;
    audienceVersion = 0;
    isOnline = true;
    /** While true, a sent message is stored, but neither acked nor broadcast. */
    losesAcks = false;
    /** Returns the Refusal for a `message.send` event, or null. */
    getRefusal = () => null;
    socket = null;

    #changeNumber = 0;

    api = {
        listThreads: () => this.#respond({ items: [this.#getThread()], nextCursor: null }),
        getThread: () => this.#respond(this.#getThread()),
        listMessages: (threadId, { beforeSeq = Infinity, limit = MESSAGE_PAGE_SIZE } = {}) => {
            const items = this.messages.filter(({ seq }) => seq < beforeSeq).slice(-limit);
            return this.#respond({ ...this.#getCounters(), items: items.reverse() });
        },
        listChanges: (threadId, { since, cursor = since }) => {
            const changed = this.messages.filter(({ changeNumber }) => changeNumber > cursor);
            const items = changed
                .sort((left, right) => left.changeNumber - right.changeNumber)
                .slice(0, MESSAGE_PAGE_SIZE);
            const nextCursor = changed.length > items.length ? items.at(-1).changeNumber : null;
            return this.#respond({ ...this.#getCounters(), items, nextCursor });
        },
    };

    openSocket = async () => {
        await this.#respond(null);
        this.socket = new SocketStandIn((event) => this.#handleEvent(event));
        return this.socket;
    };

    goOffline() {
        this.isOnline = false;
        this.socket.dropConnection();
    }

    /** Stores and broadcasts `count` messages from the other member. Each one's body is its seq. */
    addMessages(count) {
        for (let index = 0; index < count; index += 1) {
            const body = String(this.messages.length + 1);
            const message = this.#storeMessage({ senderId: OTHER_USER_ID, clientId: body, body });
            this.socket?.emitEvent({ type: 'message.new', message });
        }
    }

    changeMessage(seq, changes) {
        this.#changeNumber += 1;
        const message = Object.assign(this.messages[seq - 1], changes, { changeNumber: this.#changeNumber });
        this.socket?.emitEvent({ type: 'message.changed', message });
    }

    #handleEvent(event) {
        if (event.type === 'thread.read') {
            this.lastReadSeq = event.seq;
        } else if (event.type === 'message.send') {
            this.#handleSend(event);
        }
    }

    #handleSend(event) {
        const { clientId, body, fileId } = event;
        const refusal = this.getRefusal(event);
        if (refusal) {
            this.socket.emitEvent({ type: 'error', clientId, status: refusal.status, message: refusal.message });
            return;
        }
        const earlierMessage = this.messages.find((message) => message.clientId === clientId);
        const message = earlierMessage ?? this.#storeMessage({ senderId: OWN_USER_ID, clientId, body, fileId });
        if (!this.losesAcks) {
            this.socket.emitEvent({ type: 'message.ack', clientId, message });
            this.socket.emitEvent({ type: 'message.new', message });
        }
    }

    #storeMessage(fields) {
        this.#changeNumber += 1;
        const counters = { seq: this.messages.length + 1, changeNumber: this.#changeNumber };
        const sentAt = new Date().toISOString();
        this.messages.push({
            id: fields.clientId,
            threadId: THREAD_ID,
            kind: 'message',
            mentions: [],
            sentAt,
            ...counters,
            ...fields,
        });
        return this.messages.at(-1);
    }

    #getCounters() {
        return {
            lastSeq: this.messages.length,
            changeNumber: this.#changeNumber,
            audienceVersion: this.audienceVersion,
        };
    }

    #getThread() {
        const isUnread = ({ seq, senderId, deletedAt }) =>
            seq > this.lastReadSeq && senderId !== OWN_USER_ID && !deletedAt;
        return {
            ...this.#getCounters(),
            id: THREAD_ID,
            blockedUserIds: [],
            lastReadSeq: this.lastReadSeq,
            lastMessage: this.messages.at(-1) ?? null,
            unreadCount: this.messages.filter(isUnread).length,
        };
    }

    async #respond(body) {
        if (!this.isOnline) {
            throw new Refusal(0, 'offline', "You're offline.");
        }
        return JSON.parse(JSON.stringify(body));
    }
}
