import { sql } from 'kysely';
import { isEventOpen } from '../../events/conditions.js';

/** The SQL condition, on `events`, that equals the status "live". */
export const isEventLive = (context) =>
    sql`(${isEventOpen(context)} AND events.starts_at <= ${context.clock.getNow()})`;

/**
 * Selects the memberships whose position may be sent and shown now: sharing is on, the member is Going and the
 * event is live. Every read and write of a position goes through it, so none depends on a job having run.
 */
export const selectActiveShares = (context) =>
    context.db
        .selectFrom('memberships')
        .innerJoin('events', 'events.id', 'memberships.sharedEventId')
        .innerJoin('rsvps', (join) =>
            join.onRef('rsvps.eventId', '=', 'events.id').onRef('rsvps.userId', '=', 'memberships.userId'),
        )
        .innerJoin('users', 'users.id', 'memberships.userId')
        .innerJoin('groups', 'groups.id', 'memberships.groupId')
        .innerJoin('businesses', 'businesses.id', 'groups.businessId')
        .where(sql`memberships.share_location AND memberships.status = 'active' AND users.is_active`)
        .where('rsvps.answer', '=', 'going')
        .where('businesses.status', '<>', 'suspended')
        .where(isEventLive(context));

export const listOwnShares = (context, userId) =>
    selectActiveShares(context)
        .select(['events.id as eventId', 'events.endsAt', 'groups.name as groupName'])
        .where('memberships.userId', '=', userId)
        .execute();
