import { sendMessage } from '@sevenish/dev/client/messages';
import { postLine } from '@sevenish/server/chat/posts';
import { createThread, setThreadMember } from '@sevenish/server/chat/threads';
import { runInTransaction } from '@sevenish/server/platform/database/transactions';
import { createMember } from './members.js';

function createThreadWith(server, columns, memberships) {
    return runInTransaction(server.context, async (tx) => {
        const { id: threadId } = await createThread(tx, columns);
        for (const membership of memberships) {
            await setThreadMember(tx, { threadId, ...membership });
        }
        return threadId;
    });
}

/** Creates a private thread without a bond, and returns its id. */
export const createPrivateThread = (server, first, second) =>
    createThreadWith(server, { kind: 'private' }, [{ userId: first.id }, { userId: second.id }]);

/** Creates a group thread without a group, and returns its id. */
export function createGroupThread(server, { moderator, members = [], unlistedMembers = [], ...columns }) {
    return createThreadWith(server, { kind: 'group', title: 'Redland Tennis', hobbyName: 'Tennis', ...columns }, [
        { userId: moderator.id, isModerator: true },
        ...members.map((member) => ({ userId: member.id })),
        ...unlistedMembers.map((member) => ({ userId: member.id, isListed: false })),
    ]);
}

/** Creates members with the given names, each with an open `socket`. */
export const createConnectedMembers = (server, displayNames) =>
    Promise.all(
        displayNames.map(async (displayName) => {
            const member = await createMember(server, { displayName });
            return Object.assign(member, { socket: await member.openSocket() });
        }),
    );

/** Sends "1", "2" and so on up to `count`, without waiting for acks in between. */
export const sendNumberedMessages = (socket, threadId, count) =>
    Promise.all(Array.from({ length: count }, (_, index) => sendMessage(socket, threadId, String(index + 1))));

/** Adds `count` quiet lines that say that `member` joined. */
export const postJoinLines = (server, { threadId, member, count }) =>
    runInTransaction(server.context, async (tx) => {
        for (let index = 0; index < count; index += 1) {
            await postLine(tx, { threadId, kind: 'group.joined', userId: member.id });
        }
    });

/** Returns the thread's latest messages as `member` sees them, oldest first. */
export async function listMessages(member, threadId) {
    const { items } = await member.get(`/threads/${threadId}/messages`, { limit: 200 });
    return items.reverse();
}

export const waitForMessage = (socket, message) =>
    socket.waitForEvent('message.new', (event) => event.message.id === message.id);

/** Returns the messages of one thread that `socket` has received, in arrival order. */
export const listReceivedMessages = (socket, threadId) =>
    socket
        .listEvents('message.new')
        .map((event) => event.message)
        .filter((message) => message.threadId === threadId);
