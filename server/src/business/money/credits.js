import { businessRefusals } from '@sevenish/core/business/refusals';
import { writeLogEntry } from '../../groups/logEntries.js';
import { sendNotice } from '../../notices/sendNotice.js';
import { assertNotSuspended, loadBusinessGroup } from '../access.js';
import { selectCustomers } from '../dashboard/customers.js';
import { appendCreditEntry, invalidateMoney, lockBalance } from './ledger.js';

/** Appends the owner's cash or spend entry to a locked `balance`, logs it and notifies the customer. */
export async function recordOwnerEntry(tx, group, balance, { kind, amountMinor, reason, eventId }) {
    const { ownerId, name: businessName } = group.business;
    const { businessId, customerId, currency } = balance;
    const isSpend = kind === 'spend';
    const deltaMinor = isSpend ? -amountMinor : amountMinor;
    const entry = await appendCreditEntry(tx, balance, { kind, deltaMinor, reason, eventId });

    const action = isSpend ? 'credit.spent' : 'credit.added';
    await writeLogEntry(tx, {
        groupId: group.id,
        actorId: ownerId,
        action,
        targetId: entry.id,
        data: { subjectId: customerId, amountMinor, currency, reason },
    });
    await sendNotice(tx, {
        userIds: [customerId],
        kind: action,
        actorId: ownerId,
        data: { balanceId: balance.id, businessName, amountMinor, currency, reason },
    });
    await invalidateMoney(tx, { groupId: group.id, ownerId, customerId });
    return { ...entry, businessId, customerId, currency };
}

/** A former customer with a balance also qualifies, so that the owner can settle it. */
async function assertCustomerOrBalanceHolder(tx, group, customerId) {
    const customer = await selectCustomers(tx, group.id).where('users.id', '=', customerId).executeTakeFirst();
    const balance = await tx.db
        .selectFrom('creditBalances')
        .select('id')
        .where((eb) => eb.and({ businessId: group.businessId, customerId }))
        .executeTakeFirst();
    if (!customer && !balance) {
        throw businessRefusals.notCustomer();
    }
}

/** Adds credit for cash, or spends it. */
export async function changeCredit(tx, ownerId, groupId, { customerId, currency, ...fields }) {
    const group = await loadBusinessGroup(tx, ownerId, groupId, 'manageMoney');
    assertNotSuspended(group.business);
    await assertCustomerOrBalanceHolder(tx, group, customerId);
    const balance = await lockBalance(tx, { businessId: group.businessId, customerId, currency });
    return recordOwnerEntry(tx, group, balance, fields);
}
