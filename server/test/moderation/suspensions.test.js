import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SESSION_ENDED_CLOSE_CODE } from '@sevenish/core/accounts/socketCloseCodes';
import { signInDirectly } from '@sevenish/dev/client/members';
import { addStaff, createCharge, createSchool } from '@sevenish/test/scenarios/business';
import { buildPhotoUpload } from '@sevenish/test/scenarios/files';
import { addMembers, createGroupWithMembers, joinGroup, readGroup } from '@sevenish/test/scenarios/groups';
import { buildProfile, createMember, createMembers } from '@sevenish/test/scenarios/members';
import { createModerator, decideReport, sendReport, suspendMember } from '@sevenish/test/scenarios/moderation';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const moderator = await createModerator(server);

/** Returns the ApiClient of a session that began after the suspension. */
async function createSuspendedMember() {
    const member = await createMember(server);
    await suspendMember(moderator, member);
    return signInDirectly(server, member.email);
}

const endSuspension = (kind, { id }) => moderator.delete(`/moderation/suspensions/${kind}/${id}`);

const listDiscoveredIds = async (member) => (await member.get('/discover')).items.map((item) => item.id);

test('suspension ends sessions and sockets', async () => {
    const member = await createMember(server);
    const socketClosure = once((await member.openSocket()).webSocket, 'close');
    await suspendMember(moderator, member);
    assert.equal((await socketClosure)[0], SESSION_ENDED_CLOSE_CODE);
    await assert.rejects(member.get('/me'), { status: 401 });
});

test('a suspended member is hidden from Discover until reinstated', async () => {
    const [viewer, member] = await createMembers(server, 2, { hobbies: ['Kite flying'] });
    await suspendMember(moderator, member);
    assert.deepEqual(await listDiscoveredIds(viewer), []);
    await endSuspension('member', member);
    assert.deepEqual(await listDiscoveredIds(viewer), [member.id]);
});

test('a suspended member is mailed the reason and how to appeal', async () => {
    const { email } = await createSuspendedMember();
    await server.runDueJobs();
    assert.match(server.mailbox.listMailsTo(email).at(-1).text, /harassment or bullying\. To appeal, write to \S+@/);
});

test('a suspended member can sign in and read the reason', async () => {
    const member = await createSuspendedMember();
    assert.equal((await member.get('/me')).suspensionReason, 'harassment');
});

test('a suspended member can export their data', async () => {
    const member = await createSuspendedMember();
    const response = await member.fetchResponse('/me/export');
    assert.equal((await response.blob()).type, 'application/zip');
});

test('a suspended member can request deletion', async () => {
    const member = await createSuspendedMember();
    assert.ok((await member.post('/me/deletion')).erasesAt);
});

test('withdrawing a deletion request does not end a suspension', async () => {
    const member = await createSuspendedMember();
    await member.post('/me/deletion');
    const nextSession = await signInDirectly(server, member.email);
    await nextSession.delete('/me/deletion');
    await assert.rejects(nextSession.get('/discover'), { code: 'account_suspended' });
});

const REFUSED_REQUESTS = {
    'list their chats': (member) => member.get('/threads'),
    'get a socket ticket': (member) => member.post('/auth/socket-ticket'),
    'edit their profile': (member) => member.put('/me/profile', buildProfile()),
    'upload a photo': async (member) => member.uploadFile('avatar', await buildPhotoUpload()),
};

for (const [description, sendRequest] of Object.entries(REFUSED_REQUESTS)) {
    test(`a suspended member cannot ${description}`, async () => {
        await assert.rejects(sendRequest(await createSuspendedMember()), { status: 403, code: 'account_suspended' });
    });
}

test('reinstatement restores the access of an open session', async () => {
    const member = await createSuspendedMember();
    await endSuspension('member', member);
    await assert.doesNotReject(member.get('/discover'));
});

test("a suspended leader's group passes to its longest-serving member", async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 2);
    await suspendMember(moderator, leader);
    assert.equal((await readGroup(members[1], group)).leaderId, members[0].id);
});

test('a reinstated leader is staff of their former group', async () => {
    const { group, leader } = await createGroupWithMembers(server, 1);
    await suspendMember(moderator, leader);
    await endSuspension('member', leader);
    assert.equal((await readGroup(await signInDirectly(server, leader.email), group)).role, 'staff');
});

test("a suspended leader's group closes if it has no other member", async () => {
    const { group, leader } = await createGroupWithMembers(server, 0);
    await suspendMember(moderator, leader);
    await assert.rejects(readGroup(moderator, group), { status: 404 });
});

test("a suspended owner's business group stays open", async () => {
    const { group, owner, customer } = await createSchool(server);
    await suspendMember(moderator, owner);
    assert.equal((await readGroup(customer, group)).role, 'customer');
});

test("a suspended owner's group without staff takes no requests", async () => {
    const { group, owner } = await createSchool(server, { customerCount: 0 });
    await suspendMember(moderator, owner);
    await assert.rejects(joinGroup(await createMember(server), group), { code: 'not_taking_requests' });
});

test("staff can admit customers to a suspended owner's group", async () => {
    const school = await createSchool(server, { customerCount: 0 });
    const staff = await addStaff(server, school);
    const applicant = await createMember(server);
    await suspendMember(moderator, school.owner);
    await addMembers(staff, school.group, [applicant]);
    assert.equal((await readGroup(applicant, school.group)).role, 'customer');
});

test('customers cannot pay a suspended owner', async () => {
    const school = await createSchool(server);
    const charge = await createCharge(school);
    await suspendMember(moderator, school.owner);
    await assert.rejects(school.customer.post(`/charges/${charge.id}/pay`), { code: 'business_suspended' });
});

test('a suspended business cannot charge until reinstated', async () => {
    const school = await createSchool(server);
    await decideReport(moderator, await sendReport(school.customer, 'group', school.group), ['suspend_business']);
    await assert.rejects(createCharge(school), { code: 'business_suspended' });
    await endSuspension('business', school.business);
    await assert.doesNotReject(createCharge(school));
});

test('suspensions are paged from the latest', async () => {
    const earlier = await createSuspendedMember();
    const later = await createSuspendedMember();
    const firstPage = await moderator.get('/moderation/suspensions', { limit: 1 });
    const secondPage = await moderator.get('/moderation/suspensions', { limit: 1, cursor: firstPage.nextCursor });
    assert.deepEqual([firstPage.items[0].id, secondPage.items[0].id], [later.id, earlier.id]);
});
