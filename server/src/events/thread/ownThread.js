import { isMinor } from '@sevenish/core/accounts/age';
import { chatRefusals } from '@sevenish/core/chat/refusals';
import { eventRefusals } from '@sevenish/core/events/refusals';
import { isOnlyForMinors } from '@sevenish/core/groups/ageRange';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { sql } from 'kysely';
import { findUser } from '../../accounts/users.js';
import { loadMemberThread } from '../../chat/threadAccess.js';
import { createThread, removeThreadMember, setThreadMember } from '../../chat/threads.js';
import { findMembership } from '../../groups/memberships.js';
import { isAnyOf } from '../../platform/database/expressions.js';
import { markAsPrepared } from '../../platform/database/preparedStatements.js';
import { selectEvents } from '../access.js';
import { listParticipantIds } from '../audience.js';
import { IS_DROPPED_OCCURRENCE, isHostedBy } from '../conditions.js';

/** Whether `event` is a meetup of two that uses their private thread. */
export const isPrivateMeetup = (event) => !event.hasOwnThread && !event.groupId;

/** A series shares one thread. Its members have taken part in some occurrence and may still see a coming one. */
function loadThreadRelation(tx, user, threadId) {
    const isCurrent = sql`(series_id IS NULL OR (ends_at > ${tx.clock.getNow()} AND NOT ${IS_DROPPED_OCCURRENCE}))`;
    return selectEvents(tx, user)
        .clearSelect()
        .select([
            sql`bool_or(${isHostedBy(user.id)} AND ${isCurrent})`.as('isHost'),
            sql`bool_or(own.answer <> 'no' AND NOT own.has_left_thread) AND bool_or(${isCurrent})`.as('isAttendee'),
        ])
        .where('events.threadId', '=', threadId)
        .$call(markAsPrepared)
        .executeTakeFirstOrThrow();
}

async function getThreadRights(tx, event, user, isHost) {
    const isHiddenMinor = isMinor(user.birthDate, tx.clock.getNow()) && !isOnlyForMinors(event);
    if (event.groupType !== 'business') {
        return { isModerator: isHost, isListed: !isHiddenMinor };
    }
    const membership = await findMembership(tx, event.groupId, user.id);
    const isMember = membership?.status === 'active';
    return {
        isModerator: isMember && hasPermission(membership.role, 'moderateChat'),
        isListed: isMember && membership.isListed && !isHiddenMinor,
    };
}

/** Adds each of `userIds` to the event's own thread, or removes them, according to whether they take part. */
export async function syncThreadMembers(tx, event, userIds) {
    if (!event.hasOwnThread) {
        return;
    }
    const { threadId } = event;
    for (const userId of userIds) {
        const user = await findUser(tx, userId);
        const { isHost, isAttendee } = await loadThreadRelation(tx, user, threadId);
        if (isHost || isAttendee) {
            await setThreadMember(tx, { threadId, userId, ...(await getThreadRights(tx, event, user, isHost)) });
        } else {
            await removeThreadMember(tx, { threadId, userId });
        }
    }
}

async function findOrCreateOwnThreadId(tx, { id: eventId, seriesId, title, hobbyName }) {
    const sibling = await tx.db
        .selectFrom('events')
        .select('threadId')
        .where('seriesId', '=', seriesId)
        .where('hasOwnThread', '=', true)
        .executeTakeFirst();
    return sibling?.threadId ?? (await createThread(tx, { kind: 'event', eventId, title, hobbyName })).id;
}

/** Gives locked `occurrences` of one event their own thread, unless they have it. */
export async function ensureOwnThread(tx, occurrences) {
    const events = occurrences.filter((event) => !event.hasOwnThread);
    if (events.length === 0) {
        return;
    }
    const columns = { threadId: await findOrCreateOwnThreadId(tx, events[0]), hasOwnThread: true };
    const eventIds = events.map((event) => event.id);
    await tx.db.updateTable('events').set(columns).where(isAnyOf('id', eventIds)).execute();
    for (const event of events) {
        await syncThreadMembers(tx, { ...event, ...columns }, await listParticipantIds(tx, event.id));
    }
}

/** Takes `user` out of an event's own thread until they next answer that they take part. Their answers stay. */
export async function leaveOwnThread(tx, user, threadId) {
    const thread = await loadMemberThread(tx, user.id, threadId);
    if (thread.kind !== 'event') {
        throw chatRefusals.threadNotFound();
    }
    const { isHost } = await loadThreadRelation(tx, user, threadId);
    if (isHost) {
        throw eventRefusals.cannotLeaveThread();
    }
    await tx.db
        .updateTable('rsvps')
        .set({ hasLeftThread: true })
        .where('userId', '=', user.id)
        .where('eventId', 'in', tx.db.selectFrom('events').select('id').where('threadId', '=', threadId))
        .execute();
    await removeThreadMember(tx, { threadId, userId: user.id });
}
