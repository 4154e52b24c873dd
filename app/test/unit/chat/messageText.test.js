import { getPlainText, toMentionToken } from '@sevenish/core/chat/mentions';
import { completeMention, encodeMentions, findOpenMention } from '../../../src/utils/chat/mentionInput';
import { getExcerptWords, getTextSegments } from '../../../src/utils/chat/textSegments';

const ANA = { id: '00000000-0000-4000-8000-000000000001', displayName: 'Ana' };
const ANA_LEE = { id: '00000000-0000-4000-8000-000000000002', displayName: 'Ana Lee' };

const listUrls = (body) => getTextSegments({ body, mentions: [] }).flatMap((segment) => segment.url ?? []);

test('a mention is completed in the middle of the text', () => {
    const openMention = findOpenMention('Is @A coming?', 'Is @An coming?');
    expect(completeMention('Is @An coming?', openMention, ANA_LEE)).toBe('Is @Ana Lee coming?');
});

test('an e-mail address opens no mention', () => {
    expect(findOpenMention('ana@', 'ana@e')).toBeNull();
});

test('the longer of two overlapping names is encoded first', () => {
    const body = encodeMentions({ text: '@Ana Lee and @Ana', mentions: [ANA, ANA_LEE] });
    expect(body).toBe(`${toMentionToken(ANA_LEE.id)} and ${toMentionToken(ANA.id)}`);
});

test('a name that was typed further is no longer a mention', () => {
    expect(encodeMentions({ text: '@Anaïs', mentions: [ANA] })).toBe('@Anaïs');
});

test('an encoded mention reads as it was typed', () => {
    const draft = { text: 'Thanks @Ana!', mentions: [ANA] };
    expect(getPlainText({ body: encodeMentions(draft), mentions: [ANA] })).toBe(draft.text);
});

test('links are found without a scheme and without trailing punctuation', () => {
    expect(listUrls('Book at example.com/courts, or (https://example.org/a).')).toEqual([
        'https://example.com/courts',
        'https://example.org/a',
    ]);
});

test('only web and mail links can be opened', () => {
    expect(listUrls('file:///notes.txt javascript:alert(1) ana@example.com')).toEqual(['mailto:ana@example.com']);
});

test('segments keep every character of the text', () => {
    const body = 'Line one\n\n<b>two</b> 🎾 example.com';
    expect(
        getTextSegments({ body, mentions: [] })
            .map((segment) => segment.text)
            .join(''),
    ).toBe(body);
});

test('an excerpt starts shortly before a late match', () => {
    const words = getExcerptWords(`${'word '.repeat(100)}CAFÉ`, 'cafe');
    expect([words.length, words[0].text, words.at(-1)]).toEqual([10, '…', { text: 'CAFÉ ', isMatch: true }]);
});
