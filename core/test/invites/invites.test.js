import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeInviteCode } from '../../src/invites/codes.js';
import { parseEmailAddresses } from '../../src/invites/emailAddresses.js';
import { getInviteSentence } from '../../src/invites/inviteText.js';
import { addressListInputSchema } from '../../src/invites/schemas.js';

const PASTED_LISTS = {
    commas: "ann@example.com,bo.o'neil@example.org",
    'semicolons and capitals': "Ann@Example.com; Bo.O'Neil@example.org;",
    'Windows lines with a byte order mark': "\ufeffann@example.com\r\n\r\nbo.o'neil@example.org\r\n",
    'a mail header': `"Lee, Ann" <ann@example.com>, Bo O'Neil <bo.o'neil@example.org>`,
    'Outlook quoting': "'ann@example.com' <ann@example.com>; Bo [mailto:bo.o'neil@example.org]",
    'spreadsheet rows under a title': "Squad 2027\nName\tE-mail\nAnn\tann@example.com\nBo\tbo.o'neil@example.org",
    'a sentence typed on a phone': 'ann@example.com and bo.o’neil@example.org.',
    'full-width punctuation': "ann＠example.com，bo.o'neil@example.org",
    'invisible direction marks': "\u202aann@example.com\u202c\u00a0bo.o'neil@example.org\u200b",
};

for (const [format, text] of Object.entries(PASTED_LISTS)) {
    test(`addresses are read from ${format}`, () => {
        const expected = { addresses: ['ann@example.com', "bo.o'neil@example.org"], invalidWords: [] };
        assert.deepEqual(parseEmailAddresses(text), expected);
    });
}

for (const mistypedAddress of ['bo@example', 'bo@@example.org', 'bo.example.org', 'bo@example.orgcy@example.org']) {
    test(`a list containing ${mistypedAddress} is rejected with that word in the message`, () => {
        const { error } = addressListInputSchema.safeParse({ addresses: `ann@example.com, ${mistypedAddress}` });
        assert.equal(error.issues[0].message, `“${mistypedAddress}” isn't a valid e-mail address.`);
    });
}

test('a list of more than 100 addresses is rejected', () => {
    const addresses = Array.from({ length: 101 }, (_, index) => `player${index}@example.com`).join();
    assert.match(addressListInputSchema.safeParse({ addresses }).error.issues[0].message, /up to 100/);
});

for (const text of [' bcdfg-23456 ', 'BCDFG 23456', 'Join us: https://sevenish.example/i/BCDFG23456?from=chat']) {
    test(`the invite code is read from "${text}"`, () => {
        assert.equal(normalizeInviteCode(text), 'BCDFG23456');
    });
}

test('a right-to-left inviter does not reorder the invite sentence', () => {
    const sentence = getInviteSentence({ inviterName: 'שרה', title: 'Aces' });
    assert.equal(sentence, '\u200e\u2068שרה\u2069 invited you to Aces');
});
