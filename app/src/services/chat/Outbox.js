import { SECOND_MS } from '@sevenish/core/common/durations';
import { Store } from './Store';

export const ACK_TIMEOUT_MS = 15 * SECOND_MS;
export const RETRY_DELAY_MS = 3 * SECOND_MS;

const STORAGE_KEY = 'chat.outbox';

// A 401 ends the session, and the outbox is kept for the member's next one.
const isPermanentRefusal = ({ status }) => status >= 400 && status < 500 && status !== 401;

/**
 * Stores messages until the server has them. Its state is a list of entries: `{ clientId, threadId, body, mentions,
 * replyTo, file, fileId, uploadProgress, createdAt, errorMessage }`. Each thread has one entry in flight at a time,
 * which keeps its order whatever is lost. An entry with an `errorMessage` was refused and waits for the member.
 */
export class Outbox extends Store {
    #parts;
    #uploadingThreadIds = new Set();
    // A thread with a timer waits for an ack, or for its next attempt.
    #timersByThreadId = new Map();
    #isStarted = false;

    /** `parts` is `{ socket, storage, fileStore, uploadFile(file, onProgress), clock, createId, reportError }`. */
    constructor(parts) {
        super([]);
        this.#parts = parts;
    }

    async loadEntries() {
        const { storage, fileStore } = this.#parts;
        const entries = (await storage.load(STORAGE_KEY)) ?? [];
        // A stored file's URI changes between launches.
        const restoreEntry = async (entry) =>
            entry.file ? { ...entry, file: { ...entry.file, uri: await fileStore.getFileUri(entry.clientId) } } : entry;
        this.setState(await Promise.all(entries.map(restoreEntry)));
        // Signing out clears the entries, which can leave their files behind.
        if (entries.length === 0) {
            await fileStore.deleteAllFiles().catch(this.#parts.reportError);
        }
    }

    start() {
        this.#isStarted = true;
        this.#sendNextEntries();
    }

    stop() {
        this.#isStarted = false;
        this.#clearTimers();
    }

    /** Resolves once the message `{ threadId, body, mentions?, replyTo?, file? }` will survive a restart. */
    async addEntry({ file, ...fields }) {
        const { fileStore, createId, clock } = this.#parts;
        const clientId = createId();
        const storedFile = file && { ...file, uri: await fileStore.saveFile(clientId, file.uri) };
        const entry = { ...fields, clientId, file: storedFile, createdAt: clock.getNow().toISOString() };
        this.setState([...this.state, entry]);
        try {
            await this.#parts.storage.save(STORAGE_KEY, this.state);
        } catch (error) {
            this.removeEntry(clientId);
            throw error;
        }
        this.#sendNextEntries();
    }

    /** Removes an entry, because the server has its message or the member discards it. */
    removeEntry(clientId) {
        const entry = this.#findEntry(clientId);
        if (!entry) {
            return;
        }
        if (entry === this.#findNextEntry(entry.threadId)) {
            this.#clearTimer(entry.threadId);
        }
        this.#saveEntries(this.state.filter((other) => other !== entry));
        if (entry.file) {
            this.#parts.fileStore.deleteFile(clientId).catch(this.#parts.reportError);
        }
        this.#sendNextEntries();
    }

    /** Queues a refused entry again, after the others. */
    retryEntry(clientId) {
        const entry = this.#findEntry(clientId);
        const otherEntries = this.state.filter((other) => other !== entry);
        this.#saveEntries([...otherEntries, { ...entry, errorMessage: null, fileId: null, uploadProgress: 0 }]);
        this.#sendNextEntries();
    }

    /** Sends again without waiting for timeouts, as frames on an earlier connection may have been lost. */
    resendEntries() {
        this.#clearTimers();
        this.#sendNextEntries();
    }

    receiveRefusal(clientId, refusal) {
        const entry = this.#findEntry(clientId);
        if (!entry || entry.errorMessage) {
            return;
        }
        if (isPermanentRefusal(refusal)) {
            this.#failEntry(entry, refusal.message);
        } else {
            this.#scheduleResend(entry.threadId, RETRY_DELAY_MS);
        }
    }

    #sendNextEntries() {
        if (!this.#isStarted || this.#parts.socket.state !== 'open') {
            return;
        }
        for (const threadId of new Set(this.state.map((entry) => entry.threadId))) {
            const entry = this.#findNextEntry(threadId);
            if (!entry || this.#timersByThreadId.has(threadId) || this.#uploadingThreadIds.has(threadId)) {
                continue;
            }
            if (entry.file && !entry.fileId) {
                this.#uploadEntryFile(entry);
            } else {
                this.#sendEntry(entry);
            }
        }
    }

    #sendEntry({ threadId, clientId, body, fileId, replyTo }) {
        this.#scheduleResend(threadId, ACK_TIMEOUT_MS);
        this.#parts.socket.send({ type: 'message.send', threadId, clientId, body, fileId, replyToId: replyTo?.id });
    }

    async #uploadEntryFile(entry) {
        const { threadId, clientId, file } = entry;
        const showProgress = (uploadProgress) => this.setState(this.#getEntriesWith(clientId, { uploadProgress }));
        this.#uploadingThreadIds.add(threadId);
        try {
            const { id: fileId } = await this.#parts.uploadFile(file, showProgress);
            this.#saveEntries(this.#getEntriesWith(clientId, { fileId }));
        } catch (error) {
            if (error.status === undefined) {
                this.#failEntry(entry, "We couldn't read that file. Please add it again.");
            } else {
                this.receiveRefusal(clientId, error);
            }
        }
        this.#uploadingThreadIds.delete(threadId);
        this.#sendNextEntries();
    }

    #failEntry({ threadId, clientId }, errorMessage) {
        this.#clearTimer(threadId);
        this.#saveEntries(this.#getEntriesWith(clientId, { errorMessage }));
        this.#sendNextEntries();
    }

    #scheduleResend(threadId, delayMs) {
        const resendEntry = () => {
            this.#clearTimer(threadId);
            this.#parts.socket.checkConnection();
            this.#sendNextEntries();
        };
        this.#clearTimer(threadId);
        this.#timersByThreadId.set(threadId, setTimeout(resendEntry, delayMs));
    }

    #clearTimer(threadId) {
        clearTimeout(this.#timersByThreadId.get(threadId));
        this.#timersByThreadId.delete(threadId);
    }

    #clearTimers() {
        [...this.#timersByThreadId.keys()].forEach((threadId) => this.#clearTimer(threadId));
    }

    #findEntry(clientId) {
        return this.state.find((entry) => entry.clientId === clientId);
    }

    #findNextEntry(threadId) {
        return this.state.find((entry) => entry.threadId === threadId && !entry.errorMessage);
    }

    #getEntriesWith(clientId, changes) {
        return this.state.map((entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry));
    }

    /** A failed save loses nothing here: at worst an entry is sent again, and the server drops the repeat. */
    #saveEntries(entries) {
        this.setState(entries);
        // An upload can finish after sign-out, when storage may belong to another member.
        if (this.#isStarted) {
            this.#parts.storage.save(STORAGE_KEY, entries).catch(this.#parts.reportError);
        }
    }
}
