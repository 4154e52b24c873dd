import { hasPermission } from '@sevenish/core/groups/permissions';
import { postLine } from '../chat/posts.js';
import { removeThreadMember, setThreadMember } from '../chat/threads.js';

export const groupLineKinds = {
    'group.started': ({ personName }) => `${personName} started the group`,
    'group.joined': ({ personName }) => `${personName} joined`,
    'group.left': ({ personName }) => `${personName} left`,
};

function getLineKind({ status, role }) {
    if (status !== 'active') {
        return 'group.left';
    }
    return role === 'leader' ? 'group.started' : 'group.joined';
}

/** Mirrors `membership` in the group's thread. `previous` is the row before the change, if there was one. */
export async function syncThreadMember(tx, { threadId }, membership, previous) {
    const { userId, role, isListed } = membership;
    const isActive = membership.status === 'active';
    const wasActive = previous?.status === 'active';
    if (isActive) {
        await setThreadMember(tx, { threadId, userId, isListed, isModerator: hasPermission(role, 'moderateChat') });
    } else if (wasActive) {
        await removeThreadMember(tx, { threadId, userId });
    }
    // A line stays in the history, so a customer gets none even while listed.
    if (isActive !== wasActive && role !== 'customer') {
        await postLine(tx, { threadId, userId, kind: getLineKind(membership) });
    }
}
