import { randomUUID } from 'node:crypto';
import { listMentionedIds } from '@sevenish/core/chat/mentions';
import { appendMessages } from '../appendMessages.js';
import { enqueueMessageProcessing } from '../messageProcessing.js';
import { presentTextMessage } from '../presentMessages.js';
import { findBatchAudience, getThreadChannel } from './channels.js';

// A send is `{ senderId, input, isBatchable, resolve, reject }`. A run is `{ threadId, audience, sends }`:
// consecutive sends to one thread that its cached audience allows.

const MAX_RUN_SIZE = 200;

/** Whether a message needs no check but its sender's right to post. */
export const isTextOnly = ({ body, fileId, replyToId, meetup }) =>
    !fileId && !replyToId && !meetup && listMentionedIds(body).length === 0;

/** Removes the longest possible run from the front of a thread's `queue`. Its `sends` may be empty. */
export function takeRun(context, threadId, queue) {
    const audience = findBatchAudience(context, threadId);
    const clientIds = new Set();
    for (const { senderId, input, isBatchable } of queue) {
        const isAllowed = isBatchable && audience?.membersById.get(senderId)?.canPost;
        if (!isAllowed || clientIds.has(input.clientId) || clientIds.size === MAX_RUN_SIZE) {
            break;
        }
        clientIds.add(input.clientId);
    }
    return { threadId, audience, sends: queue.splice(0, clientIds.size) };
}

const createDrafts = ({ threadId, audience, sends }) =>
    sends.map(({ senderId, input: { clientId, body } }) => ({
        id: randomUUID(),
        threadId,
        audienceVersion: audience.version,
        senderId,
        clientId,
        body,
    }));

function completeRun(context, { threadId, audience, sends, drafts }, written, sentAt) {
    const messages = drafts.map((draft, index) => {
        const counters = { seq: written.afterSeq + index + 1, changeNumber: written.afterChangeNumber + index + 1 };
        return presentTextMessage({ ...draft, ...counters, sentAt }, audience.membersById.get(draft.senderId).person);
    });
    getThreadChannel(context, threadId).deliverBatch(audience, messages);
    sends.forEach((send, index) => send.resolve(messages[index]));
    if (written.needsNoticeJob) {
        enqueueMessageProcessing(context, threadId).catch((error) =>
            context.log.warn({ err: error }, 'New messages are left to enqueueMissedMessageProcessing'),
        );
    }
}

/** Writes `runs` in one statement, then delivers and resolves their sends. Returns the runs that it did not write. */
export async function writeRuns(context, runs, originId) {
    const sentAt = context.clock.getNow().toISOString();
    const pendingRuns = new Map(runs.map((run) => [run.threadId, { ...run, drafts: createDrafts(run) }]));
    const drafts = [...pendingRuns.values()].flatMap((run) => run.drafts);
    const writtenThreads = await appendMessages(context, drafts, { sentAt, originId }).catch((error) => {
        context.log.warn({ err: error }, 'A batch of messages failed and is retried message by message');
        return [];
    });
    for (const written of writtenThreads) {
        completeRun(context, pendingRuns.get(written.threadId), written, sentAt);
        pendingRuns.delete(written.threadId);
    }
    return [...pendingRuns.values()];
}
