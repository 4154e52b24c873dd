import { isSameAgeGroup } from '@sevenish/core/accounts/age';
import { DAY_MS } from '@sevenish/core/common/durations';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { peopleRefusals } from '@sevenish/core/people/refusals';
import { isBlockedWith } from '../../accounts/blockConditions.js';
import { consumeQuota } from '../../platform/quotas.js';
import { assertAcceptableText } from '../../platform/wordFilter.js';
import { involvesUser, selectOpenBondsWith } from './bondQueries.js';
import { createPendingBond, getMemberIds, lockMemberPair, markBondAccepted, markBondEnded } from './bondTransitions.js';
import { findRequestRefusal } from './requestRules.js';

export const BOND_REQUEST_QUOTA = {
    name: 'bondRequests',
    limit: 100,
    windowMs: DAY_MS,
    message: "You've sent a lot of bond requests today. Try again tomorrow.",
};

const loadReachableUser = (tx, viewerId, userId) =>
    tx.db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', userId)
        .where('isActive', '=', true)
        .where((eb) => eb.not(isBlockedWith(viewerId, 'users.id')))
        .executeTakeFirstOrThrow(peopleRefusals.memberNotFound);

async function lockOwnBond(tx, userId, bondId) {
    const query = tx.db.selectFrom('bonds').selectAll().where('id', '=', bondId).where(involvesUser(userId));
    const bond = await query.executeTakeFirstOrThrow(() => commonRefusals.notFound());
    await lockMemberPair(tx, getMemberIds(bond));
    // The status can change while this transaction waits for the lock.
    return query.executeTakeFirstOrThrow();
}

/** `userColumn` is the side of the request that may act: "requesterId" or "addresseeId". */
async function lockPendingBond(tx, userId, bondId, userColumn) {
    const bond = await lockOwnBond(tx, userId, bondId);
    if (bond[userColumn] !== userId) {
        throw commonRefusals.forbidden('Only the other member can do that.');
    }
    if (bond.status !== 'pending') {
        throw peopleRefusals.requestClosed();
    }
    return bond;
}

/**
 * A request to someone whose own request is pending accepts theirs, as both have then agreed.
 * `notice` (`{ kind, data }`) replaces the standard notice to the addressee.
 */
export async function requestBond(tx, user, { addresseeId, note }, { notice } = {}) {
    assertAcceptableText(note);
    await consumeQuota(tx, BOND_REQUEST_QUOTA, user.id);
    await lockMemberPair(tx, [user.id, addresseeId]);

    const addressee = await loadReachableUser(tx, user.id, addresseeId);
    const openBond = await selectOpenBondsWith(tx, user.id, [addresseeId]).executeTakeFirst();
    if (openBond?.status === 'accepted') {
        throw peopleRefusals.alreadyBonded();
    }
    if (openBond?.requesterId === user.id) {
        throw peopleRefusals.requestPending();
    }
    const refusal = await findRequestRefusal(tx, user, addressee);
    if (refusal) {
        throw refusal;
    }
    if (openBond) {
        return markBondAccepted(tx, openBond, note);
    }
    return createPendingBond(tx, { requesterId: user.id, addresseeId, note, notice });
}

export async function acceptRequest(tx, user, bondId) {
    const bond = await lockPendingBond(tx, user.id, bondId, 'addresseeId');
    const requester = await loadReachableUser(tx, user.id, bond.requesterId);
    // One of the two can have turned 18 since the request was sent.
    if (!isSameAgeGroup(requester, user, tx.clock.getNow())) {
        throw peopleRefusals.requestNotAllowed();
    }
    return markBondAccepted(tx, bond);
}

export const declineRequest = async (tx, user, bondId) =>
    markBondEnded(tx, await lockPendingBond(tx, user.id, bondId, 'addresseeId'), 'declined');

export const cancelRequest = async (tx, user, bondId) =>
    markBondEnded(tx, await lockPendingBond(tx, user.id, bondId, 'requesterId'), 'cancelled');

export async function removeBond(tx, user, bondId) {
    const bond = await lockOwnBond(tx, user.id, bondId);
    if (bond.status !== 'accepted') {
        throw peopleRefusals.notBonded();
    }
    return markBondEnded(tx, bond, 'cancelled');
}

/** Cancels the requests from and to `userId`. Accepted bonds stay, because a deletion request can be undone. */
export async function cancelPendingRequests(tx, { userId }) {
    const pendingBonds = await tx.db
        .selectFrom('bonds')
        .select('id')
        .where(involvesUser(userId))
        .where('status', '=', 'pending')
        .orderBy('id')
        .execute();
    for (const { id } of pendingBonds) {
        const bond = await lockOwnBond(tx, userId, id);
        if (bond.status === 'pending') {
            await markBondEnded(tx, bond, 'cancelled');
        }
    }
}
