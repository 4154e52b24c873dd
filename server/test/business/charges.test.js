import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { payCharge } from '@sevenish/dev/client/business';
import {
    addCustomer,
    BUSINESS_DETAILS,
    changeCredit,
    createBusinessGroup,
    createCharge,
    createSchool,
    getChargeStatus,
    getLedger,
    listLogEntries,
    startAttempt,
} from '@sevenish/test/scenarios/business';
import { createMember } from '@sevenish/test/scenarios/members';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { setBusinessSuspension } from '../../src/business/businesses.js';
import { runInTransaction } from '../../src/platform/database/transactions.js';
import { runHooks } from '../../src/platform/registry.js';

const [server, serverWithoutPayments] = await Promise.all([
    startSuiteServer(),
    startSuiteServer({ parts: { paymentService: null } }),
]);

const listGroupCharges = async ({ owner, group }, filters) =>
    (await owner.get(`/groups/${group.id}/charges`, filters)).items;

async function createPaidCharge(school, overrides) {
    const charge = await createCharge(school, overrides);
    await payCharge(school.customer, charge);
    return charge;
}

describe('business setup', () => {
    test('a connected payout method makes the business active', async () => {
        const { business } = await createSchool(server, { customerCount: 0 });
        assert.equal(business.status, 'active');
    });

    test('connecting again recovers from a lost payout confirmation', async () => {
        const { owner } = await createSchool(server, { customerCount: 0, hasPayout: false });
        await owner.post('/me/business/payout');
        server.paymentProcessor.connectAccount((await owner.get('/me/business')).payoutAccountRef);
        await owner.post('/me/business/payout');
        assert.equal((await owner.get('/me/business')).status, 'active');
    });

    test('an under-18 cannot own a business', async () => {
        const minor = await createMember(server, { age: 17 });
        await assert.rejects(minor.put('/me/business', BUSINESS_DETAILS), { code: 'owner_underage' });
    });
});

describe('without a payment service', async () => {
    const school = await createSchool(serverWithoutPayments, { hasPayout: false });

    test('the business stays pending', async () => {
        await assert.rejects(school.owner.post('/me/business/payout'), { message: 'Online payment is not set up.' });
        const { status, hasPaymentService } = await school.owner.get('/me/business');
        assert.deepEqual({ status, hasPaymentService }, { status: 'pending', hasPaymentService: false });
    });

    test('a charge can be sent but not paid online', async () => {
        await assert.rejects(payCharge(school.customer, await createCharge(school)), { code: 'payment_not_set_up' });
    });

    test('credit can be added by hand', async () => {
        await changeCredit(school, 'cash', 2000);
        assert.equal((await getLedger(school.customer)).balanceMinor, 2000);
    });
});

describe('charging', async () => {
    const school = await createSchool(server, { customerCount: 3 });
    const { owner, group, customers } = school;

    const chargeSeveral = (members, description) =>
        owner.post('/charges/batch', {
            groupId: group.id,
            customerIds: members.map((member) => member.id),
            amountMinor: 1500,
            currency: 'gbp',
            description,
        });

    test('each of several customers gets a request', async () => {
        await chargeSeveral(customers, 'Court hire');
        for (const customer of customers) {
            const [notice] = await listNotices(customer, 'charge.requested');
            assert.equal(notice.text, 'Ace Coaching asks you to pay £15.00 for Court hire');
        }
    });

    test('a batch with an under-18 charges nobody', async () => {
        const minor = await addCustomer(server, school, { age: 16, displayName: 'Tia Teen' });
        await assert.rejects(chargeSeveral([...customers, minor], 'Junior camp'), {
            message: "Tia Teen is under 18 and can't be charged.",
        });
        assert.ok((await listGroupCharges(school)).every((charge) => charge.description !== 'Junior camp'));
    });

    test('someone outside the group cannot be charged', async () => {
        await assert.rejects(createCharge({ ...school, customer: await createMember(server) }), {
            code: 'not_customer',
        });
    });

    for (const overrides of [
        { amountMinor: 99 },
        { amountMinor: 100000001 },
        { amountMinor: 150.5 },
        { currency: 'XXX' },
    ]) {
        test(`a charge with ${JSON.stringify(overrides)} is refused`, async () => {
            await assert.rejects(createCharge(school, overrides), { status: 422 });
        });
    }

    test('a failed charge can be sent again', async () => {
        const charge = await createCharge(school);
        await payCharge(school.customer, charge, 'refuse');
        assert.equal((await owner.post(`/charges/${charge.id}/resend`)).status, 'requested');
    });

    test('a customer cannot cancel their own charge', async () => {
        const charge = await createCharge(school);
        await assert.rejects(school.customer.post(`/charges/${charge.id}/cancel`), { status: 403 });
    });

    test('a search by name ignores case and accents', async () => {
        await createCharge({ ...school, customer: customers[2] });
        const charges = await listGroupCharges(school, { query: 'EMILE' });
        assert.deepEqual(new Set(charges.map((charge) => charge.customerId)), new Set([customers[2].id]));
    });
});

