import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sumValues } from '@sevenish/core/common/collections';
import { payCharge } from '@sevenish/dev/client/business';
import {
    addCustomer,
    changeCredit,
    createCharge,
    createSchool,
    getChargeStatus,
    getLedger,
    startAttempt,
    startEventWith,
} from '@sevenish/test/scenarios/business';
import { createMember } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import fc from 'fast-check';

const server = await startSuiteServer();
const { db } = server.context;

test('of two spends of 400 from 500 at once, one is refused', async () => {
    const school = await createSchool(server);
    await changeCredit(school, 'cash', 50000);
    const results = await Promise.allSettled([
        changeCredit(school, 'spend', 40000),
        changeCredit(school, 'spend', 40000),
    ]);
    assert.deepEqual(
        results.flatMap((result) => result.reason?.code ?? []),
        ['insufficient_credit'],
    );
    assert.equal((await getLedger(school.customer)).balanceMinor, 10000);
});

test('credit in one currency cannot be spent in another', async () => {
    const school = await createSchool(server);
    await changeCredit(school, 'cash', 50000);
    await assert.rejects(changeCredit(school, 'spend', 100, { currency: 'EUR' }), { code: 'insufficient_credit' });
});

test('credit added by hand is totalled apart from paid charges', async () => {
    const school = await createSchool(server);
    await payCharge(school.customer, await createCharge(school));
    await changeCredit(school, 'cash', 2000);
    await changeCredit(school, 'spend', 3500);
    const { items } = await school.owner.get(`/groups/${school.group.id}/credit-totals`);
    assert.deepEqual(items, [
        { currency: 'GBP', balanceMinor: 48500, chargeMinor: 50000, cashMinor: 2000, spentMinor: 3500 },
    ]);
});

test('someone who was never a customer cannot be given credit', async () => {
    const school = await createSchool(server, { customerCount: 0 });
    const customer = await createMember(server);
    await assert.rejects(changeCredit({ ...school, customer }, 'cash', 2000), { code: 'not_customer' });
});

describe('the database', async () => {
    const { id, balanceId, createdAt } = await changeCredit(await createSchool(server), 'cash', 2000);

    test('refuses to change a ledger entry', async () => {
        const update = db.updateTable('creditEntries').set({ deltaMinor: 1 }).where('id', '=', id);
        await assert.rejects(update.execute(), /append-only/);
    });

    test('refuses an entry that overdraws its balance', async () => {
        const entry = { balanceId, kind: 'spend', deltaMinor: -2001, reason: 'Too much', createdAt };
        await assert.rejects(db.insertInto('creditEntries').values(entry).execute(), /check constraint/);
    });
});

describe('spending for an event', () => {
    /** Cara and Dev are checked in and Émile is not. Only Dev has too little credit. */
    async function createAttendedLesson() {
        const school = await createSchool(server, { customerCount: 3 });
        const { owner, group, customers } = school;
        const event = await startEventWith(server, school, customers);
        for (const [index, customer] of customers.entries()) {
            await changeCredit({ ...school, customer }, 'cash', [5000, 1000, 5000][index]);
            await owner.put(`/events/${event.id}/attendees/${customer.id}/check-in`, { isCheckedIn: index < 2 });
        }
        const input = { eventId: event.id, amountMinor: 1800, currency: 'GBP', reason: 'Group lesson' };
        return { school, input, spendCredit: () => owner.post(`/groups/${group.id}/event-spends`, input) };
    }

    const listBalances = async ({ customers }) =>
        (await Promise.all(customers.map(getLedger))).map((ledger) => ledger.balanceMinor);

    test('two requests at once debit each checked-in customer once', async () => {
        const { school, spendCredit } = await createAttendedLesson();
        await Promise.all([spendCredit(), spendCredit()]);
        assert.deepEqual(await listBalances(school), [3200, 1000, 5000]);
    });

    test('a customer with too little credit is named, and debited after a top-up', async () => {
        const { school, spendCredit } = await createAttendedLesson();
        const { insufficient } = await spendCredit();
        await changeCredit({ ...school, customer: insufficient[0] }, 'cash', 800);
        await spendCredit();
        assert.deepEqual(await listBalances(school), [3200, 0, 5000]);
    });

    test('an attended event lists the amount that was last spent for it', async () => {
        const { school, spendCredit } = await createAttendedLesson();
        await spendCredit();
        const { items } = await school.owner.get(`/groups/${school.group.id}/event-spends`);
        assert.deepEqual(items[0].lastSpend, { amountMinor: 1800, currency: 'GBP' });
    });

    test("another business's event is refused", async () => {
        const { input } = await createAttendedLesson();
        const { owner, group } = await createSchool(server, { customerCount: 0 });
        await assert.rejects(owner.post(`/groups/${group.id}/event-spends`, input), { code: 'nobody_checked_in' });
    });
});

