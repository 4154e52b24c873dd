import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendMessageAs } from '@sevenish/dev/client/messages';
import { createSchool, listLogEntries } from '@sevenish/test/scenarios/business';
import { listMessages } from '@sevenish/test/scenarios/chat';
import { createEvent, getEvent } from '@sevenish/test/scenarios/events';
import { buildPdfUpload } from '@sevenish/test/scenarios/files';
import { createGroupWithMembers, readGroup } from '@sevenish/test/scenarios/groups';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { createModerator, decideReport, getReport, sendReport } from '@sevenish/test/scenarios/moderation';
import { listNotices } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const moderator = await createModerator(server);

async function reportNewMember(overrides) {
    const [reporter, subject] = await createMembers(server, 2);
    return { reporter, subject, report: await sendReport(reporter, 'user', subject, overrides) };
}

const reportAndApply = async (reporter, targetKind, target, action) =>
    decideReport(moderator, await sendReport(reporter, targetKind, target), [action]);

/** Reads every page of a list, one item at a time, and returns the ids. */
async function listAllIds(path, params) {
    const ids = [];
    let cursor;
    do {
        const page = await moderator.get(path, { ...params, cursor, limit: 1 });
        ids.push(...page.items.map((item) => item.id));
        cursor = page.nextCursor;
    } while (cursor);
    return ids;
}

async function listQueueOrder(status, reports) {
    const queuedIds = await listAllIds('/moderation/reports', { status });
    return queuedIds.filter((id) => reports.some((report) => report.id === id));
}

test('the queue lists child safety first, and then the oldest', async () => {
    const { report: oldest } = await reportNewMember();
    const { report: newer } = await reportNewMember();
    const { report: urgent } = await reportNewMember({ reason: 'child_safety' });
    assert.deepEqual(await listQueueOrder('open', [oldest, newer, urgent]), [urgent.id, oldest.id, newer.id]);
});

test('closed reports list the latest decision first', async () => {
    const { report: first } = await reportNewMember();
    const { report: second } = await reportNewMember();
    await decideReport(moderator, second);
    await decideReport(moderator, first);
    assert.deepEqual(await listQueueOrder('closed', [first, second]), [first.id, second.id]);
});

test('a child safety report is mailed to moderators', async () => {
    await reportNewMember({ reason: 'child_safety' });
    await server.runDueJobs();
    assert.match(server.mailbox.listMailsTo(moderator.email).at(-1).subject, /child safety/);
});

test('every moderator route refuses an ordinary member', async () => {
    const { reporter, subject, report } = await reportNewMember();
    const requests = [
        () => reporter.get('/moderation/reports'),
        () => getReport(reporter, report),
        () => reporter.get(`/moderation/reports/${report.id}/conversation`),
        () => decideReport(reporter, report),
        () => reporter.get('/moderation/suspensions'),
        () => reporter.delete(`/moderation/suspensions/member/${subject.id}`),
    ];
    for (const sendRequest of requests) {
        await assert.rejects(sendRequest, { status: 403 });
    }
});

test('a moderator cannot read or decide a report about themselves', async () => {
    const report = await sendReport(await createMember(server), 'user', moderator);
    await assert.rejects(getReport(moderator, report), { status: 404 });
    await assert.rejects(decideReport(moderator, report), { status: 404 });
});

test('a dismissal is told to the reporter and not to the subject', async () => {
    const { reporter, subject, report } = await reportNewMember();
    await decideReport(moderator, report);
    assert.match((await listNotices(reporter, 'report.decided'))[0].text, /no further action/);
    assert.deepEqual(await listNotices(subject), []);
});

test('only one of two concurrent decisions succeeds', async () => {
    const { report } = await reportNewMember();
    const results = await Promise.allSettled([decideReport(moderator, report), decideReport(moderator, report)]);
    assert.deepEqual(results.map((result) => result.reason?.code).sort(), ['report_closed', undefined]);
});

test('a decision with an unavailable action changes nothing', async () => {
    const { subject, report } = await reportNewMember();
    await assert.rejects(decideReport(moderator, report, ['remove_content', 'suspend_business']), {
        code: 'action_unavailable',
    });
    assert.equal((await subject.get('/me')).displayName, subject.user.displayName);
});

test('removing a profile resets its name and bio, and tells the member why', async () => {
    const { subject, report } = await reportNewMember({ reason: 'scam' }, { bio: 'Buy my coins' });
    await decideReport(moderator, report, ['remove_content']);
    const { displayName, bio } = await subject.get('/me');
    assert.deepEqual([displayName, bio], ['Sevenish member', '']);
    assert.match((await listNotices(subject))[0].text, /removed your name, photo and bio for a scam/);
});

test('removing a message deletes it for everyone', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 1);
    const message = await sendMessageAs(leader, group.threadId, 'Unkind words');
    await reportAndApply(members[0], 'message', message, 'remove_content');
    const messages = await listMessages(members[0], group.threadId);
    assert.equal(messages.find(({ id }) => id === message.id).body, '');
});

test('removing a group closes it', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 1);
    await reportAndApply(members[0], 'group', group, 'remove_content');
    await assert.rejects(readGroup(leader, group), { status: 404 });
});

test('removing one date of a series cancels and redacts every date', async () => {
    const [host, reporter] = await createMembers(server, 2);
    const event = await createEvent(host, { description: 'Pay up front', frequency: 'weekly' });
    await reportAndApply(reporter, 'event', event.series.occurrences.at(-1), 'remove_content');
    const { status, title, description } = await getEvent(reporter, event);
    assert.deepEqual([status, title, description], ['cancelled', 'Removed event', '']);
});

test('removing a document deletes it and writes a log entry', async () => {
    const { owner, group, customer } = await createSchool(server);
    const file = await owner.uploadFile('document', buildPdfUpload());
    const document = await owner.post(`/groups/${group.id}/documents`, { fileId: file.id, visibleTo: 'all' });
    await reportAndApply(customer, 'document', document, 'remove_content');
    assert.deepEqual((await customer.get(`/groups/${group.id}/documents`)).items, []);
    assert.equal((await listLogEntries(owner, group)).at(-1).action, 'document.removed');
});
