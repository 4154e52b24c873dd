import { Store } from './Store';
import { applyMessage, applyOwnReadMark, applyReadEvent } from './threadSummary';

const compareByActivity = (left, right) => Date.parse(right.lastMessageAt) - Date.parse(left.lastMessageAt);

/** Keeps the member's threads equal to the server's. Its state is `{ threads, error }`, each of which may be null. */
export class ThreadList extends Store {
    #parts;
    #needsFullRefresh = false;
    #staleThreadIds = new Set();
    #runningRefresh = null;
    // A response may predate the events that arrived while it was in flight, so they are applied to it again.
    #updatesDuringFetch = null;

    /** `parts` is `{ userId, api, socket, onRefresh(threads) }`. */
    constructor(parts) {
        super({ threads: null, error: null });
        this.#parts = parts;
    }

    findThread(threadId) {
        return this.state.threads?.find((thread) => thread.id === threadId);
    }

    refreshAll() {
        this.#needsFullRefresh = true;
        return this.#startRefresh();
    }

    refreshThread(threadId) {
        this.#staleThreadIds.add(threadId);
        return this.#startRefresh();
    }

    receiveMessage(message) {
        this.#updateThread(message.threadId, (thread) => applyMessage(thread, message, this.#parts.userId));
    }

    receiveReadEvent(event) {
        this.#updateThread(event.threadId, (thread) => applyReadEvent(thread, event, this.#parts.userId));
    }

    /** Also works offline: the next refresh finds the server's mark behind this one, and sends it again. */
    markRead(threadId, seq) {
        this.#updateThread(threadId, (thread) => applyOwnReadMark(thread, seq));
        this.#parts.socket.send({ type: 'thread.read', threadId, seq });
    }

    #updateThread(threadId, update) {
        this.#updatesDuringFetch?.push({ threadId, update });
        const thread = this.findThread(threadId);
        const updatedThread = thread && update(thread);
        if (!updatedThread) {
            this.refreshThread(threadId);
        } else if (updatedThread !== thread) {
            const threads = this.state.threads.map((other) => (other === thread ? updatedThread : other));
            this.setState({ ...this.state, threads: threads.sort(compareByActivity) });
        }
    }

    #startRefresh() {
        this.#runningRefresh ??= this.#refreshUntilCurrent();
        return this.#runningRefresh;
    }

    async #refreshUntilCurrent() {
        try {
            while (this.#needsFullRefresh || this.#staleThreadIds.size > 0) {
                await this.#refreshOnce();
            }
        } catch (error) {
            this.#needsFullRefresh = true;
            this.#updatesDuringFetch = null;
            this.setState({ ...this.state, error });
        }
        this.#runningRefresh = null;
    }

    async #refreshOnce() {
        const isSingle = !this.#needsFullRefresh && this.#staleThreadIds.size === 1 && this.state.threads !== null;
        const [staleThreadId] = this.#staleThreadIds;
        const updates = [];
        this.#needsFullRefresh = false;
        this.#staleThreadIds.clear();
        this.#updatesDuringFetch = updates;
        const threads = await (isSingle ? this.#fetchOneThread(staleThreadId) : this.#fetchAllThreads());
        this.#updatesDuringFetch = null;

        const previousThreads = this.state.threads ?? [];
        this.setState({ threads: threads.sort(compareByActivity), error: null });
        updates.forEach(({ threadId, update }) => this.#updateThread(threadId, update));
        previousThreads
            .filter(({ id, lastReadSeq }) => lastReadSeq > this.findThread(id)?.lastReadSeq)
            .forEach(({ id, lastReadSeq }) => this.markRead(id, lastReadSeq));
        this.#parts.onRefresh(this.state.threads);
    }

    async #fetchAllThreads() {
        const threads = [];
        let cursor;
        do {
            const page = await this.#parts.api.listThreads({ cursor });
            threads.push(...page.items);
            cursor = page.nextCursor;
        } while (cursor);
        return threads;
    }

    /** Returns the current list with `threadId` fetched again, or without it if the member has lost access. */
    async #fetchOneThread(threadId) {
        const fetchedThread = await this.#parts.api
            .getThread(threadId)
            .catch((error) => (error.status === 404 ? null : Promise.reject(error)));
        const otherThreads = this.state.threads.filter((thread) => thread.id !== threadId);
        return fetchedThread ? [fetchedThread, ...otherThreads] : otherThreads;
    }
}
