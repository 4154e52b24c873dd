import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requestDeletion } from '@sevenish/server/dataRights/deletionRequests';
import { removeMember } from '@sevenish/server/groups/leaving';
import { runInTransaction } from '@sevenish/server/platform/database/transactions';
import { answerEvent, createEvent } from '@sevenish/test/scenarios/events';
import { createGroupWithMembers } from '@sevenish/test/scenarios/groups';
import { createMember, createMembers } from '@sevenish/test/scenarios/members';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';
import { waitUntil } from '@sevenish/test/support/waitUntil';
import { sql } from 'kysely';

const server = await startSuiteServer();

async function isQueryWaitingForLock() {
    const { rows } = await sql`
        SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    `.execute(server.context.db);
    return rows.length > 0;
}

/** Calls `sendRequest` after `write(tx)` has run and before it commits. Returns the request's status. */
async function getStatusDuringWrite(write, sendRequest) {
    let status = null;
    await runInTransaction(server.context, async (tx) => {
        await write(tx);
        sendRequest().then(
            () => (status = 200),
            (refusal) => (status = refusal.status),
        );
        await waitUntil(() => status ?? isQueryWaitingForLock());
    });
    return waitUntil(() => status);
}

const createDeletionWrite = (member) => (tx) =>
    requestDeletion(tx, member.id, { erasesMessages: false, successorIdsByGroupId: {} });

test('an RSVP during a deletion request takes no place', async () => {
    const [host, member] = await createMembers(server, 2);
    const event = await createEvent(host);

    const status = await getStatusDuringWrite(createDeletionWrite(member), () => answerEvent(member, event));

    assert.equal(status, 401);
});

test('no event is created during a deletion request of its host', async () => {
    const host = await createMember(server);

    const status = await getStatusDuringWrite(createDeletionWrite(host), () => createEvent(host));

    assert.equal(status, 401);
});

test("an RSVP during a removal from the group keeps no access to the group's event", async () => {
    const { group, leader, members } = await createGroupWithMembers(server, 1);
    const event = await createEvent(leader, { groupId: group.id });
    const removal = { actorId: leader.id, groupId: group.id, userId: members[0].id };

    const status = await getStatusDuringWrite(
        (tx) => removeMember(tx, removal),
        () => answerEvent(members[0], event),
    );

    assert.equal(status, 404);
});
