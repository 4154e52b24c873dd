import { publishToBus } from '../platform/live/bus.js';
import { publishToUsers } from '../platform/live/liveUpdates.js';
import { withdrawThreadNotices } from './messageNotices.js';
import { listThreadMemberIds, lockThread } from './threadAccess.js';

/** Creates a thread without members and returns its row. `kind` is "private", "group" or "event". */
export function createThread(tx, { kind, groupId, eventId, title, hobbyName, photoFileId }) {
    return tx.db
        .insertInto('threads')
        .values({ kind, groupId, eventId, title, hobbyName, photoFileId, lastMessageAt: tx.clock.getNow() })
        .returningAll()
        .executeTakeFirstOrThrow();
}

/** Sets columns such as `title`, `hobbyName` and `photoFileId`, and makes the members' apps refetch the thread. */
export async function updateThread(tx, { threadId, ...changes }) {
    await tx.db
        .updateTable('threads')
        .set((eb) => ({ ...changes, audienceVersion: eb('audienceVersion', '+', 1) }))
        .where('id', '=', threadId)
        .execute();
    await publishToBus(tx, 'chat.thread', { threadId });
}

async function announceAccessLoss(tx, threadId, userIds) {
    await withdrawThreadNotices(tx, threadId, userIds);
    await publishToUsers(tx, userIds, { type: 'thread.changed', threadId });
}

/** Hides a thread from its members and refuses every use of it. Its messages are kept as evidence. */
export async function closeThread(tx, threadId) {
    await updateThread(tx, { threadId, closedAt: tx.clock.getNow() });
    const userIds = await listThreadMemberIds(tx, threadId);
    await announceAccessLoss(tx, threadId, userIds);
}

export const reopenThread = (tx, threadId) => updateThread(tx, { threadId, closedAt: null });

/** Adds a member, who sees the history with nothing unread, or changes the rights of a current member. */
export async function setThreadMember(tx, { threadId, userId, isModerator = false, isListed = true }) {
    const { lastSeq } = await lockThread(tx, threadId);
    const current = await tx.db
        .selectFrom('threadMembers')
        .select(['isModerator', 'isListed'])
        .where((eb) => eb.and({ threadId, userId }))
        .executeTakeFirst();
    if (current?.isModerator === isModerator && current.isListed === isListed) {
        return;
    }
    const joinColumns = current ? {} : { lastReadSeq: lastSeq, lastReadAt: null, leftAt: null };
    const columns = { isModerator, isListed, ...joinColumns };
    await tx.db
        .insertInto('threadMemberships')
        .values({ threadId, userId, ...columns })
        .onConflict((conflict) => conflict.columns(['threadId', 'userId']).doUpdateSet(columns))
        .execute();
    await updateThread(tx, { threadId });
}

/** Ends a member's access at commit, on open sockets too. It does nothing if `userId` is not a member. */
export async function removeThreadMember(tx, { threadId, userId }) {
    await lockThread(tx, threadId);
    const removed = await tx.db
        .updateTable('threadMembers')
        .set({ leftAt: tx.clock.getNow() })
        .where((eb) => eb.and({ threadId, userId }))
        .returning('userId')
        .executeTakeFirst();
    if (removed) {
        await updateThread(tx, { threadId });
        await announceAccessLoss(tx, threadId, [userId]);
    }
}
