import { isMinor } from '@sevenish/core/accounts/age';
import { ROLES_BY_PERMISSION } from '@sevenish/core/groups/permissions';
import { sql } from 'kysely';
import { isUserAdult } from '../../accounts/ageConditions.js';
import { hasAnswerFrom, hasBondWith, hasGroupMember, isHostedBy, USER_ID_COLUMN } from '../conditions.js';

/** A host still sees someone they blocked, in order to remove them. */
const passesBlockRule = (viewer) => sql`(
    users.id NOT IN (SELECT blocker_id FROM blocks WHERE blocked_id = ${viewer.id})
    AND (users.id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${viewer.id}) OR ${isHostedBy(viewer.id)})
)`;

/** The user is not an unlisted customer. At a business's event, outsiders count as unlisted customers. */
export const IS_LISTED_ATTENDEE = sql`(
    NOT EXISTS (SELECT FROM groups AS business WHERE business.id = events.group_id AND business.type = 'business')
    OR users.id = events.creator_id
    OR ${hasGroupMember(USER_ID_COLUMN, sql`membership.is_listed`)}
)`;

const passesCustomerRule = (viewer) => sql`(
    ${IS_LISTED_ATTENDEE}
    OR ${hasGroupMember(viewer.id, sql`membership.role = ANY(${ROLES_BY_PERMISSION.viewAllMembers})`)}
)`;

/** An under-18 is listed to hosts, bonds, fellow group members and other under-18s who have answered. */
const passesMinorRule = (context, viewer) => sql`(
    ${isUserAdult(context)}
    OR ${isHostedBy(viewer.id)}
    OR ${hasBondWith(viewer.id)}
    OR (${hasGroupMember(viewer.id)} AND ${hasGroupMember(USER_ID_COLUMN)})
    OR (${isMinor(viewer.birthDate, context.clock.getNow())} AND ${hasAnswerFrom(viewer.id)})
)`;

/** The SQL condition for who may see whom at an event, for a query that has `events` and `users`. */
export const isAttendeeVisibleTo = (context, viewer) => sql`(users.is_active AND (
    users.id = ${viewer.id}
    OR (${passesBlockRule(viewer)} AND ${passesCustomerRule(viewer)} AND ${passesMinorRule(context, viewer)})
))`;
