import { DAY_MS } from '@sevenish/core/common/durations';
import { payCharge } from '../../client/business.js';
import { getDemoTime } from '../city.js';
import { MONTHLY_CUSTOMER_COUNTS } from '../content/business.js';

const MONTHLY_FEE_MINOR = 7200;
const DAYS_PER_MONTH = 30.5;

async function chargeCustomers({ owner, group }, customers, amountMinor, description) {
    const customerIds = customers.map((customer) => customer.id);
    const body = { groupId: group.id, customerIds, amountMinor, currency: 'GBP', description };
    return (await owner.post('/charges/batch', body)).items;
}

const changeCredit = ({ owner, group }, customer, fields) =>
    owner.post(`/groups/${group.id}/credits`, { customerId: customer.id, currency: 'GBP', ...fields });

async function seedMonth({ server, school, random }, monthsAgo, customers) {
    server.clock.setNow(getDemoTime(-5 - Math.round(monthsAgo * DAYS_PER_MONTH), '09:30'));
    const monthName = server.clock.getNow().toLocaleString('en-GB', { month: 'long' });
    const charges = await chargeCustomers(school, customers, MONTHLY_FEE_MINOR, `${monthName} lessons`);
    await Promise.all(customers.map((customer, index) => payCharge(customer, charges[index])));
    if (monthsAgo === 0) {
        return;
    }
    server.clock.advanceBy(24 * DAY_MS);
    const spendLessons = (customer) => {
        const lessonCount = random.nextInteger(3, 4);
        const amountMinor = (lessonCount * MONTHLY_FEE_MINOR) / 4;
        return changeCredit(school, customer, {
            kind: 'spend',
            amountMinor,
            reason: `${lessonCount} lessons in ${monthName}`,
        });
    };
    await Promise.all(customers.map(spendLessons));
}

/** Leaves a charge in every status, with a request for the main account to pay. */
async function seedRecentCharges({ server, school }) {
    const [mainCustomer, refundedCustomer, absentCustomer, refusedCustomer, cashCustomer] = school.customers;
    server.clock.setNow(getDemoTime(-4, '12:10'));
    const [refunded, cancelled] = await chargeCustomers(
        school,
        [refundedCustomer, absentCustomer],
        2500,
        'Serve clinic',
    );
    await payCharge(refundedCustomer, refunded);
    await school.owner.post(`/charges/${refunded.id}/refund`);
    await school.owner.post(`/charges/${cancelled.id}/cancel`);
    for (const customer of [mainCustomer, cashCustomer]) {
        await changeCredit(school, customer, { kind: 'cash', amountMinor: 2000, reason: 'Cash at the court' });
    }

    server.clock.setNow(getDemoTime(-3, '18:20'));
    const [failed] = await chargeCustomers(school, [refusedCustomer], 2200, 'Racket restring');
    await payCharge(refusedCustomer, failed, 'refuse');
    await chargeCustomers(school, [cashCustomer, mainCustomer], 4000, 'Private lesson');
}

export async function seed(demo) {
    for (const [index, customerCount] of MONTHLY_CUSTOMER_COUNTS.entries()) {
        await seedMonth(
            demo,
            MONTHLY_CUSTOMER_COUNTS.length - 1 - index,
            demo.school.customers.slice(0, customerCount),
        );
    }
    await seedRecentCharges(demo);
}
