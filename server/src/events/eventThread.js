import { isMinor } from '@sevenish/core/accounts/age';
import { isOnlyForMinors } from '@sevenish/core/groups/ageRange';
import { hasPermission } from '@sevenish/core/groups/permissions';
import { sql } from 'kysely';
import { findUser } from '../accounts/users.js';
import { postCard, postLine } from '../chat/posts.js';
import { addPostingRights, selectMemberThreads } from '../chat/threadAccess.js';
import { createThread, removeThreadMember, setThreadMember } from '../chat/threads.js';
import { findMembership } from '../groups/memberships.js';
import { isAnyOf } from '../platform/database/expressions.js';
import { markAsPrepared } from '../platform/database/preparedStatements.js';
import { selectEvents } from './access.js';
import { listParticipantIds } from './audience.js';
import { isHostedBy } from './conditions.js';
import {
    describeCancellation,
    describeEvent,
    describeMove,
    describeResult,
    getEventData,
} from './notifications/eventTexts.js';

export const eventLineKinds = {
    'event.moved': ({ data }) => describeMove(data),
    'event.renamed': ({ data }) => `${data.title} is now called ${data.newTitle}`,
    'event.cancelled': ({ data }) => describeCancellation(data),
    'event.result': ({ data }) => `Result of ${describeResult(data)}`,
};

/** Whether `event` is a meetup of two that uses their private thread. */
export const isPrivateMeetup = (event) => !event.hasOwnThread && !event.groupId;

/** The event's thread, and its group's thread if the group's members may see the event. */
function listThreadIds(event) {
    const groupThreadId = event.visibility === 'invited' ? null : event.groupThreadId;
    return [...new Set([event.threadId, groupThreadId])].filter(Boolean);
}

export async function postEventLine(tx, event, kind, data) {
    for (const threadId of listThreadIds(event)) {
        await postLine(tx, { threadId, kind, data: { ...getEventData(event), ...data } });
    }
}

/** Posts the card as the creator, in each thread where the creator may post. */
export async function postEventCard(tx, event) {
    const threads = await selectMemberThreads(tx, event.creatorId)
        .where(isAnyOf('threads.id', listThreadIds(event)))
        .execute();
    for (const thread of threads.map(addPostingRights).filter(({ canPost }) => canPost)) {
        await postCard(tx, {
            threadId: thread.id,
            senderId: event.creatorId,
            card: { kind: 'event', id: event.id },
            body: describeEvent(event),
        });
    }
}

/** A series shares one thread. Its members have taken part in some occurrence and may still see a coming one. */
const loadThreadRelation = (tx, user, threadId) =>
    selectEvents(tx, user)
        .clearSelect()
        .select([
            sql`bool_or(${isHostedBy(user.id)} AND (series_id IS NULL OR ends_at > ${tx.clock.getNow()}))`.as('isHost'),
            sql`bool_or(own.answer <> 'no') AND bool_or(series_id IS NULL OR ends_at > ${tx.clock.getNow()})`.as(
                'isAttendee',
            ),
        ])
        .where('events.threadId', '=', threadId)
        .$call(markAsPrepared)
        .executeTakeFirstOrThrow();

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
