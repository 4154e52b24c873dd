import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFirstName, getInitials } from '../../src/accounts/names.js';

test('initials come from the first and the last word', () => {
    assert.equal(getInitials('élodie van der Berg'), 'ÉB');
});

test('emoji and punctuation are not initials', () => {
    assert.equal(getInitials('🎾 "Zoë" 🏳️‍🌈'), 'Z');
});

test('a name without letters or digits has no initials', () => {
    assert.equal(getInitials('🎾🎾'), '');
});

test('a leading emoji is not a first name', () => {
    assert.equal(getFirstName('🎾 Zoë Ward'), 'Zoë');
});
