import { invalidateForWatchers } from '../platform/live/liveUpdates.js';
import { loadGroup, lockGroup } from './groupAccess.js';
import { generateInviteCode, presentInviteLink } from './invites/invites.js';

/** Returns the group's reusable link as inviteLinkSchema, or null while it has none. */
export async function findReusableLink(context, userId, groupId) {
    await loadGroup(context, userId, groupId, 'invite');
    const invite = await context.db
        .selectFrom('invites')
        .selectAll()
        .where((eb) => eb.and({ groupId, isReusable: true }))
        .executeTakeFirst();
    return invite ? presentInviteLink(context, invite) : null;
}

/** Creates the link if the group has none, or revokes it. A revoked code is never issued again. */
export async function setReusableLinkEnabled(tx, userId, groupId, isEnabled) {
    await lockGroup(tx, userId, groupId, 'invite');
    await invalidateForWatchers(tx, `/groups/${groupId}`);
    const columns = { groupId, isReusable: true };
    if (!isEnabled) {
        await tx.db
            .deleteFrom('invites')
            .where((eb) => eb.and(columns))
            .execute();
        return;
    }
    await tx.db
        .insertInto('invites')
        .values({ ...columns, code: generateInviteCode(), createdAt: tx.clock.getNow() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}
