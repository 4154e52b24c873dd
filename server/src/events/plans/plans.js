import { sql } from 'kysely';
import { loadGroup } from '../../groups/groupAccess.js';
import { createTimeOrder, fetchPage } from '../../platform/database/pagination.js';
import { isNextOccurrence, selectEvents } from '../access.js';
import { hasGroupMember, hasInvitee, hasOfferTo, isEventOpen, isHostedBy } from '../conditions.js';
import { presentEventSummaries } from '../presentEvents.js';

/** Selects the visible events that `user` has some link to, starting from the user's own rows. */
export function selectRelatedEvents(context, user) {
    const relatedEventIds = sql`ARRAY(
        SELECT event_id FROM rsvps WHERE user_id = ${user.id}
        UNION SELECT event_id FROM event_hosts WHERE user_id = ${user.id}
        UNION SELECT event_id FROM event_invitees WHERE user_id = ${user.id}
        UNION SELECT event_id FROM event_offers WHERE user_id = ${user.id}
        UNION SELECT group_event.id FROM memberships JOIN events AS group_event USING (group_id)
            WHERE user_id = ${user.id} AND status = 'active' AND group_event.ends_at > ${context.clock.getNow()}
    )`;
    return selectEvents(context, user).where(sql`events.id = ANY(${relatedEventIds})`);
}

const isInvitedEarlier = (user) =>
    sql`EXISTS (SELECT FROM event_invitees WHERE event_id = earlier.id AND user_id = ${user.id})`;

/** A series counts as one invitation at a time. */
const isInvitation = (context, user) => sql`(
    own.answer IS NULL AND ${isEventOpen(context)} AND NOT ${isHostedBy(user.id)} AND (
        (${hasOfferTo(user.id)} AND events.going_count < events.capacity)
        OR (${hasInvitee(user.id)} AND ${isNextOccurrence(context, isInvitedEarlier(user))})
        OR (${hasGroupMember(user.id)} AND ${isNextOccurrence(context)})
    )
)`;

function buildViewCondition(context, user, view) {
    const isHost = isHostedBy(user.id);
    const conditions = {
        upcoming: sql`(own.answer <> 'no' OR ${isHost} OR ${isInvitation(context, user)})`,
        invited: isInvitation(context, user),
        hosting: isHost,
        past: sql`(own.answer = 'going' OR ${isHost})`,
    };
    return conditions[view];
}

/** Pages `eventsQuery` by start: upcoming events soonest first, and with the view "past", latest first. */
async function listEventPage(context, user, eventsQuery, { view, ...pageQuery }) {
    const isPast = view === 'past';
    const order = createTimeOrder('events.startsAt', 'events.id', isPast ? 'desc' : 'asc');
    const events = eventsQuery.where('events.endsAt', isPast ? '<=' : '>', context.clock.getNow());
    const page = await fetchPage(events, order, pageQuery);
    return { ...page, items: await presentEventSummaries(context, user, page.items) };
}

export function listPlans(context, user, query) {
    const eventsQuery = selectRelatedEvents(context, user).where(buildViewCondition(context, user, query.view));
    return listEventPage(context, user, eventsQuery, query);
}

export async function listGroupEvents(context, user, groupId, query) {
    await loadGroup(context, user.id, groupId);
    return listEventPage(context, user, selectEvents(context, user).where('events.groupId', '=', groupId), query);
}

/** Returns the soonest event that `user` is going to or hosts without having declined, and their open invitations. */
export async function getNextPlan(context, user) {
    const events = await selectRelatedEvents(context, user)
        .where(isEventOpen(context))
        .where(sql`(own.answer = 'going' OR (${isHostedBy(user.id)} AND own.answer IS DISTINCT FROM 'no'))`)
        .orderBy('events.startsAt')
        .limit(1)
        .execute();
    const { invitationCount } = await selectRelatedEvents(context, user)
        .clearSelect()
        .select((eb) => eb.fn.countAll().as('invitationCount'))
        .where(isInvitation(context, user))
        .executeTakeFirstOrThrow();
    const [event = null] = await presentEventSummaries(context, user, events);
    return { event, invitationCount };
}
