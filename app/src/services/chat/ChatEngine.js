import { SECOND_MS } from '@sevenish/core/common/durations';
import { Drafts } from './Drafts';
import { loadOfflineCache, saveOfflineCache } from './offlineCache';
import { Outbox } from './Outbox';
import { ThreadList } from './ThreadList';
import { Timelines } from './Timelines';
import { Typing } from './Typing';

export const CACHE_SAVE_DELAY_MS = SECOND_MS;

/** All chat state of one signed-in member, outside React. Screens subscribe to its stores. See docs/chat.md. */
export class ChatEngine {
    #parts;
    #restoration = null;
    #isStopped = false;
    #unsubscribers = [];
    #saveTimer = null;

    /** `parts` is `{ userId, socket, api, storage, fileStore, uploadFile, clock, createId, reportError }`. */
    constructor(parts) {
        this.#parts = parts;
        this.outbox = new Outbox(parts);
        this.drafts = new Drafts(parts);
        this.typing = new Typing(parts);
        this.timelines = new Timelines({ ...parts, onChange: (timeline) => this.#handleTimelineChange(timeline) });
        this.threadList = new ThreadList({ ...parts, onRefresh: (threads) => this.timelines.reconcileWith(threads) });
    }

    async start() {
        this.#isStopped = false;
        this.#restoration ??= this.#restoreState().catch(this.#parts.reportError);
        await this.#restoration;
        if (!this.#isStopped && this.#unsubscribers.length === 0) {
            this.#unsubscribers = this.#subscribeToEvents();
            this.outbox.start();
            await this.catchUp();
        }
    }

    stop() {
        this.#isStopped = true;
        this.#unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
        this.outbox.stop();
        this.typing.clearTypists();
        this.#cancelCacheSave();
    }

    /** Fetches the thread list, and then the changes of each cached thread that is behind it. */
    async catchUp() {
        await this.#restoration;
        await this.threadList.refreshAll();
    }

    /** Applies a message from an ack, a broadcast or an HTTP response. Applying one twice changes nothing. */
    receiveMessage(message) {
        this.timelines.receiveMessage(message);
        this.threadList.receiveMessage(message);
        this.#confirmSent(message);
    }

    /** Writes a pending change of the offline cache now, as timers stop when the app leaves the foreground. */
    saveCache() {
        if (this.#saveTimer) {
            this.#cancelCacheSave();
            const cache = { threads: this.threadList.state.threads, timelines: this.timelines.listLoaded() };
            saveOfflineCache(this.#parts.storage, cache).catch(this.#parts.reportError);
        }
    }

    async #restoreState() {
        const [cache] = await Promise.all([
            loadOfflineCache(this.#parts.storage),
            this.outbox.loadEntries(),
            this.drafts.loadDrafts(),
        ]);
        cache.timelines.reverse().forEach(({ threadId, timeline }) => this.timelines.getSync(threadId, timeline));
        this.threadList.setState({ threads: cache.threads, error: null });
    }

    #subscribeToEvents() {
        const listenersByType = {
            'message.ack': ({ message }) => this.receiveMessage(message),
            'message.changed': ({ message }) => this.receiveMessage(message),
            'message.new': ({ message }) => {
                this.receiveMessage(message);
                this.typing.receiveNewMessage(message);
            },
            'thread.changed': ({ threadId }) => this.threadList.refreshThread(threadId),
            'thread.read': (event) => this.threadList.receiveReadEvent(event),
            'thread.typing': (event) => this.typing.receiveTypingEvent(event),
            'sync.required': () => {
                this.outbox.resendEntries();
                this.catchUp();
            },
            // A request can fail while the socket stays open, and then no reconnection would repeat it.
            pong: () => (this.threadList.state.error || this.timelines.hasFailedRequest()) && this.catchUp(),
            error: (event) => this.outbox.receiveRefusal(event.clientId, event),
        };
        return [
            ...Object.entries(listenersByType).map(([type, listener]) => this.#parts.socket.subscribe(type, listener)),
            this.threadList.subscribe(() => this.#scheduleCacheSave()),
        ];
    }

    #confirmSent({ senderId, clientId }) {
        if (senderId === this.#parts.userId) {
            this.outbox.removeEntry(clientId);
        }
    }

    #handleTimelineChange(timeline) {
        // History can hold a message before its ack arrives.
        if (this.outbox.state.length > 0) {
            timeline.messages.forEach((message) => this.#confirmSent(message));
        }
        this.#scheduleCacheSave();
    }

    #cancelCacheSave() {
        clearTimeout(this.#saveTimer);
        this.#saveTimer = null;
    }

    #scheduleCacheSave() {
        if (!this.#isStopped && this.threadList.state.threads) {
            this.#saveTimer ??= setTimeout(() => this.saveCache(), CACHE_SAVE_DELAY_MS);
        }
    }
}
