import { CHARGE_STATUSES, UNPAID_STATUSES } from '@sevenish/core/business/chargeSchemas';
import { toUtcDate } from '@sevenish/core/time/calendarDate';
import { fromWallClock, toWallClock } from '@sevenish/core/time/wallClock';
import { sql } from 'kysely';
import { containsText, isAnyOf } from '../../platform/database/expressions.js';
import { fetchNewestFirst } from '../seqPagination.js';
import { attachCustomers, selectCharges } from './chargeRecords.js';

const MONTH_COUNT = 12;

async function fetchChargePage(context, query, pageQuery) {
    const page = await fetchNewestFirst(query, 'charges', pageQuery);
    return { ...page, items: await attachCustomers(context, page.items) };
}

export function listCustomerCharges(context, customerId, { isUnpaid, ...pageQuery }) {
    const query = selectCharges(context)
        .where('charges.customerId', '=', customerId)
        .$if(isUnpaid !== undefined, (builder) =>
            builder.where('charges.status', isUnpaid ? 'in' : 'not in', UNPAID_STATUSES),
        );
    return fetchChargePage(context, query, pageQuery);
}

/** Includes former members, whose charges stay in the list. */
async function searchMemberIds(context, groupId, nameText) {
    const users = await context.db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select('users.id')
        .where((eb) => eb.and({ groupId, isActive: true }))
        .where(containsText('users.displayName', nameText))
        .execute();
    return users.map((user) => user.id);
}

export async function listGroupCharges(context, groupId, { status, query: nameText, ...pageQuery }) {
    const customerIds = nameText ? await searchMemberIds(context, groupId, nameText) : null;
    const query = selectCharges(context)
        .where('charges.groupId', '=', groupId)
        .$if(status !== undefined, (builder) => builder.where('charges.status', '=', status))
        .$if(customerIds !== null, (builder) => builder.where(isAnyOf('charges.customerId', customerIds)));
    return fetchChargePage(context, query, pageQuery);
}

/** Returns the last MONTH_COUNT months in `timeZone`, oldest first, as `{ month, startsAt, endsAt }`. */
function listRecentMonths(now, timeZone) {
    const [year, monthNumber] = toWallClock(now, timeZone).date.split('-').map(Number);
    const getFirstDate = (offset) => toUtcDate(Date.UTC(year, monthNumber - 1 + offset));
    const getStart = (offset) => fromWallClock({ date: getFirstDate(offset), time: '00:00' }, timeZone);
    return Array.from({ length: MONTH_COUNT }, (_, index) => {
        const offset = index + 1 - MONTH_COUNT;
        return { month: getFirstDate(offset).slice(0, 7), startsAt: getStart(offset), endsAt: getStart(offset + 1) };
    });
}

async function sumTakingsByMonth(context, groupId, months) {
    const { rows } = await sql`
        SELECT months.month, takings.*
        FROM json_to_recordset(${JSON.stringify(months)}) AS months (month text, "startsAt" timestamptz, "endsAt" timestamptz)
        CROSS JOIN LATERAL (
            SELECT currency, sum(amount_minor)::bigint AS amount_minor FROM charges
            WHERE group_id = ${groupId} AND status = 'paid' AND paid_at >= "startsAt" AND paid_at < "endsAt"
            GROUP BY currency
        ) takings`.execute(context.db);
    return rows;
}

/** One index-only range for each status is faster than grouping all the group's charges by two columns. */
async function sumChargesByStatus(context, groupId) {
    const { rows } = await sql`
        SELECT statuses.status, totals.* FROM unnest(${CHARGE_STATUSES}::text[]) AS statuses (status)
        CROSS JOIN LATERAL (
            SELECT currency, count(*), sum(amount_minor)::bigint AS amount_minor FROM charges
            WHERE group_id = ${groupId} AND status = statuses.status
            GROUP BY currency
        ) totals
        ORDER BY count DESC, currency`.execute(context.db);
    return rows;
}

/** Returns chargeTotalsSchema items, the most used currency first. Takings leave out refunded charges. */
export async function listChargeTotals(context, groupId, timeZone) {
    const months = listRecentMonths(context.clock.getNow(), timeZone);
    const [statusRows, monthRows] = await Promise.all([
        sumChargesByStatus(context, groupId),
        sumTakingsByMonth(context, groupId, months),
    ]);
    const currencies = [...new Set(statusRows.map((row) => row.currency))];
    return currencies.map((currency) => {
        const getStatusTotal = (status) =>
            statusRows.find((row) => row.currency === currency && row.status === status) ?? {
                count: 0,
                amountMinor: 0,
            };
        const getMonthTotal = ({ month }) =>
            monthRows.find((row) => row.currency === currency && row.month === month) ?? { month, amountMinor: 0 };
        return {
            currency,
            statuses: Object.fromEntries(CHARGE_STATUSES.map((status) => [status, getStatusTotal(status)])),
            months: months.map(getMonthTotal),
        };
    });
}
