import { appendMessage } from '../../chat/appendMessages.js';
import { closeThread, createThread, reopenThread, setThreadMember } from '../../chat/threads.js';
import { sendNotice, withdrawNotices } from '../../notices/sendNotice.js';
import { acquireLock } from '../../platform/database/transactions.js';
import { invalidateForUsers } from '../../platform/live/liveUpdates.js';
import { runHooks } from '../../platform/registry.js';
import { selectBondsWith } from './bondQueries.js';

// Each transition requires a transaction that holds lockMemberPair for the bond's two members.

export const lockMemberPair = (tx, userIds) => acquireLock(tx, `memberPair:${userIds.toSorted().join()}`);

export const getMemberIds = (bond) => [bond.requesterId, bond.addresseeId];

const invalidatePeopleReads = (tx, userIds) => invalidateForUsers(tx, userIds, ['/bonds', '/discover', '/members']);

const getRequestNoticeKey = (bond) => ({ userIds: [bond.addresseeId], collapseKey: `bond:${bond.id}` });

async function updateBond(tx, bond, values) {
    await withdrawNotices(tx, getRequestNoticeKey(bond));
    await invalidatePeopleReads(tx, getMemberIds(bond));
    return tx.db
        .updateTable('bonds')
        .set({ ...values, respondedAt: tx.clock.getNow() })
        .where('id', '=', bond.id)
        .returningAll()
        .executeTakeFirstOrThrow();
}

/** Returns the id of the pair's private thread. Members who bond again get their earlier conversation back. */
async function openPrivateThread(tx, bond) {
    const formerBond = await selectBondsWith(tx, bond.requesterId, [bond.addresseeId])
        .where('threadId', 'is not', null)
        .executeTakeFirst();
    if (formerBond) {
        await reopenThread(tx, formerBond.threadId);
        return formerBond.threadId;
    }
    const thread = await createThread(tx, { kind: 'private' });
    for (const userId of getMemberIds(bond)) {
        await setThreadMember(tx, { threadId: thread.id, userId });
    }
    return thread.id;
}

export async function createPendingBond(tx, { requesterId, addresseeId, note, notice }) {
    const bond = await tx.db
        .insertInto('bonds')
        .values({ requesterId, addresseeId, note, status: 'pending', createdAt: tx.clock.getNow() })
        .returningAll()
        .executeTakeFirstOrThrow();
    await sendNotice(tx, { ...getRequestNoticeKey(bond), kind: 'bond.requested', actorId: requesterId, ...notice });
    await invalidatePeopleReads(tx, getMemberIds(bond));
    return bond;
}

/** The request's note opens the conversation, followed by `replyNote` if the addressee's own request had one. */
export async function markBondAccepted(tx, pendingBond, replyNote = '') {
    const threadId = await openPrivateThread(tx, pendingBond);
    const bond = await updateBond(tx, pendingBond, { status: 'accepted', threadId });
    if (bond.note) {
        await appendMessage(tx, { threadId, senderId: bond.requesterId, body: bond.note });
    }
    if (replyNote) {
        await appendMessage(tx, { threadId, senderId: bond.addresseeId, body: replyNote });
    }
    await sendNotice(tx, {
        userIds: [bond.requesterId],
        kind: 'bond.accepted',
        actorId: bond.addresseeId,
        data: { threadId },
    });
    await runHooks(tx, 'bond.accepted', { bond, threadId });
    return bond;
}

/** Ends a pending or accepted bond. `status` is "declined" or "cancelled". */
export async function markBondEnded(tx, openBond, status) {
    const bond = await updateBond(tx, openBond, { status });
    await runHooks(tx, 'bond.ended', { bond, threadId: bond.threadId });
    if (bond.threadId) {
        await closeThread(tx, bond.threadId);
    }
    return bond;
}
