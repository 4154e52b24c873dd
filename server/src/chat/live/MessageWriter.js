import { randomUUID } from 'node:crypto';
import { storeMessage } from '../storeMessage.js';
import { isTextOnly, takeRun, writeRuns } from './batches.js';

// Leaves most of the connection pool to HTTP requests.
const MAX_SINGLE_WRITE_COUNT = 4;

/**
 * Stores sent messages, in arrival order within each thread. Text messages of all threads share one multi-row
 * write, and what arrives while it is in flight is the next batch. Any other message, and any that a batch could
 * not write, gets its own transaction, which holds up only its own thread.
 */
export class MessageWriter {
    /** Identifies this process in the bus notifications of its batches, which it has already delivered. */
    originId = randomUUID();

    #context;
    #queuesByThreadId = new Map();
    #isBatchInFlight = false;
    #isStartScheduled = false;
    #singleWriteThreadIds = new Set();

    constructor(context) {
        this.#context = context;
    }

    /** Resolves to the message (messageSchema) once it is committed, or rejects with the reason for refusing it. */
    writeMessage(senderId, input) {
        return new Promise((resolve, reject) => {
            this.#getQueue(input.threadId).push({ senderId, input, isBatchable: isTextOnly(input), resolve, reject });
            this.#scheduleWrites();
        });
    }

    #getQueue(threadId) {
        if (!this.#queuesByThreadId.has(threadId)) {
            this.#queuesByThreadId.set(threadId, []);
        }
        return this.#queuesByThreadId.get(threadId);
    }

    /** Frames that are read in one event loop turn share a batch, instead of waiting behind the first of them. */
    #scheduleWrites() {
        if (this.#isStartScheduled) {
            return;
        }
        this.#isStartScheduled = true;
        setImmediate(() => {
            this.#isStartScheduled = false;
            this.#startWrites();
        });
    }

    #startWrites() {
        if (this.#isBatchInFlight) {
            return;
        }
        const runs = [];
        for (const [threadId, queue] of this.#queuesByThreadId) {
            if (this.#singleWriteThreadIds.has(threadId)) {
                continue;
            }
            const run = takeRun(this.#context, threadId, queue);
            if (run.sends.length > 0) {
                runs.push(run);
            } else if (this.#singleWriteThreadIds.size < MAX_SINGLE_WRITE_COUNT) {
                this.#writeSingle(threadId, queue.shift());
            }
            if (queue.length === 0) {
                this.#queuesByThreadId.delete(threadId);
            }
        }
        if (runs.length > 0) {
            this.#writeBatch(runs);
        }
    }

    async #writeBatch(runs) {
        this.#isBatchInFlight = true;
        const unwrittenRuns = await writeRuns(this.#context, runs, this.originId);
        for (const { threadId, sends } of unwrittenRuns) {
            // The first send's own transaction waits for the lock, finds the repeat or reports the refusal.
            sends[0].isBatchable = false;
            this.#getQueue(threadId).unshift(...sends);
        }
        this.#isBatchInFlight = false;
        this.#startWrites();
    }

    async #writeSingle(threadId, { senderId, input, resolve, reject }) {
        this.#singleWriteThreadIds.add(threadId);
        await storeMessage(this.#context, senderId, input).then(resolve, reject);
        this.#singleWriteThreadIds.delete(threadId);
        this.#moveQueueToEnd(threadId);
        this.#startWrites();
    }

    /** Threads get the free transactions in turn, so that a long queue cannot starve the others. */
    #moveQueueToEnd(threadId) {
        const queue = this.#queuesByThreadId.get(threadId);
        if (this.#queuesByThreadId.delete(threadId)) {
            this.#queuesByThreadId.set(threadId, queue);
        }
    }
}
