import { MINUTE_MS, SECOND_MS } from '@sevenish/core/common/durations';
import { sql } from 'kysely';
import { runInTransaction } from '../platform/database/transactions.js';
import { enqueueJob } from '../platform/jobs.js';
import { sendThreadNotices } from './messageNotices.js';
import { indexNewMessages } from './searchIndex.js';

// A job indexes new messages and sends their notices after the ack. A thread's `noticed_seq` records its progress.

// Lets a member who has the thread open read the message first, and merges a burst into one notice.
const PROCESSING_DELAY_MS = SECOND_MS;
const LARGE_THREAD_INTERVAL_MS = MINUTE_MS;

function enqueueProcessingJob(
    context,
    threadId,
    { delayMs = PROCESSING_DELAY_MS, jobKeyMode = 'preserve_run_at' } = {},
) {
    const options = { runAt: context.clock.getNowPlus(delayMs), jobKey: `new-messages:${threadId}`, jobKeyMode };
    return enqueueJob(context, 'processNewMessages', { threadId }, options);
}

/** Makes sure that the thread has a job. One that is already waiting keeps its time. */
export const enqueueMessageProcessing = (context, threadId) => enqueueProcessingJob(context, threadId);

/** A mention does not wait for a large thread's interval. */
export const enqueueMentionProcessing = (context, threadId) =>
    enqueueProcessingJob(context, threadId, { jobKeyMode: 'replace' });

export async function processNewMessages(context, { threadId }) {
    const thread = await context.db.selectFrom('threads').selectAll().where('id', '=', threadId).executeTakeFirst();
    if (!thread) {
        return;
    }
    await indexNewMessages(context, thread);
    const { isLargeThread } = thread.closedAt
        ? {}
        : await runInTransaction(context, (tx) => sendThreadNotices(tx, thread));
    // Outside the transaction, so that senders never wait for the notices to be written.
    const { lastSeq } = await context.db
        .updateTable('threads')
        .set({ noticedSeq: sql`greatest(noticed_seq, ${thread.lastSeq})` })
        .where('id', '=', threadId)
        .returning('lastSeq')
        .executeTakeFirstOrThrow();
    if (isLargeThread) {
        await enqueueProcessingJob(context, threadId, { delayMs: LARGE_THREAD_INTERVAL_MS });
    } else if (lastSeq > thread.lastSeq) {
        await enqueueMessageProcessing(context, threadId);
    }
}

/** Covers a process that stopped between committing a batch and enqueueing its job. */
export async function enqueueMissedMessageProcessing(context) {
    const threads = await context.db
        .selectFrom('threads')
        .select('id')
        .whereRef('noticedSeq', '<', 'lastSeq')
        .execute();
    for (const thread of threads) {
        await enqueueMessageProcessing(context, thread.id);
    }
}