describe('concurrent confirmations, spends and refunds', async () => {
    const school = await createSchool(server, { customerCount: 0 });
    const ATTEMPTS_PER_CHARGE = 2;

    const amountArbitrary = fc.integer({ min: 1, max: 60 }).map((amount) => amount * 100);
    const operationArbitrary = fc.record({
        name: fc.constantFrom(
            'succeeded',
            'succeeded',
            'succeeded',
            'failed',
            'spend',
            'spend',
            'cash',
            'refund',
            'refund',
            'cancel',
        ),
        chargeIndex: fc.nat(1),
        attemptIndex: fc.nat(ATTEMPTS_PER_CHARGE - 1),
        amountMinor: amountArbitrary,
    });
    const batchArbitrary = fc.array(operationArbitrary, { minLength: 4, maxLength: 7 });

    async function openCharge(customer, amountMinor) {
        const charge = await createCharge({ ...school, customer }, { amountMinor });
        const attempts = Array.from({ length: ATTEMPTS_PER_CHARGE }, () => startAttempt(server, customer, charge));
        return { ...charge, attempts: await Promise.all(attempts) };
    }

    /** Returns the credit that the owner added or spent by hand. A 409 refusal is an expected outcome. */
    async function runOperation({ customer, charges }, { name, chargeIndex, attemptIndex, amountMinor }) {
        const charge = charges[chargeIndex];
        if (name === 'succeeded' || name === 'failed') {
            await charge.attempts[attemptIndex].confirm(name);
            return 0;
        }
        const request = ['cash', 'spend'].includes(name)
            ? changeCredit({ ...school, customer }, name, amountMinor)
            : school.owner.post(`/charges/${charge.id}/${name}`);
        const result = await request.catch((error) => assert.equal(error.status, 409, error.message));
        return result?.deltaMinor ?? 0;
    }

    /** Returns what the payment service still holds for `charge`, which must be its amount only while it is paid. */
    async function getKeptAmount(charge, operations, chargeIndex) {
        const hasSucceeded = (attemptIndex) =>
            operations.some(
                (operation) =>
                    operation.name === 'succeeded' &&
                    operation.chargeIndex === chargeIndex &&
                    operation.attemptIndex === attemptIndex,
            );
        const keptAttempts = charge.attempts.filter(({ order }, index) => hasSucceeded(index) && !order.isRefunded);
        assert.equal(keptAttempts.length, (await getChargeStatus(school, charge)) === 'paid' ? 1 : 0);
        return keptAttempts.length * charge.amountMinor;
    }

    async function checkScenario(chargeAmounts, batches) {
        const customer = await addCustomer(server, school);
        const charges = await Promise.all(chargeAmounts.map((amountMinor) => openCharge(customer, amountMinor)));
        const manualDeltas = [];
        for (const batch of batches) {
            manualDeltas.push(...(await Promise.all(batch.map((item) => runOperation({ customer, charges }, item)))));
        }
        await server.runDueJobs();

        const keptAmounts = await Promise.all(
            charges.map((charge, index) => getKeptAmount(charge, batches.flat(), index)),
        );
        const { balanceMinor, entries } = await getLedger(customer);
        const deltas = entries.map((entry) => entry.deltaMinor);
        assert.equal(balanceMinor, sumValues(deltas));
        assert.equal(balanceMinor, sumValues([...keptAmounts, ...manualDeltas]));
        assert.ok(deltas.every((delta, index) => sumValues(deltas.slice(0, index + 1)) >= 0));
    }

    test('keep each balance equal to its ledger and never below 0', async () => {
        const batchesArbitrary = fc.array(batchArbitrary, { minLength: 2, maxLength: 3 });
        const property = fc.asyncProperty(fc.tuple(amountArbitrary, amountArbitrary), batchesArbitrary, checkScenario);
        await fc.assert(property, { seed: 7, numRuns: 15 });
    });
});
