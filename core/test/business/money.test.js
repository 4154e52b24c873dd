import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { chargeFormSchema } from '../../src/business/chargeSchemas.js';
import { getCurrencyDigits } from '../../src/business/currencies.js';
import { formatMoney, formatSignedMoney } from '../../src/business/money.js';
import { parseAmount } from '../../src/business/parseAmount.js';

const ACCEPTED_AMOUNTS = [
    ['500', 'JPY', 500],
    ['19.99', 'EUR', 1999],
    ['12,50', 'EUR', 1250],
    ['1.25', 'KWD', 1250],
    ['1.255', 'KWD', 1255],
    ['1,250', 'JPY', 1250],
    ['500.00', 'JPY', 500],
    ['1,250.00', 'EUR', 125000],
    ['1.250,5', 'EUR', 125050],
    ['1\u202f250,50 €', 'EUR', 125050],
    ["chf 1'250", 'CHF', 125000],
    ['1,00,000', 'INR', 10000000],
    [' £40. ', 'GBP', 4000],
    ['$15', 'AUD', 1500],
    ['1,000,000', 'USD', 100000000],
    ['12.34', 'HUF', 1234],
];

const REFUSED_AMOUNTS = [
    ['1,250', 'EUR', /could mean 1250 or 1\.25\./],
    ['1.250', 'EUR', /could mean 1250 or 1\.25\./],
    ['1,250', 'KWD', /could mean/],
    ['12.5', 'JPY', /no decimal places/],
    ['1234.567', 'EUR', /at most 2 decimal places/],
    ['0.99', 'EUR', /between €1\.00 and €1,000,000\.00/],
    ['1000000.01', 'EUR', /between/],
    ['$20', 'EUR', /amount in EUR/],
    ['12 50', 'EUR', /amount in EUR/],
    ['1.250.50', 'EUR', /amount in EUR/],
    ['-5', 'EUR', /amount in EUR/],
    ['1e3', 'EUR', /amount in EUR/],
    ['', 'EUR', /amount in EUR/],
];

for (const [text, currency, amountMinor] of ACCEPTED_AMOUNTS) {
    test(`"${text}" ${currency} is ${amountMinor} minor units`, () => {
        assert.deepEqual(parseAmount(text, currency), { amountMinor });
    });
}

for (const [text, currency, expectedError] of REFUSED_AMOUNTS) {
    test(`"${text}" ${currency} is refused with the cause`, () => {
        assert.match(parseAmount(text, currency).error, expectedError);
    });
}

test('a formatted amount parses back to itself', () => {
    const moneyArbitrary = fc.constantFrom('EUR', 'GBP', 'JPY', 'KWD', 'CAD', 'SEK').chain((currency) => {
        const minorPerMajor = 10 ** getCurrencyDigits(currency);
        return fc.tuple(fc.integer({ min: minorPerMajor, max: 1_000_000 * minorPerMajor }), fc.constant(currency));
    });
    const roundTrip = fc.property(moneyArbitrary, ([amountMinor, currency]) => {
        assert.deepEqual(parseAmount(formatMoney(amountMinor, currency), currency), { amountMinor });
    });
    fc.assert(roundTrip, { seed: 7, numRuns: 500 });
});

test('a signed amount shows its direction', () => {
    const texts = [50000, -1250, 0].map((amountMinor) => formatSignedMoney(amountMinor, 'GBP'));
    assert.deepEqual(texts, ['+£500.00', '-£12.50', '£0.00']);
});

test('the charge form reports a bad amount while other fields are still empty', () => {
    const { error } = chargeFormSchema.safeParse({ customerIds: [], description: '', amount: 'x', currency: 'EUR' });
    assert.ok(error.issues.some((issue) => issue.path[0] === 'amount'));
});
