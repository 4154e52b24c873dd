import { createConnectedMembers, createGroupThread, sendNumberedMessages } from '../scenarios/chat.js';
import { buildProfile } from '../scenarios/members.js';
import { startTestServer } from './testServer.js';

// Jest forks this script, because its module loader cannot run the server. It answers each IPC message
// `{ messageCount }` with the id of a new thread that has that many messages.

const server = await startTestServer({ isDurable: false });
process.once('disconnect', server.close);

const members = await createConnectedMembers(server, ['Ana', 'Ben', 'Cleo']);

process.on('message', async ({ messageCount }) => {
    const threadId = await createGroupThread(server, { moderator: members[0], members: members.slice(1) });
    await sendNumberedMessages(members[0].socket, threadId, messageCount);
    process.send({ threadId });
});
process.send({ apiUrl: server.url, members: members.map(({ id, token }) => ({ id, token, profile: buildProfile() })) });
