import { getPostingRefusal } from '@sevenish/core/chat/permissions';
import { chatRefusals } from '@sevenish/core/chat/refusals';
import { sql } from 'kysely';

/** Selects the open threads of `userId`, each with the columns of their membership, aliased `viewer`. */
export function selectMemberThreads(context, userId) {
    const partnerId = sql`CASE WHEN threads.kind = 'private' THEN (
        SELECT users.id FROM thread_members JOIN users ON users.id = thread_members.user_id
        WHERE thread_members.thread_id = threads.id AND users.id <> ${userId} AND users.is_active LIMIT 1
    ) END`;
    return context.db
        .selectFrom('threadMembers as viewer')
        .innerJoin('threads', 'threads.id', 'viewer.threadId')
        .selectAll('threads')
        .select(['viewer.userId', 'viewer.isModerator', 'viewer.isListed', 'viewer.isSilenced'])
        .select(['viewer.isMuted', 'viewer.lastReadSeq', partnerId.as('partnerId')])
        .where('viewer.userId', '=', userId)
        .where('threads.closedAt', 'is', null);
}

/** Returns the refusal that a post by the member of `row` (from selectMemberThreads) would get, or null. */
export const findPostingRefusal = (row) => getPostingRefusal(row, row, row.partnerId !== null);

export function addPostingRights(row) {
    const postingRefusal = findPostingRefusal(row);
    return { ...row, postingRefusal, canPost: postingRefusal === null };
}

/**
 * Returns the row of an open thread with the member's `userId`, `isModerator`, `isListed`, `partnerId` and
 * `canPost`, or throws a 404 refusal.
 */
export async function loadMemberThread(context, userId, threadId) {
    const row = await selectMemberThreads(context, userId).where('threads.id', '=', threadId).executeTakeFirst();
    if (!row) {
        throw chatRefusals.threadNotFound();
    }
    return addPostingRights(row);
}

/** Takes the lock that orders all writes to a thread, and returns its row. */
export const lockThread = (tx, threadId) =>
    tx.db.selectFrom('threads').selectAll().where('id', '=', threadId).forNoKeyUpdate().executeTakeFirst();

/** Like loadMemberThread, but the membership and rights cannot change until commit. */
export async function lockMemberThread(tx, userId, threadId) {
    await lockThread(tx, threadId);
    return loadMemberThread(tx, userId, threadId);
}

export function assertCanPost(memberThread) {
    if (!memberThread.canPost) {
        throw memberThread.postingRefusal;
    }
}

/** Selects from `thread_members` and `users` the members of a thread whose accounts are active. */
export const selectActiveThreadMembers = (context, threadId) =>
    context.db
        .selectFrom('threadMembers')
        .innerJoin('users', 'users.id', 'threadMembers.userId')
        .where('threadMembers.threadId', '=', threadId)
        .where('users.isActive', '=', true);

export async function listThreadMemberIds(context, threadId) {
    const members = await context.db
        .selectFrom('threadMembers')
        .select('userId')
        .where('threadId', '=', threadId)
        .execute();
    return members.map((member) => member.userId);
}
