import { createThread, setThreadMember } from '@sevenish/server/chat/threads';
import { runInTransaction } from '@sevenish/server/platform/database/transactions';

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
