import { commonRefusals } from '@sevenish/core/common/refusals';
import { idSchema } from '@sevenish/core/common/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { containsText } from '../../platform/database/expressions.js';
import { fetchPage } from '../../platform/database/pagination.js';
import { fetchNewestFirst } from '../seqPagination.js';
import { attachCustomers } from './chargeRecords.js';

// A hidden customer's name must not affect the order, match a search or appear in a cursor.
const IS_HIDDEN = sql`users.is_active IS NOT TRUE`;
const SORT_NAME = sql`CASE WHEN users.is_active THEN lower(users.display_name) ELSE '' END`;
const BALANCE_ORDER = {
    columns: [IS_HIDDEN, SORT_NAME, 'creditBalances.id'],
    getPosition: (balance) => [balance.isHidden, balance.sortName, balance.id],
    positionSchemas: [z.boolean(), z.string(), idSchema],
};

const selectBalances = (context) =>
    context.db
        .selectFrom('creditBalances')
        .innerJoin('businesses', 'businesses.id', 'creditBalances.businessId')
        .selectAll('creditBalances')
        .select('businesses.name as businessName');

/** Loads a balance for its customer or for the owner of its business. */
export async function loadBalance(context, userId, balanceId) {
    const rows = await selectBalances(context)
        .where('creditBalances.id', '=', balanceId)
        .where((eb) => eb.or({ customerId: userId, ownerId: userId }))
        .execute();
    if (rows.length === 0) {
        throw commonRefusals.notFound();
    }
    const [balance] = await attachCustomers(context, rows);
    return balance;
}

export async function listCustomerBalances(context, customerId) {
    const query = selectBalances(context).where('customerId', '=', customerId).orderBy('updatedAt', 'desc');
    return attachCustomers(context, await query.execute());
}

/** Lists a business's balances by customer name, with those of deleted users last. */
export async function listBusinessBalances(context, businessId, { query, ...pageQuery }) {
    const balances = selectBalances(context)
        .leftJoin('users', 'users.id', 'creditBalances.customerId')
        .select([IS_HIDDEN.as('isHidden'), SORT_NAME.as('sortName')])
        .where('businessId', '=', businessId)
        .$if(query !== '', (builder) =>
            builder.where('users.isActive', '=', true).where(containsText('users.displayName', query)),
        );
    const page = await fetchPage(balances, BALANCE_ORDER, pageQuery);
    return { ...page, items: await attachCustomers(context, page.items) };
}

export const listCreditTotals = (context, businessId) =>
    context.db
        .selectFrom('creditBalances')
        .select([
            'currency',
            sql`sum(balance_minor)::bigint`.as('balanceMinor'),
            sql`sum(charge_minor)::bigint`.as('chargeMinor'),
            sql`sum(cash_minor)::bigint`.as('cashMinor'),
            sql`sum(charge_minor + cash_minor - balance_minor)::bigint`.as('spentMinor'),
        ])
        .where('businessId', '=', businessId)
        .groupBy('currency')
        .orderBy(sql`count(*)`, 'desc')
        .orderBy('currency')
        .execute();

/** Lists the ledger entries that match `columnValues`: `{ balanceId }` or `{ businessId }`. */
export async function listCreditEntries(context, columnValues, pageQuery) {
    const query = context.db
        .selectFrom('creditEntries')
        .innerJoin('creditBalances', 'creditBalances.id', 'creditEntries.balanceId')
        .selectAll('creditEntries')
        .select(['businessId', 'customerId', 'currency'])
        .where((eb) => eb.and(columnValues));
    const page = await fetchNewestFirst(query, 'creditEntries', pageQuery);
    return { ...page, items: await attachCustomers(context, page.items) };
}
