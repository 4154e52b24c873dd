import { buildMessageRows } from '../../../src/utils/chat/messageRows';

const DEFAULT_OPTIONS = { userId: 'me', blockedUserIds: [], unfoldedSeqs: [], unreadAfterSeq: null, hasOlder: true };

function buildRows(messageFields, options) {
    const messages = messageFields.map((fields, index) => ({
        seq: index + 1,
        clientId: String(index),
        kind: 'message',
        senderId: 'ana',
        sentAt: '2027-01-08T19:00:00',
        ...fields,
    }));
    return buildMessageRows(messages, { ...DEFAULT_OPTIONS, ...options });
}

const getTypes = (rows) => rows.map((row) => row.type);

test('each day starts with a divider', () => {
    const rows = buildRows([{}, {}, { sentAt: '2027-01-09T00:01:00' }], { hasOlder: false });
    expect(getTypes(rows)).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('a run ends at another sender or after a pause', () => {
    const rows = buildRows([{}, {}, { senderId: 'ben' }, { senderId: 'ben', sentAt: '2027-01-08T20:00:00' }]);
    expect(rows.map((row) => [row.isFirstOfRun, row.isLastOfRun])).toEqual([
        [true, false],
        [false, true],
        [true, true],
        [true, true],
    ]);
});

test("the unread divider skips quiet lines and the member's own messages", () => {
    const rows = buildRows([{}, { senderId: 'me' }, { kind: 'line' }, {}], { unreadAfterSeq: 1 });
    expect(getTypes(rows)).toEqual(['message', 'message', 'line', 'unread', 'message']);
});

test("a blocked person's consecutive messages fold into one row", () => {
    const rows = buildRows([{}, {}, { senderId: 'ben' }], { blockedUserIds: ['ana'] });
    expect(rows).toMatchObject([{ type: 'folded', seqs: [1, 2] }, { type: 'message' }]);
});

test('a hidden line leaves no row', () => {
    expect(buildRows([{ kind: 'hidden' }], { hasOlder: false })).toEqual([]);
});

const createLines = (count) => Array.from({ length: count }, () => ({ kind: 'line' }));

test('a long run of quiet lines shows only its last two', () => {
    const rows = buildRows([{}, ...createLines(6), {}]);
    expect(getTypes(rows)).toEqual(['message', 'folded', 'line', 'line', 'message']);
});

test('a short run of quiet lines is not folded', () => {
    expect(getTypes(buildRows([{}, ...createLines(4)]))).not.toContain('folded');
});

test('unfolded quiet lines all show', () => {
    const rows = buildRows(createLines(5), { unfoldedSeqs: [1, 2, 3] });
    expect(getTypes(rows)).toEqual(['line', 'line', 'line', 'line', 'line']);
});
