import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePastedNames } from '../../src/tournaments/pastedNames.js';

const parseNames = (text) => parsePastedNames(text).rows.map((row) => row.name);

const EQUIVALENT_TEXTS = {
    'one name a line': 'Ann Lee\nBob Day\nZoë Fox',
    'Windows line ends, a byte order mark and empty lines': '\ufeffAnn Lee\r\n\r\n Bob\u00a0 Day \r\nZoë Fox\r\n',
    'a sentence': 'Playing tonight: Ann Lee, Bob Day and Zoë Fox',
    semicolons: 'Ann Lee; Bob Day; Zoë Fox;',
    'trailing commas': 'Ann Lee,\nBob Day,\nZoë Fox',
    'a numbered message': 'Who is in for Friday?\n1. Ann Lee\n2) \u2060Bob Day\n3.Zoë Fox\n4.\nAdd your name!',
    bullets: 'So far:\n• Ann Lee\n- Bob Day\n* Zoë Fox',
    'copied chat messages': '[10:03, 12/01/2027] Ann: Ann Lee\n[10:04, 12/01/2027] Bob: Bob Day\nZoë Fox',
    'a column under a title and a heading': 'Spring Open\n\nPLAYER NAME\nAnn Lee\nBob Day\nZoë Fox',
    'a spreadsheet row': 'Ann Lee\tBob Day\tZoë Fox',
    'columns without a header': '1\tAnn Lee\t1500\n2\tBob Day\t1410\n3\tZoë Fox\t1320',
    'columns with a header': 'Club\tName\nBath\tAnn Lee\nWells\tBob Day\n\t\nFrome\tZoë Fox',
    'first and last name columns': 'Surname,First name\nLee,Ann\nDay,Bob\nFox,Zoë',
    'a cell with a line break': '"Ann\nLee"\nBob Day\nZoë Fox',
    'quoted cells': '"Name"\n"Ann Lee"\n"Bob Day"\n"Zoë Fox"',
};

for (const [description, text] of Object.entries(EQUIVALENT_TEXTS)) {
    test(`names are read from ${description}`, () => {
        assert.deepEqual(parseNames(text), ['Ann Lee', 'Bob Day', 'Zoë Fox']);
    });
}

test('a column of "Surname, First name" keeps one name a line', () => {
    assert.deepEqual(parseNames('Lee, Ann\nDay, Bob'), ['Lee, Ann', 'Day, Bob']);
});

test('a number that belongs to a team name is kept', () => {
    assert.deepEqual(parseNames('1. FC Easton\n1860 Redland\nRovers'), ['1. FC Easton', '1860 Redland', 'Rovers']);
});

test('duplicates are found whatever their case, accents and spacing', () => {
    const { rows } = parsePastedNames('Zoë Fox\nzoe  FOX\nAnn Lee', ['ann lee']);
    assert.deepEqual(
        rows.map((row) => row.status),
        ['new', 'repeated', 'entered'],
    );
});

test('a name above the length limit is marked', () => {
    assert.equal(parsePastedNames('x'.repeat(61)).rows[0].status, 'too_long');
});

test('several text columns without a header are reported as ambiguous', () => {
    assert.equal(parsePastedNames('Ann\tLee\nBob\tDay').hasIgnoredColumns, true);
});

test('empty text has no names', () => {
    assert.deepEqual(parseNames(''), []);
});
