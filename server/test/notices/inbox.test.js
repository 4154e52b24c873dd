import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMembers } from '@sevenish/test/scenarios/members';
import { listNotices, sendTestNotice } from '@sevenish/test/scenarios/notices';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();

test('a notice replaces the earlier one with the same collapseKey', async () => {
    const [recipient, actor] = await createMembers(server, 2);
    await sendTestNotice(server, [recipient], { collapseKey: 'thread:1', text: 'First' });
    await sendTestNotice(server, [recipient], { actor, collapseKey: 'thread:1', text: 'Second', isUrgent: true });
    await server.runDueJobs();
    assert.deepEqual(
        (await listNotices(recipient)).map(({ text }) => text),
        ['Second'],
    );
    assert.equal(server.mailbox.listMailsTo(recipient.email).length, 1);
});
