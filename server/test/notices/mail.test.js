import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sevenish/core/common/durations';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { muteCategory, sendTestNotice } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer({ variables: { LOG_LEVEL: 'silent' } });

const listMails = (member) => server.mailbox.listMailsTo(member.email);
const findHeaderLine = (mail, key) => mail.headerLines.find((header) => header.key === key)?.line;

const sendDigestedNotice = (member, options) =>
    sendTestNotice(server, [member], { category: 'messages', isDigested: true, ...options });

async function mailUrgentNotice(members, options) {
    await sendTestNotice(server, members, { category: 'events', isUrgent: true, ...options });
    await server.runDueJobs();
}

async function runDigestsAfter(durationMs) {
    server.clock.advanceBy(durationMs);
    await server.runJob('enqueueDigestMails');
    await server.runDueJobs();
}

function failNextMail(testContext) {
    const rejectMail = () => Promise.reject(new Error('SMTP unavailable'));
    testContext.mock.method(server.context.mailer, 'sendMail', rejectMail, { times: 1 });
}

async function createMemberWithUnsubscribeUrl() {
    const member = await createMember(server);
    await mailUrgentNotice([member]);
    const [, url] = findHeaderLine(listMails(member)[0], 'list-unsubscribe').match(/<(.+)>/);
    return { member, url };
}

async function getEventsSetting(member) {
    const { categories } = await member.get('/notice-settings');
    return categories.find((setting) => setting.category === 'events');
}

test('an urgent notice is mailed with a link to its screen', async () => {
    const member = await createMember(server);
    await mailUrgentNotice([member], { text: 'Doubles is cancelled', path: 'plans' });
    const [mail] = listMails(member);
    assert.equal(mail.subject, 'Doubles is cancelled');
    assert.ok(mail.text.includes(`${server.url}/app/plans`));
});

test("a path's leading slash is not doubled in the link", async () => {
    const member = await createMember(server);
    await mailUrgentNotice([member], { path: '/plans' });
    assert.ok(listMails(member)[0].text.includes(`${server.url}/app/plans`));
});

test('an ordinary notice is never mailed', async () => {
    const member = await createMember(server);
    await sendTestNotice(server, [member]);
    await runDigestsAfter(DAY_MS);
    assert.deepEqual(listMails(member), []);
});

