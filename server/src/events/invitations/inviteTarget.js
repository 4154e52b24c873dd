import { eventRefusals } from '@sevenish/core/events/refusals';
import { formatAgeRange, isOnlyForMinors, isWithinAgeRange } from '@sevenish/core/groups/ageRange';
import { formatZoneName } from '@sevenish/core/time/format';
import { sql } from 'kysely';
import { isBlockedWith } from '../../accounts/blockConditions.js';
import { findMembership } from '../../groups/memberships.js';
import { assertEventOpen, loadEvent, selectEventRows } from '../access.js';
import { hasInvitee, isEventOpen, isHostedBy } from '../conditions.js';
import { formatEventStart } from '../notifications/eventTexts.js';
import { lockHostedOccurrences, lockOccurrences } from '../series/occurrenceLocks.js';
import { ensureOwnThread } from '../thread/ownThread.js';
import { addInvitees } from './invitees.js';

/**
 * An invitation to a series outlives its date: it leads to the first open occurrence from that one on.
 * If its date was dropped from the series, it leads to the first open one.
 */
const selectInvitedEvent = (context, eventId) =>
    selectEventRows(context)
        .where(
            'events.id',
            'in',
            sql`(
                SELECT ${eventId}::uuid
                UNION
                SELECT later.id FROM events AS invited JOIN events AS later USING (series_id)
                WHERE invited.id = ${eventId}
                    AND coalesce(later.series_index > invited.series_index, invited.series_index IS NULL)
            )`,
        )
        .where(isEventOpen(context))
        .orderBy('events.seriesIndex')
        .limit(1);

async function assertCanInvite(tx, user, eventId) {
    const [event] = await lockHostedOccurrences(tx, user, eventId, 'following');
    assertEventOpen(tx, event);
}

async function loadSummary(context, eventId) {
    const event = await selectInvitedEvent(context, eventId).executeTakeFirst();
    if (!event) {
        return null;
    }
    const { title, description, hobbyName } = event;
    const ageFact = { icon: 'person', label: 'Ages', value: formatAgeRange(event) };
    // Anyone with the link reads this, so it must not say when and where under-18s meet.
    if (isOnlyForMinors(event)) {
        return { title, description: '', hobbyName, facts: [ageFact] };
    }
    const facts = [
        // An invite's reader may be signed out, so their zone is unknown.
        { icon: 'calendar', label: `When (${formatZoneName(event.timeZone)})`, value: formatEventStart(event) },
        { icon: 'location', label: 'Where', value: event.venueLabel },
        { icon: 'people', label: 'Going', value: `${event.goingCount} of ${event.capacity}` },
        ageFact,
    ];
    return { title, description, hobbyName, facts };
}

async function hasJoined(context, userId, eventId) {
    const event = await selectInvitedEvent(context, eventId)
        .select(sql`(${isHostedBy(userId)} OR ${hasInvitee(userId)})`.as('hasJoined'))
        .executeTakeFirst();
    return event?.hasJoined ?? false;
}

/** An invitation is only as good as its sender's right to invite `user`. */
async function assertInviterStillHosts(tx, event, { user, invite }) {
    await tx.db
        .selectFrom('eventHosts')
        .select('userId')
        .where((eb) => eb.and({ eventId: event.id, userId: invite.inviterId }))
        .where(sql`NOT ${isBlockedWith(user.id, 'eventHosts.userId')}`)
        .executeTakeFirstOrThrow(eventRefusals.notFound);
}

async function acceptInvite(tx, { user, targetId, invite }) {
    const event = await selectInvitedEvent(tx, targetId).executeTakeFirstOrThrow(eventRefusals.notFound);
    const occurrences = await lockOccurrences(tx, event, 'following');
    await assertInviterStillHosts(tx, event, { user, invite });
    if (!isWithinAgeRange(event, user.birthDate, tx.clock.getNow())) {
        throw eventRefusals.outsideAgeRange(event);
    }
    // The app opens the invitation's own date, which may be over and then links to the next.
    await addInvitees(tx, [...occurrences, { id: targetId }], [user.id]);
    // Refuses, and so rolls back, for a user who is removed, banned or blocked.
    await loadEvent(tx, user, event.id);
    const membership = event.groupId && (await findMembership(tx, event.groupId, user.id));
    if (membership?.status !== 'active') {
        await ensureOwnThread(tx, occurrences);
    }
}

export const eventInviteTarget = {
    column: 'eventId',
    assertCanInvite,
    loadSummary,
    hasJoined,
    acceptInvite,
};
