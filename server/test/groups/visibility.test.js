import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStaff, createSchool } from '@sevenish/test/scenarios/business';
import { createGroupWithMembers, joinGroup, listMemberIds, readGroup } from '@sevenish/test/scenarios/groups';
import { createMember } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { setMemberPrivacy } from '../../src/groups/memberships.js';
import { runInTransaction } from '../../src/platform/database/transactions.js';

const server = await startSuiteServer();
const outsider = await createMember(server);

const listGroupPaths = (group) => ['/groups', '/groups/nearby', `/groups/${group.id}`, `/groups/${group.id}/members`];

/** Returns those of `paths` whose response to `viewer` contains the id or the name of `person`. */
async function findRevealingPaths(viewer, person, paths) {
    const bodies = await Promise.all(paths.map(async (path) => (await viewer.fetchResponse(path)).text()));
    return paths.filter(
        (_, index) => bodies[index].includes(person.id) || bodies[index].includes(person.user.displayName),
    );
}

test('an outsider sees a private group’s size, but not its people or thread', async () => {
    const { group } = await createGroupWithMembers(server, 1, { type: 'private' });
    const { memberCount, leaderId, leader, previewMembers, threadId } = await readGroup(outsider, group);
    assert.deepEqual(
        { memberCount, leaderId, leader, previewMembers, threadId },
        { memberCount: 2, leaderId: null, leader: null, previewMembers: [], threadId: null },
    );
});

test('asking to join does not open a private group’s member list', async () => {
    const { group } = await createGroupWithMembers(server, 0, { type: 'private' });
    await joinGroup(outsider, group);
    await assert.rejects(listMemberIds(outsider, group), { status: 404 });
});

test('an under-18 in a public group is listed only to fellow members', async () => {
    const { group, members } = await createGroupWithMembers(server, 1, { minAge: 13 });
    const minor = await createMember(server, { displayName: 'Tia Teen', age: 15 });
    await joinGroup(minor, group);
    assert.deepEqual(await findRevealingPaths(outsider, minor, listGroupPaths(group)), []);
    assert.ok((await listMemberIds(members[0], group)).includes(minor.id));
});

test('a blocked member does not see the blocker in the member list', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 2);
    const [blocker, blocked] = members;
    await blocker.post('/blocks', { blockedId: blocked.id });
    assert.deepEqual(await listMemberIds(blocked, group), [leader.id, blocked.id]);
});

test('an ordinary member cannot list requests', async () => {
    const { group, members } = await createGroupWithMembers(server, 1);
    await assert.rejects(listMemberIds(members[0], group, { status: 'requested' }), { status: 403 });
});

test('the member list continues after its cursor', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 2);
    const { nextCursor } = await leader.get(`/groups/${group.id}/members`, { limit: 2 });
    assert.deepEqual(await listMemberIds(leader, group, { cursor: nextCursor }), [members[1].id]);
});

test('someone who joins a business group is a customer', async () => {
    const { group, customer } = await createSchool(server);
    assert.equal((await readGroup(customer, group)).role, 'customer');
});

test('no group or thread route shows one customer to another', async () => {
    const { group, customers } = await createSchool(server, { customerCount: 2 });
    const threadPaths = ['', '/members', '/messages'].map((suffix) => `/threads/${group.threadId}${suffix}`);
    const paths = [...listGroupPaths(group), ...threadPaths, '/threads', '/notices'];
    assert.deepEqual(await findRevealingPaths(customers[0], customers[1], paths), []);
});

test('a customer who chooses to be listed is shown to other customers', async () => {
    const { group, owner, customers } = await createSchool(server, { customerCount: 3 });
    const [viewer, listedCustomer] = customers;
    await runInTransaction(server.context, (tx) =>
        setMemberPrivacy(tx, { groupId: group.id, userId: listedCustomer.id, isListed: true }),
    );
    assert.deepEqual(await listMemberIds(viewer, group), [owner.id, viewer.id, listedCustomer.id]);
});

test('staff see every customer', async () => {
    const school = await createSchool(server);
    const staff = await addStaff(server, school);
    assert.deepEqual(await listMemberIds(staff, school.group), [school.owner.id, staff.id, school.customer.id]);
});
