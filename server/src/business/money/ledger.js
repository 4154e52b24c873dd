import { businessRefusals } from '@sevenish/core/business/refusals';
import { invalidateForUsers } from '../../platform/live/liveUpdates.js';

/** Creates the balance if it is missing, and holds its row lock until commit. */
export function lockBalance(tx, { businessId, customerId, currency }) {
    return tx.db
        .insertInto('creditBalances')
        .values({ businessId, customerId, currency, updatedAt: tx.clock.getNow() })
        .onConflict((conflict) => conflict.columns(['businessId', 'customerId', 'currency']).doUpdateSet({ currency }))
        .returningAll()
        .executeTakeFirstOrThrow();
}

/** Locks the balance that a paid charge credited. It is found through the ledger, as the customer may be erased. */
export const lockCreditedBalance = (tx, chargeId) =>
    tx.db
        .selectFrom('creditBalances')
        .innerJoin('creditEntries', 'creditEntries.balanceId', 'creditBalances.id')
        .selectAll('creditBalances')
        .where((eb) => eb.and({ chargeId, kind: 'charge' }))
        .forNoKeyUpdate('creditBalances')
        .executeTakeFirstOrThrow();

/** Appends `entry` to the ledger of a locked `balance`. A trigger updates the balance. */
export function appendCreditEntry(tx, balance, entry) {
    if (balance.balanceMinor + entry.deltaMinor < 0) {
        throw businessRefusals.insufficientCredit({
            balanceMinor: balance.balanceMinor,
            amountMinor: -entry.deltaMinor,
            currency: balance.currency,
            isRefund: entry.kind === 'refund',
        });
    }
    return tx.db
        .insertInto('creditEntries')
        .values({ ...entry, balanceId: balance.id, createdAt: tx.clock.getNow() })
        .returningAll()
        .executeTakeFirstOrThrow();
}

/** The owner's message is separate, because PostgreSQL merges a transaction's identical notifications into one. */
export async function invalidateMoney(tx, { groupId, ownerId, customerId }) {
    for (const userId of [ownerId, customerId].filter(Boolean)) {
        await invalidateForUsers(tx, [userId], ['/charges', '/credits', `/groups/${groupId}`]);
    }
}
