import { isMinor } from '@sevenish/core/accounts/age';
import { findCountry } from '@sevenish/core/business/countries';
import { businessRefusals } from '@sevenish/core/business/refusals';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { invalidateForUsers } from '../platform/live/liveUpdates.js';
import { assertAcceptableText } from '../platform/wordFilter.js';
import { assertNotSuspended } from './access.js';

export async function loadOwnBusiness(context, ownerId) {
    const business = await context.db
        .selectFrom('businesses')
        .selectAll()
        .where('ownerId', '=', ownerId)
        .executeTakeFirst();
    if (!business) {
        throw commonRefusals.notFound("You haven't set up a business.");
    }
    return business;
}

export const presentBusiness = (context, business) => ({
    ...business,
    defaultCurrency: findCountry(business.country).currency,
    hasPaymentService: context.paymentService !== null,
});

export async function presentOwnBusiness(context, business) {
    const groups = await context.db
        .selectFrom('groups')
        .innerJoin('hobbies', 'hobbies.id', 'groups.hobbyId')
        .select(['groups.id', 'groups.name', 'groups.closedAt', 'hobbies.name as hobbyName'])
        .where('groups.businessId', '=', business.id)
        .orderBy('groups.closedAt', (order) => order.desc().nullsFirst())
        .orderBy('groups.createdAt')
        .execute();
    return { ...presentBusiness(context, business), groups };
}

export const invalidateBusiness = (context, { ownerId }) =>
    invalidateForUsers(context, [ownerId].filter(Boolean), ['/me', '/groups']);

/** Creates the user's business, or updates its details. */
export async function saveBusiness(tx, user, details) {
    const now = tx.clock.getNow();
    if (isMinor(user.birthDate, now)) {
        throw businessRefusals.ownerUnderage();
    }
    assertAcceptableText(details.name, details.category);
    const business = await tx.db
        .insertInto('businesses')
        .values({ ...details, ownerId: user.id, createdAt: now })
        .onConflict((conflict) => conflict.column('ownerId').doUpdateSet(details))
        .returningAll()
        .executeTakeFirstOrThrow();
    assertNotSuspended(business);
    await tx.db.updateTable('users').set({ isBusiness: true }).where('id', '=', user.id).execute();
    await invalidateBusiness(tx, business);
    return presentOwnBusiness(tx, business);
}

/** Suspends a business, or restores the status it had before. */
export async function setBusinessSuspension(tx, businessId, isSuspended) {
    const business = await tx.db
        .updateTable('businesses')
        .set({ suspendedAt: isSuspended ? tx.clock.getNow() : null })
        .where('id', '=', businessId)
        .returningAll()
        .executeTakeFirstOrThrow();
    await invalidateBusiness(tx, business);
}

export async function linkGroupToBusiness(tx, { groupId, type, leaderId }) {
    if (type !== 'business') {
        return;
    }
    const business = await loadOwnBusiness(tx, leaderId);
    assertNotSuspended(business);
    await tx.db.updateTable('groups').set({ businessId: business.id }).where('id', '=', groupId).execute();
}
