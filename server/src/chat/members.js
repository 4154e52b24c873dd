import { chatRefusals } from '@sevenish/core/chat/refusals';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { idSchema } from '@sevenish/core/common/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { PERSON_COLUMNS, presentPerson } from '../accounts/users.js';
import { containsText, isAnyOf } from '../platform/database/expressions.js';
import { fetchPage } from '../platform/database/pagination.js';
import { runInTransaction } from '../platform/database/transactions.js';
import { publishToUsers } from '../platform/live/liveUpdates.js';
import { isVisibleMember } from './conditions.js';
import { loadMemberThread, lockMemberThread, selectActiveThreadMembers } from './threadAccess.js';
import { updateThread } from './threads.js';

const selectVisibleMembers = (context, thread) =>
    selectActiveThreadMembers(context, thread.id).select(PERSON_COLUMNS).where(isVisibleMember(thread));

/** Pages through members by name. Those for whom the SQL condition `isSortedLast` holds follow the others. */
async function listByName(query, isSortedLast, pageQuery) {
    const sortGroup = sql`(${isSortedLast})`;
    const order = {
        columns: [sortGroup, 'users.displayName', 'users.id'],
        getPosition: (row) => [row.isSortedLast, row.displayName, row.id],
        positionSchemas: [z.boolean(), z.string(), idSchema],
    };
    const page = await fetchPage(query.select(sortGroup.as('isSortedLast')), order, pageQuery);
    return { ...page, items: page.items.map((row) => ({ ...row, person: presentPerson(row) })) };
}

/** Lists the members that the viewer may see, moderators first. Only moderators learn who is silenced. */
export function listMembers(context, thread, { query, ...pageQuery }) {
    const members = selectVisibleMembers(context, thread)
        .select(['threadMembers.isModerator', sql`is_silenced AND ${thread.isModerator}`.as('isSilenced')])
        .$if(Boolean(query), (builder) => builder.where(containsText('users.displayName', query)));
    return listByName(members, sql`NOT thread_members.is_moderator`, pageQuery);
}

/** Lists who has read or reacted to `message`, reactions first. */
export function listReaders(context, thread, message, pageQuery) {
    const hasRead = sql`last_read_at IS NOT NULL AND last_read_seq >= ${message.seq}
        AND users.id IS DISTINCT FROM ${message.senderId}`;
    const readers = selectVisibleMembers(context, thread)
        .leftJoin('messageReactions', (join) =>
            join.onRef('messageReactions.userId', '=', 'users.id').on('messageId', '=', message.id),
        )
        .select('emoji')
        .where(sql`(emoji IS NOT NULL OR ${hasRead})`);
    return listByName(readers, sql`emoji IS NULL`, pageQuery);
}

/** Returns those of `userIds` who are members that the viewer may see. */
export async function filterVisibleMemberIds(context, thread, userIds) {
    if (userIds.length === 0) {
        return [];
    }
    const members = await selectVisibleMembers(context, thread).where(isAnyOf('users.id', userIds)).execute();
    return members.map((member) => member.id);
}

async function lockModeratedThread(tx, userId, threadId) {
    const thread = await lockMemberThread(tx, userId, threadId);
    if (!thread.isModerator) {
        throw chatRefusals.moderatorsOnly();
    }
}

export function setMemberSilenced(context, moderatorId, { threadId, userId, isSilenced }) {
    return runInTransaction(context, async (tx) => {
        await lockModeratedThread(tx, moderatorId, threadId);
        const member = await tx.db
            .updateTable('threadMembers')
            .set({ isSilenced })
            .where((eb) => eb.and({ threadId, userId }))
            .returning('isModerator')
            .executeTakeFirst();
        if (!member) {
            throw commonRefusals.notFound();
        }
        if (member.isModerator && isSilenced) {
            throw chatRefusals.moderatorNotSilenceable();
        }
        await updateThread(tx, { threadId });
    });
}

export function setAnnouncementsOnly(context, moderatorId, { threadId, isAnnouncementsOnly }) {
    return runInTransaction(context, async (tx) => {
        await lockModeratedThread(tx, moderatorId, threadId);
        await updateThread(tx, { threadId, isAnnouncementsOnly });
    });
}

export function setThreadMuted(context, userId, { threadId, isMuted }) {
    return runInTransaction(context, async (tx) => {
        await loadMemberThread(tx, userId, threadId);
        await tx.db
            .updateTable('threadMembers')
            .set({ isMuted })
            .where((eb) => eb.and({ threadId, userId }))
            .execute();
        await publishToUsers(tx, [userId], { type: 'thread.changed', threadId });
    });
}
