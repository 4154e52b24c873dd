import { businessRefusals } from '@sevenish/core/business/refusals';
import { sql } from 'kysely';
import { presentPerson } from '../../accounts/users.js';
import { isAnyOf } from '../../platform/database/expressions.js';
import { assertNotSuspended, lockBusinessGroup } from '../access.js';
import { selectCustomers } from '../dashboard/customers.js';
import { recordOwnerEntry } from './credits.js';

const LISTED_EVENT_COUNT = 10;

/** `eventId` is an id or a reference to an outer query's column. */
const selectCheckedInCustomers = (context, groupId, eventId) =>
    selectCustomers(context, groupId)
        .innerJoin('rsvps', 'rsvps.userId', 'users.id')
        .where('rsvps.eventId', '=', eventId)
        .where('rsvps.checkedInAt', 'is not', null);

/** Lists the group's latest events at which a customer is checked in. */
export function listAttendedEvents(context, groupId) {
    const attendees = selectCheckedInCustomers(context, groupId, sql.ref('events.id'));
    return context.db
        .selectFrom('events')
        .select(['events.id', 'events.title', 'events.startsAt', 'events.timeZone'])
        .select([
            attendees
                .clearSelect()
                .select(sql`count(*)`.as('count'))
                .as('checkedInCount'),
            sql`(SELECT count(*) FROM credit_entries WHERE event_id = events.id)`.as('spentCount'),
            sql`(
                SELECT json_build_object('amountMinor', -delta_minor, 'currency', currency)
                FROM credit_entries JOIN credit_balances ON credit_balances.id = balance_id
                WHERE event_id = events.id ORDER BY credit_entries.seq DESC LIMIT 1
            )`.as('lastSpend'),
        ])
        .where('events.groupId', '=', groupId)
        .where('events.cancelledAt', 'is', null)
        .where((eb) => eb.exists(attendees))
        .orderBy('events.endsAt', 'desc')
        .limit(LISTED_EVENT_COUNT)
        .execute();
}

async function listDebitedCustomerIds(tx, eventId) {
    const rows = await tx.db
        .selectFrom('creditEntries')
        .innerJoin('creditBalances', 'creditBalances.id', 'creditEntries.balanceId')
        .select('customerId')
        .where('eventId', '=', eventId)
        .execute();
    return new Set(rows.map((row) => row.customerId));
}

async function lockBalancesByCustomerId(tx, { businessId, currency, customerIds }) {
    // ORDER BY gives concurrent calls one lock order, so they cannot deadlock.
    const balances = await tx.db
        .selectFrom('creditBalances')
        .selectAll()
        .where((eb) => eb.and({ businessId, currency }))
        .where(isAnyOf('customerId', customerIds))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
    return new Map(balances.map((balance) => [balance.customerId, balance]));
}

/**
 * Spends credit for each customer checked in at an event, at most once each: the group's lock serialises calls.
 * Customers with too little credit are skipped, so the owner can repeat the call after they top up.
 */
export async function spendForEvent(tx, ownerId, groupId, { eventId, amountMinor, currency, reason }) {
    const group = await lockBusinessGroup(tx, ownerId, groupId, 'manageMoney');
    assertNotSuspended(group.business);
    const customers = await selectCheckedInCustomers(tx, groupId, eventId)
        .innerJoin('events', 'events.id', 'rsvps.eventId')
        .where('events.groupId', '=', groupId)
        .orderBy('users.displayName')
        .execute();
    if (customers.length === 0) {
        throw businessRefusals.nobodyCheckedIn();
    }
    const customerIds = customers.map((customer) => customer.id);
    const balances = await lockBalancesByCustomerId(tx, { businessId: group.businessId, currency, customerIds });
    const debitedIds = await listDebitedCustomerIds(tx, eventId);

    const result = { spent: [], alreadySpent: [], insufficient: [] };
    for (const customer of customers) {
        const balance = balances.get(customer.id);
        if (debitedIds.has(customer.id)) {
            result.alreadySpent.push(presentPerson(customer));
        } else if (!balance || balance.balanceMinor < amountMinor) {
            result.insufficient.push(presentPerson(customer));
        } else {
            await recordOwnerEntry(tx, group, balance, { kind: 'spend', amountMinor, reason, eventId });
            result.spent.push(presentPerson(customer));
        }
    }
    return result;
}
