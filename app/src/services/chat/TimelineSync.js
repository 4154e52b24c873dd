import { MAX_MESSAGE_PAGE_SIZE, MESSAGE_PAGE_SIZE } from '@sevenish/core/chat/schemas';
import { Store } from './Store';
import {
    applyChanges,
    applyLiveMessage,
    createTimeline,
    hasMessage,
    hasNewerMessages,
    hasOlderMessages,
    mergePage,
    trimTimeline,
} from './timeline';

// Further behind than this, loading the latest page is quicker than catching up.
const MAX_CATCH_UP_PAGE_COUNT = 6;

/**
 * Keeps one thread's timeline equal to the server's. Its state is `{ timeline, error }`, each of which may be null.
 * Requests run one at a time. The methods that make them never reject, and resolve to their error or null.
 */
export class TimelineSync extends Store {
    #threadId;
    #api;
    #lastTask = Promise.resolve();
    #queuedCatchUp = null;
    #latestSeenChangeNumber = 0;

    constructor({ threadId, api, timeline = null }) {
        super({ timeline, error: null });
        this.#threadId = threadId;
        this.#api = api;
    }

    get timeline() {
        return this.state.timeline;
    }

    receiveMessage(message) {
        this.#latestSeenChangeNumber = Math.max(this.#latestSeenChangeNumber, message.changeNumber);
        if (!this.timeline) {
            return;
        }
        this.#setTimeline(applyLiveMessage(this.timeline, message));
        if (this.#hasGap()) {
            this.#runTask(() => this.#closeGap());
        }
    }

    /** Fetches what changed since the timeline was last current, or the latest page if there is no timeline. */
    catchUp() {
        this.#queuedCatchUp ??= this.#runTask(() => {
            this.#queuedCatchUp = null;
            return this.timeline ? this.#fetchChanges() : this.#replaceTimeline();
        });
        return this.#queuedCatchUp;
    }

    loadOlder() {
        return this.#runTask(async () => {
            if (hasOlderMessages(this.timeline)) {
                await this.#extendTimeline({ beforeSeq: this.timeline.firstSeq });
            }
        });
    }

    loadNewer() {
        return this.#runTask(async () => {
            if (hasNewerMessages(this.timeline)) {
                await this.#extendTimeline({ beforeSeq: this.timeline.lastSeq + MESSAGE_PAGE_SIZE + 1 });
            }
        });
    }

    loadAround(seq) {
        return this.#runTask(async () => {
            if (!this.timeline || !hasMessage(this.timeline, seq)) {
                await this.#replaceTimeline({ beforeSeq: seq + MESSAGE_PAGE_SIZE / 2 });
            }
        });
    }

    loadLatest() {
        return this.#runTask(async () => {
            if (!this.timeline || hasNewerMessages(this.timeline)) {
                await this.#replaceTimeline();
            }
        });
    }

    trimToOnePage() {
        if (this.timeline) {
            this.#setTimeline(trimTimeline(this.timeline, MESSAGE_PAGE_SIZE));
        }
    }

    async #replaceTimeline(params) {
        this.#setTimeline(createTimeline(await this.#api.listMessages(this.#threadId, params)));
    }

    async #extendTimeline(params) {
        const page = await this.#api.listMessages(this.#threadId, params);
        // The timeline may have been trimmed in the meantime, which would leave a hole below its first message.
        if (page.items[0]?.seq >= this.timeline.firstSeq - 1) {
            this.#setTimeline(mergePage(this.timeline, page));
        }
    }

    async #fetchChanges() {
        const since = this.timeline.changeNumber;
        const pages = [];
        do {
            pages.push(await this.#api.listChanges(this.#threadId, { since, cursor: pages.at(-1)?.nextCursor }));
        } while (pages.at(-1).nextCursor && pages.length < MAX_CATCH_UP_PAGE_COUNT);

        const { nextCursor, changeNumber, audienceVersion } = pages.at(-1);
        if (nextCursor) {
            await this.#replaceTimeline();
            return;
        }
        this.#setTimeline(applyChanges(this.timeline, { messages: pages.flatMap((page) => page.items), changeNumber }));
        if (audienceVersion !== this.timeline.audienceVersion) {
            await this.#refetchMessages(audienceVersion);
        }
    }

    /** A change of name, photo or visibility alters how messages read without giving them change numbers. */
    async #refetchMessages(audienceVersion) {
        let beforeSeq = (this.timeline.messages.at(-1)?.seq ?? 0) + 1;
        while (beforeSeq > this.timeline.firstSeq) {
            const limit = Math.min(MAX_MESSAGE_PAGE_SIZE, beforeSeq - this.timeline.firstSeq);
            await this.#extendTimeline({ beforeSeq, limit });
            beforeSeq -= limit;
        }
        this.#setTimeline({ ...this.timeline, audienceVersion });
    }

    #hasGap() {
        return this.timeline.changeNumber < this.#latestSeenChangeNumber;
    }

    async #closeGap() {
        if (this.#hasGap()) {
            await this.#fetchChanges();
        }
    }

    #setTimeline(timeline) {
        if (timeline !== this.timeline) {
            this.setState({ ...this.state, timeline });
        }
    }

    #setError(error) {
        if (error !== this.state.error) {
            this.setState({ ...this.state, error });
        }
        return error;
    }

    #runTask(task) {
        this.#lastTask = this.#lastTask.then(async () => {
            try {
                await task();
                await this.#closeGap();
                return this.#setError(null);
            } catch (error) {
                return this.#setError(error);
            }
        });
        return this.#lastTask;
    }
}
