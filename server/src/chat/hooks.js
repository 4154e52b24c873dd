import { sql } from 'kysely';
import { publishToBus } from '../platform/live/bus.js';
import { publishToUsers } from '../platform/live/liveUpdates.js';

/** A member's name and photo are cached with every thread in which they are or were. */
async function invalidateUserThreads(tx, { userId }) {
    // ORDER BY gives concurrent calls one lock order, so they cannot deadlock.
    const { rows: threads } = await sql`
        UPDATE threads SET audience_version = audience_version + 1
        WHERE id IN (
            SELECT id FROM threads WHERE id IN (SELECT thread_id FROM thread_memberships WHERE user_id = ${userId})
            ORDER BY id FOR NO KEY UPDATE
        )
        RETURNING id`.execute(tx.db);
    for (const thread of threads) {
        await publishToBus(tx, 'chat.thread', { threadId: thread.id });
    }
}

/** A block changes the blocker's unread counts and folded messages in any number of threads. */
const refreshBlockerThreads = (tx, { blockerId }) => publishToUsers(tx, [blockerId], { type: 'sync.required' });

export const chatHooks = {
    'user.changed': invalidateUserThreads,
    'block.created': refreshBlockerThreads,
    'block.removed': refreshBlockerThreads,
    'bus.reconnected': (context) => context.services.threadChannels.clear(),
};
