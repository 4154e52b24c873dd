import { TimelineSync } from './TimelineSync';

const MAX_TIMELINE_COUNT = 20;

/** The timelines of the most recently opened threads. Those that no screen shows are kept to one page. */
export class Timelines {
    #api;
    #onChange;
    // In order of use, the least recent first.
    #syncsByThreadId = new Map();
    #openThreadIds = [];

    /** `onChange(timeline)` is called whenever a timeline changes. */
    constructor({ api, onChange }) {
        this.#api = api;
        this.#onChange = onChange;
    }

    /** Returns the thread's TimelineSync. A new one starts from `timeline`, if given. */
    getSync(threadId, timeline) {
        if (!this.#syncsByThreadId.has(threadId)) {
            const sync = new TimelineSync({ threadId, api: this.#api, timeline });
            sync.subscribe(() => sync.timeline && this.#onChange(sync.timeline));
            this.#syncsByThreadId.set(threadId, sync);
        }
        return this.#syncsByThreadId.get(threadId);
    }

    /** Brings a thread up to date for a screen. Returns the function to call when that screen closes. */
    openThread(threadId) {
        const sync = this.getSync(threadId);
        this.#syncsByThreadId.delete(threadId);
        this.#syncsByThreadId.set(threadId, sync);
        this.#openThreadIds.push(threadId);
        [...this.#syncsByThreadId.keys()].slice(0, -MAX_TIMELINE_COUNT).forEach((id) => this.#evictTimeline(id));
        sync.catchUp();
        return () => {
            this.#openThreadIds.splice(this.#openThreadIds.indexOf(threadId), 1);
            this.#trimUnlessOpen(threadId);
        };
    }

    receiveMessage(message) {
        this.#syncsByThreadId.get(message.threadId)?.receiveMessage(message);
        this.#trimUnlessOpen(message.threadId);
    }

    /** Given all the member's `threads`, catches up the timelines that are behind and drops those of lost threads. */
    reconcileWith(threads) {
        for (const [threadId, sync] of this.#syncsByThreadId) {
            const thread = threads.find(({ id }) => id === threadId);
            if (!thread) {
                this.#evictTimeline(threadId);
            } else if (sync.state.error || this.#needsCatchUp(thread, sync.timeline)) {
                sync.catchUp();
            }
        }
    }

    hasFailedRequest() {
        return [...this.#syncsByThreadId.values()].some((sync) => sync.state.error);
    }

    /** Returns `{ threadId, timeline }` for each loaded timeline, the most recently used first. */
    listLoaded() {
        return [...this.#syncsByThreadId]
            .map(([threadId, { timeline }]) => ({ threadId, timeline }))
            .filter(({ timeline }) => timeline)
            .reverse();
    }

    #isOpen(threadId) {
        return this.#openThreadIds.includes(threadId);
    }

    #needsCatchUp(thread, timeline) {
        const isOutdatedOnScreen = this.#isOpen(thread.id) && timeline?.audienceVersion !== thread.audienceVersion;
        return isOutdatedOnScreen || timeline?.changeNumber < thread.changeNumber;
    }

    #trimUnlessOpen(threadId) {
        if (!this.#isOpen(threadId)) {
            this.#syncsByThreadId.get(threadId)?.trimToOnePage();
        }
    }

    #evictTimeline(threadId) {
        if (!this.#isOpen(threadId)) {
            this.#syncsByThreadId.delete(threadId);
        }
    }
}
