import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSchool } from '@sevenish/test/scenarios/business';
import {
    acceptInvite,
    addMembers,
    createGroup,
    createGroupInvite,
    createGroupWithMembers,
    joinGroup,
    readGroup,
} from '@sevenish/test/scenarios/groups';
import { createMember } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { runInTransaction } from '../../src/platform/database/transactions.js';
import { runHooks } from '../../src/platform/registry.js';

const server = await startSuiteServer();
const outsider = await createMember(server);

const requestDeletion = (member, successorIdsByGroupId = {}) =>
    runInTransaction(server.context, async (tx) => {
        await tx.db
            .updateTable('users')
            .set({ deletionRequestedAt: tx.clock.getNow() })
            .where('id', '=', member.id)
            .execute();
        await runHooks(tx, 'user.deletionRequested', { userId: member.id, successorIdsByGroupId });
    });

test('the only leader is hidden at once, and the longest-serving member alone leads', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 2);
    await requestDeletion(leader);
    const { items } = await members[1].get(`/groups/${group.id}/members`);
    assert.deepEqual(
        items.map(({ person, role }) => [person.id, role]),
        [
            [members[0].id, 'leader'],
            [members[1].id, 'member'],
        ],
    );
});

test('a chosen successor leads', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 2);
    await requestDeletion(leader, { [group.id]: members[1].id });
    assert.equal((await readGroup(outsider, group)).leaderId, members[1].id);
});

test('a chosen successor who is not a member is ignored', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 1);
    await requestDeletion(leader, { [group.id]: outsider.id });
    assert.equal((await readGroup(outsider, group)).leaderId, members[0].id);
});

test('in a group for under-18s a minor succeeds before a chosen adult', async () => {
    const leader = await createMember(server, { age: 17 });
    const minor = await createMember(server, { age: 15 });
    const adult = await createMember(server);
    const group = await createGroup(leader, { minAge: 13 });
    await addMembers(leader, group, [adult, minor]);
    await leader.patch(`/groups/${group.id}`, { maxAge: 17 });
    await requestDeletion(leader, { [group.id]: adult.id });
    assert.equal((await readGroup(minor, group)).role, 'leader');
});

test('in a mixed-age group an adult succeeds before a longer-serving minor', async () => {
    const { group, leader } = await createGroupWithMembers(server, 0, { minAge: 13 });
    const adult = await createMember(server);
    await addMembers(leader, group, [await createMember(server, { age: 15 }), adult]);
    await requestDeletion(leader);
    assert.equal((await readGroup(outsider, group)).leaderId, adult.id);
});

test('simultaneous requests by the leader and the next in line leave the third member leading', async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 2);
    await Promise.all([requestDeletion(leader), requestDeletion(members[0])]);
    assert.equal((await readGroup(outsider, group)).leaderId, members[1].id);
});

test('a group with no other member closes', async () => {
    const { group, leader } = await createGroupWithMembers(server, 0);
    await requestDeletion(leader);
    await assert.rejects(readGroup(outsider, group), { status: 404 });
});

test('a business group closes', async () => {
    const { group, owner, customer } = await createSchool(server);
    await requestDeletion(owner);
    await assert.rejects(readGroup(customer, group), { status: 404 });
});

test('a member’s place is freed', async () => {
    const { group, members } = await createGroupWithMembers(server, 1, { maxMembers: 2 });
    await requestDeletion(members[0]);
    assert.equal((await joinGroup(outsider, group)).role, 'member');
});

test('the member’s invites are voided', async () => {
    const { group, leader } = await createGroupWithMembers(server, 1);
    const invite = await createGroupInvite(leader, group);
    await requestDeletion(leader);
    await assert.rejects(acceptInvite(outsider, invite), { code: 'invite_not_found' });
});

test('a join that is simultaneous with the request keeps no place', async () => {
    const { group } = await createGroupWithMembers(server, 0);
    const member = await createMember(server);
    await Promise.allSettled([joinGroup(member, group), requestDeletion(member)]);
    assert.equal((await readGroup(outsider, group)).memberCount, 1);
});
