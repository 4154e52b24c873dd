import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sendMessage } from '@sevenish/dev/client/messages';
import { createConnectedMembers, createPrivateThread } from '@sevenish/test/scenarios/chat';
import { startSuiteServer } from '@sevenish/test/support/suiteServer';

const server = await startSuiteServer();
const [ana, ben] = await createConnectedMembers(server, ['Ana', 'Ben']);

const indexThread = (threadId) => server.runJob('processNewMessages', { threadId });
const sendBodies = (threadId, bodies) => Promise.all(bodies.map((body) => sendMessage(ana.socket, threadId, body)));
const searchThread = (threadId, params) => ben.get(`/threads/${threadId}/search`, params);
const getBodies = (page) => page.items.map((message) => message.body);

for (const isIndexed of [false, true]) {
    describe(isIndexed ? 'after indexing' : 'before indexing', () => {
        async function createThreadWith(bodies) {
            const threadId = await createPrivateThread(server, ana, ben);
            const messages = await sendBodies(threadId, bodies);
            if (isIndexed) {
                await indexThread(threadId);
            }
            return { threadId, messages };
        }

        async function searchAmong(bodies, query) {
            const { threadId } = await createThreadWith(bodies);
            return getBodies(await searchThread(threadId, { query }));
        }

        test('search ignores case and accents', async () => {
            const hits = await searchAmong(['Meet at the CAFÉ', 'Tea instead', 'the cafe is shut'], 'Café');
            assert.deepEqual(hits, ['the cafe is shut', 'Meet at the CAFÉ']);
        });

        test('search finds words in any order', async () => {
            const hits = await searchAmong(['The gate code is 4411', 'Dress code'], 'code  gate');
            assert.deepEqual(hits, ['The gate code is 4411']);
        });

        test('search reads pattern characters as text', async () => {
            assert.deepEqual(await searchAmong(['50%! off_\\', '500! offs\\'], '50%! off_\\'), ['50%! off_\\']);
        });

        test('an edited message is found by its new text', async () => {
            const { threadId, messages } = await createThreadWith(['Court two']);
            await ana.patch(`/messages/${messages[0].id}`, { body: 'Court three' });
            await indexThread(threadId);
            assert.deepEqual(getBodies(await searchThread(threadId, { query: 'three' })), ['Court three']);
        });

        test('a deleted message is not found', async () => {
            const { threadId, messages } = await createThreadWith(['Regrettable']);
            await ana.delete(`/messages/${messages[0].id}`);
            await indexThread(threadId);
            assert.deepEqual(getBodies(await searchThread(threadId, { query: 'regret' })), []);
        });
    });
}

test('search pages through unindexed and indexed messages in order', async () => {
    const threadId = await createPrivateThread(server, ana, ben);
    await sendBodies(threadId, ['set 1', 'set 2', 'set 3']);
    await indexThread(threadId);
    await sendBodies(threadId, ['set 4']);

    const firstPage = await searchThread(threadId, { query: 'set', limit: 2 });
    const secondPage = await searchThread(threadId, { query: 'set', limit: 2, cursor: firstPage.nextCursor });

    assert.deepEqual([firstPage, secondPage].flatMap(getBodies), ['set 4', 'set 3', 'set 2', 'set 1']);
});
