import { HOUR_MS, MINUTE_MS } from '@sevenish/core/common/durations';
import { setUpBusiness } from '@sevenish/dev/client/business';
import { answerEventForAll, createEvent } from './events.js';
import { addMembers, createGroup, manageMember } from './groups.js';
import { createMember } from './members.js';

export const BUSINESS_DETAILS = { name: 'Ace Coaching', category: 'Sports coaching', country: 'GB' };

const CUSTOMER_NAMES = ['Cara Diaz', 'Dev Patel', 'Émile Roy', 'Fay Wong'];

export const createBusinessGroup = (owner, overrides) =>
    createGroup(owner, { name: 'Ace Tennis School', type: 'business', minAge: 13, ...overrides });

/**
 * Returns `{ owner, business, group, customers, customer }`, where `customer` is the first of up to four customers.
 * With `hasPayout: false` the business stays pending.
 */
export async function createSchool(server, { customerCount = 1, hasPayout = true } = {}) {
    const names = ['Olive Owner', ...CUSTOMER_NAMES.slice(0, customerCount)];
    const [owner, ...customers] = await Promise.all(names.map((displayName) => createMember(server, { displayName })));
    const business = hasPayout
        ? await setUpBusiness(owner, BUSINESS_DETAILS)
        : await owner.put('/me/business', BUSINESS_DETAILS);
    const group = await createBusinessGroup(owner);
    await addMembers(owner, group, customers);
    return { owner, business, group, customers, customer: customers[0] };
}

export async function addCustomer(server, { owner, group }, profile) {
    const customer = await createMember(server, profile);
    await addMembers(owner, group, [customer]);
    return customer;
}

export async function addStaff(server, school) {
    const staff = await addCustomer(server, school, { displayName: 'Stan Staff' });
    await manageMember(school.owner, school.group, staff, 'promote');
    return staff;
}

/** Charges the school's `customer` £500.00. */
export const createCharge = ({ owner, group, customer }, overrides) =>
    owner.post('/charges', {
        groupId: group.id,
        customerId: customer.id,
        amountMinor: 50000,
        currency: 'GBP',
        description: 'Ten lessons',
        ...overrides,
    });

/** `kind` is "cash" or "spend". */
export const changeCredit = ({ owner, group, customer }, kind, amountMinor, overrides) =>
    owner.post(`/groups/${group.id}/credits`, {
        customerId: customer.id,
        kind,
        amountMinor,
        currency: 'GBP',
        reason: 'One lesson',
        ...overrides,
    });

/** Opens a checkout. Each `confirm(outcome)` then makes the stand-in send a signed confirmation. */
export async function startAttempt({ paymentProcessor }, customer, charge) {
    const { attemptId } = await customer.post(`/charges/${charge.id}/pay`);
    return {
        id: attemptId,
        order: paymentProcessor.findOrder(attemptId),
        confirm: (outcome) => paymentProcessor.deliverConfirmation(paymentProcessor.settleOrder(attemptId, outcome)),
    };
}

export const getChargeStatus = async ({ owner }, charge) => (await owner.get(`/charges/${charge.id}`)).status;

/** Returns the customer's only balance and its entries, oldest first. */
export async function getLedger(customer) {
    const [balance] = (await customer.get('/credits')).items;
    if (!balance) {
        return { balanceMinor: 0, entries: [] };
    }
    const { items } = await customer.get(`/credits/${balance.id}/entries`, { limit: 100 });
    return { balanceMinor: balance.balanceMinor, entries: items.reverse() };
}

export async function listLogEntries(viewer, group, filters) {
    const { items } = await viewer.get(`/groups/${group.id}/log`, { limit: 100, ...filters });
    return items.reverse();
}

/** Creates an event of the school that began a minute ago, with `attendees` Going. */
export async function startEventWith(server, { owner, group }, attendees) {
    const startsAt = server.clock.getNowPlus(-MINUTE_MS).toISOString();
    server.clock.advanceBy(-HOUR_MS);
    const event = await createEvent(owner, { groupId: group.id, title: 'Group lesson', startsAt });
    await answerEventForAll(attendees, event, 'going');
    server.clock.advanceBy(HOUR_MS);
    return event;
}
