import { setTimeout as sleep } from 'node:timers/promises';
import { canSeeMember } from '@sevenish/core/chat/permissions';
import { SECOND_MS } from '@sevenish/core/common/durations';
import { encodeEvents } from '../../platform/live/encodeEvents.js';
import { createMessagePresenter, selectMessages } from '../presentMessages.js';
import { loadAudience } from './audience.js';

// After a bulk change, such as an erasure, apps are told to fetch the changes in pages instead.
const MAX_DELIVERED_CHANGE_COUNT = 2000;

// A change reloads every member and makes every app refetch the thread, so a large thread's changes are merged.
export const LARGE_AUDIENCE_SIZE = 200;
const LARGE_AUDIENCE_DELAY_MS = SECOND_MS;

/** Delivers one thread's events to the sockets of this process, in the order of their change numbers. */
export class ThreadChannel {
    #context;
    #threadId;
    #audience = null;
    #delivered = null;
    #hasPendingThreadChange = false;
    #lastTask = Promise.resolve();

    constructor(context, threadId) {
        this.#context = context;
        this.#threadId = threadId;
    }

    /**
     * The cached result of loadAudience, against which a batch may be checked. It is null until the bus has told
     * this channel where to start, because only the bus reports the changes of all processes in commit order.
     */
    get batchAudience() {
        return this.#delivered && this.#audience;
    }

    /** Delivers `messages`, which this process has just committed under `audience`, without reading them back. */
    deliverBatch(audience, messages) {
        const [{ seq, changeNumber }] = messages;
        this.#delivered ??= { seq: seq - 1, changeNumber: changeNumber - 1 };
        return this.#runTask(async () => {
            const missedCount = changeNumber - 1 - this.#delivered.changeNumber;
            if (missedCount > 0) {
                await this.#deliverStoredChanges();
            } else if (missedCount === 0) {
                const frames = encodeEvents(messages.map((message) => ({ type: 'message.new', message })));
                this.#sendFrames(audience, () => frames);
                this.#markDelivered(messages);
            }
        });
    }

    /** Reads and delivers the changes that a bus notification announces, unless an earlier read included them. */
    deliverChanges({ afterSeq, afterChangeNumber }) {
        this.#delivered ??= { seq: afterSeq, changeNumber: afterChangeNumber };
        return this.#runTask(async () => {
            if (afterChangeNumber >= this.#delivered.changeNumber) {
                await this.#deliverStoredChanges();
            }
        });
    }

    async deliverThreadChange() {
        if (this.#hasPendingThreadChange) {
            return;
        }
        if (this.#audience?.membersById.size >= LARGE_AUDIENCE_SIZE) {
            this.#hasPendingThreadChange = true;
            await sleep(LARGE_AUDIENCE_DELAY_MS);
            this.#hasPendingThreadChange = false;
        }
        await this.#runTask(async () => this.#sendThreadChange(await this.#refreshAudience()));
    }

    deliverTyping(userId) {
        return this.#runTask(async () => {
            const audience = await this.#refreshAudience();
            const typist = audience.membersById.get(userId);
            if (typist) {
                const frames = encodeEvents([
                    { type: 'thread.typing', threadId: this.#threadId, person: typist.person },
                ]);
                this.#sendFrames(audience, (viewer) =>
                    viewer !== typist && canSeeMember(viewer, typist) ? frames : null,
                );
            }
        });
    }

    async #deliverStoredChanges() {
        const rows = await selectMessages(this.#context)
            .where('threadId', '=', this.#threadId)
            .where('changeNumber', '>', this.#delivered.changeNumber)
            .orderBy('changeNumber', 'desc')
            .limit(MAX_DELIVERED_CHANGE_COUNT + 1)
            .execute();
        rows.reverse();
        const presenter = await createMessagePresenter(this.#context, rows);
        // The audience is read after the messages, so nobody gets a message sent after their removal.
        const audience = await this.#refreshAudience();
        if (rows.length > MAX_DELIVERED_CHANGE_COUNT) {
            this.#sendThreadChange(audience);
        } else {
            this.#sendChanges(audience, rows, presenter);
        }
        this.#markDelivered(rows);
    }

    #sendChanges(audience, rows, { present, dependsOnViewer }) {
        const getType = (row) => (row.seq > this.#delivered.seq ? 'message.new' : 'message.changed');
        let frames = null;
        this.#sendFrames(audience, (viewer) => {
            if (frames === null || dependsOnViewer) {
                frames = encodeEvents(rows.map((row) => ({ type: getType(row), message: present(row, viewer) })));
            }
            return frames;
        });
    }

    #sendThreadChange(audience) {
        const frames = encodeEvents([{ type: 'thread.changed', threadId: this.#threadId }]);
        this.#sendFrames(audience, () => frames);
    }

    /** `getFrames(member)` returns null for a member who gets nothing. */
    #sendFrames(audience, getFrames) {
        for (const member of audience.membersById.values()) {
            for (const connection of this.#context.connections.getByUserId(member.userId)) {
                const frames = getFrames(member);
                if (frames) {
                    connection.sendFrames(frames);
                }
            }
        }
    }

    #markDelivered(messages) {
        for (const { seq, changeNumber } of messages) {
            this.#delivered = { seq: Math.max(seq, this.#delivered.seq), changeNumber };
        }
    }

    async #refreshAudience() {
        this.#audience = await loadAudience(this.#context, this.#threadId, this.#audience);
        return this.#audience;
    }

    /** Runs tasks one at a time. When one fails, the members' apps are told to catch up over HTTP. */
    #runTask(task) {
        this.#lastTask = this.#lastTask.then(task).catch((error) => {
            this.#context.log.error({ err: error }, 'Delivering thread events failed');
            if (this.#audience) {
                this.#sendThreadChange(this.#audience);
            }
        });
        return this.#lastTask;
    }
}
