import { eventRefusals } from '@sevenish/core/events/refusals';
import { isWithinAgeRange } from '@sevenish/core/groups/ageRange';
import { sql } from 'kysely';
import { isBlockedWith } from '../../accounts/blockConditions.js';
import { isMemberVisibleTo } from '../../groups/memberVisibility.js';
import { isAnyOf } from '../../platform/database/expressions.js';
import { assertEventOpen } from '../access.js';
import { invalidateEvent, selectUnansweredUsers } from '../audience.js';
import { excludesUser, hasBondWith, USER_ID_COLUMN, IS_DROPPED_OCCURRENCE } from '../conditions.js';
import { sendEventNotice } from '../notifications/eventNotices.js';
import { lockHostedOccurrences } from '../series/occurrenceLocks.js';
import { ensureOwnThread } from '../thread/ownThread.js';

/**
 * Returns those of `userIds` whom `hostId` may add to an event: bonds, and members whom the host can see in a
 * group of their own. `groupRole` is each one's role in the group `groupId`, or null.
 */
export function listReachableUsers(context, { hostId, groupId, userIds }) {
    const sharesGroup = sql`EXISTS (
        SELECT FROM memberships JOIN groups ON groups.id = memberships.group_id
        WHERE memberships.user_id = users.id AND memberships.status = 'active'
            AND groups.id IN (SELECT group_id FROM memberships WHERE user_id = ${hostId} AND status = 'active')
            AND ${isMemberVisibleTo(context, hostId)}
    )`;
    const groupRole = sql`(
        SELECT role FROM memberships WHERE group_id = ${groupId} AND user_id = users.id AND status = 'active'
    )`;
    return context.db
        .selectFrom('users')
        .select(['users.id', 'users.birthDate', groupRole.as('groupRole')])
        .where(isAnyOf('users.id', userIds))
        .where('users.isActive', '=', true)
        .where(sql`NOT ${isBlockedWith(hostId, 'users.id')} AND (${hasBondWith(hostId)} OR ${sharesGroup})`)
        .execute();
}

/** Lets `userIds` see the locked `occurrences` of one event, without any check or notice. */
export async function addInvitees(tx, occurrences, userIds) {
    const eventIds = occurrences.map((event) => event.id);
    await sql`
        INSERT INTO event_invitees (event_id, user_id)
        SELECT event_id, user_id FROM unnest(${eventIds}::uuid[]) AS event_id, unnest(${userIds}::uuid[]) AS user_id
        ON CONFLICT DO NOTHING`.execute(tx.db);
    await invalidateEvent(tx, occurrences[0], userIds);
}

/** Notifies those of the invitees `userIds` who can see `event` and have not answered. */
export async function sendInvitationNotices(tx, event, { hostId, userIds }) {
    const recipients = await selectUnansweredUsers(tx, event)
        .select('users.id')
        .where(isAnyOf('users.id', userIds))
        .where(sql`NOT ${excludesUser(USER_ID_COLUMN)}`)
        .execute();
    await sendEventNotice(tx, event, {
        kind: 'event.invited',
        actorId: hostId,
        userIds: recipients.map((recipient) => recipient.id),
        skipIfUnread: true,
    });
}

/** Invites bonds and group members to an event and the later occurrences of its series. It undoes a removal. */
export async function inviteUsers(tx, host, eventId, requestedIds) {
    const occurrences = await lockHostedOccurrences(tx, host, eventId, 'following');
    const [event] = occurrences;
    assertEventOpen(tx, event);
    const userIds = [...new Set(requestedIds)].filter((userId) => userId !== host.id);
    const users = await listReachableUsers(tx, { hostId: host.id, groupId: event.groupId, userIds });
    const eligibleUsers = users.filter((user) => isWithinAgeRange(event, user.birthDate, tx.clock.getNow()));
    if (eligibleUsers.length < userIds.length) {
        throw eventRefusals.cannotInvite();
    }

    const eventIds = occurrences.map(({ id }) => id);
    const droppedIds = tx.db
        .selectFrom('events')
        .select('id')
        .where('seriesId', '=', event.seriesId)
        .where(IS_DROPPED_OCCURRENCE);
    await tx.db
        .deleteFrom('eventRemovals')
        .where((eb) => eb.or([isAnyOf('eventId', eventIds), eb('eventId', 'in', droppedIds)]))
        .where(isAnyOf('userId', userIds))
        .execute();
    await addInvitees(tx, occurrences, userIds);
    if (users.some((user) => user.groupRole === null)) {
        await ensureOwnThread(tx, occurrences);
    }
    await sendInvitationNotices(tx, event, { hostId: host.id, userIds });
}
