import { sql } from 'kysely';

/** A SQL condition on `invites`: a single-use code that is neither spent nor expired. */
export const isInviteOpen = (context) =>
    sql`(invites.used_at IS NULL AND invites.expires_at > ${context.clock.getNow()})`;

/** Selects the open invites that are addressed to `userId`. */
export const selectInvitesTo = (context, userId) =>
    context.db.selectFrom('invites').where('invites.inviteeUserId', '=', userId).where(isInviteOpen(context));
