import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '@sevenish/core/common/durations';
import { ERASURE_DELAY_DAYS } from '@sevenish/core/dataRights/deletion';
import { payCharge } from '@sevenish/dev/client/business';
import { signInDirectly } from '@sevenish/dev/client/members';
import { sendMessageAs } from '@sevenish/dev/client/messages';
import { createBond } from '@sevenish/test/scenarios/bonds';
import { createCharge, createSchool } from '@sevenish/test/scenarios/business';
import { listMessages } from '@sevenish/test/scenarios/chat';
import { answerEvent, createEvent, getEvent } from '@sevenish/test/scenarios/events';
import { buildPhotoUpload } from '@sevenish/test/scenarios/files';
import { addMembers, createGroup, createGroupWithMembers } from '@sevenish/test/scenarios/groups';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { USER_DATA } from '../../src/dataRights/userData.js';
import { getStoragePath } from '../../src/files/storage.js';
import { listTablesContaining, listUnconstrainedIdColumns, listUserForeignKeys, readArchive } from './inspection.js';

const server = await startSuiteServer();

async function runErasureJobs(dayCount = ERASURE_DELAY_DAYS) {
    server.clock.advanceBy(dayCount * DAY_MS);
    await server.runJob('deleteExpiredRows');
    await server.runJob('enqueueDueErasures');
    await server.runDueJobs();
}

async function eraseMember(member, request) {
    await member.post('/me/deletion', request);
    await runErasureJobs();
}

/** Creates a member with a photo, a bond, messages, a group, an event and a paid charge. */
async function createActiveMember(displayName) {
    const member = await createMember(server, { displayName });
    const friend = await createMember(server, { displayName: 'Fay Friend' });
    const photo = await member.uploadFile('avatar', await buildPhotoUpload());
    await member.put('/me/photo', { fileId: photo.id });

    const { threadId } = await createBond(member, friend);
    const attachment = await member.uploadFile('attachment', await buildPhotoUpload());
    await sendMessageAs(member, threadId, 'My own words', { fileId: attachment.id });
    await sendMessageAs(friend, threadId, `A secret of the friend for <@${member.id}>`);

    const group = await createGroup(member);
    await addMembers(member, group, [friend]);
    await answerEvent(friend, await createEvent(member, { groupId: group.id }));

    const school = await createSchool(server, { customerCount: 0 });
    await addMembers(school.owner, school.group, [member]);
    const charge = await createCharge({ ...school, customer: member });
    await payCharge(member, charge);
    return { member, friend, files: [photo, attachment], owner: school.owner, charge };
}

async function createQuotedMessage() {
    const { group, leader, members } = await createGroupWithMembers(server, 1);
    const [author] = members;
    const original = await sendMessageAs(author, group.threadId, 'Court 3 is free');
    const reply = await sendMessageAs(leader, group.threadId, 'Thanks', { replyToId: original.id });
    const reloadMessage = async ({ id }) =>
        (await listMessages(leader, group.threadId)).find((message) => message.id === id);
    return { author, original, reply, reloadMessage };
}

test('export and erasure cover every foreign key to users', async () => {
    const expected = Object.entries(USER_DATA).map(([key, { isRetained }]) => [
        key,
        isRetained ? 'SET NULL' : 'CASCADE',
    ]);
    assert.deepEqual(await listUserForeignKeys(server), Object.fromEntries(expected));
});

test('no new id column escapes that check by having no foreign key', async () => {
    // After erasure these hold an id that leads nowhere and reads "Deleted user".
    const userIdColumns = ['logEntries.subjectId', 'logEntries.targetId', 'messages.mentionedIds'];
    const otherIdColumns = [
        'matches.winnerId',
        'messages.cardId',
        'messages.clientId',
        'proposals.chosenOptionId',
        'reports.targetId',
        'threads.groupId',
    ];
    assert.deepEqual(await listUnconstrainedIdColumns(server), [...userIdColumns, ...otherIdColumns].sort());
});