describe('totals', () => {
    const listTotals = async ({ owner, group }, timeZone) =>
        (await owner.get(`/groups/${group.id}/charge-totals`, { timeZone })).items;

    test('totals are kept apart by status and currency', async () => {
        const school = await createSchool(server);
        await createPaidCharge(school);
        await createPaidCharge(school);
        await createCharge(school, { amountMinor: 700, currency: 'JPY' });
        const totals = (await listTotals(school)).map(({ currency, statuses }) => [
            currency,
            statuses.paid.amountMinor,
            statuses.requested.amountMinor,
        ]);
        assert.deepEqual(totals, [
            ['GBP', 100000, 0],
            ['JPY', 0, 700],
        ]);
    });

    test("takings fall in the month of the viewer's time zone", async () => {
        const school = await createSchool(server);
        server.clock.setNow('2030-01-01T02:00:00Z');
        await createPaidCharge(school);
        const [{ months }] = await listTotals(school, 'America/New_York');
        assert.deepEqual(months.at(-1), { month: '2029-12', amountMinor: 50000 });
    });

    test('an unknown time zone is refused', async () => {
        await assert.rejects(listTotals(await createSchool(server), 'Mars/Olympus'), { status: 422 });
    });
});

describe('a suspended business', async () => {
    const school = await createSchool(server);
    const charge = await createCharge(school);
    const earlierAttempt = await startAttempt(server, school.customer, charge);
    await setBusinessSuspension(server.context, school.business.id, true);

    const REFUSED_ACTIONS = {
        charge: () => createCharge(school),
        'be paid': () => payCharge(school.customer, charge),
        'change credit': () => changeCredit(school, 'cash', 500),
        'open a group': () => createBusinessGroup(school.owner),
        'change its name': () => school.owner.put('/me/business', { ...BUSINESS_DETAILS, name: 'New Name' }),
    };
    for (const [actionName, sendRequest] of Object.entries(REFUSED_ACTIONS)) {
        test(`cannot ${actionName}`, () => assert.rejects(sendRequest(), { code: 'business_suspended' }));
    }

    test('returns a payment from a checkout opened earlier', async () => {
        await earlierAttempt.confirm('succeeded');
        await server.runDueJobs();
        assert.equal(earlierAttempt.order.isRefunded, true);
    });

    test('is active again once the suspension is lifted', async () => {
        await setBusinessSuspension(server.context, school.business.id, false);
        assert.equal((await school.owner.get('/me/business')).status, 'active');
    });
});

describe('account deletion', () => {
    const requestDeletion = ({ id: userId }) =>
        runInTransaction(server.context, async (tx) => {
            await tx.db
                .updateTable('users')
                .set({ deletionRequestedAt: new Date() })
                .where('id', '=', userId)
                .execute();
            await runHooks(tx, 'user.deletionRequested', { userId });
        });

    async function eraseUser(member) {
        await requestDeletion(member);
        await server.context.db.deleteFrom('users').where('id', '=', member.id).execute();
    }

    test("a customer's request cancels their unpaid charges", async () => {
        const school = await createSchool(server);
        const charge = await createCharge(school);
        await requestDeletion(school.customer);
        assert.equal(await getChargeStatus(school, charge), 'cancelled');
    });

    test("an owner's request leaves customers nothing to pay", async () => {
        const school = await createSchool(server);
        await createCharge(school);
        await requestDeletion(school.owner);
        assert.deepEqual((await school.customer.get('/charges', { isUnpaid: true })).items, []);
    });

    test('a balance stays readable after the owner is erased', async () => {
        const school = await createSchool(server);
        await createPaidCharge(school);
        await eraseUser(school.owner);
        assert.equal((await getLedger(school.customer)).balanceMinor, 50000);
    });

    test('the ledger and the log keep their figures after the customer is erased', async () => {
        const school = await createSchool(server);
        await createPaidCharge(school);
        await eraseUser(school.customer);
        const [balance] = (await school.owner.get(`/groups/${school.group.id}/credits`)).items;
        const entries = await listLogEntries(school.owner, school.group, { kind: 'charge' });
        assert.deepEqual([balance.customer.displayName, balance.balanceMinor], ['Deleted user', 50000]);
        assert.equal(entries.at(-1).text, 'Deleted user paid £500.00 for “Ten lessons”');
    });

    test('an erased customer can still be refunded', async () => {
        const school = await createSchool(server);
        const charge = await createPaidCharge(school);
        await eraseUser(school.customer);
        assert.equal((await school.owner.post(`/charges/${charge.id}/refund`)).status, 'refunded');
    });
});

test("a batch makes the owner's app refetch once", async () => {
    const { owner, group, customers } = await createSchool(server, { customerCount: 3 });
    const socket = await owner.openSocket();
    const customerIds = customers.map((customer) => customer.id);
    const batch = { groupId: group.id, customerIds, amountMinor: 500, currency: 'GBP', description: 'Balls' };
    await owner.post('/charges/batch', batch);
    // Live updates arrive in commit order, so this one follows all of the batch's.
    await owner.patch('/me/privacy', { showAge: true });
    await socket.waitForEvent('resource.changed', ({ paths }) => paths.join() === '/me');
    const updates = socket.listEvents('resource.changed').filter(({ paths }) => paths.includes('/charges'));
    assert.equal(updates.length, 1);
});