test("markup in a notice is escaped in the mail's HTML", async () => {
    const member = await createMember(server);
    await mailUrgentNotice([member], { text: '<b>Quiz</b> night' });
    assert.match(listMails(member)[0].html, /&#60;b&#62;Quiz/);
});

test('a line break in a notice stays within the subject header', async () => {
    const member = await createMember(server);
    await mailUrgentNotice([member], { text: 'Quiz\r\nVenue: The Bell' });
    assert.equal(listMails(member)[0].subject, 'Quiz Venue: The Bell');
});

test('only the e-mail toggle stops an urgent mail', async () => {
    const [emailMuter, appMuter] = await createMembers(server, 2);
    await muteCategory(emailMuter, 'events', 'email');
    await muteCategory(appMuter, 'events', 'app');
    await mailUrgentNotice([emailMuter, appMuter]);
    assert.deepEqual([listMails(emailMuter).length, listMails(appMuter).length], [0, 1]);
});

test('a failed urgent mail is retried without mailing the other recipient twice', async (testContext) => {
    const members = await createMembers(server, 2);
    failNextMail(testContext);
    await mailUrgentNotice(members);
    server.clock.advanceBy(MINUTE_MS);
    await server.runDueJobs();
    assert.deepEqual(
        members.map((member) => listMails(member).length),
        [1, 1],
    );
});

test('notices left unread for an hour are mailed as one digest', async () => {
    const member = await createMember(server);
    await sendDigestedNotice(member, { text: 'Rosa wrote' });
    server.clock.advanceBy(MINUTE_MS);
    await sendDigestedNotice(member, { text: 'Sam wants to bond', category: 'bonds' });
    await runDigestsAfter(HOUR_MS);
    assert.equal(listMails(member).length, 1);
    assert.match(listMails(member)[0].text, /Sam wants to bond.*Rosa wrote/s);
});

test('no digest is sent within the first hour', async () => {
    const member = await createMember(server);
    await sendDigestedNotice(member);
    await runDigestsAfter(55 * MINUTE_MS);
    assert.deepEqual(listMails(member), []);
});

test('replacing an unread notice does not postpone its digest', async () => {
    const member = await createMember(server);
    const collapseKey = randomUUID();
    await sendDigestedNotice(member, { collapseKey });
    server.clock.advanceBy(50 * MINUTE_MS);
    await sendDigestedNotice(member, { collapseKey });
    await runDigestsAfter(10 * MINUTE_MS);
    assert.equal(listMails(member).length, 1);
});

test('a read notice is not digested', async () => {
    const member = await createMember(server);
    await sendDigestedNotice(member);
    await member.post('/notices/read');
    await runDigestsAfter(HOUR_MS);
    assert.deepEqual(listMails(member), []);
});

test('a category muted by e-mail is not digested', async () => {
    const member = await createMember(server);
    await muteCategory(member, 'messages', 'email');
    await sendDigestedNotice(member);
    await runDigestsAfter(HOUR_MS);
    assert.deepEqual(listMails(member), []);
});

test('a notice is in at most one digest', async () => {
    const member = await createMember(server);
    await sendDigestedNotice(member);
    await runDigestsAfter(HOUR_MS);
    await runDigestsAfter(2 * DAY_MS);
    assert.equal(listMails(member).length, 1);
});

test('the next digest waits for a day', async () => {
    const member = await createMember(server);
    await sendDigestedNotice(member);
    await runDigestsAfter(HOUR_MS);
    await sendDigestedNotice(member);
    await runDigestsAfter(23 * HOUR_MS);
    assert.equal(listMails(member).length, 1);
    await runDigestsAfter(HOUR_MS);
    assert.equal(listMails(member).length, 2);
});

test('a digest that fails to send is retried', async (testContext) => {
    const member = await createMember(server);
    await sendDigestedNotice(member);
    failNextMail(testContext);
    await runDigestsAfter(HOUR_MS);
    assert.equal(listMails(member).length, 0);
    await server.runDueJobs();
    assert.equal(listMails(member).length, 1);
});

test('a mail declares one-click unsubscribe', async () => {
    const { member } = await createMemberWithUnsubscribeUrl();
    assert.match(findHeaderLine(listMails(member)[0], 'list-unsubscribe-post'), /: List-Unsubscribe=One-Click$/);
});

for (const BodyType of [URLSearchParams, FormData]) {
    test(`a one-click POST with a ${BodyType.name} body turns off only the e-mail toggle`, async () => {
        const { member, url } = await createMemberWithUnsubscribeUrl();
        const body = new BodyType();
        body.set('List-Unsubscribe', 'One-Click');
        await fetch(url, { method: 'POST', body });
        assert.deepEqual(await getEventsSetting(member), { category: 'events', app: true, email: false });
    });
}

test('a GET of the unsubscribe link changes nothing', async () => {
    const { member, url } = await createMemberWithUnsubscribeUrl();
    assert.equal((await fetch(url)).status, 200);
    assert.equal((await getEventsSetting(member)).email, true);
});

test('an unsubscribe link is valid only for its own user', async () => {
    const { member, url } = await createMemberWithUnsubscribeUrl();
    const otherMember = await createMember(server);
    assert.equal((await fetch(url.replace(member.id, otherMember.id), { method: 'POST' })).status, 404);
    assert.equal((await getEventsSetting(otherMember)).email, true);
});

test('a truncated unsubscribe link shows a page that leads to the settings', async () => {
    const { url } = await createMemberWithUnsubscribeUrl();
    const response = await fetch(url.slice(0, -10));
    assert.equal(response.status, 404);
    assert.match(await response.text(), /Notification settings/);
});