test('the export', async (suite) => {
    const { member, friend, files } = await createActiveMember('Edda Exporter');
    const entries = await readArchive(await member.fetchResponse('/me/export'));
    const json = entries['data.json'].toString();

    await suite.test("holds the member's records", () => {
        const data = JSON.parse(json);
        assert.equal(data.profile.email, member.email);
        assert.ok(data.messages.some(({ body }) => body === 'My own words'));
        assert.equal(data.creditEntries[0].deltaMinor, 50000);
    });

    await suite.test("holds the member's files", () => {
        const sizes = files.map(({ id, name }) => entries[`files/${id}-${name}`].length);
        assert.deepEqual(
            sizes,
            files.map((file) => file.sizeBytes),
        );
    });

    await suite.test("holds nobody else's address or messages", () => {
        assert.equal(json.includes(friend.email) || json.includes('A secret of the friend'), false);
    });
});

test('a deletion request ends sessions and sockets', async () => {
    const member = await createMember(server);
    const socket = await member.openSocket();
    await member.post('/me/deletion');
    await socket.closed;
    await assert.rejects(member.get('/me'), { status: 401 });
});

test("when a group's only leader asks for deletion, exactly one active member leads", async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 2);
    await leader.post('/me/deletion');
    const { items } = await members[0].get(`/groups/${group.id}/members`);
    assert.deepEqual(
        items.map(({ role }) => role),
        ['leader', 'member'],
    );
});

test('a deletion request cancels an event that has no co-host', async () => {
    const [host, guest] = await createMembers(server, 2);
    const event = await createEvent(host);
    await answerEvent(guest, event);
    await host.post('/me/deletion');
    assert.equal((await getEvent(guest, event)).status, 'cancelled');
});

test('a member who signs in before erasure can keep the account', async () => {
    const member = await createMember(server);
    await member.post('/me/deletion');
    await runErasureJobs(ERASURE_DELAY_DAYS - 1);
    const returning = await signInDirectly(server, member.email);
    await returning.delete('/me/deletion');
    await runErasureJobs();
    assert.equal((await returning.get('/me')).id, member.id);
});

test('after erasure', async (suite) => {
    const { member, files, owner, charge } = await createActiveMember('Zebedee Quillfeather');
    await eraseMember(member);

    await suite.test('no table holds the name or the address', async () => {
        assert.deepEqual(await listTablesContaining(server, 'Quillfeather'), []);
        assert.deepEqual(await listTablesContaining(server, member.email), []);
    });

    await suite.test('the same search still finds the text that stays', async () => {
        const tableNames = await listTablesContaining(server, 'My own words');
        assert.deepEqual(tableNames.sort(), ['message_search_texts', 'messages']);
    });

    await suite.test('the photos are gone from the files directory', () => {
        assert.deepEqual(
            files.filter(({ id }) => existsSync(getStoragePath(server.context, id))),
            [],
        );
    });

    await suite.test('the charge keeps its figures without the person', async () => {
        const { amountMinor, customer } = await owner.get(`/charges/${charge.id}`);
        assert.deepEqual([amountMinor, customer.displayName], [50000, 'Deleted user']);
    });

    await suite.test('the member gets a confirmation', () => {
        assert.match(server.mailbox.listMailsTo(member.email).at(-1).subject, /has been erased/);
    });

    await suite.test('the same address signs up as a new, empty account', async () => {
        const newcomer = await signInDirectly(server, member.email);
        assert.notEqual(newcomer.id, member.id);
        assert.equal((await newcomer.get('/me')).hasProfile, false);
    });
});

test('a quoted message of an erased member keeps its text under "Deleted user"', async () => {
    const { author, original, reply, reloadMessage } = await createQuotedMessage();
    await eraseMember(author);
    for (const { body, sender } of [await reloadMessage(original), (await reloadMessage(reply)).replyTo]) {
        assert.deepEqual([body, sender.displayName], ['Court 3 is free', 'Deleted user']);
    }
});

test('a member who also asked to erase their text leaves none behind', async () => {
    const [author, friend] = await createMembers(server, 2);
    const { threadId } = await createBond(author, friend);
    await sendMessageAs(author, threadId, 'Words to be erased');
    await eraseMember(author, { erasesMessages: true });
    assert.deepEqual(await listTablesContaining(server, 'Words to be erased'), []);
});
