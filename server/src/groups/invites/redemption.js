import { findStatusRefusal } from '@sevenish/core/invites/inviteText';
import { inviteRefusals } from '@sevenish/core/invites/refusals';

/** Returns the invite with its `target` declaration, or null. An invite is void while its inviter is hidden. */
async function findInvite(context, code) {
    const invite = await context.db
        .selectFrom('invites')
        .leftJoin('users', 'users.id', 'invites.inviterId')
        .selectAll('invites')
        .select('users.displayName as inviterName')
        .where('code', '=', code)
        .where((eb) => eb.or({ 'invites.isReusable': true, 'users.isActive': true }))
        .executeTakeFirst();
    if (!invite) {
        return null;
    }
    const targets = Object.entries(context.registry.getEntries('inviteTargets'));
    const [targetKind, target] = targets.find(([, { column }]) => invite[column] !== null);
    return { ...invite, target, targetKind, targetId: invite[target.column] };
}

async function getInviteStatus(context, invite, userId) {
    if (userId && (await invite.target.hasJoined(context, userId, invite.targetId))) {
        return 'joined';
    }
    if (invite.isReusable) {
        return 'reusable';
    }
    if (invite.usedAt) {
        return 'used';
    }
    return invite.expiresAt > context.clock.getNow() ? 'open' : 'expired';
}

/** Returns invitePreviewSchema for `code`, or null. `userId` is null for a signed-out reader. Nothing is spent. */
export async function findInvitePreview(context, code, userId = null) {
    const invite = await findInvite(context, code);
    const summary = invite && (await invite.target.loadSummary(context, invite.targetId));
    if (!summary) {
        return null;
    }
    const { targetKind, targetId, inviterName } = invite;
    return {
        ...summary,
        code,
        targetKind,
        targetId,
        inviterName,
        status: await getInviteStatus(context, invite, userId),
    };
}

export async function loadInvitePreview(context, code, userId) {
    const preview = await findInvitePreview(context, code, userId);
    if (!preview) {
        throw inviteRefusals.notFound();
    }
    return preview;
}

/** Of two simultaneous redemptions, the second updates no row here, and its admission is rolled back. */
async function spendInvite(tx, invite, userId) {
    const spentInvite = await tx.db
        .updateTable('invites')
        .set({ usedAt: tx.clock.getNow(), usedById: userId })
        .where('id', '=', invite.id)
        .where((eb) => eb('usedAt', 'is', null).or('usedById', '=', userId))
        .returning('id')
        .executeTakeFirst();
    if (!spentInvite) {
        throw inviteRefusals.used();
    }
}

/** Admits `user` and spends the code. A reusable link, or any code of a target already joined, changes nothing. */
export async function redeemInvite(tx, user, code) {
    const invite = await findInvite(tx, code);
    if (!invite || (invite.inviteeUserId && invite.inviteeUserId !== user.id)) {
        throw inviteRefusals.notFound();
    }
    const status = await getInviteStatus(tx, invite, user.id);
    const refusal = findStatusRefusal(status);
    if (refusal) {
        throw refusal;
    }
    if (status === 'open') {
        // The target's lock precedes the invite's, as in every other transaction that takes both.
        await invite.target.acceptInvite(tx, { user, targetId: invite.targetId, invite });
        await spendInvite(tx, invite, user.id);
    }
}
