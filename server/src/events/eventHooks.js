import { sql } from 'kysely';
import { findUser } from '../accounts/users.js';
import { findMembership } from '../groups/memberships.js';
import { lockEvent, selectEventRows } from './access.js';
import { setOfferSubscription } from './attendance/offers.js';
import { listLinkedEvents, syncThreadsOf, withdrawFromEvents } from './attendance/withdrawal.js';
import { invalidateEvent } from './audience.js';
import { hasGroupMember, isEventOpen, isHostedBy } from './conditions.js';
import { applyAgeRangeChange } from './hosting/ageRangeChange.js';
import { cancelEvent } from './hosting/cancelEvent.js';
import { revokeCalendarFeed } from './plans/calendarFeeds.js';
import { lockOccurrences } from './series/occurrenceLocks.js';

const listOpenGroupEvents = (tx, groupId) =>
    selectEventRows(tx)
        .where('events.groupId', '=', groupId)
        .where(isEventOpen(tx))
        .orderBy(sql`events.series_id, events.series_index, events.id`)
        .execute();

/** Someone who leaves keeps their place at the group's public events, unless they are banned. */
async function handleMembershipChange(tx, { groupId, userId, status }) {
    const isInGroup = sql`events.group_id = ${groupId}`;
    const { joinedAt, bannedAt } = await findMembership(tx, groupId, userId);
    if (bannedAt) {
        await withdrawFromEvents(tx, userId, isInGroup);
    } else if (status === 'removed' && joinedAt) {
        const needsMembership = sql`(events.visibility <> 'public' OR ${isHostedBy(userId)})`;
        await withdrawFromEvents(tx, userId, sql`${isInGroup} AND ${needsMembership}`);
    }
    await syncThreadsOf(tx, await listLinkedEvents(tx, userId, isInGroup), userId);
}

/** A group's events follow its hobby and ages. */
async function handleGroupUpdate(tx, { groupId }) {
    const settings = await tx.db
        .selectFrom('groups')
        .select(['hobbyId', 'minAge', 'maxAge'])
        .where('id', '=', groupId)
        .executeTakeFirstOrThrow();
    const isOutdated = (event) => Object.entries(settings).some(([name, value]) => event[name] !== value);
    for (const event of (await listOpenGroupEvents(tx, groupId)).filter(isOutdated)) {
        await lockOccurrences(tx, event, 'following');
        await tx.db.updateTable('events').set(settings).where('id', '=', event.id).execute();
        await tx.db
            .updateTable('eventSeries')
            .set({ template: sql`template || ${JSON.stringify(settings)}::jsonb` })
            .where('id', '=', event.seriesId)
            .execute();
        await applyAgeRangeChange(tx, event, await lockEvent(tx, event.id));
        await invalidateEvent(tx, event);
    }
}

async function handleGroupClosure(tx, { groupId, actorId }) {
    for (const event of await listOpenGroupEvents(tx, groupId)) {
        await cancelEvent(tx, event, { actorId, scope: 'following', reason: 'The group has closed' });
    }
    // A series whose upcoming occurrences were all cancelled one by one has no open event.
    await tx.db
        .updateTable('eventSeries')
        .set({ isEnded: true })
        .where('id', 'in', tx.db.selectFrom('events').select('seriesId').where('groupId', '=', groupId))
        .execute();
}

/** Outside a shared group, the blocked user leaves the blocker's events. A blocking co-host leaves the creator's. */
async function handleBlock(tx, { blockerId, blockedId }) {
    const isAffected = sql`${isHostedBy(blockerId)} AND NOT ${hasGroupMember(blockedId)}`;
    await withdrawFromEvents(tx, blockerId, sql`${isAffected} AND events.creator_id = ${blockedId}`);
    await withdrawFromEvents(tx, blockedId, isAffected);
}

async function handleUserChange(tx, { userId }) {
    const { suspendedAt } = await findUser(tx, userId);
    if (suspendedAt) {
        await withdrawFromEvents(tx, userId);
    }
}

async function handleDeletionRequest(tx, { userId }) {
    await withdrawFromEvents(tx, userId);
    await revokeCalendarFeed(tx, userId);
    await setOfferSubscription(tx, userId, false);
}

export const eventHooks = {
    'membership.changed': handleMembershipChange,
    'group.updated': handleGroupUpdate,
    'group.closed': handleGroupClosure,
    'block.created': handleBlock,
    'user.changed': handleUserChange,
    'user.deletionRequested': handleDeletionRequest,
};
