import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAge, getLatestBirthDate } from '@sevenish/core/accounts/age';
import { decodeFreeTimes, encodeFreeTimes, formatFreeTimes, FREE_TIMES } from '@sevenish/core/accounts/freeTimes';
import { DAY_MS } from '@sevenish/core/common/durations';
import { describeHobby, searchCatalog } from '@sevenish/core/hobbies/catalog';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

test('age rises on the birthday', () => {
    assert.equal(getAge('2009-06-15', new Date('2027-06-14T23:59:59Z')), 17);
    assert.equal(getAge('2009-06-15', new Date('2027-06-15T00:00:00Z')), 18);
});

test('a 29 February birthday falls on 1 March in a common year', () => {
    assert.equal(getAge('2008-02-29', new Date('2026-02-28')), 17);
    assert.equal(getAge('2008-02-29', new Date('2026-03-01')), 18);
});

test('getLatestBirthDate is the last birth date that gives the age', () => {
    const nowArbitrary = fc.date({ min: new Date('2020-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
    const property = fc.property(fc.integer({ min: 13, max: 99 }), nowArbitrary, (age, now) => {
        const birthDate = getLatestBirthDate(age, now);
        const nextDate = new Date(Date.parse(birthDate) + DAY_MS).toISOString().slice(0, 10);
        assert.deepEqual([getAge(birthDate, now), getAge(nextDate, now)], [age, age - 1]);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, examples: [[18, new Date('2028-02-29')]] });
});

test('free times survive encoding', () => {
    const property = fc.property(fc.subarray(FREE_TIMES), (freeTimes) => {
        assert.deepEqual(decodeFreeTimes(encodeFreeTimes(freeTimes)), freeTimes);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test('free times are described by part of the day', () => {
    const freeTimes = ['thu-evening', 'tue-evening', 'sat-morning', 'sun-morning'];
    assert.equal(formatFreeTimes(freeTimes), 'Tue, Thu evenings · Weekend mornings');
});

test('a catalogue search lists prefix matches first', () => {
    assert.deepEqual(
        searchCatalog(' TENN').map((hobby) => hobby.name),
        ['Tennis', 'Table tennis', 'Beach tennis'],
    );
});

test('a hobby typed without its accent is the catalogue hobby', () => {
    assert.equal(describeHobby('petanque').name, 'Pétanque');
});
