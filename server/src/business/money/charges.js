import { isMinor } from '@sevenish/core/accounts/age';
import { UNPAID_STATUSES } from '@sevenish/core/business/chargeSchemas';
import { businessRefusals } from '@sevenish/core/business/refusals';
import { DAY_MS } from '@sevenish/core/common/durations';
import { isAnyOf } from '../../platform/database/expressions.js';
import { consumeQuota } from '../../platform/quotas.js';
import { assertNotSuspended, lockBusinessGroup } from '../access.js';
import { selectCustomers } from '../dashboard/customers.js';
import {
    lockOwnedCharge,
    logChargeAction,
    selectCharges,
    sendChargeNotice,
    updateCharge,
    withdrawPaymentRequest,
} from './chargeRecords.js';

const CHARGE_QUOTA = {
    name: 'charges',
    limit: 10_000,
    windowMs: DAY_MS,
    message: "You've reached today's limit of 10,000 charges. Try again tomorrow.",
};

const RESEND_QUOTA = {
    name: 'chargeResends',
    limit: 5,
    windowMs: DAY_MS,
    message: 'A request can be sent again up to 5 times a day.',
};

const sendPaymentRequest = (tx, charge) =>
    sendChargeNotice(tx, charge, {
        kind: 'charge.requested',
        userId: charge.customerId,
        actorId: charge.business.ownerId,
    });

async function assertChargeable(tx, groupId, customerIds) {
    const customers = await selectCustomers(tx, groupId).where(isAnyOf('users.id', customerIds)).execute();
    if (customers.length !== customerIds.length) {
        throw businessRefusals.notCustomer();
    }
    const minor = customers.find((customer) => isMinor(customer.birthDate, tx.clock.getNow()));
    if (minor) {
        throw businessRefusals.customerUnderage(minor.displayName);
    }
}

/** Sends each of `customerIds` a payment request, or refuses them all. */
export async function createCharges(tx, ownerId, { customerIds, ...fields }) {
    const { business } = await lockBusinessGroup(tx, ownerId, fields.groupId, 'manageMoney');
    assertNotSuspended(business);
    const uniqueIds = [...new Set(customerIds)];
    await assertChargeable(tx, fields.groupId, uniqueIds);
    await consumeQuota(tx, CHARGE_QUOTA, business.id, uniqueIds.length);

    const columns = { ...fields, businessId: business.id, status: 'requested', createdAt: tx.clock.getNow() };
    const rows = await tx.db
        .insertInto('charges')
        .values(uniqueIds.map((customerId) => ({ ...columns, customerId })))
        .returningAll()
        .execute();
    const charges = rows.map((row) => ({ ...row, business }));
    for (const charge of charges) {
        await logChargeAction(tx, charge, { actorId: ownerId, action: 'charge.requested' });
        await sendPaymentRequest(tx, charge);
    }
    return charges;
}

export async function resendCharge(tx, ownerId, chargeId) {
    const charge = await lockOwnedCharge(tx, ownerId, chargeId, UNPAID_STATUSES);
    assertNotSuspended(charge.business);
    await consumeQuota(tx, RESEND_QUOTA, chargeId);
    await sendPaymentRequest(tx, charge);
    const changes = { status: 'requested', requestNumber: charge.requestNumber + 1 };
    return updateCharge(tx, charge, { actorId: ownerId, action: 'charge.resent', changes });
}

async function markCancelled(tx, charge, logFields) {
    await withdrawPaymentRequest(tx, charge);
    return updateCharge(tx, charge, { ...logFields, changes: { status: 'cancelled' } });
}

export async function cancelCharge(tx, ownerId, chargeId) {
    const charge = await lockOwnedCharge(tx, ownerId, chargeId, UNPAID_STATUSES);
    return markCancelled(tx, charge, { actorId: ownerId, action: 'charge.cancelled' });
}

/** Cancels the unpaid charges that match `columnValues`, such as those of a closed group. */
export async function cancelUnpaidCharges(tx, columnValues) {
    const charges = await selectCharges(tx)
        .where((eb) => eb.and(columnValues))
        .where('charges.status', 'in', UNPAID_STATUSES)
        .orderBy('charges.seq')
        .forNoKeyUpdate('charges')
        .execute();
    for (const charge of charges) {
        await markCancelled(tx, charge, { actorId: null, action: 'charge.voided' });
    }
}
