import { businessRefusals } from '@sevenish/core/business/refusals';
import { commonRefusals } from '@sevenish/core/common/refusals';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { loadPersonLookup } from '../../accounts/users.js';
import { writeLogEntry } from '../../groups/logEntries.js';
import { sendNotice, withdrawNotices } from '../../notices/sendNotice.js';
import { invalidateMoney } from './ledger.js';

/** Selects charges, each with its `business`. */
export const selectCharges = (context) =>
    context.db
        .selectFrom('charges')
        .innerJoin('businesses', 'businesses.id', 'charges.businessId')
        .selectAll('charges')
        .select(({ ref }) =>
            jsonBuildObject({
                id: ref('businesses.id'),
                ownerId: ref('businesses.ownerId'),
                name: ref('businesses.name'),
                status: ref('businesses.status'),
                payoutAccountRef: ref('businesses.payoutAccountRef'),
            }).as('business'),
        );

/** Every change to a charge or its attempts holds this lock, and takes it before the lock on a balance. */
export const lockCharge = (tx, chargeId) =>
    selectCharges(tx).where('charges.id', '=', chargeId).forNoKeyUpdate('charges').executeTakeFirst();

/** Loads a charge for its customer or its owner. `party`, "customer" or "owner", admits only that one. */
export async function loadCharge(context, userId, chargeId, party = null) {
    const charge = await selectCharges(context).where('charges.id', '=', chargeId).executeTakeFirst();
    const userIdsByParty = { customer: charge?.customerId, owner: charge?.business.ownerId };
    if (!Object.values(userIdsByParty).includes(userId)) {
        throw commonRefusals.notFound();
    }
    if (party && userIdsByParty[party] !== userId) {
        throw commonRefusals.forbidden();
    }
    return charge;
}

export function assertChargeStatus(charge, expectedStatuses) {
    if (!expectedStatuses.includes(charge.status)) {
        throw businessRefusals.wrongChargeStatus(charge.status);
    }
}

/** Locks a charge for its owner, and refuses unless it has one of `expectedStatuses`. */
export async function lockOwnedCharge(tx, ownerId, chargeId, expectedStatuses) {
    await loadCharge(tx, ownerId, chargeId, 'owner');
    const charge = await lockCharge(tx, chargeId);
    assertChargeStatus(charge, expectedStatuses);
    return charge;
}

/** Adds `customer` to rows that have a `customerId`. The id of a hidden user becomes null. */
export async function attachCustomers(context, rows) {
    const customerIds = rows.map((row) => row.customerId);
    const getPerson = await loadPersonLookup(context, customerIds);
    return rows.map((row) => {
        const customer = getPerson(row.customerId);
        return { ...row, customer, customerId: customer.id };
    });
}

export const presentCharge = async (context, charge) => (await attachCustomers(context, [charge]))[0];

export async function logChargeAction(tx, charge, { actorId, action }) {
    const { groupId, customerId, amountMinor, currency, description } = charge;
    const data = { subjectId: customerId, amountMinor, currency, description };
    await writeLogEntry(tx, { groupId, actorId, action, targetId: charge.id, data });
    await invalidateMoney(tx, { groupId, customerId, ownerId: charge.business.ownerId });
}

/** Writes `changes` to a locked charge, logs `action` and returns the updated charge. */
export async function updateCharge(tx, charge, { actorId, action, changes }) {
    await tx.db.updateTable('charges').set(changes).where('id', '=', charge.id).execute();
    await logChargeAction(tx, charge, { actorId, action });
    return { ...charge, ...changes };
}

const getCollapseKey = (charge, kind) => `${kind}:${charge.id}`;

export function sendChargeNotice(tx, charge, { kind, userId, actorId }) {
    const { groupId, amountMinor, currency, description } = charge;
    return sendNotice(tx, {
        userIds: [userId].filter(Boolean),
        kind,
        actorId,
        data: { groupId, amountMinor, currency, description, businessName: charge.business.name },
        collapseKey: getCollapseKey(charge, kind),
    });
}

export const withdrawPaymentRequest = (tx, charge) =>
    withdrawNotices(tx, { collapseKey: getCollapseKey(charge, 'charge.requested') });
